import {pointsFor} from '@audit/core';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import type {AuditView} from '@/data/useAudits';
import {useSession} from '@/features/account/useSession';
import {useWording} from '@/features/findings/useWording';
import {AuditStatus} from '@/features/outbox/AuditStatus';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {VoidNotice} from './VoidNotice';

interface Props {
  audit: AuditView;
  /** Undefined if there is no location to open. */
  locationId: string | undefined;
}

/** Where, when and by whom, and whether the server has the audit yet. */
export function ResultHeading({audit, locationId}: Props): ReactElement {
  const {t, format} = useWording();
  const navigation = useAppNavigation();
  const isOwn = useSession().user?.id === audit.auditorId;
  const type = t(`common:locationType.${audit.locationType}`);

  return (
    <View className="-mb-3 gap-2">
      <Heading variant="title">{audit.locationName}</Heading>
      <Text variant="hint" color="secondary">
        {[type, format.date(audit.submittedAt), format.auditor(audit)].join(' · ')}
      </Text>
      {audit.status === 'void' ? (
        <VoidNotice audit={audit} correctable={isOwn && !!locationId} />
      ) : (
        isOwn && (
          <AuditStatus
            auditId={audit.id}
            points={audit.points}
            missingPhotoIds={audit.missingPhotoIds}
          />
        )
      )}
      {audit.points === null && (
        <Badge icon="clock" label={t('pointsPending', {points: pointsFor(0)})} />
      )}
      {audit.locationDeleted && <Notice message={t('deletedLocation')} />}
      {!!locationId && (
        <Button
          kind="link"
          icon="pin"
          label={t('location')}
          onPress={() => navigation.popTo('LocationDetail', {locationId})}
        />
      )}
    </View>
  );
}

import {pointsFor} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import {Heading} from '@/components/Heading';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useOutbox} from '@/features/outbox/useOutbox';
import {useSession} from '@/features/account/useSession';
import type {AuditView} from '@/data/useAudits';
import {useFormat} from '@/i18n/useFormat';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Where, when and by whom, and whether the server has the audit yet. */
export function ResultHeading({audit}: {audit: AuditView}): ReactElement {
  const {t} = useTranslation(['result', 'common']);
  const navigation = useAppNavigation();
  const format = useFormat();
  const date = format.date(audit.submittedAt);
  const isOwn = useSession().user?.id === audit.auditorId;
  const refused = useOutbox().items.some(
    item => item.id === audit.id && item.state === 'attention',
  );
  const auditor = format.auditor(audit);
  const {points, status} = audit;

  return (
    <View className="gap-2">
      <Heading variant="title">{audit.locationName}</Heading>
      <Text variant="hint" color="secondary">
        {[t(`common:locationType.${audit.locationType}`), date, auditor].join(' · ')}
      </Text>
      {status === 'void' && <Notice kind="warning" message={t('void')} />}
      {status !== 'void' && isOwn && points !== null && (
        <Badge tone="green" icon="done" label={t('points', {points})} />
      )}
      {points === null && <Badge icon="clock" label={t('pointsPending', {points: pointsFor(0)})} />}
      {points === null && !refused && <Notice message={t('queued')} />}
      {refused && (
        <Notice kind="error" message={t(points === null ? 'refused' : 'photoRefused')}>
          <Button
            kind="outline"
            label={t('openOutbox')}
            onPress={() => navigation.navigate('Outbox')}
          />
        </Notice>
      )}
    </View>
  );
}

import type {Location} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {EmptyState} from '@/components/EmptyState';
import {Heading} from '@/components/Heading';
import {Loaded, type Read} from '@/components/Loaded';
import {Notice} from '@/components/Notice';
import {LatestScore, LocationFacts} from '@/features/locations/LocationSummary';
import {PdfButton} from '@/features/findings/PdfButton';
import {AuditFindings} from '@/features/findings/AuditFindings';
import {Screen} from '@/components/Screen';
import {Skeleton} from '@/components/Skeleton';
import {useLocationRecord} from '@/data/useLocationRecord';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {AuditHistory} from './AuditHistory';
import {DeleteLocation} from './DeleteLocation';

export function LocationPage({
  location,
  read,
}: {
  location: Location;
  read: Read<Location>;
}): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const navigation = useAppNavigation();
  const record = useLocationRecord(location);
  const {findings, history} = record;

  return (
    <Screen
      title={t('detail.title')}
      footer={
        <ButtonRow>
          <PdfButton record={record} />
          <Button
            label={t(findings ? 'reaudit' : 'audit')}
            onPress={() => navigation.navigate('AuditSetup', {locationId: location.id})}
          />
        </ButtonRow>
      }
    >
      <View className="gap-1">
        <Heading variant="title">{location.name}</Heading>
        <LocationFacts location={location} />
        <Loaded read={read}>{() => null}</Loaded>
      </View>
      {!findings && <EmptyState message={t('detail.empty')} />}
      {findings?.data && (
        <AuditFindings key={location.latestAuditId} findings={findings.data}>
          <AuditHistory history={history} />
        </AuditFindings>
      )}
      {findings && !findings.data && (
        <>
          <LatestScore location={location} />
          {findings.loading ? (
            <Skeleton />
          ) : (
            <Notice kind="warning" message={t('noAnswers')}>
              <Button kind="outline" label={t('common:retry')} onPress={() => findings.refetch()} />
            </Notice>
          )}
          <AuditHistory history={history} />
        </>
      )}

      <DeleteLocation location={location} audits={history.audits} />
    </Screen>
  );
}

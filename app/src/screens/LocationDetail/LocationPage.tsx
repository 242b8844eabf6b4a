import type {Location} from '@audit/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ButtonRow} from '@/components/ButtonRow';
import {EmptyState} from '@/components/EmptyState';
import {Heading} from '@/components/Heading';
import {Loaded} from '@/components/Loaded';
import {Screen} from '@/components/Screen';
import {Skeleton} from '@/components/Skeleton';
import {useLocationRecord} from '@/data/records/useLocationRecord';
import {useRefreshReads} from '@/data/useResource';
import {AuditButton} from '@/features/findings/AuditButton';
import {PdfButton} from '@/features/findings/PdfButton';
import {LatestScore, LocationFacts} from '@/features/locations/LocationSummary';
import {NotReady} from '@/features/readiness/NotReady';
import {AuditHistory} from './AuditHistory';
import {LocationFindings} from './LocationFindings';
import {ManageLocation} from './manage/ManageLocation';

export function LocationPage({location}: {location: Location}): ReactElement {
  const {t} = useTranslation('result');
  const read = useLocationRecord(location.id);
  const record = read.data;
  const audited = location.latestAuditId !== null;
  const history = <AuditHistory history={record?.history ?? []} />;

  return (
    <Screen
      title={t('place.title')}
      onRefresh={useRefreshReads()}
      footer={
        <ButtonRow>
          <PdfButton locationId={location.id} />
          <AuditButton locationId={location.id} audited={audited} />
        </ButtonRow>
      }
    >
      <View className="gap-1">
        <Heading variant="title">{location.name}</Heading>
        {/* The date belongs with the findings below, which may be of an older moment. */}
        <LocationFacts
          location={
            record?.standing
              ? {...location, latestAuditAt: record.location.latestAuditAt}
              : location
          }
        />
        {record && <Loaded read={read}>{() => null}</Loaded>}
      </View>
      <NotReady locationId={location.id} />
      {record?.standing ? (
        <LocationFindings
          location={record.location}
          standing={record.standing}
          before={record.before}
          history={history}
        />
      ) : (
        <>
          {audited ? (
            <LatestScore location={location} />
          ) : (
            <EmptyState message={t('place.empty')} />
          )}
          {audited && (read.loading || read.refreshing) && <Skeleton />}
          {history}
        </>
      )}
      <ManageLocation location={location} />
    </Screen>
  );
}

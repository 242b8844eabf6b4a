import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ApiError} from '@/api';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useKeeping, useLocationRecord} from '@/data/records/useLocationRecord';
import {useOnline} from '@/data/services';

/** Says when a location's earlier findings are not on the device, while something can still be done about it. */
export function NotReady({locationId}: {locationId: string}): ReactElement | null {
  const {t} = useTranslation(['home', 'common']);
  const online = useOnline();
  const record = useLocationRecord(locationId);
  const keeping = useKeeping(locationId);
  if (!record.data) return null;
  const {ready, known} = record.data;
  const noRoom = !!keeping.error && !(keeping.error instanceof ApiError);
  if (ready && !(noRoom && online)) return null;

  if (!online) return <Notice message={t(known ? 'readiness.older' : 'readiness.absent')} />;
  if (record.refreshing || keeping.refreshing)
    return (
      <Text variant="meta" color="muted">
        {t('readiness.saving')}
      </Text>
    );
  return (
    <Notice kind="warning" message={t(ready ? 'readiness.noRoom' : 'readiness.failed')}>
      <Button
        kind="outline"
        label={t('common:retry')}
        about={t('readiness.about')}
        onPress={() => void keeping.refetch()}
      />
    </Notice>
  );
}

import type {Location} from '@audit/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {Problem} from '@/components/Problem';
import {useLocationActions} from '@/data/useUnsentLocations';
import {useRefreshReads} from '@/data/useCachedQuery';
import {useSession} from '@/features/account/useSession';
import type {AuditRow} from '@/data/useAudits';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** Offered to the location's creator while nobody else is known to have audited it. */
export function DeleteLocation({
  location,
  audits,
}: {
  location: Location;
  audits: readonly AuditRow[];
}): ReactElement | null {
  const {t} = useTranslation(['places', 'common']);
  const navigation = useAppNavigation();
  const userId = useSession().user?.id;
  const {deleteLocation} = useLocationActions();
  const refresh = useRefreshReads();
  const [asking, setAsking] = useState(false);
  const remove = useAction(async () => {
    await deleteLocation(location.id);
    navigation.popTo('Tabs', {screen: 'Map'});
    await refresh();
  });

  if (location.createdBy !== userId || audits.some(({auditorId}) => auditorId !== userId))
    return null;
  return (
    <>
      <Button
        kind="dangerLink"
        icon="trash"
        label={t('delete.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('delete.title')}
          message={t('delete.body')}
          confirm={{label: t('common:delete'), busy: remove.busy, onPress: remove.run}}
          onClose={() => setAsking(false)}
        >
          <Problem of={remove} />
        </ConfirmSheet>
      )}
    </>
  );
}

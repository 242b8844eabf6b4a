import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {useLocationActions} from '@/data/useLocationActions';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface Props {
  locationId: string;
  /** How many of its audits are other people's. */
  byOthers: number;
  onClose: () => void;
}

export function DeleteSheet({locationId, byOthers, onClose}: Props): ReactElement {
  const {t} = useTranslation(['places', 'common']);
  const navigation = useAppNavigation();
  const {deleteLocation} = useLocationActions();
  const remove = useAction(async () => {
    await deleteLocation(locationId);
    navigation.popTo('Tabs', {screen: 'Map'});
  });
  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t('delete.body')}
      confirm={{label: t('common:delete'), busy: remove.busy, onPress: remove.run}}
      onClose={onClose}
    >
      {byOthers > 0 && !remove.problem && (
        <Notice kind="warning" message={t('delete.byOthers', {total: byOthers})} />
      )}
      <Problem of={remove} />
    </ConfirmSheet>
  );
}

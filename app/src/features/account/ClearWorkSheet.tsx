import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Problem} from '@/components/Problem';
import {useServices} from '@/data/services';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import type {FormerWork} from '@/sync/session/FormerAccounts';
import {useWorkCounts} from './useWorkCounts';

interface Props {
  work: readonly FormerWork[];
  onClose: () => void;
}

export function ClearWorkSheet({work, onClose}: Props): ReactElement {
  const {t} = useTranslation('account');
  const {former} = useServices().engine;
  const counts = useWorkCounts(work);
  const clear = useAction(async () => {
    for (const {userId} of work) await former.clear(userId);
    onClose();
  });
  return (
    <ConfirmSheet
      title={t('gone.clearTitle')}
      message={t('gone.clearBody', {counts})}
      confirm={{label: t('gone.clearConfirm'), busy: clear.busy, onPress: clear.run}}
      onClose={onClose}
    >
      <Problem of={clear} />
    </ConfirmSheet>
  );
}

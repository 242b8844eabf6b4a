import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Problem} from '@/components/Problem';
import {useRefreshReads} from '@/data/useCachedQuery';
import {useVoidAudit} from '@/data/useAudits';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

interface Props {
  id: string;
  /** Whose audit, and of when. */
  about: string;
  onClose: () => void;
}

export function VoidSheet({id, about, onClose}: Props): ReactElement {
  const {t} = useTranslation('places');
  const voidAudit = useVoidAudit();
  const refresh = useRefreshReads();
  const confirm = useAction(async () => {
    await voidAudit(id);
    await refresh();
    onClose();
  });
  return (
    <ConfirmSheet
      title={t('void.title')}
      message={`${about}\n${t('void.body')}`}
      confirm={{label: t('void.action'), busy: confirm.busy, onPress: confirm.run}}
      onClose={onClose}
    >
      <Problem of={confirm} />
    </ConfirmSheet>
  );
}

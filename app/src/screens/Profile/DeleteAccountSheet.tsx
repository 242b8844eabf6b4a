import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Problem} from '@/components/Problem';
import {Text} from '@/components/Text';
import {useSession} from '@/features/account/useSession';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {WorkWarning} from './WorkWarning';

export function DeleteAccountSheet({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const deletion = useAction(useSession().deleteAccount);
  return (
    <ConfirmSheet
      title={t('delete.title')}
      message={t('delete.erased')}
      confirm={{label: t('delete.confirm'), busy: deletion.busy, onPress: deletion.run}}
      onClose={onClose}
    >
      <Text>{t('delete.stays', {name: t('common:formerAuditor')})}</Text>
      <WorkWarning fate={t('delete.lost')} onLeave={onClose} />
      <Problem of={deletion} />
    </ConfirmSheet>
  );
}

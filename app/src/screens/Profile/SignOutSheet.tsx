import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Problem} from '@/components/Problem';
import {useSession} from '@/features/account/useSession';
import {useAction} from '@/hooks/useAction';
import {ConfirmSheet} from '@/modals/ConfirmSheet';
import {WorkWarning} from './WorkWarning';

export function SignOutSheet({email, onClose}: {email: string; onClose: () => void}): ReactElement {
  const {t} = useTranslation('profile');
  const leave = useAction(useSession().signOut);
  return (
    <ConfirmSheet
      title={t('signOut.title')}
      message={t('signOut.body')}
      confirm={{kind: 'primary', label: t('signOut.action'), busy: leave.busy, onPress: leave.run}}
      onClose={onClose}
    >
      <WorkWarning fate={t('signOut.kept', {email})} onLeave={onClose} />
      <Problem of={leave} />
    </ConfirmSheet>
  );
}

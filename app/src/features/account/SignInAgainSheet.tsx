import {signInSchema} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {FormField} from '@/components/form/FormField';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useSession} from './useSession';
import {useAction} from '@/hooks/useAction';
import {Sheet} from '@/modals/Sheet';

interface Props {
  email: string;
  onClose: () => void;
}

/** The address is fixed, since unsent work is sent only as its owner. */
export function SignInAgainSheet({email, onClose}: Props): ReactElement {
  const {t} = useTranslation('sync');
  const {signIn} = useSession();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email, password: ''},
  });
  const {run, problem, busy} = useAction(signIn);
  const submit = (): void => void handleSubmit(body => run(body))();

  return (
    <Sheet title={t('signIn.title')} onClose={onClose}>
      <Text>{t('signIn.body', {email})}</Text>
      <FormField
        control={control}
        name="password"
        label={t('signIn.password')}
        hint={t('signIn.forgot')}
        problem={t('signIn.passwordNeeded')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        onSubmitEditing={submit}
      />
      {!!problem && <Notice kind="error" message={problem} />}
      <ButtonRow favourLast>
        <Button kind="secondary" label={t('signIn.later')} onPress={onClose} />
        <Button label={t('signIn.action')} busy={busy} onPress={submit} />
      </ButtonRow>
    </Sheet>
  );
}

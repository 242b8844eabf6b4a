import {signInSchema, type SignIn} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {FormField} from '@/components/form/FormField';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useSession} from '@/hooks/data';
import {useErrorText} from '@/i18n/useErrorText';
import {Sheet} from './Sheet';

interface Props {
  email: string;
  onClose: () => void;
}

/** The address is fixed, since unsent work is sent only as its owner. */
export function SignInAgainSheet({email, onClose}: Props): ReactElement {
  const {t} = useTranslation('sync');
  const errorText = useErrorText();
  const {signIn} = useSession();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email, password: ''},
  });
  const {mutate, error, isPending} = useMutation({mutationFn: (body: SignIn) => signIn(body)});
  const submit = (): void => void handleSubmit(body => mutate(body))();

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
      {error && <Notice kind="error" message={errorText(error)} />}
      <ButtonRow favourLast>
        <Button kind="secondary" label={t('signIn.later')} onPress={onClose} />
        <Button label={t('signIn.action')} busy={isPending} onPress={submit} />
      </ButtonRow>
    </Sheet>
  );
}

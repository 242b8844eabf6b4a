import {resetConfirmSchema, type ResetConfirm} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Button} from '@/components/Button';
import {PasswordField} from '@/features/account/AccountFields';
import {FormField} from '@/components/form/FormField';
import {Notice} from '@/components/Notice';
import {Problem} from '@/components/Problem';
import {usePublicRequest} from '@/data/services';
import {useAction} from '@/hooks/useAction';
import type {CodeRequest} from './CodeRequestForm';

interface Props {
  request: CodeRequest;
  onBack: () => void;
  onDone: () => void;
}

export function NewPasswordForm({request: {email, delivery}, onBack, onDone}: Props): ReactElement {
  const {t} = useTranslation('account');
  const request = usePublicRequest();
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(resetConfirmSchema),
    defaultValues: {email, code: '', password: ''},
  });
  const change = useAction(async (body: ResetConfirm) => {
    await request({method: 'POST', path: '/auth/reset/confirm', body, schema: z.unknown()});
    onDone();
  });
  const submit = (): void => void handleSubmit(body => change.run(body))();

  return (
    <>
      <Notice live message={t(`reset.delivery.${delivery ?? 'held'}`, {email})} />
      <FormField
        control={control}
        name="code"
        label={t('reset.code')}
        hint={t('reset.codeHint')}
        problem={t('reset.codeProblem')}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('reset.password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Problem of={change} />
      <View className="gap-2">
        <Button label={t('reset.confirm')} busy={change.busy} onPress={submit} />
        <Button kind="link" className="self-center" label={t('reset.again')} onPress={onBack} />
      </View>
    </>
  );
}

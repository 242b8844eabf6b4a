import {signUpSchema} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {EmailField, NameField, PasswordField, PhoneField} from '@/features/account/AccountFields';
import {LanguageField} from '@/features/account/LanguageField';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {entryEmailAtom} from '@/atoms/session';
import {FormField} from '@/components/form/FormField';
import {useSignUp} from './useSignUp';

const formSchema = signUpSchema.omit({language: true});

export function SignUpScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {enter, needsCode} = useSignUp();
  const email = useAtomValue(entryEmailAtom);
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {displayName: '', email, password: '', phone: '', code: ''},
  });
  const submit = (): void => void handleSubmit(fields => enter.run(fields))();

  return (
    <Screen
      title={t('signUp')}
      footer={
        <>
          <Problem of={enter} />
          <Button label={t('signUpSubmit')} busy={enter.busy} onPress={submit} />
        </>
      }
    >
      {needsCode && (
        <FormField
          control={control}
          name="code"
          label={t('code.label')}
          hint={t('code.hint')}
          problem={t('code.hint')}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('displayName')}
        />
      )}
      <NameField
        control={control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('phone')}
      />
      <PhoneField control={control} name="phone" returnKeyType="go" onSubmitEditing={submit} />
      <LanguageField />
    </Screen>
  );
}

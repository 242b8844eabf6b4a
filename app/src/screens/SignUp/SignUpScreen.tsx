import {signUpSchema, type SignUp} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/Button';
import {EmailField, NameField, PasswordField, PhoneField} from '@/features/account/AccountFields';
import {LanguageField} from '@/features/account/LanguageField';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {useSession} from '@/features/account/useSession';
import {useAction} from '@/hooks/useAction';
import {useLanguage} from '@/i18n/useLanguage';

const formSchema = signUpSchema.omit({language: true});

export function SignUpScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {signUp} = useSession();
  const language = useLanguage().tag;
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {displayName: '', email: '', password: '', phone: ''},
  });
  const enter = useAction((fields: Omit<SignUp, 'language'>) => signUp({...fields, language}));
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

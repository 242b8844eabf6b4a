import {signInSchema, type SignIn} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {EmailField, PasswordField} from '@/features/account/AccountFields';
import {LanguageField} from '@/features/account/LanguageField';
import {Problem} from '@/components/Problem';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useSession} from '@/features/account/useSession';
import {useAction} from '@/hooks/useAction';
import {chooseLanguage} from '@/i18n/chooseLanguage';
import type {ScreenProps} from '@/navigation/routes';
import {Welcome} from './Welcome';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {signIn} = useSession();
  const pickedLanguage = useRef(false);
  const {control, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });
  const enter = useAction(async (credentials: SignIn) => {
    const entered = await signIn(credentials);
    if (!pickedLanguage.current) await chooseLanguage(entered.language);
  });
  const submit = (): void => void handleSubmit(credentials => enter.run(credentials))();

  return (
    <Screen title={t('common:appName')} root>
      <View className="gap-3">
        <Welcome />
        <Text color="secondary">{t('tagline')}</Text>
      </View>
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Problem of={enter} />
      <View className="gap-2">
        <Button label={t('signIn')} busy={enter.busy} onPress={submit} />
        <Button
          kind="secondary"
          label={t('signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          kind="link"
          className="self-center"
          label={t('forgot')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
      </View>
      <LanguageField onChosen={() => (pickedLanguage.current = true)} />
    </Screen>
  );
}

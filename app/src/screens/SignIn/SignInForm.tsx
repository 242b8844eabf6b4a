import {signInSchema, type SignIn} from '@audit/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useAtom} from 'jotai';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {entryEmailAtom} from '@/atoms/session';
import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {Problem} from '@/components/Problem';
import {useServices} from '@/data/services';
import {serverSchemes} from '@/device/platform';
import {EmailField, PasswordField} from '@/features/account/AccountFields';
import {useAccountLanguage} from '@/features/account/useAccountLanguage';
import {useAction} from '@/hooks/useAction';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {ServerSheet} from './ServerSheet';

export function SignInForm(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useAppNavigation();
  const {engine} = useServices();
  const language = useAccountLanguage();
  const [email, setEmail] = useAtom(entryEmailAtom);
  const [choosingServer, setChoosingServer] = useState(false);
  const {control, handleSubmit, setFocus, getValues} = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email, password: ''},
  });
  const enter = useAction(async (body: SignIn) => language.settle(await engine.signIn(body)));

  const withServer = (step: () => void) => (): void =>
    engine.serverUrl ? step() : setChoosingServer(true);
  const submit = withServer(() => void handleSubmit(body => enter.run(body))());
  const open = (screen: 'SignUp' | 'ResetPassword'): (() => void) =>
    withServer(() => {
      setEmail(getValues('email'));
      navigation.navigate(screen);
    });

  return (
    <>
      {serverSchemes.length > 0 && (
        <ListRow
          title={t('server.title')}
          detail={engine.serverUrl.replace('https://', '') || t('server.none')}
          onPress={() => !enter.busy && setChoosingServer(true)}
        />
      )}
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
        <Button kind="secondary" label={t('signUp')} onPress={open('SignUp')} />
        <Button
          kind="link"
          className="self-center"
          label={t('forgot')}
          onPress={open('ResetPassword')}
        />
      </View>
      {choosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </>
  );
}

import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {FormerWorkNotice} from '@/features/account/FormerWorkNotice';
import {LanguageField} from '@/features/account/LanguageField';
import {SignInForm} from './SignInForm';
import {Welcome} from './Welcome';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const focused = useIsFocused();
  return (
    <Screen title={t('common:appName')} root>
      <View className="gap-3">
        <Welcome />
        <Text color="secondary">{t('tagline')}</Text>
      </View>
      <FormerWorkNotice />
      {/* After a visit to another form, the old password and its error no longer hold. */}
      <SignInForm key={String(focused)} />
      <LanguageField />
    </Screen>
  );
}

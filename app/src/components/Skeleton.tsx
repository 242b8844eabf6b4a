import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

export function Skeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="gap-3 py-2 web:motion-safe:animate-pulse"
    >
      <View className="h-5 w-1/2 rounded-badge bg-fill" />
      <View className="h-16 rounded-card bg-fill" />
      <View className="h-16 rounded-card bg-fill" />
    </View>
  );
}

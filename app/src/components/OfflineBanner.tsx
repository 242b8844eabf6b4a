import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {onlineAtom} from '@/atoms/session';
import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBanner(): ReactElement | null {
  const {t} = useTranslation('sync');
  if (useAtomValue(onlineAtom)) return null;
  return (
    <View className="flex-row items-center gap-2 bg-grey-tint px-5 py-1.5">
      <Icon name="offline" color="grey" size={18} />
      <Text variant="meta" color="grey" className="flex-1">
        {t('offline')}
      </Text>
    </View>
  );
}

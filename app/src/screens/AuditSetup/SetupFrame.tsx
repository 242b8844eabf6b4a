import type {Location} from '@audit/core';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Heading} from '@/components/Heading';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';

interface Props {
  location: Location;
  footer: ReactNode;
  children: ReactNode;
}

export function SetupFrame({location, footer, children}: Props): ReactElement {
  const {t} = useTranslation(['survey', 'common']);
  return (
    <Screen title={t('setup.title')} footer={footer}>
      <View className="gap-1">
        <Heading variant="title">{location.name}</Heading>
        <Text variant="hint" color="secondary">
          {[t(`common:locationType.${location.type}`), location.address]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

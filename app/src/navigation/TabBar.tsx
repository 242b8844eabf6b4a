import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '@/components/Icon';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {TabRoutes} from './routes';

export const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'home',
  Map: 'map',
  Learn: 'book',
  Profile: 'person',
};

/** The stock bar has a fixed height and clips large text; this one grows. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row flex-wrap border-t border-divider bg-white"
      style={{paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right}}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const selected = index === state.index;
        const color = selected ? 'heading' : 'muted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            className="grow items-center gap-0.5 px-1 pb-2"
          >
            <View className={selected ? 'mb-1 h-0.5 w-8 bg-heading' : 'mb-1 h-0.5'} />
            <Icon name={TAB_ICONS[name]} color={color} />
            <Text variant="badge" color={color}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import type {TabRoutes} from './routes';
import {withBoundary} from './ScreenBoundary';
import {TAB_SCREENS} from './screens';
import {TAB_ICONS, TabBar} from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const NAMES = Object.keys(TAB_ICONS) as (keyof TabRoutes)[];

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={withBoundary}
      tabBar={props => <TabBar {...props} />}
    >
      {NAMES.map(name => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}

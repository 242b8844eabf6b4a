import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactElement} from 'react';
import {SyncPrompts} from '@/features/account/SyncPrompts';
import {useSession} from '@/features/account/useSession';
import {useReducedMotion} from '@/hooks/useReducedMotion';
import {colors} from '@/theme/tokens';
import {linking} from './linking';
import type {Routes} from './routes';
import {withBoundary} from './ScreenBoundary';
import {ADMIN_SCREENS, AUDITOR_SCREENS, ENTRY_SCREENS, type ScreenTable} from './screens';
import {Tabs} from './Tabs';
import {useResume} from './useResume';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, primary: colors.primary, background: colors.white},
};

function register(table: ScreenTable): ReactElement[] {
  return Object.entries(table).map(([name, screen]) => (
    <Stack.Screen key={name} name={name as keyof Routes} component={screen as ComponentType} />
  ));
}

export function RootNavigator(): ReactElement {
  const {user} = useSession();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{enabled: false}}
      {...useResume()}
    >
      <Stack.Navigator screenOptions={{headerShown: false, animation}} screenLayout={withBoundary}>
        {/* The key drops every open screen when the account changes. */}
        <Stack.Group navigationKey={user?.id ?? 'guest'}>
          {user && register({Tabs, ...AUDITOR_SCREENS})}
          {user?.role === 'admin' && register(ADMIN_SCREENS)}
          {!user && register(ENTRY_SCREENS)}
        </Stack.Group>
      </Stack.Navigator>
      {user && <SyncPrompts key={user.id} />}
    </NavigationContainer>
  );
}

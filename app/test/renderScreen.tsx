import type {NewLocation, QuestionSet} from '@audit/core';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {timeoutManager} from '@tanstack/react-query';
import {act, cleanup, render} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {ServicesProvider} from '../src/data/ServicesProvider';
import '../src/i18n/i18n';
import type {Routes} from '../src/navigation/routes';
import type {Mode} from './sync/ApiStandIn';
import {standInServices} from './sync/standInServices';

const Stack = createNativeStackNavigator();

export const CLINIC: Omit<NewLocation, 'id'> = {
  name: 'Town clinic',
  type: 'hospital',
  address: '',
  lat: 9.93,
  lng: 76.26,
};

// A query is kept for minutes after its screen closes, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, ms) => setTimeout(task, ms).unref(),
  setInterval: (task, ms) => setInterval(task, ms).unref(),
  clearTimeout,
  clearInterval,
});

const engines: {close(): void}[] = [];
afterEach(() => {
  cleanup();
  for (const engine of engines.splice(0)) engine.close();
});

/** A signed-in app over the API stand-in. Arrange through `account`, then call `renderScreen`. */
export async function signedInApp(set?: QuestionSet) {
  const services = standInServices(set);
  const {engine, api} = services;
  engines.push(engine);
  await engine.signIn({email: api.user.email, password: 'correct horse'});
  if (!engine.session) throw new Error('The stand-in did not sign in');
  const {account} = engine.session;

  return {
    ...services,
    account,
    setMode: (mode: Mode) => act(async () => services.setMode(mode)),

    /** A draft at a new location, with every category unless some are named. */
    startDraft(categoryKeys = api.set.categories.map(({key}) => key)): Promise<string> {
      return account.drafts.start(account.createLocation(CLINIC), api.set, categoryKeys);
    },

    /** Opens the first of the screens. The others are there to navigate to. */
    async renderScreen(
      screens: {[Name in keyof Routes]?: ComponentType<never>},
      params?: object,
    ): Promise<void> {
      render(
        <ServicesProvider services={services}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{headerShown: false}}>
              {Object.entries(screens).map(([name, screen], index) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={screen as ComponentType}
                  initialParams={index === 0 ? params : undefined}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ServicesProvider>,
      );
      await act(() => new Promise(resolve => setTimeout(resolve)));
    },
  };
}

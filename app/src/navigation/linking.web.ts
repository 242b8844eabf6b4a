import type {LinkingOptions} from '@react-navigation/native';
import type {Routes} from './routes';
import {ADMIN_SCREENS, AUDITOR_SCREENS, ENTRY_SCREENS} from './screens';

const paths = Object.keys({...ENTRY_SCREENS, ...AUDITOR_SCREENS, ...ADMIN_SCREENS}).map(name => [
  name,
  name.replace(/\B[A-Z]/g, '-$&').toLowerCase(),
]);

/** Every screen has an address, so that reloading and the browser's Back button work. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      ...Object.fromEntries(paths),
      Tabs: {screens: {Home: '', Map: 'map', Learn: 'learn', Profile: 'profile'}},
    },
  },
};

export const openedAtAddress: boolean = !/^\/app\/?$/.test(location.pathname);

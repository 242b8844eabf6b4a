import {getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import type {Routes} from './routes';
import {ADMIN_SCREENS, AUDITOR_SCREENS, ENTRY_SCREENS} from './screens';

const paths = Object.keys({...ENTRY_SCREENS, ...AUDITOR_SCREENS, ...ADMIN_SCREENS}).map(name => [
  name,
  name.replace(/\B[A-Z]/g, '-$&').toLowerCase(),
]);

/** The screens that have nothing to show without this parameter. */
const SUBJECTS: {[Name in keyof Routes]?: keyof Routes[Name]} = {
  LocationDetail: 'locationId',
  EditLocation: 'locationId',
  AuditSetup: 'locationId',
  Survey: 'draftId',
  Review: 'draftId',
  AuditResult: 'auditId',
  AdminPerson: 'userId',
  Article: 'articleId',
};

function isWhole({name, params}: {name: string; params?: object}): boolean {
  const subject = SUBJECTS[name as keyof Routes];
  return !subject || subject in (params ?? {});
}

/** Every screen has an address, so that reloading and the browser's Back button work. */
export const linking: LinkingOptions<Routes> = {
  prefixes: [],
  // An address that was cut short opens Home, as an unknown one does.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return state?.routes.every(isWhole) ? state : undefined;
  },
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

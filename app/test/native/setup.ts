import {NativeModules} from 'react-native';
import {keychain} from './keychain';

// The libraries' own mocks, where they have one.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual('../../../node_modules/@react-native-documents/picker/src/errors'),
  ...jest.requireActual('../../../node_modules/@react-native-documents/picker/src/fileTypes'),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
// Without Nitro, MMKV keeps its values in memory.
jest.mock('react-native-nitro-modules', () => ({}));

// The rest get a stand-in.
jest.mock('react-native-config', () => ({SERVER_URL: 'https://audit.test'}));
jest.mock('react-native-fs', () => jest.requireActual('./fileSystem').fileSystem);
jest.mock('react-native-compressor', () => ({Image: {compress: jest.fn()}}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

// These keep their real JavaScript, over a stand-in for their native half.
Object.assign(NativeModules, {
  RNCGeolocation: {
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  FastImageViewModule: {clearMemoryCache: jest.fn(), clearDiskCache: jest.fn()},
  RNShare: {open: jest.fn(), isBase64File: async () => false, getConstants: () => ({})},
  RNKeychainManager: keychain,
});

import {DeviceEventEmitter, NativeModules} from 'react-native';

// The real library, since its own mock would hide the request that it makes by default.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);

test('the link is reported now and on each change, with no request to any outside address', async () => {
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('No request is expected'));
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  const {connectivity} = jest.requireActual<typeof import('./connectivity')>('./connectivity');
  const change = (isConnected: boolean | null): void =>
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'unknown', isConnected});

  const listener = jest.fn();
  const stop = connectivity.watch(listener);
  await new Promise(resolve => setTimeout(resolve));
  expect(listener).toHaveBeenLastCalledWith(true);

  change(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  change(null);
  expect(listener).toHaveBeenLastCalledWith(true);

  stop();
  change(false);
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetch).not.toHaveBeenCalled();
});

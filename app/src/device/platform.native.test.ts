function load(settings: Record<string, string>, {release = true, os = 'android'} = {}) {
  jest.resetModules();
  jest.doMock('react-native-config', () => settings);
  jest.doMock('react-native', () => ({Platform: {OS: os}}));
  Object.assign(globalThis, {__DEV__: !release});
  return jest.requireActual<typeof import('./platform')>('./platform');
}

const SERVER_URL = 'https://audit.test';

test.each(['https://audit.test', ' https://audit.test/ '])('%j is the same server', address => {
  expect(load({SERVER_URL: address}).serverUrl).toBe(SERVER_URL);
});

test.each([{SERVER_URL: 'audit.test'}, {SERVER_URL: 'http://audit.test'}])(
  'a release build refuses %j, and names the setting',
  settings => expect(() => load(settings as Record<string, string>)).toThrow(/SERVER_URL.*https/),
);

test.each([{}, {SERVER_URL: ''}])('with %j, a build has no default server', settings => {
  expect(load(settings as Record<string, string>).serverUrl).toBe('');
});

test('a debug build may use plain HTTP', () => {
  expect(load({SERVER_URL: 'http://localhost:3000'}, {release: false}).serverUrl).toBe(
    'http://localhost:3000',
  );
});

test('only Android needs a key for its map', () => {
  expect(load({SERVER_URL, GOOGLE_MAPS_API_KEY: ''}).hasMapKey).toBe(false);
  expect(load({SERVER_URL, GOOGLE_MAPS_API_KEY: 'key'}).hasMapKey).toBe(true);
  expect(load({SERVER_URL}, {os: 'ios'}).hasMapKey).toBe(true);
});

test('the language has no region', () => {
  const malayalam = new Intl.DateTimeFormat('ml-IN');
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(malayalam);
  expect(load({SERVER_URL}).deviceLanguage()).toBe('ml');
});

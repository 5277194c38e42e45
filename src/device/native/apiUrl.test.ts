function apiUrlOf({isDebug, setting}) {
  jest.resetModules();
  jest.replaceProperty(global, '__DEV__', isDebug);
  jest.doMock('react-native-config', () => ({API_URL: setting}));
  return require('./apiUrl').apiUrl;
}

afterEach(() => jest.restoreAllMocks());

it('points a debug build with no setting at the dev server', () => {
  expect(apiUrlOf({isDebug: true})).toBe('http://localhost:4000');
});

it('lets a debug build use plain HTTP', () => {
  const setting = 'http://localhost:8080';

  expect(apiUrlOf({isDebug: true, setting})).toBe(setting);
});

it('gives a release build its HTTPS address', () => {
  const setting = 'https://api.example.com';

  expect(apiUrlOf({isDebug: false, setting})).toBe(setting);
});

it.each(['http://api.example.com', '', undefined])(
  'refuses %p in a release build',
  setting => {
    expect(() => apiUrlOf({isDebug: false, setting})).toThrow('HTTPS');
  },
);

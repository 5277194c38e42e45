import {filesNotForPhones, sampleValuesIn} from './leaks';

it.each([
  'dev/samples/accounts.ts',
  'server/src/database.ts',
  'node_modules/zod/index.js',
  'contract/node_modules/zod/index.js',
  'node_modules/react-native-web/dist/index.js',
])('keeps %s off the phone', file => {
  expect(filesNotForPhones(['index.js', file])).toEqual([file]);
});

it('accepts files whose names only look forbidden', () => {
  const files = [
    'src/device/Device.ts',
    'node_modules/react-native-webview/index.js',
  ];

  expect(filesNotForPhones(files)).toEqual([]);
});

it.each([
  ['a test username', 'ventanilla2'],
  ['the test password', 'ventanilla-2027'],
  ['a test card', '4242 4242 4242 4242'],
  ['a test card without spaces', '4000000000009995'],
  ['a sample plate', 'ABC1234'],
  ['a sample serial', '3N1CN7AD5KL84X7K2'],
])('finds %s in built code', (_name, value) => {
  const built = Buffer.from(`var example = "${value}";`);

  expect(sampleValuesIn(built)).toEqual([value]);
});

it('finds a sample plate in an accented text as Hermes stores it', () => {
  const built = Buffer.from('Escríbela así: ABC1234', 'utf16le');

  expect(sampleValuesIn(built)).toEqual(['ABC1234']);
});

import {
  isPlate,
  isReference,
  isSerial,
  isSerialEnding,
  normalizeIdentifier,
} from './identifiers';

it.each([
  ['abc-12-34', 'ABC1234'],
  [' 4x7k2 ', '4X7K2'],
  ['ABC\u201312\u00A034', 'ABC1234'],
  ['\u202A9048 2715-6309 4417 2858\u202C\n', '90482715630944172858'],
])('reads %j as %s', (typed, stored) => {
  expect(normalizeIdentifier(typed)).toBe(stored);
});

it.each(['AB', 'ABCD12345', 'AÑO123'])('refuses the plate %s', plate => {
  expect(isPlate(plate)).toBe(false);
});

it.each(['4X7K', '4X7K22', '4XOK2', '4XIK2', '4XQK2'])(
  'refuses the serial ending %s',
  ending => {
    expect(isSerialEnding(ending)).toBe(false);
  },
);

it('takes a 17-character serial', () => {
  expect(isSerial('3N1CN7AD5KL84X7K2')).toBe(true);
});

it('refuses a reference of 19 digits', () => {
  expect(isReference('9048271563094417285')).toBe(false);
});

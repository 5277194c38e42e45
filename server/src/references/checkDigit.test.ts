import {checkDigit} from './checkDigit';

it.each([
  ['7992739871', '3'],
  ['424242424242424', '2'],
  ['555555555555444', '4'],
  ['1311002750264418730', '0'],
])('completes %s with the Luhn digit %s', (digits, expected) => {
  expect(checkDigit(digits)).toBe(expected);
});

import {formatTotal} from './money';

it.each([
  [0, '$0.00 MXN'],
  [5, '$0.05 MXN'],
  [99_999, '$999.99 MXN'],
  [123_450, '$1,234.50 MXN'],
  [120_866_865, '$1,208,668.65 MXN'],
  [-148_000, '−$1,480.00 MXN'],
])('shows %d centavos as %s', (cents, text) => {
  expect(formatTotal(cents)).toBe(text);
});

import fc from 'fast-check';
import {readCents, readDay, readYear} from './cells';
import {readAnyReference, readCode} from './identifierCells';

it.each([
  ['1177', 117700],
  ['1177.5', 117750],
  ['1177,50', 117750],
  ['1,177', 117700],
  ['$1,177.50', 117750],
  ['$ 1,177.50', 117750],
  ['-1,480.00', -148000],
  ['-$1,480.00', -148000],
  ['$-1,480.00', -148000],
  ['0.29', 29],
  ['$1,177.50 MXN', 117750],
  ['1.177,50', 117750],
  ['1 177,50', 117750],
  ['($1,480.00)', -148000],
  ['−1480', -148000],
  ['1480.00-', -148000],
])('reads the amount %s', (cell, cents) => {
  expect(readCents(cell)).toBe(cents);
});

it.each([
  '1.177',
  '0,177',
  '1177,500',
  '1,17,7',
  '1,177,50',
  '--1',
  '(1',
  '.50',
  '147 USD',
  '1e3',
  '$',
  '1000000000',
])('refuses the amount %s', cell => {
  expect(() => readCents(cell)).toThrow('is not an amount');
});

it('reads back to the centavo any amount written as Mexican money', () => {
  const money = new Intl.NumberFormat('es-MX', {
    style: 'currency',
    currency: 'MXN',
  });
  const amounts = fc.integer({min: -99_999_999_999, max: 99_999_999_999});

  fc.assert(
    fc.property(amounts, cents => {
      expect(readCents(money.format(cents / 100))).toBe(cents);
    }),
    {seed: 2027},
  );
});

it.each([
  '2027-02-01',
  '2027/2/1',
  '01/02/2027',
  '1/2/2027',
  '01-02-2027',
  '2027-02-01 23:59:00',
  '01/02/2027 1:30 p. m.',
])('reads the date %s', cell => {
  expect(readDay(cell)).toBe('2027-02-01');
});

it.each([
  '2027-02-29',
  '31/04/2027',
  '01/13/2027',
  '00/01/2027',
  '01/02/27',
  '0000-01-01',
  '46418',
  '2027-02-01T03:00:00Z',
])('refuses the date %s', cell => {
  expect(() => readDay(cell)).toThrow('is not a date');
});

it.each([
  '1207 0044 1809 3355 0219',
  "'12070044180933550219",
  '="12070044180933550219"',
])('reads the reference %s', cell => {
  expect(readAnyReference(cell)).toBe('12070044180933550219');
});

it.each(['2027', '2027.0', '2,027.00', '2.027'])('reads the year %s', cell => {
  expect(readYear(cell)).toBe(2027);
});

it('does not take a code with an E for a damaged number', () => {
  expect(readCode('1E2345')).toBe('1E2345');
});

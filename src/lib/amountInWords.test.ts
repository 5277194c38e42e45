import {amountInWords} from './amountInWords';

it.each([
  [50, 'CERO PESOS 50/100 M.N.'],
  [1_00, 'UN PESO 00/100 M.N.'],
  [16_05, 'DIECISÉIS PESOS 05/100 M.N.'],
  [21_00, 'VEINTIÚN PESOS 00/100 M.N.'],
  [31_00, 'TREINTA Y UN PESOS 00/100 M.N.'],
  [100_00, 'CIEN PESOS 00/100 M.N.'],
  [101_00, 'CIENTO UN PESOS 00/100 M.N.'],
  [1_000_00, 'MIL PESOS 00/100 M.N.'],
  [2_359_50, 'DOS MIL TRESCIENTOS CINCUENTA Y NUEVE PESOS 50/100 M.N.'],
  [21_000_00, 'VEINTIÚN MIL PESOS 00/100 M.N.'],
  [100_000_00, 'CIEN MIL PESOS 00/100 M.N.'],
  [1_000_000_00, 'UN MILLÓN DE PESOS 00/100 M.N.'],
  [1_000_001_00, 'UN MILLÓN UN PESOS 00/100 M.N.'],
  [2_000_000_99, 'DOS MILLONES DE PESOS 99/100 M.N.'],
  [
    21_570_900_00,
    'VEINTIÚN MILLONES QUINIENTOS SETENTA MIL NOVECIENTOS PESOS 00/100 M.N.',
  ],
])('writes %d centavos as %s', (cents, words) => {
  expect(amountInWords(cents)).toBe(words);
});

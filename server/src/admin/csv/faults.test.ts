import {backendForEachTest} from '../../../../dev/testing/backendForEachTest';
import {
  bankRow,
  fileOf,
  formRow,
  newReference,
  operatorOf,
} from '../../../../dev/testing/operator';
import {debtsImport} from '../debts/debtsImport';

const backend = backendForEachTest();
const operator = operatorOf(backend);

const HEADER = debtsImport.format.columns.join();
const CAR = 'XYZ9876,AAAAA11111,SEDAN';
const GOOD = `${CAR},2027,Refrendo,100`;
const form = newReference(1);

/** The lines of a refused import's message, once it is known to have changed nothing. */
async function faultsOf(runImport: () => Promise<unknown>) {
  const before = await operator.records();
  const message = await runImport().then(
    () => 'Imported.',
    error => error.message,
  );
  expect(await operator.records()).toEqual(before);
  return message.replace('\nNothing was changed.', '').split('\n');
}

const debtFaults = (contents: string | Buffer) =>
  faultsOf(() => backend.importFile(debtsImport, contents));

it.each(
  [
    [
      `${CAR},2026,Refrendo,$1,177.50`,
      'importe: there are filled cells beyond the header',
    ],
    [`${CAR},2026,Refrendo,1.177`, 'importe: "1.177" is not an amount'],
    [`${CAR},2026,Refrendo,`, 'importe: is empty'],
    [`${CAR},26,Refrendo,1`, 'ejercicio: "26" is not a year'],
    [
      `${CAR},2026,${'x'.repeat(301)},1`,
      'concepto: is longer than 300 characters',
    ],
    [`${CAR},2026,a\0b,1`, 'concepto: holds a NUL character'],
    ['X1,BBBBB22222,SEDAN,,,', 'placa: "X1" is not a plate'],
    [
      'XYZ1,1.2E+11,SEDAN,,,',
      'serie: a spreadsheet turned this into the number 1.2E+11',
    ],
    [
      'XYZ9876,BBBBB22222,SEDAN,,,',
      'placa: XYZ9876 has two serials, AAAAA11111 and BBBBB22222',
    ],
    [
      'XYZ1,AAAAA11111,SEDAN,,,',
      'serie: AAAAA11111 has two plates, XYZ1 and XYZ9876',
    ],
    [GOOD, 'concepto: repeats line 2'],
    [
      `${CAR},2027,Subsidio,-100.01`,
      'importe: the year 2027 of XYZ9876 sums below zero',
    ],
    [
      `${CAR},2026,"Refrendo,1\n${CAR},2025,Refrendo,1`,
      'concepto: a quote opens this cell and none closes it',
    ],
    [
      `${CAR},2026,"Refrendo,1\n${CAR},2025,"Refrendo",1`,
      'concepto: a quote opens this cell and none closes it',
    ],
    [
      `${CAR},2026,${'x'.repeat(70_000)},1`,
      'concepto: a quote opens this cell and none closes it, or the row is longer than 64 KB',
    ],
  ].map(([row, fault]) => ({row, fault})),
)('refuses debts with $fault', async ({row, fault}) => {
  expect(await debtFaults(fileOf(debtsImport, [GOOD, row]))).toEqual([
    expect.stringContaining(`line 3, ${fault}`),
  ]);
});

it.each([
  [
    'referencia: a spreadsheet turned this into the number 9.04827E+19',
    formRow('9.04827E+19'),
  ],
  [
    'referencia: the check digit of 12070044180933550218 is wrong',
    formRow('12070044180933550218'),
  ],
  ['importe: "0" is not an amount above zero', formRow(form, {amount: '0'})],
  [
    'vigencia: "01/31/2027" is not a date',
    formRow(form, {expires: '01/31/2027'}),
  ],
  [
    'estado: "pagada" is not vigente, cancelada or empty',
    formRow(form, {status: 'pagada'}),
  ],
])('refuses references with %s', async (fault, row) => {
  const faults = await faultsOf(() =>
    operator.importReferences([formRow(newReference(2)), row]),
  );

  expect(faults).toEqual([expect.stringContaining(`line 3, ${fault}`)]);
});

it.each([
  [
    'referencia: a spreadsheet turned this into the number 12070044180933500000',
    bankRow('12070044180933500000'),
  ],
  ['referencia: "123" is not a reference of 20 digits', bankRow('123')],
  [
    'importe: "-147" is not an amount above zero',
    bankRow(form, {amount: '-147'}),
  ],
  ['banco: is empty', bankRow(form, {bank: ''})],
  [
    'folio: a spreadsheet turned this into the number 1.2E+11',
    bankRow(form, {folio: '1.2E+11'}),
  ],
])('refuses settlements with %s', async (fault, row) => {
  const faults = await faultsOf(() =>
    operator.importSettlements([bankRow(newReference(2)), row]),
  );

  expect(faults).toEqual([expect.stringContaining(`line 3, ${fault}`)]);
});

it.each([
  ['The file has no header row', ''],
  ['The file has no header row', GOOD],
  [
    'line 2, importe: the header lacks this column',
    `Padrón\n${HEADER.replace('importe', 'monto')}\n${GOOD}`,
  ],
  [
    'line 1, importe: the header names this column twice',
    `${HEADER},Importe\n${GOOD},5`,
  ],
  [
    'line 2, importe: $1,177.50 is split over two cells',
    `${HEADER},notas\n${CAR},2027,Refrendo,$1,177.50,`,
  ],
  [
    '--encoding windows-1252',
    Buffer.from(`${HEADER}\n${CAR},2027,Año,1`, 'latin1'),
  ],
])('says "%s"', async (fault, contents) => {
  expect(await debtFaults(contents)).toEqual([expect.stringContaining(fault)]);
});

it.each(['\n', '\r\n', '\r'])(
  'counts titles, blank rows and breaks inside cells as lines (%j)',
  async lineBreak => {
    const filler = Array.from(
      {length: 3000},
      (_, index) => `${CAR},2020,Multa ${index},1`,
    );
    const lines = [
      'Padrón',
      HEADER,
      '',
      `${CAR},2027,"dos`,
      'líneas",1',
      ...filler,
      `${CAR},2026,"Refrendo,1`,
      GOOD,
    ];

    expect(await debtFaults(lines.join(lineBreak))).toEqual([
      'line 3006, concepto: a quote opens this cell and none closes it',
    ]);
  },
);

it('lists the first 20 faults, of any kind, in order', async () => {
  const rows = [GOOD, GOOD, ...Array(50).fill(`${CAR},2026,Refrendo,x`)];

  const faults = await debtFaults(fileOf(debtsImport, rows));

  expect(faults.map((fault: string) => fault.split(',')[0])).toEqual(
    Array.from({length: 20}, (_, index) => `line ${index + 3}`),
  );
});

it('does not blame a subsidy for the tax that could not be read', async () => {
  const rows = [`${CAR},2027,Tenencia,x`, `${CAR},2027,Subsidio,-100`];

  expect(await debtFaults(fileOf(debtsImport, rows))).toEqual([
    expect.stringContaining('line 2, importe'),
  ]);
});

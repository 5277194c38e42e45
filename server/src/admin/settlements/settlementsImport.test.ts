import {sampleReferences} from '../../../../dev/samples/references';
import {backendForEachTest} from '../../../../dev/testing/backendForEachTest';
import {
  bankRow,
  formRow,
  newReference,
  operatorOf,
} from '../../../../dev/testing/operator';

const backend = backendForEachTest();
const operator = operatorOf(backend);
const form = newReference(1);

beforeEach(async () => {
  backend.setTime('2027-01-15T10:00-06:00');
  await operator.importReferences([formRow(form)]);
});

it("pays a reference with the bank's name and folio, at noon of its day", async () => {
  await operator.importSettlements([bankRow(form)]);

  expect(await operator.statusOf(form)).toMatchObject({
    status: 'PAID',
    paidAt: '2027-01-15T18:00:00.000Z',
    bank: 'Banco del Valle',
    folio: '501',
  });
});

it.each([
  ['UNKNOWN_REFERENCE', 'a reference in no file', bankRow(newReference(2))],
  [
    'UNKNOWN_REFERENCE',
    'a mistyped reference',
    bankRow('12070044180933550218'),
  ],
  [
    'DUPLICATE',
    'a paid reference, whatever else is wrong',
    bankRow(sampleReferences.paid, {amount: '1', date: '2027-02-01'}),
  ],
  [
    'CANCELLED',
    'a cancelled form, whatever its amount',
    bankRow(sampleReferences.cancelled, {amount: '1'}),
  ],
  [
    'WRONG_AMOUNT',
    'a centavo too little, even if late',
    bankRow(form, {amount: '146.99', date: '2027-02-01'}),
  ],
  ['WRONG_AMOUNT', 'a centavo too much', bankRow(form, {amount: '147.01'})],
  ['LATE', 'the day after the expiry', bankRow(form, {date: '2027-02-01'})],
])('keeps as %s, without paying it, %s', async (excepcion, _name, row) => {
  const [reference] = row.split(',');
  const before = await operator.statusOf(reference);

  await operator.importSettlements([row]);

  expect(await operator.exportExceptions()).toMatchObject([
    {excepcion, referencia: `'${reference}`},
  ]);
  expect(await operator.statusOf(reference)).toEqual(before);
});

it('applies the earlier of two payments in one file', async () => {
  await operator.importSettlements([
    bankRow(form, {date: '2027-01-15', folio: '2'}),
    bankRow(form, {date: '2027-01-14', folio: '1'}),
  ]);

  expect(await operator.exportExceptions()).toMatchObject([
    {excepcion: 'DUPLICATE', folio: "'2"},
  ]);
});

it('changes nothing when the same file comes twice', async () => {
  const rows = [bankRow(form), bankRow(newReference(2))];
  await operator.importSettlements(rows);
  const before = await operator.records();

  await operator.importSettlements(rows);

  expect(await operator.records()).toEqual(before);
});

it('counts once a row that a file repeats', async () => {
  const counts = await operator.importSettlements([
    bankRow(form),
    bankRow(form),
  ]);

  expect(counts).toEqual({
    'rows read': 2,
    'payments applied': 1,
    'rows already counted': 1,
    'pesos in the file': '294.00',
    'pesos applied': '147.00',
    'pesos in exceptions': '0.00',
    'pesos already counted': '147.00',
  });
});

it.each([
  ['its bank in capitals', {bank: 'CAJA  UNION SA'}],
  ['its folio without leading zeros', {folio: '501'}],
])('knows a payment that comes back with %s', async (_name, respelled) => {
  const first = {bank: 'Caja Unión S.A.', folio: '000501'};
  await operator.importSettlements([bankRow(form, first)]);

  await operator.importSettlements([bankRow(form, {...first, ...respelled})]);

  expect(await operator.exportExceptions()).toEqual([]);
});

it('takes the same folio at another bank for another payment', async () => {
  await operator.importSettlements([
    bankRow(form),
    bankRow(form, {bank: 'Banco del Centro'}),
  ]);

  expect(await operator.exportExceptions()).toMatchObject([
    {excepcion: 'DUPLICATE', banco: 'Banco del Centro'},
  ]);
});

it('refuses a file that gives one payment two amounts', async () => {
  await expect(
    operator.importSettlements([bankRow(form), bankRow(form, {amount: '150'})]),
  ).rejects.toThrow(
    'line 3, folio: repeats the bank, folio and reference of line 2 with another amount or date',
  );
});

it('refuses a payment that comes back with another amount', async () => {
  await operator.importSettlements([bankRow(form)]);

  await expect(
    operator.importSettlements([bankRow(form, {amount: '150'})]),
  ).rejects.toThrow(
    'line 2, folio: this bank, folio and reference were imported before as 147.00 paid on 2027-01-15',
  );
});

describe('a file of several batches', () => {
  const forms = Array.from({length: 120}, (_, index) =>
    newReference(10 + index),
  );
  const rows = [
    ...forms.slice(3).map(reference => bankRow(reference)),
    ...forms.slice(20).map(reference => bankRow(reference, {folio: '502'})),
    bankRow(forms[0], {amount: '0.07'}),
    bankRow(forms[1], {date: '2027-02-01'}),
    bankRow(newReference(2), {amount: '999.99'}),
    bankRow(sampleReferences.cancelled, {amount: '412'}),
  ];

  beforeEach(() =>
    operator.importReferences(forms.map(reference => formRow(reference))),
  );

  it('shows each row, with its amount, in one of the two exports', async () => {
    await operator.importSettlements(rows);

    const exported = [
      ...(await operator.exportPayments()),
      ...(await operator.exportExceptions()),
    ];

    expect(
      exported
        .map(row => [row.referencia, Number(row.importe), row.folio])
        .sort(),
    ).toEqual(
      rows
        .map(row => row.split(','))
        .map(([reference, amount, , , folio]) => [
          `'${reference}`,
          Number(amount),
          `'${folio}`,
        ])
        .sort(),
    );
  });

  it.each([false, true])(
    'accounts for every peso (dry run: %s)',
    async dryRun => {
      expect(await operator.importSettlements(rows, {dryRun})).toEqual({
        'rows read': 221,
        'payments applied': 117,
        'kept as DUPLICATE': 100,
        'kept as WRONG_AMOUNT': 1,
        'kept as LATE': 1,
        'kept as UNKNOWN_REFERENCE': 1,
        'kept as CANCELLED': 1,
        'rows already counted': 0,
        'pesos in the file': '33458.06',
        'pesos applied': '17199.00',
        'pesos in exceptions': '16259.06',
        'pesos already counted': '0.00',
      });
    },
  );

  it('changes nothing in a dry run', async () => {
    const before = await operator.records();

    await operator.importSettlements(rows, {dryRun: true});

    expect(await operator.records()).toEqual(before);
  });
});

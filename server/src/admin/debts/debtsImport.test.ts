import {readFileSync} from 'node:fs';
import {backendForEachTest} from '../../../../dev/testing/backendForEachTest';
import {operatorOf} from '../../../../dev/testing/operator';

const backend = backendForEachTest();
const operator = operatorOf(backend);
const VERSA = 'ABC1234,3N1CN7AD5KL84X7K2,NISSAN VERSA 2019';
const [, ...sampleRows] = readFileSync(
  require.resolve('../../../../dev/samples/debts.csv'),
  'utf8',
)
  .trim()
  .split('\n');

async function debt(plate = 'ABC1234', serialLast5 = '4X7K2') {
  return (await backend.citizen.lookUp({plate, serialLast5})).body;
}

it("replaces a vehicle's unpaid years with its rows, wherever they stand", async () => {
  await operator.importDebts([
    `${VERSA},2025,Refrendo,990`,
    `${VERSA},2027,Tenencia,100`,
    'NEW0001,AAAAA11111,SEDAN,2027,Refrendo,1',
    `${VERSA},2027,Subsidio,-40`,
  ]);

  expect((await debt()).lines).toEqual([
    {year: 2027, concept: 'Tenencia', amountCents: 10000},
    {year: 2027, concept: 'Subsidio', amountCents: -4000},
    {year: 2025, concept: 'Refrendo', amountCents: 99000},
  ]);
});

it('leaves alone a vehicle that is not in the file', async () => {
  const before = await debt();

  await operator.importDebts(['NEW0001,AAAAA11111,SEDAN,2027,Refrendo,1']);

  expect(await debt()).toEqual(before);
});

it('reads three empty cells as no debt', async () => {
  await operator.importDebts([`${VERSA},,,`]);

  expect(await debt()).toMatchObject({lines: [], reference: null});
});

it('drops a year that sums to zero', async () => {
  await operator.importDebts([
    `${VERSA},2027,Tenencia,100`,
    `${VERSA},2027,Subsidio,-100`,
    `${VERSA},2026,Refrendo,50`,
  ]);

  expect((await debt()).lines).toMatchObject([{year: 2026}]);
});

it('takes one concept twice in a year when the amounts differ', async () => {
  await operator.importDebts([
    `${VERSA},2027,Multa,100`,
    `${VERSA},2027,Multa,50`,
  ]);

  expect((await debt()).totalCents).toBe(15000);
});

it('cancels the standing reference of a debt that changed', async () => {
  const {reference} = await debt();

  await operator.importDebts([`${VERSA},2027,Refrendo,1200`]);

  expect((await operator.statusOf(reference)).status).toBe('CANCELLED');
});

it.each([
  ['unchanged', sampleRows],
  ['in another order', sampleRows.toReversed()],
  ['with a new description', sampleRows.map(row => row.replace('VERSA', 'V'))],
])(
  'keeps the standing reference when the file comes %s',
  async (_name, rows) => {
    const {reference} = await debt();

    await operator.importDebts(rows);

    expect((await debt()).reference).toBe(reference);
  },
);

it('reopens nothing when the file is imported again after a payment', async () => {
  await backend.payByCard();
  const before = await operator.records();

  const counts = await operator.importDebts(sampleRows);

  expect(await operator.records()).toEqual(before);
  expect(counts['rows of paid years skipped']).toBe(5);
});

it('adds a new year beside paid ones', async () => {
  await backend.payByCard();

  await operator.importDebts([
    `${VERSA},2027,Recargos,9`,
    `${VERSA},2028,Refrendo,1250`,
  ]);

  expect((await debt()).lines).toMatchObject([{year: 2028}]);
});

it('does not reopen a year that is paid while the import runs', async () => {
  const payment = await backend.claim();

  const racers = await operator.whileLocked(
    'SELECT FROM payments FOR UPDATE',
    async () => {
      const approval = backend.settle(payment);
      await operator.untilWaitingForLocks(1);
      const surcharge = operator.importDebts([`${VERSA},2027,Refrendo,1200`]);
      await operator.untilWaitingForLocks(2);
      return [approval, surcharge];
    },
  );
  await Promise.all(racers);

  expect((await debt()).totalCents).toBe(0);
});

it('keeps paid years paid under a new plate', async () => {
  await backend.payByCard();

  await operator.importDebts([
    'XYZ9876,3N1CN7AD5KL84X7K2,VERSA,2027,Refrendo,1177',
  ]);

  expect((await debt('XYZ9876')).totalCents).toBe(0);
});

it('moves a plate that is given to another serial', async () => {
  await operator.importDebts(['ABC1234,AAAAA11111,SEDAN,2027,Refrendo,1']);

  expect((await debt('ABC1234', '11111')).description).toBe('SEDAN');
});

it('swaps plates between vehicles of different batches', async () => {
  const numbers = Array.from({length: 1500}, (_, index) => 10000 + index);
  await operator.importDebts(
    numbers.map(number => `P${number},S${number},SEDAN,,,`),
  );

  await operator.importDebts(
    numbers.map(number => `P${21499 - number},S${number},SEDAN,,,`),
  );

  expect(await debt('P11499', '10000')).toMatchObject({description: 'SEDAN'});
  expect(await debt('P10000', '11499')).toMatchObject({description: 'SEDAN'});
});

it("finds an old serial's I, O and Q by the digits that people are told to type", async () => {
  await operator.importDebts(['OLD001,11IOQ74,VOCHO 1974,,,']);

  expect((await debt('OLD001', '10074')).description).toBe('VOCHO 1974');
});

it('counts what a dry run would do, and changes nothing', async () => {
  const before = await operator.records();

  const counts = await operator.importDebts(
    [
      `${VERSA},2027,Refrendo,1200`,
      'HGR7720,3VW2K7AJ8FM058316,VOLKSWAGEN JETTA 2015,,,',
      'N52KD,AAAAA11111,SEDAN,,,',
    ],
    {dryRun: true},
  );

  expect(counts).toEqual({
    'rows read': 3,
    'vehicles added': 1,
    'vehicles changed': 1,
    'vehicles unchanged': 1,
    'debts changed': 1,
    'plates moved': 1,
    'rows of paid years skipped': 0,
  });
  expect(await operator.records()).toEqual(before);
});

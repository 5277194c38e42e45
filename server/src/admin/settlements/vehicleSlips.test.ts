import {backendForEachTest} from '../../../../dev/testing/backendForEachTest';
import {bankRow, operatorOf} from '../../../../dev/testing/operator';

const backend = backendForEachTest();
const operator = operatorOf(backend);
const VERSA = 'ABC1234,3N1CN7AD5KL84X7K2,NISSAN VERSA 2019';
const withSurcharges = [
  `${VERSA},2027,Refrendo,1177.00`,
  `${VERSA},2026,Refrendo,1050.00`,
  `${VERSA},2026,Recargos,190.00`,
];

const debt = async () => (await backend.citizen.lookUp()).body;
let slip: string;

function bankReportsSlip(date = '2027-01-15') {
  return operator.importSettlements([bankRow(slip, {amount: '2359.50', date})]);
}

beforeEach(async () => {
  backend.setTime('2027-01-15T10:00-06:00');
  slip = (await debt()).reference;
});

it("clears the vehicle's debt", async () => {
  await bankReportsSlip();

  expect(await debt()).toMatchObject({
    totalCents: 0,
    lastPayment: {reference: slip, bank: 'Banco del Valle', folio: '501'},
  });
});

it("honours a slip paid on its last day and reported after next month's surcharges", async () => {
  backend.setTime('2027-02-01T06:00-06:00');
  await operator.importDebts(withSurcharges);

  await bankReportsSlip('2027-01-31');

  expect(await debt()).toMatchObject({totalCents: 0, lines: []});
});

it('honours a slip that we replaced, and cancels its replacement', async () => {
  await operator.importDebts(withSurcharges);
  const replacement = (await debt()).reference;

  await bankReportsSlip();

  expect((await operator.statusOf(slip)).status).toBe('PAID');
  expect((await operator.statusOf(replacement)).status).toBe('CANCELLED');
});

it('leaves owing a year that was added after the slip', async () => {
  await operator.importDebts([...withSurcharges, `${VERSA},2025,Refrendo,990`]);

  await bankReportsSlip();

  expect(await debt()).toMatchObject({
    totalCents: 99000,
    lines: [{year: 2025}],
  });
});

it('lists once a slip paid by card and at the bank, which keeps its first folio', async () => {
  const {folio} = await backend.payByCard();

  await bankReportsSlip();

  expect(await operator.exportExceptions()).toMatchObject([
    {excepcion: 'DUPLICATE', canal: 'BANK', por_aclarar: '2359.50'},
  ]);
  expect((await operator.statusOf(slip)).folio).toBe(folio);
});

it('lists an old slip whose years a card paid under a newer reference', async () => {
  await operator.importDebts(withSurcharges);
  await backend.payByCard();

  await bankReportsSlip();

  expect(await operator.exportExceptions()).toMatchObject([
    {excepcion: 'DUPLICATE', referencia: `'${slip}`},
  ]);
});

it('stops a card that is still in the checkout', async () => {
  const payment = await backend.checkOut();

  await bankReportsSlip();

  expect((await backend.settle(payment)).status).toBe('CANCELLED');
});

it('lists the card as the duplicate when the bank reports during its capture', async () => {
  const payment = await backend.claim();

  await bankReportsSlip();
  const {folio} = await backend.settle(payment);

  expect(await operator.exportExceptions()).toMatchObject([
    {excepcion: 'DUPLICATE', folio: `'${folio}`, por_aclarar: '2359.50'},
  ]);
  expect((await operator.statusOf(slip)).folio).toBe('501');
});

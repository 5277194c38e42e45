import {testCards} from '../../../dev/processor/testCards';
import {sampleClerks} from '../../../dev/samples/accounts';
import {spareVehicle} from '../../../dev/testing/apiClient';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {voucherForm} from '../../../dev/testing/uploads';

const backend = backendForEachTest();

let client;

beforeEach(async () => {
  backend.setTime('2027-01-15T09:00-06:00');
  client = await backend.signIn();
});

async function listedIds(reader = sampleClerks.north2) {
  const clerk = await backend.signIn(reader);
  return (await clerk.get('/staff/payments')).body.map(({id}) => id);
}

it("shows a colleague the centre's approved and open payments, newest first", async () => {
  const approved = await backend.payByCard({client});
  backend.passMinutes(1);
  const open = await backend.openCheckout({client, vehicle: spareVehicle(1)});

  expect(await listedIds()).toEqual([open.id, approved.id]);
});

it('leaves out payments that took no money', async () => {
  await backend.payByCard({client, card: testCards.noFunds});
  await backend.payByCard({client, card: testCards.failingCapture});
  await backend.cancel(await backend.openCheckout({client}));

  expect(await listedIds()).toEqual([]);
});

it("leaves out citizens' own payments", async () => {
  await backend.payByCard();

  expect(await listedIds()).toEqual([]);
});

it('shows another centre none of them', async () => {
  await backend.payByCard({client});
  await backend.openCheckout({client, vehicle: spareVehicle(1)});

  expect(await listedIds(sampleClerks.south)).toEqual([]);
});

it("keeps a finished payment until the state's midnight", async () => {
  const payment = await backend.payByCard({client});
  await client.post('/staff/files', voucherForm(payment));

  backend.setTime('2027-01-15T23:59-06:00');
  expect(await listedIds()).toEqual([payment.id]);
  backend.passMinutes(1);
  expect(await listedIds()).toEqual([]);
});

it("does not count last evening's payment, although UTC gives it today's date", async () => {
  backend.setTime('2027-01-15T20:00-06:00');
  const evening = await backend.signIn();
  await evening.post(
    '/staff/files',
    voucherForm(await backend.payByCard({client: evening})),
  );
  backend.setTime('2027-01-16T09:00-06:00');

  expect(await listedIds()).toEqual([]);
});

it.each([
  ['is still open', 'claim'],
  ['lacks its voucher', 'payByCard'],
])('keeps an older payment that %s', async (_name, start) => {
  const payment = await backend[start]({client});
  backend.setTime('2027-01-20T09:00-06:00');

  expect(await listedIds()).toEqual([payment.id]);
});

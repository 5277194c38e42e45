import {randomUUID} from 'node:crypto';
import {testCards} from '../../../dev/processor/testCards';
import {sampleClerks} from '../../../dev/samples/accounts';
import {atOnce, spareVehicle} from '../../../dev/testing/apiClient';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {jpegOf, voucherForm} from '../../../dev/testing/uploads';

const backend = backendForEachTest();

let clerk;
let payment;

beforeEach(async () => {
  clerk = await backend.signIn();
  payment = await backend.payByCard({client: clerk});
});

async function filedVouchers(reader = clerk) {
  return (await reader.get(`/staff/files?paymentId=${payment.id}`)).body;
}

async function voucherStatus() {
  return (await backend.settle(payment)).voucherStatus;
}

it("puts the voucher in the payment's file and marks it FILED", async () => {
  const id = randomUUID();

  const {status, body} = await clerk.post(
    '/staff/files',
    voucherForm(payment, {id}),
  );

  expect(status).toBe(201);
  expect(body).toMatchObject({
    id,
    kind: 'VOUCHER',
    uploadedBy: payment.staffId,
    uploadState: 'DONE',
    mediaUrl: `http://localhost:4000/staff/files/${id}`,
  });
  expect(await filedVouchers()).toEqual([body]);
  expect(await voucherStatus()).toBe('FILED');
});

it('lets another clerk of the centre file it', async () => {
  const colleague = await backend.signIn(sampleClerks.north2);

  await colleague.post('/staff/files', voucherForm(payment));

  expect(await voucherStatus()).toBe('FILED');
});

it('answers a repeated id with the first document, and keeps the first photo', async () => {
  const [id, photo] = [randomUUID(), jpegOf()];
  const first = await clerk.post(
    '/staff/files',
    voucherForm(payment, {id, photo}),
  );

  const again = await clerk.post('/staff/files', voucherForm(payment, {id}));

  expect(again).toMatchObject({status: 200, body: first.body});
  expect((await clerk.get(`/staff/files/${id}`)).body).toEqual(photo);
});

it('files once what is sent many times at once', async () => {
  const form = voucherForm(payment);

  const replies = await atOnce(4, () => clerk.post('/staff/files', form));

  expect(replies.map(({status}) => status).sort()).toEqual([
    200, 200, 200, 201,
  ]);
  expect(await filedVouchers()).toHaveLength(1);
});

it('keeps both photos when two phones capture one voucher', async () => {
  await atOnce(2, () => clerk.post('/staff/files', voucherForm(payment)));

  expect(await filedVouchers()).toHaveLength(2);
});

it('keeps no photo when FILED cannot be written, so that a retry does both', async () => {
  const {db, log} = backend.services;
  log.level = 'silent';
  await db.query("ALTER TABLE payments ADD CHECK (voucher_status <> 'FILED')");

  const {status} = await clerk.post('/staff/files', voucherForm(payment));

  expect(status).toBe(500);
  expect(await filedVouchers()).toEqual([]);
});

it.each([
  ['open', payer => backend.openCheckout(payer)],
  ['declined', payer => backend.payByCard({...payer, card: testCards.noFunds})],
])('refuses the voucher of a payment that is %s', async (_name, start) => {
  const unapproved = await start({client: clerk, vehicle: spareVehicle(1)});

  expect(
    await clerk.post('/staff/files', voucherForm(unapproved)),
  ).toMatchObject({
    status: 422,
    body: {code: 'PAYMENT_NOT_APPROVED'},
  });
});

it.each([
  ['no payment', () => ({id: randomUUID()})],
  ["a citizen's payment", () => backend.payByCard({vehicle: spareVehicle(1)})],
])('refuses a voucher for %s', async (_name, find) => {
  expect(
    await clerk.post('/staff/files', voucherForm(await find())),
  ).toMatchObject({
    status: 404,
    body: {code: 'PAYMENT_NOT_FOUND'},
  });
});

describe('another centre', () => {
  let south;
  let voucher;

  beforeEach(async () => {
    south = await backend.signIn(sampleClerks.south);
    voucher = (await clerk.post('/staff/files', voucherForm(payment))).body;
  });

  it('cannot file a voucher for the payment', async () => {
    expect(
      (await south.post('/staff/files', voucherForm(payment))).status,
    ).toBe(404);
  });

  it('cannot list its vouchers', async () => {
    expect(await filedVouchers(south)).toEqual([]);
  });

  it('cannot fetch the photo', async () => {
    expect(await south.get(`/staff/files/${voucher.id}`)).toMatchObject({
      status: 404,
      body: {code: 'FILE_NOT_FOUND'},
    });
  });

  it('cannot read the document by repeating its id', async () => {
    const own = await backend.payByCard({
      client: south,
      vehicle: spareVehicle(1),
    });

    const reply = await south.post(
      '/staff/files',
      voucherForm(own, {id: voucher.id}),
    );

    expect(reply).toMatchObject({status: 409, body: {code: 'KEY_REUSED'}});
  });
});

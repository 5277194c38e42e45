import {randomUUID} from 'node:crypto';
import {sampleClerks} from '../../../dev/samples/accounts';
import {spareVehicle} from '../../../dev/testing/apiClient';
import {auditedBackendForEachTest} from '../../../dev/testing/auditedBackend';

const backend = auditedBackendForEachTest();

let reference: string;

beforeEach(async () => {
  backend.setTime('2027-01-15T10:00-06:00');
  reference = (await backend.citizen.lookUp()).body.reference;
});

it("opens a citizen's checkout", async () => {
  const {status, body} = await backend.citizen.startPayment(reference);

  expect(status).toBe(201);
  expect(body).toMatchObject({
    status: 'CREATED',
    concept: 'Tenencia y refrendo',
    plate: 'ABC1234',
    channel: 'CITIZEN',
    checkoutUrl: backend.orderOf(body).checkoutUrl,
    returnUrlPrefix: 'http://localhost:4000/checkout/',
  });
});

it('takes the amount from the reference, whatever the phone says', async () => {
  const {body} = await backend.citizen.post(
    '/payments',
    {reference, amountCents: 1},
    {'idempotency-key': randomUUID()},
  );

  expect(backend.orderOf(body)).toMatchObject({
    amountCents: 235950,
    currency: 'MXN',
  });
});

it('names the clerk and the centre on a counter payment', async () => {
  const clerk = await backend.signIn();

  const {body} = await clerk.startPayment(reference);

  expect(body).toMatchObject({
    channel: 'COUNTER',
    centreId: 'norte',
    staffName: 'Ventanilla 1',
  });
});

it("makes a citizen's payment on the public route, even with a clerk's token", async () => {
  const clerk = await backend.signIn();

  const {body} = await clerk.post(
    '/payments',
    {reference},
    {'idempotency-key': randomUUID()},
  );

  expect(body).toMatchObject({channel: 'CITIZEN', centreId: null});
});

it.each([
  ['EXPIRED', () => backend.setTime('2027-02-01T00:00-06:00')],
  ['PAID', () => backend.payByCard()],
])('refuses a reference that is %s', async (reason, makeItSo) => {
  await makeItSo();

  expect(await backend.citizen.startPayment(reference)).toMatchObject({
    status: 422,
    body: {code: 'REFERENCE_NOT_PAYABLE', reason},
  });
});

it('lets nobody block a debt by abandoning a checkout', async () => {
  await backend.citizen.startPayment(reference);

  expect((await backend.payByCard()).status).toBe('APPROVED');
});

it('refuses a new payment while another holds the claim', async () => {
  await backend.claim();

  expect(await backend.citizen.startPayment(reference)).toMatchObject({
    status: 409,
    body: {code: 'PAYMENT_IN_PROGRESS'},
  });
});

describe('the key', () => {
  const key = randomUUID();
  const keyReused = {status: 409, body: {code: 'KEY_REUSED'}};

  it.each([
    ['missing', {}],
    ['no UUID', {'idempotency-key': '12345'}],
  ])('is refused when it is %s', async (_name, headers) => {
    const {status} = await backend.citizen.post(
      '/payments',
      {reference},
      headers,
    );

    expect(status).toBe(400);
  });

  it('finds its own payment while that holds the claim', async () => {
    const claimed = await backend.claim({key});

    expect(await backend.citizen.startPayment(reference, key)).toMatchObject({
      status: 200,
      body: claimed,
    });
  });

  it('opens no checkout for a payment that was abandoned without one', async () => {
    backend.processor.faults.next('create', 'refuse');
    await backend.citizen.startPayment(reference, key);
    backend.passMinutes(31);
    await backend.sweep();

    const {body} = await backend.citizen.startPayment(reference, key);

    expect(body).toMatchObject({status: 'CANCELLED', checkoutUrl: null});
    expect(backend.processor.ledger.all()).toEqual([]);
  });

  it('cannot be reused for another reference', async () => {
    await backend.checkOut({key, vehicle: spareVehicle(1)});

    expect(await backend.citizen.startPayment(reference, key)).toMatchObject(
      keyReused,
    );
  });

  it('cannot be reused on another channel', async () => {
    await backend.checkOut({key, client: await backend.signIn()});

    expect(await backend.citizen.startPayment(reference, key)).toMatchObject(
      keyReused,
    );
  });

  it('cannot be reused by another centre', async () => {
    await backend.checkOut({key, client: await backend.signIn()});
    const south = await backend.signIn(sampleClerks.south);

    expect(await south.startPayment(reference, key)).toMatchObject(keyReused);
  });
});

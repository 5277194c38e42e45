import {
  centreSchema,
  errorBodySchema,
  feeReferenceSchema,
  fileDocumentSchema,
  paymentSchema,
  staffSessionSchema,
  turnSchema,
  vehicleDebtSchema,
} from '@al-corriente/contract';
import {sampleClerks} from '../../../dev/samples/accounts';
import {sampleReferences} from '../../../dev/samples/references';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {
  newSerial,
  serialPhotoForm,
  voucherForm,
} from '../../../dev/testing/uploads';

const backend = backendForEachTest();

describe("replies hold exactly the contract's fields", () => {
  let clerk;

  beforeEach(async () => {
    clerk = await backend.signIn();
  });

  // Parsing refuses a missing field and drops an extra one.
  function expectExactly(schema, replies) {
    for (const {body} of replies) {
      const items = [body].flat();
      expect(schema.array().min(1).parse(items)).toEqual(items);
    }
  }

  it('for payments', async () => {
    const {id, reference} = await backend.checkOut({client: clerk});
    const rival = await backend.citizen.startPayment(reference);

    expectExactly(paymentSchema, [
      rival,
      await clerk.startPayment(reference),
      await clerk.post(`/payments/${rival.body.id}/cancel`),
      await clerk.get(`/payments/${id}`),
      await clerk.get('/staff/payments'),
    ]);
  });

  it('for a vehicle that has paid', async () => {
    await backend.payByCard();

    expectExactly(vehicleDebtSchema, [await clerk.lookUp()]);
  });

  it('for references', async () => {
    expectExactly(feeReferenceSchema, [
      await clerk.get(`/references/${sampleReferences.paid}`),
    ]);
  });

  it('for centres', async () => {
    expectExactly(centreSchema, [await clerk.get('/centres')]);
  });

  it('for sign-in', async () => {
    expectExactly(staffSessionSchema, [
      await backend.citizen.post('/staff/sign-in', sampleClerks.south),
    ]);
  });

  it('for documents', async () => {
    const voucher = voucherForm(await backend.payByCard({client: clerk}));

    expectExactly(fileDocumentSchema, [
      await clerk.post('/staff/files', voucher),
      await clerk.post('/staff/files', voucher),
      await clerk.post('/staff/files', serialPhotoForm()),
      await clerk.get(`/staff/files?serial=${newSerial}`),
    ]);
  });

  it('for turns', async () => {
    const issued = await clerk.post('/staff/turns', {serviceType: 'OTHER'});

    expectExactly(turnSchema, [
      issued,
      await clerk.post(`/staff/turns/${issued.body.id}/call`),
      await clerk.get('/staff/turns'),
    ]);
  });

  it('for errors', async () => {
    expectExactly(errorBodySchema, [
      await clerk.lookUp({}),
      await clerk.get('/nowhere'),
      await clerk.startPayment(sampleReferences.paid),
    ]);
  });
});

it.each([
  ['an answer', '/centres'],
  ['a page', '/checkout/success'],
  ['a refusal', '/staff/turns'],
  ['an unknown route', '/nowhere'],
  ['an unreadable address', '/references/%E0%A4%A'],
])('sends the security headers with %s', async (_name, path) => {
  const {headers} = await backend.citizen.get(path);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age='),
    'content-security-policy': expect.stringContaining('frame-ancestors'),
  });
});

it('reports ill health while the database does not answer', async () => {
  jest.spyOn(backend.services.db, 'query').mockRejectedValueOnce(new Error());

  expect(await backend.citizen.get('/health')).toMatchObject({
    status: 503,
    body: {code: 'DATABASE_UNAVAILABLE'},
  });
});

it.each(['success', 'cancel', 'failure'])(
  'decides nothing on the %s page',
  async ending => {
    const payment = await backend.openCheckout();

    const page = await backend.citizen.get(
      `/checkout/${ending}?order=${payment.processorOrderId}`,
    );

    expect(String(page.body)).toContain('Regresa a la aplicación');
    expect(await backend.settle(payment)).toEqual(payment);
  },
);

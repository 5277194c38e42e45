import {testCards} from '../../../dev/processor/testCards';
import {sampleReferences} from '../../../dev/samples/references';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();

function lookUp(reference: string) {
  return backend.citizen.get(`/references/${encodeURIComponent(reference)}`);
}

it('describes a valid F7 reference', async () => {
  expect((await lookUp(sampleReferences.valid)).body).toEqual({
    reference: sampleReferences.valid,
    status: 'VALID',
    concept: 'Licencia de conducir tipo A (3 años)',
    agency: 'Secretaría de Movilidad',
    amountCents: 108600,
    expiresAt: '2099-12-31',
    paidAt: null,
    bank: null,
    folio: null,
  });
});

it("describes a vehicle's reference", async () => {
  const {reference} = (await backend.citizen.lookUp()).body;

  expect((await lookUp(reference)).body).toMatchObject({
    status: 'VALID',
    concept: 'Tenencia y refrendo',
    agency: 'Secretaría de Finanzas',
    amountCents: 235950,
  });
});

it('reads a reference that was pasted with spaces and hyphens', async () => {
  const {body} = await lookUp('1311 0027-5026 4418-7300');

  expect(body.reference).toBe(sampleReferences.valid);
});

it.each([
  ['2027-01-31T23:59:59-06:00', 'VALID'],
  ['2027-02-01T00:00:00-06:00', 'EXPIRED'],
])("at %s, January's reference is %s", async (time, status) => {
  backend.setTime('2027-01-15T10:00-06:00');
  const {reference} = (await backend.citizen.lookUp()).body;
  backend.setTime(time);

  expect((await lookUp(reference)).body.status).toBe(status);
});

it('shows the date and folio of a card payment', async () => {
  const started = await backend.citizen.startPayment(sampleReferences.valid);
  backend.processor.ledger.pay(started.body.processorOrderId, testCards.visa);
  const {paidAt, folio} = await backend.settle(started.body);

  expect((await lookUp(sampleReferences.valid)).body).toMatchObject({
    status: 'PAID',
    bank: 'Pago con tarjeta',
    paidAt,
    folio,
  });
});

it.each([
  ['PAID', sampleReferences.paid],
  ['EXPIRED', sampleReferences.expired],
  ['CANCELLED', sampleReferences.cancelled],
])('refuses to pay an F7 reference that is %s', async (reason, reference) => {
  expect(await backend.citizen.startPayment(reference)).toMatchObject({
    status: 422,
    body: {reason},
  });
});

it.each([
  ['19 digits', '1311002750264418730', 400, 'INVALID_REQUEST'],
  ['a letter', '1311002750264418730O', 400, 'INVALID_REQUEST'],
  ['a wrong digit', '13110027502644187301', 400, 'INVALID_CHECK_DIGIT'],
  ['two digits swapped', '31110027502644187300', 400, 'INVALID_CHECK_DIGIT'],
  ['no issuer', sampleReferences.unknown, 404, 'REFERENCE_NOT_FOUND'],
])(
  'neither shows nor pays a reference with %s',
  async (_name, reference, status, code) => {
    const refusal = {status, body: {code}};

    expect(await lookUp(reference)).toMatchObject(refusal);
    expect(await backend.citizen.startPayment(reference)).toMatchObject(
      refusal,
    );
  },
);

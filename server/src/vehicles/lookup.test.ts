import {vehicleDebtSchema} from '@al-corriente/contract';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {hasValidCheckDigit} from '../references/checkDigit';

const backend = backendForEachTest();

it('lists the lines owed, newest year first, with their sum', async () => {
  const {body} = await backend.citizen.lookUp();

  expect(body).toMatchObject({
    description: 'NISSAN VERSA 2019',
    lines: [
      {year: 2027, concept: 'Tenencia', amountCents: 148000},
      {year: 2027, concept: 'Subsidio de tenencia', amountCents: -148000},
      {year: 2027, concept: 'Refrendo', amountCents: 117700},
      {year: 2026, concept: 'Refrendo', amountCents: 105000},
      {year: 2026, concept: 'Recargos', amountCents: 13250},
    ],
    totalCents: 235950,
  });
});

it('finds a vehicle however its plate and serial were typed', async () => {
  const {body} = await backend.citizen.lookUp({
    plate: 'abc-12-34',
    serialLast5: ' 4x7k2 ',
  });

  expect(body).toMatchObject({plate: 'ABC1234', serialLast5: '4X7K2'});
});

it.each([
  [
    'an unknown plate',
    {plate: 'ZZZ9999', serialLast5: '4X7K2'},
    404,
    'VEHICLE_NOT_FOUND',
  ],
  [
    'a wrong serial',
    {plate: 'ABC1234', serialLast5: '4X7K3'},
    409,
    'SERIAL_MISMATCH',
  ],
  [
    'a serial with an O',
    {plate: 'ABC1234', serialLast5: '4XOK2'},
    400,
    'INVALID_REQUEST',
  ],
])('refuses %s', async (_name, vehicle, status, code) => {
  expect(await backend.citizen.lookUp(vehicle)).toMatchObject({
    status,
    body: {code},
  });
});

it('issues a reference that starts with 9 and ends in its check digit', async () => {
  const {body} = await backend.citizen.lookUp();

  expect(body.reference).toMatch(/^9\d{19}$/);
  expect(hasValidCheckDigit(body.reference)).toBe(true);
});

it('gives lookups that race the same reference', async () => {
  const lookups = await Promise.all(
    Array.from({length: 12}, () => backend.citizen.lookUp()),
  );

  expect(new Set(lookups.map(({body}) => body.reference)).size).toBe(1);
});

it("keeps a reference through the last evening of the state's month", async () => {
  backend.setTime('2027-01-07T10:00-06:00');
  const first = await backend.citizen.lookUp();
  backend.setTime('2027-01-31T23:59-06:00');

  const {body} = await backend.citizen.lookUp();

  expect(body).toMatchObject({
    reference: first.body.reference,
    expiresAt: '2027-01-31',
  });
});

it('issues a new reference once the month has ended', async () => {
  backend.setTime('2027-01-31T23:59-06:00');
  const first = await backend.citizen.lookUp();
  backend.setTime('2027-02-01T00:01-06:00');

  const {body} = await backend.citizen.lookUp();

  expect(body.reference).not.toBe(first.body.reference);
  expect(body.expiresAt).toBe('2027-02-28');
});

it('shows no debt, and the last payment, after paying', async () => {
  const {reference, folio, paidAt} = await backend.payByCard();

  const {body} = await backend.citizen.lookUp();

  expect(body).toMatchObject({
    lines: [],
    totalCents: 0,
    reference: null,
    expiresAt: null,
    lastPayment: {
      reference,
      folio,
      paidAt,
      amountCents: 235950,
      bank: 'Pago con tarjeta',
    },
  });
});

it('answers with exactly the fields of the contract', async () => {
  const {body} = await backend.citizen.lookUp();

  expect(vehicleDebtSchema.parse(body)).toEqual(body);
});

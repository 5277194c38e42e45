import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {sampleClerks} from '../../../dev/samples/accounts';
import {sampleReferences} from '../../../dev/samples/references';
import {sampleVehicle} from '../../../dev/testing/apiClient';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest({
  environment: {RATE_LIMIT_PER_MINUTE: '100000'},
});

const asJson = {'content-type': 'application/json'};
const invalid = {status: 400, body: {code: 'INVALID_REQUEST'}};

it.each([
  '',
  '{"plate":',
  'null',
  '[]',
  '"ABC1234"',
  '{"__proto__":{"plate":"ABC1234"}}',
])('refuses the body %j', async body => {
  expect(
    await backend.citizen.post('/vehicle-debt', body, asJson),
  ).toMatchObject(invalid);
});

it('names the field that is wrong, and its rule', async () => {
  const {body} = await backend.citizen.lookUp({...sampleVehicle, plate: 'AB'});

  expect(body.message).toMatch(/plate.* must be 3 to 8 letters or digits/);
});

it.each([
  {serviceType: 'PASSPORT'},
  {serviceType: 'FEES', name: 'a\0b'},
  {serviceType: 'FEES', name: 'a'.repeat(81)},
])('refuses the turn %j', async turn => {
  const clerk = await backend.signIn();

  expect(await clerk.post('/staff/turns', turn)).toMatchObject(invalid);
});

it.each([
  ['an id that is no UUID', "/payments/1'%20OR%201=1"],
  ['a NUL', '/references/%00'],
  ['a broken escape', '/references/%E0%A4%A'],
  ['a very long reference', `/references/${'1'.repeat(500)}`],
])('refuses a path with %s', async (_name, path) => {
  expect(await backend.citizen.get(path)).toMatchObject(invalid);
});

it('refuses JSON of more than 16 KB', async () => {
  const reply = await backend.citizen.lookUp({
    ...sampleVehicle,
    padding: ' '.repeat(16 * 1024),
  });

  expect(reply).toMatchObject({status: 413, body: {code: 'TOO_LARGE'}});
});

it('refuses a form where JSON is due', async () => {
  expect(
    await backend.citizen.post('/vehicle-debt', new FormData()),
  ).toMatchObject({
    status: 415,
    body: {code: 'UNSUPPORTED_MEDIA_TYPE'},
  });
});

it('answers an unknown route with an error of the contract', async () => {
  expect(await backend.citizen.get('/vehicle-debt')).toMatchObject({
    status: 404,
    body: {code: 'ROUTE_NOT_FOUND'},
  });
});

const anyValue = fc.oneof(
  fc.jsonValue(),
  fc.string({unit: 'binary'}),
  fc.constantFrom(
    '\0',
    'a\0',
    '\uD800',
    "'",
    '\uFDFA'.repeat(60),
    'a'.repeat(9000),
  ),
);

it.each([
  ['/vehicle-debt', sampleVehicle],
  ['/payments', {reference: sampleReferences.valid}],
  ['/staff/sign-in', sampleClerks.south],
  ['/staff/turns', {serviceType: 'FEES', name: 'Peña'}],
])('never fails on %s, whatever a field holds', async (path, goodBody) => {
  const clerk = await backend.signIn();
  const anyField = fc.constantFrom(...Object.keys(goodBody));

  await fc.assert(
    fc.asyncProperty(anyField, anyValue, async (field, value) => {
      const {status} = await clerk.post(
        path,
        {...goodBody, [field]: value},
        {'idempotency-key': randomUUID()},
      );

      expect(status).toBeLessThan(500);
    }),
    {seed: 20270131, numRuns: 80},
  );
});

describe.each([
  ['no body', undefined, {}],
  ['no body and a JSON content type', undefined, asJson],
  ['an empty object', {}, {}],
])('a POST that needs no body, sent with %s', (_name, body, headers) => {
  it('cancels a payment', async () => {
    const {id} = await backend.openCheckout();

    const reply = await backend.citizen.post(
      `/payments/${id}/cancel`,
      body,
      headers,
    );

    expect(reply.body.status).toBe('CANCELLED');
  });

  it('calls a turn', async () => {
    const clerk = await backend.signIn();
    const turn = await clerk.post('/staff/turns', {serviceType: 'FEES'});

    const reply = await clerk.post(
      `/staff/turns/${turn.body.id}/call`,
      body,
      headers,
    );

    expect(reply.body.state).toBe('CALLED');
  });

  it('signs out', async () => {
    const clerk = await backend.signIn();

    expect((await clerk.post('/staff/sign-out', body, headers)).status).toBe(
      204,
    );
  });
});

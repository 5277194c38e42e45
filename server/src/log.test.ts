import {sampleClerks} from '../../dev/samples/accounts';
import {sampleVehicle} from '../../dev/testing/apiClient';
import {backendForEachTest} from '../../dev/testing/backendForEachTest';
import {newSerial, serialPhotoForm} from '../../dev/testing/uploads';
import {createLog} from './log';

let lines: string[] = [];

const backend = backendForEachTest({
  log: createLog({write: line => lines.push(line)}),
});

beforeEach(() => {
  lines = [];
});

const entries = () => lines.map(line => JSON.parse(line));

function expectNoneLogged(...secrets: string[]) {
  expect(lines).not.toEqual([]);
  expect(
    lines.filter(line => secrets.some(secret => line.includes(secret))),
  ).toEqual([]);
}

it('writes one line for a request, with its route and status', async () => {
  await backend.citizen.get('/references/123');

  expect(entries()).toMatchObject([
    {method: 'GET', route: '/references/:reference', status: 400},
  ]);
});

it('holds no password or token', async () => {
  const {password} = sampleClerks.north1;
  const clerk = await backend.signIn();
  await clerk.post('/staff/sign-in', {
    ...sampleClerks.north1,
    username: password,
  });
  await clerk.post('/staff/sign-in', `{"password": ${password}}`, {
    'content-type': 'application/json',
  });
  await clerk.post('/staff/sign-out');

  expectNoneLogged(password, clerk.token);
});

it('holds no serial', async () => {
  const clerk = await backend.signIn();
  await clerk.lookUp();
  await clerk.post('/staff/files', serialPhotoForm());
  await clerk.get(`/staff/files?serial=${newSerial}`);

  expectNoneLogged(sampleVehicle.serialLast5, newSerial);
});

it('holds no reference, even from an address that leads nowhere', async () => {
  const {reference} = await backend.payByCard();
  await backend.citizen.get(`/references/${reference}`);
  await backend.citizen.get(`/references/${reference}%E0`);
  await backend.citizen.get(`/reference/${reference}`);

  expectNoneLogged(reference);
});

it('names the payment and the cause when the processor fails, and not its key', async () => {
  const payment = await backend.checkOut();
  backend.processor.faults.next('capture', 'drop');

  await backend.settle(payment);

  expect(entries()).toContainEqual(
    expect.objectContaining({
      paymentId: payment.id,
      msg: expect.stringMatching(/socket hang up/),
    }),
  );
  expectNoneLogged(backend.processor.key);
});

describe('when the database refuses a row', () => {
  let reference;
  let reply;

  beforeEach(async () => {
    await backend.services.db.query(
      'ALTER TABLE payments ADD CONSTRAINT broken CHECK (false)',
    );
    reference = (await backend.citizen.lookUp()).body.reference;
    reply = await backend.citizen.startPayment(reference);
  });

  it('tells the log the cause, and not the caller', () => {
    expect(lines.join()).toContain('broken');
    expect(reply).toMatchObject({
      status: 500,
      body: {
        code: 'INTERNAL_ERROR',
        message: expect.not.stringContaining('broken'),
      },
    });
  });

  it("leaves out the row's values", () => {
    expectNoneLogged(reference);
  });
});

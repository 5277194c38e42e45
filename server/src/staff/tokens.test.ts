import {randomUUID} from 'node:crypto';
import {apiClient} from '../../../dev/testing/apiClient';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {findEnabledAccount} from './accounts';
import {issueToken} from './tokens';

const backend = backendForEachTest();

beforeEach(() => backend.setTime('2027-01-15T08:00-06:00'));

async function isSignedIn(clerk) {
  const {status} = await clerk.get('/staff/turns');
  expect([200, 401]).toContain(status);
  return status === 200;
}

it.each([
  ['post', '/staff/sign-out'],
  ['post', '/staff/vehicle-debt'],
  ['post', '/staff/payments'],
  ['get', '/staff/payments'],
  ['post', '/staff/files'],
  ['get', '/staff/files'],
  ['get', '/staff/files/:id'],
  ['post', '/staff/turns'],
  ['get', '/staff/turns'],
  ['post', '/staff/turns/:id/call'],
])('refuses to %s %s without a real token', async (method, route) => {
  const path = route.replace(':id', randomUUID());

  for (const stranger of [backend.citizen, apiClient(backend.url, 'made-up')]) {
    expect(await stranger[method](path)).toMatchObject({
      status: 401,
      body: {code: 'SIGN_IN_REQUIRED'},
    });
  }
});

it('ends only its own token at sign-out', async () => {
  const [leaving, staying] = [await backend.signIn(), await backend.signIn()];

  await leaving.post('/staff/sign-out');

  expect(await isSignedIn(leaving)).toBe(false);
  expect(await isSignedIn(staying)).toBe(true);
});

it('ends a token that was not used for 30 minutes', async () => {
  const clerk = await backend.signIn();
  backend.passMinutes(30);

  expect(await isSignedIn(clerk)).toBe(false);
});

it('keeps a token in use for 12 hours and no longer', async () => {
  const clerk = await backend.signIn();
  for (let use = 0; use < 24; use++) {
    backend.passMinutes(29.75);
    expect(await isSignedIn(clerk)).toBe(true);
  }

  backend.setTime('2027-01-15T20:00-06:00');

  expect(await isSignedIn(clerk)).toBe(false);
});

it('serves public routes to a phone whose token has ended', async () => {
  const clerk = await backend.signIn();
  const payment = await backend.checkOut({client: clerk});
  backend.passMinutes(30);

  const {body} = await clerk.get(`/payments/${payment.id}`);

  expect(body.status).toBe('APPROVED');
});

it('honours a token on every server', async () => {
  const {token} = await backend.signIn();
  const {url} = await backend.startSecondServer();

  expect(await isSignedIn(apiClient(url, token))).toBe(true);
});

it('stores nothing that works as a token', async () => {
  await backend.signIn();

  const {rows} = await backend.services.db.query(
    'SELECT token_hash FROM staff_tokens',
  );

  expect(await isSignedIn(apiClient(backend.url, rows[0].token_hash))).toBe(
    false,
  );
});

it.each(['disabled = true', "password_hash = 'another'"])(
  'issues no token if %s was set while the password was being checked',
  async change => {
    const {db, clock} = backend.services;
    const account = await findEnabledAccount(db, 'ventanilla1', 'norte');
    await db.query(`UPDATE staff SET ${change}`);

    expect(await issueToken(db, account, clock.now())).toBeNull();
  },
);

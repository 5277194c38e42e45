import {sampleClerks} from '../../../dev/samples/accounts';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {addCentre, addStaff, changePassword, disableStaff} from './accounts';

const backend = backendForEachTest();
const clerk = sampleClerks.north1;
const NEW_PASSWORD = 'otra contraseña larga';

async function signInStatus(password: string) {
  const {username, centreId} = clerk;
  return (
    await backend.citizen.post('/staff/sign-in', {username, centreId, password})
  ).status;
}

const setPassword = (password = NEW_PASSWORD) =>
  changePassword(backend.services.db, ' Ventanilla1 ', password);
const disable = () => disableStaff(backend.services.db, 'VENTANILLA1');

it('replaces the old password with the new one', async () => {
  await setPassword();

  expect(await signInStatus(clerk.password)).toBe(401);
  expect(await signInStatus(NEW_PASSWORD)).toBe(200);
});

it('lifts a lock with a new password', async () => {
  await Promise.all(Array.from({length: 5}, () => signInStatus('wrong')));

  await setPassword();

  expect(await signInStatus(NEW_PASSWORD)).toBe(200);
});

it('keeps a disabled clerk from signing in', async () => {
  await disable();

  expect(await signInStatus(clerk.password)).toBe(401);
});

it.each([
  ['a new password', () => setPassword()],
  ['disabling', disable],
])('signs out that clerk alone after %s', async (_name, change) => {
  const phone = await backend.signIn(clerk);
  const colleague = await backend.signIn(sampleClerks.north2);

  await change();

  expect((await phone.get('/staff/turns')).status).toBe(401);
  expect((await colleague.get('/staff/turns')).status).toBe(200);
});

it('gives no password to a disabled account', async () => {
  await disable();

  await expect(setPassword()).rejects.toThrow('"ventanilla1" is disabled');
});

it.each([
  [
    'password: must have 12 characters or more',
    () => setPassword('elevenchars'),
  ],
  [
    'There is no account "nadie".',
    () => disableStaff(backend.services.db, 'nadie'),
  ],
  [
    'There is already an account "ventanilla1".',
    () => addStaff(backend.services.db, {...clerk, username: 'Ventanilla1'}),
  ],
  [
    'There is no centre "este".',
    () => addStaff(backend.services.db, {...clerk, centreId: 'este'}),
  ],
  [
    'There is already a centre "sur".',
    () => addCentre(backend.services.db, {id: 'sur', name: 'Sur'}),
  ],
])('says: %s', async (message, command) => {
  await expect(command()).rejects.toThrow(message);
});

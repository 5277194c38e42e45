import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {sampleClerks} from '../../../dev/samples/accounts';
import {apiClient} from '../../../dev/testing/apiClient';
import {passMinutesOnPhone} from '../../../dev/testing/app/phoneClock';
import {
  button,
  findCheckout,
  lookUp,
  openApp,
  openStaffApp,
  pick,
  restartApp,
  tap,
  type,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();

async function submitCredentials({username, password} = sampleClerks.north1) {
  await type('Username', username);
  await type('Password', password);
  await tap('Sign in');
}

describe('Staff Sign-in', () => {
  beforeEach(async () => {
    await openApp(backend);
    await tap('Staff access');
  });

  it('leads to Internal Home', async () => {
    await pick('Centre', 'Centro Regional Norte');
    await submitCredentials();

    expect(
      await screen.findByRole('heading', {name: 'Centro Regional Norte'}),
    ).toBeOnTheScreen();
  });

  it('says which field is missing', async () => {
    await submitCredentials();

    expect(
      await screen.findByRole('alert', {
        name: 'Choose the centre where you work.',
      }),
    ).toBeOnTheScreen();
  });

  it('refuses a clerk at another centre than their own', async () => {
    await pick('Centre', 'Centro Regional Sur');
    await submitCredentials();

    expect(
      await screen.findByText('Check the centre, username and password.'),
    ).toBeOnTheScreen();
  });

  it('hides the password again', async () => {
    await tap('Show password');
    await tap('Hide password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true,
    );
  });

  it('shows the password on request', async () => {
    await tap('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

it('remembers the last centre after signing out', async () => {
  await openStaffApp(backend);

  await tap('Sign out');

  expect(
    await screen.findByRole('combobox', {
      name: 'Centre',
      value: {text: 'Centro Regional Norte'},
    }),
  ).toBeOnTheScreen();
});

it('ends the token on the server when signing out', async () => {
  const phone = await openStaffApp(backend);
  const sameToken = apiClient(
    backend.url,
    await phone.device.tokenVault.read(),
  );

  await tap('Sign out');

  await waitFor(async () =>
    expect((await sameToken.get('/staff/turns')).status).toBe(401),
  );
});

it('goes back to Home after signing out, never to a staff screen', async () => {
  await openStaffApp(backend);
  await tap('Sign out');

  await tap('Back');

  expect(
    await screen.findByRole('heading', {name: 'What would you like to pay?'}),
  ).toBeOnTheScreen();
});

it('leads to Staff Sign-in when the token has expired', async () => {
  await openStaffApp(backend);
  await screen.findByText(/Today’s card payments/);
  await tap('Counter Vehicle Tax');
  backend.passMinutes(31);

  await lookUp();

  expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
});

it('keeps an open payment through the end of a session', async () => {
  const phone = await openStaffApp(backend);
  await tap('Counter Vehicle Tax');
  await lookUp();
  await tap('Card payment');
  await findCheckout();
  await apiClient(backend.url, await phone.device.tokenVault.read()).post(
    '/staff/sign-out',
  );
  await restartApp(backend, phone);
  await screen.findByRole('combobox', {value: {text: 'Centro Regional Norte'}});

  await submitCredentials(sampleClerks.north2);
  await tap('Counter Vehicle Tax');
  await lookUp();

  expect(
    await screen.findByText('A card payment has no result yet'),
  ).toBeOnTheScreen();
});

describe('idle time', () => {
  // The server's clock stands still, so that only the phone can end the session.
  beforeEach(() => backend.setTime(new Date()));

  function spendInBackground(phone, minutes: number) {
    act(() => phone.set({app: 'background'}));
    passMinutesOnPhone(minutes);
    act(() => phone.set({app: 'foreground'}));
  }

  it('ends the session after 30 minutes in the background', async () => {
    const phone = await openStaffApp(backend);

    spendInBackground(phone, 30);

    expect(
      await screen.findByText('Signed out after 30 minutes idle'),
    ).toBeOnTheScreen();
  });

  it('ends the session after 30 minutes with the app closed', async () => {
    const phone = await openStaffApp(backend);
    passMinutesOnPhone(30);

    await restartApp(backend, phone);

    expect(
      await screen.findByText('Signed out after 30 minutes idle'),
    ).toBeOnTheScreen();
  });

  it('counts from the last touch', async () => {
    const phone = await openStaffApp(backend);
    spendInBackground(phone, 29);
    fireEvent(button('Turns'), 'startShouldSetResponderCapture');
    spendInBackground(phone, 29);

    await tap('Turns');

    expect(await screen.findByText('No turns today.')).toBeOnTheScreen();
  });

  it('goes on counting while Turns refreshes', async () => {
    const phone = await openStaffApp(backend);
    await tap('Turns');
    await (
      await backend.signIn(sampleClerks.north2)
    ).post('/staff/turns', {serviceType: 'FEES'});
    spendInBackground(phone, 20);
    await screen.findByRole('button', {name: 'Call: Turn 1'});

    spendInBackground(phone, 10);

    expect(
      await screen.findByText('Signed out after 30 minutes idle'),
    ).toBeOnTheScreen();
  });
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  findCheckout,
  lookUp,
  openApp,
  payWithCard,
  readyButton,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {sweep} from '../../../server/src/payments/sweep';
import {keepBankSlip} from '../../redux/slipThunks';

const backend = backendForEachTest();
let phone;

beforeEach(async () => {
  phone = await openApp(backend);
  await tap('Vehicle Tax');
  await lookUp();
  await screen.findByText('Total due');
  // The poll that goes out as the checkout opens would race with a test's next step.
  backend.faults.next('GET /payments/:id', 'refuse');
});

describe('while the result is unknown', () => {
  beforeEach(async () => {
    await tap('Pay by card');
    await findCheckout();
    backend.processor.faults.set(() => 'refuse');
    await payWithCard(backend);
    await screen.findByText('Checking the payment');
  });

  it('keeps asking until it arrives', async () => {
    backend.processor.faults.set();

    expect(await screen.findByText('Payment approved')).toBeOnTheScreen();
  });

  it('can be cancelled while no capture has begun', async () => {
    await tap('Try to cancel it');

    expect(
      await screen.findByText('Payment cancelled. Nothing was charged.'),
    ).toBeOnTheScreen();
  });

  it('offers no other way to pay on the debt', async () => {
    await tap('Back');

    expect(await readyButton('Check the payment')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Pay /})).toBeNull();
  });

  it('warns on a slip of the same debt', async () => {
    await phone.store.dispatch(
      keepBankSlip((await backend.citizen.lookUp()).body),
    );
    await tap('Go to Home');
    await tap('My Slips');

    await tap('ABC1234');

    expect(
      await screen.findByText('Check it before paying in any other way.'),
    ).toBeOnTheScreen();
  });

  it('tells a payer who has gone Home that nothing was charged', async () => {
    await tap('Go to Home');
    act(() => phone.set({app: 'background'}));
    backend.passMinutes(31);
    await sweep(backend.services);

    act(() => phone.set({app: 'foreground'}));

    expect(
      await screen.findByText(/ABC1234.*That attempt charged nothing/),
    ).toBeOnTheScreen();
  });

  it('shows the receipt to a payer who has gone Home', async () => {
    await tap('Go to Home');
    phone.set({app: 'background'});
    await readyButton('Check the payment');
    backend.processor.faults.set();

    phone.set({app: 'foreground'});

    expect(await screen.findByText('Payment approved')).toBeOnTheScreen();
  });
});

it('counts the result as unknown when the checkout page breaks offline', async () => {
  await tap('Pay by card');
  const checkout = await findCheckout();
  backend.faults.set(() => 'hang');
  act(() => phone.set({network: 'offline'}));

  fireEvent(checkout, 'error');

  expect(await screen.findByText('Checking the payment')).toBeOnTheScreen();
});

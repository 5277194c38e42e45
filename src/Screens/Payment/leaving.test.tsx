import {act, screen, waitFor} from '@testing-library/react-native';
import {
  enterCard,
  findCheckout,
  lookUp,
  openApp,
  readyButton,
  returnFromCheckout,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {sweep} from '../../../server/src/payments/sweep';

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

describe('leaving the checkout', () => {
  beforeEach(async () => {
    await tap('Pay by card');
    await findCheckout();
  });

  it("returns to the debt from the bank's Cancel button", async () => {
    await returnFromCheckout('cancel');

    expect(await readyButton('Pay by card')).toBeOnTheScreen();
  });

  it('stays when the payer chooses to keep paying', async () => {
    await tap('Back');
    await tap('Keep paying');

    expect(await findCheckout()).toBeVisible();
  });

  it("takes Android's back button as choosing to keep paying", async () => {
    await tap('Back');
    await readyButton('Keep paying');

    act(() => phone.pressBack());

    expect(await findCheckout()).toBeVisible();
  });

  it('still cancels after the payer has left without a connection', async () => {
    act(() => phone.set({network: 'offline'}));
    await tap('Back');
    await readyButton('Cancel payment');
    await enterCard(backend);
    await tap('Cancel payment');
    await tap('Go to Home');

    phone.set({network: 'online'});
    await screen.findByText('The payment did not go through');

    expect(backend.processor.ledger.withStatus('CAPTURED')).toEqual([]);
  });

  it('cancels the payment once the payer is sure', async () => {
    await tap('Back');
    await tap('Cancel payment');

    expect(
      await screen.findByText('Payment cancelled. Nothing was charged.'),
    ).toBeOnTheScreen();
  });

  it('shows the receipt when it is too late to cancel', async () => {
    backend.faults.set(call =>
      call === 'GET /payments/:id' ? 'refuse' : undefined,
    );
    await tap('Back');
    await readyButton('Cancel payment');
    await enterCard(backend);
    await sweep(backend.services);

    await tap('Cancel payment');

    expect(await screen.findByText('Payment approved')).toBeOnTheScreen();
  });

  it('withdraws the question when the result arrives first', async () => {
    await tap('Back');
    await readyButton('Cancel payment');

    await enterCard(backend);
    await readyButton('Done');

    expect(screen.queryByText('Cancel this payment?')).toBeNull();
  });
});

it('leaves nothing open when the payer goes back before the checkout opens', async () => {
  let letThrough;
  const held = new Promise(resolve => (letThrough = resolve));
  backend.processor.faults.set(() => held);
  await tap('Pay by card');
  await screen.findByText('Opening the secure checkout…');
  await tap('Back');

  letThrough();
  await waitFor(async () => {
    const {rows} = await backend.services.db.query(
      'SELECT status FROM payments',
    );
    expect(rows).toEqual([{status: 'CANCELLED'}]);
  });

  expect(await readyButton('Pay at bank')).toBeOnTheScreen();
});

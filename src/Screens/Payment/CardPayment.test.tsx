import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {testCards} from '../../../dev/processor/testCards';
import {
  button,
  enterCard,
  findCheckout,
  lookUp,
  openApp,
  payWithCard,
  readyButton,
  returnFromCheckout,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {debtsImport} from '../../../server/src/admin/debts/debtsImport';
import {sweep} from '../../../server/src/payments/sweep';

const backend = backendForEachTest();
let phone;

beforeEach(async () => {
  phone = await openApp(backend);
  await tap('Vehicle Tax');
  await lookUp();
  await screen.findByText('Total due');
});

it('shows the receipt of an approved payment', async () => {
  await tap('Pay by card');
  await payWithCard(backend);

  expect(
    await screen.findByRole('img', {
      name: /\$2,359\.50 MXN.*Folio: \d{4}-0000001.*Visa ending in 4242/,
    }),
  ).toBeOnTheScreen();
});

it('announces the result to a screen reader', async () => {
  await tap('Pay by card');
  await payWithCard(backend, testCards.expired);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Card declined. The card has expired.',
    ),
  );
});

it('gives haptic feedback on the pay button', async () => {
  await tap('Pay by card');
  await findCheckout();

  expect(phone.outputs.events).toEqual(['haptic']);
});

it('opens one order for a double tap', async () => {
  const payByCard = await readyButton('Pay by card');

  fireEvent.press(payByCard);
  fireEvent.press(payByCard);
  await findCheckout();

  expect(backend.processor.ledger.all()).toHaveLength(1);
});

it('finds the result when the return from the checkout is missed', async () => {
  await tap('Pay by card');

  await enterCard(backend);

  expect(await screen.findByText('Payment approved')).toBeOnTheScreen();
});

it('does not take the success address for a result', async () => {
  await tap('Pay by card');
  await enterCard(backend, testCards.noFunds);

  await returnFromCheckout('success');

  expect(await screen.findByText('Card declined')).toBeOnTheScreen();
});

it('gives a general reason for a code that it does not know', async () => {
  await tap('Pay by card');

  await payWithCard(backend, testCards.failing);

  expect(
    await screen.findByText('The bank did not approve the charge.'),
  ).toBeOnTheScreen();
});

it('recovers the same order on Retry after a lost reply', async () => {
  backend.faults.next('POST /payments', 'drop');
  await tap('Pay by card');

  await tap('Retry');
  await findCheckout();

  expect(backend.processor.ledger.all()).toHaveLength(1);
});

it('says that nothing was charged when the checkout could not open', async () => {
  backend.faults.next('POST /payments', 'refuse');

  await tap('Pay by card');

  expect(await screen.findByText('Nothing was charged')).toBeOnTheScreen();
});

it('offers the bank while the processor is down', async () => {
  backend.processor.faults.set(() => 'refuse');
  await tap('Pay by card');
  await screen.findByText('Cards are not available right now');

  await tap('Pay at bank');

  expect(
    await screen.findByRole('img', {name: /^Bank payment slip/}),
  ).toBeOnTheScreen();
});

it('resumes the same order after the checkout page fails to load', async () => {
  await tap('Pay by card');
  const checkout = await findCheckout();
  const {url} = checkout.props;
  fireEvent(checkout, 'error');

  await tap('Resume payment');

  expect(await findCheckout()).toHaveProp('url', url);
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

    expect(await findCheckout()).toBeOnTheScreen();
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

  it('offers no other way to pay on the debt', async () => {
    await tap('Back');

    expect(await readyButton('Check the payment')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Pay /})).toBeNull();
  });

  it('tells a payer who has gone Home that nothing was charged', async () => {
    await tap('Go to Home');
    act(() => phone.set({app: 'background'}));
    backend.passMinutes(31);
    await sweep(backend.services);

    act(() => phone.set({app: 'foreground'}));

    expect(
      await screen.findByText(/ABC1234.*Nothing was charged to your card/),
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

const changes = [
  ['paid', () => backend.payByCard(), 'This is already paid'],
  [
    'expired',
    () => backend.passMinutes(32 * 24 * 60),
    'The reference has expired',
  ],
  [
    'replaced',
    () =>
      backend.importFile(
        debtsImport,
        'placa,serie,descripcion,ejercicio,concepto,importe\nABC1234,3N1CN7AD5KL84X7K2,VERSA,2027,Refrendo,1300',
      ),
    'The reference is no longer valid',
  ],
];

it.each(changes)(
  'says that the reference was %s since the lookup',
  async (_name, change, message) => {
    await change();

    await tap('Pay by card');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

it.each(changes)(
  'says that the reference was %s during the checkout',
  async (_name, change, message) => {
    await tap('Pay by card');
    await findCheckout();
    await change();

    await payWithCard(backend);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

it('offers a fresh lookup of a debt that was paid meanwhile', async () => {
  await backend.payByCard();
  await tap('Pay by card');

  await tap('Look up again');
  await tap('Look up');

  expect(await screen.findByText('No debt')).toBeOnTheScreen();
});

it('disables paying by card while offline', async () => {
  phone.set({network: 'offline'});

  await screen.findByText('No connection');

  expect(button('Pay by card')).toBeDisabled();
});

import {fireEvent, screen, waitFor} from '@testing-library/react-native';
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

it('closes the receipt to Home, never into the finished checkout', async () => {
  await tap('Pay by card');
  await payWithCard(backend);

  await tap('Close');

  expect(
    await screen.findByText('What would you like to pay?'),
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

it('disables paying by card while offline', async () => {
  phone.set({network: 'offline'});

  await screen.findByText('No connection');

  expect(button('Pay by card')).toBeDisabled();
});

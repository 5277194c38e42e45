import {act, screen} from '@testing-library/react-native';
import {testCards} from '../../../dev/processor/testCards';
import {setPhoneClock} from '../../../dev/testing/app/phoneClock';
import {
  findCheckout,
  lookUp,
  openStaffApp,
  payWithCard,
  readyButton,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();

async function lookUpAtCounter(conditions = {}) {
  const phone = await openStaffApp(backend, {conditions});
  await tap('Counter Vehicle Tax');
  await lookUp();
  return phone;
}

it('says when the reference expires today', async () => {
  setPhoneClock('2027-01-31T18:30-06:00');

  await lookUpAtCounter();

  expect(await screen.findByText('Expires today')).toBeOnTheScreen();
});

it.each([
  ['cancelled', 'Printing was cancelled'],
  ['failed', 'Could not print'],
])('says so when printing the ticket has %s', async (printer, message) => {
  await lookUpAtCounter({printer});

  await tap('Print bank ticket');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('prints the ticket again on request', async () => {
  const phone = await lookUpAtCounter();
  await tap('Print bank ticket');

  await tap('Print again');

  expect(phone.outputs.printed).toHaveLength(2);
});

describe("while another phone's card is being charged", () => {
  beforeEach(async () => {
    backend.processor.faults.set(call =>
      call === 'capture' ? 'refuse' : undefined,
    );
    await backend.payByCard();
    await lookUpAtCounter();
    await tap('Card payment');
    await screen.findByText('Another payment is in progress');
  });

  it('offers no ticket, even after a Retry that gets no answer', async () => {
    backend.faults.next('POST /staff/payments', 'refuse');

    await tap('Retry');
    await screen.findByText('The server did not answer');

    expect(
      screen.queryByRole('button', {name: 'Print bank ticket'}),
    ).toBeNull();
  });

  it('goes back to the lookup instead of the debt', async () => {
    await readyButton('Retry');

    await tap('Back');

    expect(await readyButton('Look up')).toBeOnTheScreen();
  });
});

it('tells a clerk who has moved on that the card was declined', async () => {
  const phone = await lookUpAtCounter();
  await tap('Card payment');
  await findCheckout();
  act(() => phone.set({network: 'offline'}));
  backend.processor.faults.set(() => 'refuse');
  await payWithCard(backend, testCards.noFunds);
  await tap('Next taxpayer');
  backend.processor.faults.set();

  phone.set({network: 'online'});

  expect(
    await screen.findByText('An open payment was not charged'),
  ).toBeOnTheScreen();
});

it('leads to the voucher, not to a ticket, when the debt on screen is paid behind it', async () => {
  const phone = await lookUpAtCounter();
  await tap('Card payment');
  await findCheckout();
  backend.processor.faults.set(() => 'refuse');
  await payWithCard(backend);
  await readyButton('Check now');
  await tap('Back');
  await readyButton('Check the payment');
  act(() => phone.set({app: 'background'}));
  backend.processor.faults.set();
  act(() => phone.set({app: 'foreground'}));
  await screen.findByText('An open payment was approved');
  await tap('OK');

  await tap('Check the payment');

  expect(
    await screen.findByText('Voucher sent to the printer'),
  ).toBeOnTheScreen();
});

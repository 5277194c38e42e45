import {screen} from '@testing-library/react-native';
import {sampleClerks} from '../../../dev/samples/accounts';
import {setPhoneClock} from '../../../dev/testing/app/phoneClock';
import {
  button,
  openStaffApp,
  readyButton,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();
const motorcycle = {plate: 'N52KD', serialLast5: '31907'};
let colleague;

beforeEach(async () => {
  colleague = await backend.signIn(sampleClerks.north2);
});

async function openTodaysPayments() {
  const phone = await openStaffApp(backend);
  await tap(/Today’s card payments/);
  return phone;
}

it('has an empty state', async () => {
  await openTodaysPayments();

  expect(await screen.findByText('No card payments today.')).toBeOnTheScreen();
});

it("totals the clerk's day and the centre's", async () => {
  await backend.payByCard({
    client: await backend.signIn(),
    vehicle: motorcycle,
  });
  await backend.payByCard({client: colleague});

  await openTodaysPayments();

  expect(await screen.findByText('Mine · 1')).toBeOnTheScreen();
  expect(screen.getByText('Centre · 2')).toBeOnTheScreen();
  expect(screen.getByText('$3,180.50 MXN')).toBeOnTheScreen();
});

it('prints the summary with the vouchers still missing', async () => {
  const {folio} = await backend.payByCard({client: colleague});
  const phone = await openTodaysPayments();

  await tap('Print summary');

  expect(phone.outputs.printed).toMatchObject([
    {name: 'corte-de-caja', html: expect.stringContaining(`${folio} ABC1234`)},
  ]);
});

it("captures the voucher of another phone's payment", async () => {
  await backend.payByCard({client: colleague});
  await openTodaysPayments();

  await tap('ABC1234');
  await tap('Capture voucher');
  await tap('Take photo');
  await tap('Send');

  expect(await screen.findByText('Filed')).toBeOnTheScreen();
});

it("shares the voucher of another phone's payment, marked as a reprint", async () => {
  await backend.payByCard({client: colleague});
  const phone = await openTodaysPayments();

  await tap('ABC1234');
  await screen.findByText('Served by');
  await tap('Share as PDF');

  expect(decodeURIComponent(phone.outputs.shared[0].uri)).toContain(
    'COPIA DEL CENTRO · REIMPRESIÓN',
  );
});

it('finishes a payment that another phone left authorised', async () => {
  await backend.checkOut({client: colleague});
  await openTodaysPayments();

  await tap('ABC1234');

  expect(
    await screen.findByText('Voucher sent to the printer'),
  ).toBeOnTheScreen();
});

it('marks as a reprint a voucher that the other phone may have printed too', async () => {
  await backend.checkOut({client: colleague});
  const phone = await openTodaysPayments();

  await tap('ABC1234');
  await screen.findByText('Voucher sent to the printer');

  expect(phone.outputs.printed[0].html).toContain('REIMPRESIÓN');
});

it('dates the summary by its figures, not by its printing', async () => {
  setPhoneClock('2027-01-07T10:00-06:00');
  const phone = await openTodaysPayments();
  await readyButton('Print summary');
  phone.set({network: 'offline'});
  setPhoneClock('2027-01-07T10:20-06:00');

  await tap('Print summary');

  expect(phone.outputs.printed[0].html).toContain('Cifras al 7 ene 2027 10:00');
});

it('cancels a payment that another phone left open', async () => {
  await colleague.startPayment((await colleague.lookUp()).body.reference);
  await openTodaysPayments();

  await tap('ABC1234');
  await tap('Cancel payment');

  expect(await screen.findByText('No card payments today.')).toBeOnTheScreen();
});

it('keeps the list and offers Retry when a refresh fails', async () => {
  await backend.payByCard({client: colleague});
  await openTodaysPayments();
  await readyButton('Print summary');
  backend.faults.set(() => 'refuse');

  await tap('Refresh');

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(button('ABC1234')).toBeOnTheScreen();
});

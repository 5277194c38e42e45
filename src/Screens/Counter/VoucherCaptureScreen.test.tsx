import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  lookUp,
  openStaffApp,
  payWithCard,
  readyButton,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {selectSlips} from '../../redux/slipsSlice';
import {selectUploads} from '../../redux/uploadsSlice';

const backend = backendForEachTest();

async function takeCardPayment(conditions = {}) {
  const phone = await openStaffApp(backend, {conditions});
  await tap('Counter Vehicle Tax');
  await lookUp();
  await tap('Card payment');
  await payWithCard(backend);
  await screen.findByRole('heading', {name: 'Voucher Capture'});
  return phone;
}

async function centrePayments() {
  return (await (await backend.signIn()).get('/staff/payments')).body;
}

const approvedAndPending = [{status: 'APPROVED', voucherStatus: 'PENDING'}];

it('leaves the payment approved when the print fails', async () => {
  await takeCardPayment({printer: 'failed'});

  expect(
    await screen.findByText('Could not print the voucher'),
  ).toBeOnTheScreen();
  expect(await centrePayments()).toMatchObject(approvedAndPending);
});

it('marks a reprint, and not the first print', async () => {
  const phone = await takeCardPayment();

  await tap('Reprint');

  expect(
    phone.outputs.printed.map(paper => paper.html.includes('REIMPRESIÓN')),
  ).toEqual([false, true]);
});

it('leaves the voucher pending on Capture later', async () => {
  await takeCardPayment();

  await tap('Capture later');

  expect(await screen.findByLabelText('Plate')).toHaveDisplayValue('');
  expect(await centrePayments()).toMatchObject(approvedAndPending);
});

it('returns to the viewfinder on Retake', async () => {
  await takeCardPayment();
  await tap('Take photo');

  await tap('Retake');

  expect(await readyButton('Take photo')).toBeOnTheScreen();
});

it('queues one photo for a double tap on Send', async () => {
  const phone = await takeCardPayment();
  await tap('Take photo');
  const send = await readyButton('Send');

  fireEvent.press(send);
  fireEvent.press(send);
  await screen.findByLabelText('Plate');

  expect(selectUploads(phone.store.getState())).toHaveLength(1);
});

it('goes back to Internal Home, never into the finished checkout', async () => {
  await takeCardPayment();

  await tap('Back');

  expect(
    await screen.findByText('Signed in as Ventanilla 1'),
  ).toBeOnTheScreen();
});

it('puts nothing in My Slips', async () => {
  const phone = await takeCardPayment();

  expect(selectSlips(phone.store.getState())).toEqual([]);
});

it('links to Settings without camera permission', async () => {
  const phone = await takeCardPayment({camera: 'denied'});
  await screen.findByText(/needed to file the signed voucher/);

  await tap('Open Settings');

  expect(phone.outputs.events).toContain('opened Settings');
});

it('opens the camera on return from Settings', async () => {
  const phone = await takeCardPayment({camera: 'denied'});
  await readyButton('Open Settings');

  act(() => phone.set({app: 'background', camera: 'granted'}));
  act(() => phone.set({app: 'foreground'}));

  expect(await readyButton('Take photo')).toBeOnTheScreen();
});

it('says that there is no camera', async () => {
  await takeCardPayment({camera: 'absent'});

  expect(await screen.findByText('No camera is available')).toBeOnTheScreen();
});

describe('on a full phone', () => {
  let phone;

  beforeEach(async () => {
    phone = await takeCardPayment();
    await tap('Take photo');
    phone.set({disk: 'full'});
    await tap('Send');
  });

  it('says so, and the voucher stays pending', async () => {
    expect(
      await screen.findByText('The phone could not store the photo'),
    ).toBeOnTheScreen();
    expect(await centrePayments()).toMatchObject(approvedAndPending);
  });

  it('sends the same photo once there is space', async () => {
    phone.set({disk: 'fine'});

    await tap('Send');
    await phone.until(state => selectUploads(state)[0]?.state === 'DONE');

    expect(await centrePayments()).toMatchObject([{voucherStatus: 'FILED'}]);
  });
});

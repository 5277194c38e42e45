import {act, screen, waitFor} from '@testing-library/react-native';
import {approvedPayment, payableDebt} from '../../../dev/testing/app/fixtures';
import {setPhoneClock} from '../../../dev/testing/app/phoneClock';
import {
  lookUp,
  openApp,
  readyButton,
  restartApp,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {receiptOf} from '../../lib/slips';
import {selectSlips, slipKept} from '../../redux/slipsSlice';
import {keepBankSlip} from '../../redux/slipThunks';

const backend = backendForEachTest();
let phone;

beforeEach(async () => {
  setPhoneClock('2027-01-07T10:00-06:00');
  phone = await openApp(backend);
});

describe('after a lookup', () => {
  beforeEach(async () => {
    await tap('Vehicle Tax');
    await lookUp();
    await screen.findByText('Total due');
  });

  it('has stored nothing about the vehicle', async () => {
    expect([...(await phone.close()).values()].join()).not.toContain('ABC1234');
  });

  it('keeps one slip however often it is asked for', async () => {
    await tap('Pay at bank');
    await screen.findByText(/Saved in My Slips/);
    await tap('Back');
    await tap('Pay at bank');

    expect(selectSlips(phone.store.getState())).toHaveLength(1);
  });

  it('tells the citizen when the slip cannot be stored', async () => {
    phone.set({disk: 'full'});

    await tap('Pay at bank');

    expect(
      await screen.findByText('Could not save to My Slips'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Saved in My Slips/)).toBeNull();
  });
});

describe('a kept slip, offline', () => {
  beforeEach(async () => {
    await phone.store.dispatch(keepBankSlip(payableDebt));
    phone.set({network: 'offline'});
    await tap('My Slips');
    await tap('ABC1234');
  });

  it('can be saved to photos again', async () => {
    await tap('Save to photos');

    expect(phone.outputs.photos).toHaveLength(1);
  });

  it('says so when its image cannot be saved', async () => {
    phone.set({disk: 'full'});

    await tap('Save to photos');

    expect(
      await screen.findByText(/Could not save the image/),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Open Settings', ['opened Settings']],
    ['Not now', []],
  ])('offers %s without photo permission', async (choice, events) => {
    phone.set({photoLibrary: 'denied'});
    await tap('Save to photos');

    await tap(choice);
    await readyButton('Save to photos');

    expect(phone.outputs.events).toEqual(events);
  });

  it('can be shared', async () => {
    await tap('Share');

    expect(phone.outputs.shared).toMatchObject([
      {name: 'ficha-90482715630944172858.png', type: 'image/png'},
    ]);
  });

  it('copies its reference without spaces', async () => {
    await tap('Copy reference');

    expect(phone.outputs.copied).toEqual(['90482715630944172858']);
  });

  it('stays when the citizen thinks better of deleting it', async () => {
    await tap('Delete');
    await tap('Keep');

    expect(selectSlips(phone.store.getState())).toHaveLength(1);
  });

  it('takes its image along when deleted', async () => {
    await tap('Share');
    await tap('Delete');
    await tap('Yes, delete');

    await waitFor(() => expect(phone.fileNames()).toEqual([]));
  });

  it('is marked expired on return to the app the day after', async () => {
    act(() => phone.set({app: 'background'}));
    setPhoneClock('2027-02-01T00:01-06:00');
    act(() => phone.set({app: 'foreground'}));

    expect(
      await screen.findByText('Expired – request a new one'),
    ).toBeOnTheScreen();
  });

  it('shows as paid once its reference has a receipt', async () => {
    phone.store.dispatch(slipKept(receiptOf(approvedPayment)));

    expect(
      await screen.findByText(
        'You paid this by card. Do not take it to a bank.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('a kept receipt', () => {
  beforeEach(async () => {
    phone.store.dispatch(slipKept(receiptOf(approvedPayment)));
    await tap('My Slips');
    await tap('ABC1234');
  });

  it('can be saved as an image', async () => {
    await tap('Save image');

    expect(phone.outputs.photos).toHaveLength(1);
  });

  it('can be shared', async () => {
    await tap('Share');

    expect(phone.outputs.shared).toMatchObject([
      {name: 'comprobante-2027-0000412.png'},
    ]);
  });
});

it('does not call the list empty when it could not be read', async () => {
  await restartApp(backend, phone, {conditions: {disk: 'unreadable'}});

  await tap('My Slips');

  expect(
    await screen.findByText('Your saved slips could not be read'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No slips yet.')).toBeNull();
});

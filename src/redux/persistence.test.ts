import {testCards} from '../../dev/processor/testCards';
import {approvedPayment, payableDebt} from '../../dev/testing/app/fixtures';
import {launchStore, photoUri} from '../../dev/testing/app/testPhone';
import {backendForEachTest} from '../../dev/testing/backendForEachTest';
import {receiptOf} from '../lib/slips';
import {selectOpenPayments} from './openPaymentsSlice';
import {finishPayment, startPayment} from './paymentThunks';
import {selectSlips, slipKept} from './slipsSlice';
import {deleteSlip, keepBankSlip} from './slipThunks';
import {selectShift} from './staffSlice';
import {queuePhoto} from './uploadThunks';

const backend = backendForEachTest();
const KEY = '0f8fad5b-d9cb-469f-a165-70867728950e';

function stored(disk: Map<string, string>, key: string) {
  const fields = Object.entries<string>(JSON.parse(disk.get(`persist:${key}`)));
  return Object.fromEntries(
    fields.map(([name, json]) => [name, JSON.parse(json)]),
  );
}

// People's phones hold these shapes. If one of these tests fails, add a migration instead of editing it.
describe('version 1 of the stored shapes', () => {
  const _persist = {version: 1, rehydrated: true};
  const charge = {
    reference: '90482715630944172858',
    amountCents: 235950,
    concept: 'Tenencia y refrendo',
    plate: 'ABC1234',
  };
  const payment = {
    ...charge,
    id: '7b0c3f0e-52a4-4d0b-9a55-0d6c1b6f2a11',
    folio: '2027-0000412',
    paidAt: '2027-01-07T16:42:00.000Z',
    cardBrand: 'VISA',
    cardLast4: '4242',
    authorizationCode: '831042',
    staffName: 'Ventanilla 1',
  };

  it('holds slips and receipts', async () => {
    const phone = await launchStore(backend.url);
    await phone.store.dispatch(keepBankSlip(payableDebt));
    phone.store.dispatch(slipKept(receiptOf(approvedPayment)));

    expect(stored(await phone.close(), 'slips')).toEqual({
      _persist,
      items: [
        {
          ...payment,
          kind: 'RECEIPT',
          barcodeValue: '90482715630944172858',
          imageUri: 'comprobante-2027-0000412.png',
          createdAt: '2027-01-07T16:42:00.000Z',
          expiresAt: null,
        },
        {
          ...charge,
          id: expect.any(String),
          kind: 'BANK_SLIP',
          barcodeValue: '90482715630944172858',
          imageUri: 'ficha-90482715630944172858.png',
          createdAt: expect.any(String),
          expiresAt: '2027-01-31',
          banks: [
            {bank: 'Banco del Centro', agreement: '104233'},
            {bank: 'Banco del Valle', agreement: '88107'},
          ],
        },
      ],
    });
  });

  it.each([
    {kind: 'VOUCHER', payment},
    {kind: 'SERIAL_PHOTO', vehicle: {serial: '3N1CN7AD5KL800001', plate: null}},
  ])('holds the upload of a $kind', async subject => {
    const phone = await launchStore(backend.url);
    await phone.store.dispatch(queuePhoto(photoUri, subject, 'norte'));

    expect(stored(await phone.close(), 'uploads')).toEqual({
      _persist,
      items: [
        {
          id: expect.any(String),
          centreId: 'norte',
          subject,
          fileName: expect.stringMatching(/^[\w-]+\.jpg$/),
          state: 'QUEUED',
          failedTries: 0,
          nextAttemptAt: 0,
          refusal: null,
          createdAt: expect.any(String),
        },
      ],
    });
  });

  it('holds open payments', async () => {
    const phone = await launchStore(backend.url);
    const {reference} = (await backend.citizen.lookUp()).body;
    const {id} = await phone.store.dispatch(
      startPayment({channel: 'CITIZEN', reference, key: KEY}),
    );

    expect(stored(await phone.close(), 'openPayments')).toEqual({
      _persist,
      items: [{...charge, reference, id, centreId: null, isCancelling: false}],
    });
  });

  it("holds the clerk's shift, without the token", async () => {
    const phone = await launchStore(backend.url);
    await phone.signIn();

    expect(stored(await phone.close(), 'staff')).toEqual({
      _persist,
      shift: {
        user: {
          id: expect.any(String),
          username: 'ventanilla1',
          name: 'Ventanilla 1',
          centreId: 'norte',
          roles: ['CLERK'],
        },
        centre: {id: 'norte', name: 'Centro Regional Norte'},
      },
      lastActivityAt: expect.any(Number),
      lastCentreId: 'norte',
    });
  });
});

it('keeps the stored slips through a launch that could not read them', async () => {
  const first = await launchStore(backend.url);
  const slip = await first.store.dispatch(keepBankSlip(payableDebt));
  const second = await launchStore(backend.url, {
    disk: await first.close(),
    conditions: {disk: 'unreadable'},
  });
  await second.store.dispatch(
    keepBankSlip({...payableDebt, reference: '90000000000000000001'}),
  );

  const third = await launchStore(backend.url, {disk: await second.close()});

  expect(selectSlips(third.store.getState())).toEqual([slip]);
});

it('does not write over stored text that it cannot parse', async () => {
  const phone = await launchStore(backend.url, {
    disk: new Map([['persist:slips', '{"items":"[{']]),
  });

  await phone.store.dispatch(keepBankSlip(payableDebt));

  expect((await phone.close()).get('persist:slips')).toBe('{"items":"[{');
});

it('remembers an approved payment for the next launch when its receipt cannot be stored', async () => {
  const phone = await launchStore(backend.url);
  const {reference} = (await backend.citizen.lookUp()).body;
  const payment = await phone.store.dispatch(
    startPayment({channel: 'CITIZEN', reference, key: KEY}),
  );
  backend.processor.ledger.pay(payment.processorOrderId, testCards.visa);
  phone.set({disk: 'full'});

  await phone.store.dispatch(finishPayment(await backend.settle(payment)));

  expect(selectOpenPayments(phone.store.getState())).toMatchObject([
    {id: payment.id},
  ]);
});

it('stores a slip that did not fit once the citizen returns from freeing space', async () => {
  const phone = await launchStore(backend.url, {conditions: {disk: 'full'}});
  const slip = await phone.store.dispatch(keepBankSlip(payableDebt));

  phone.set({app: 'background', disk: 'fine'});
  phone.set({app: 'foreground'});

  expect(stored(await phone.close(), 'slips').items).toEqual([slip]);
});

it('keeps listing a slip whose deletion could not be stored', async () => {
  const phone = await launchStore(backend.url);
  const slip = await phone.store.dispatch(keepBankSlip(payableDebt));
  phone.set({disk: 'full'});

  await expect(phone.store.dispatch(deleteSlip(slip))).rejects.toThrow();

  expect(selectSlips(phone.store.getState())).toEqual([slip]);
});

it('voids a token that outlived an uninstall', async () => {
  const installed = await launchStore(backend.url);
  await installed.signIn();

  const reinstalled = await launchStore(backend.url, {
    disk: new Map([['keychain', installed.disk.get('keychain')]]),
  });

  expect(selectShift(reinstalled.store.getState())).toBeNull();
  expect(await reinstalled.device.tokenVault.read()).toBeNull();
});

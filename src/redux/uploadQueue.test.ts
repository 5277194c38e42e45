import {sampleClerks} from '../../dev/samples/accounts';
import {
  launchStore,
  photoUri,
  type TestPhone,
} from '../../dev/testing/app/testPhone';
import {backendForEachTest} from '../../dev/testing/backendForEachTest';
import {asApproved} from '../lib/payments';
import {signOut} from './sessionThunks';
import {selectShift} from './staffSlice';
import {selectUploads, uploadRetried} from './uploadsSlice';
import {queuePhoto} from './uploadThunks';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

const backend = backendForEachTest();
let phone: TestPhone;
let payment;

beforeEach(async () => {
  payment = asApproved(
    await backend.payByCard({client: await backend.signIn()}),
  );
  phone = await launchStore(backend.url);
  await phone.signIn();
});

const upload = () => selectUploads(phone.store.getState())[0];
const untilState = (state: string) =>
  phone.until(() => upload().state === state);
const queueVoucher = (uri = photoUri) =>
  phone.store.dispatch(queuePhoto(uri, {kind: 'VOUCHER', payment}, 'norte'));

async function filedDocuments() {
  const clerk = await backend.signIn();
  return (await clerk.get(`/staff/files?paymentId=${payment.id}`)).body;
}

it('files a voucher, and only then removes its photo from the phone', async () => {
  let filesDuringUpload;
  backend.faults.set(() => {
    filesDuringUpload ??= phone.fileNames();
    return undefined;
  });

  await queueVoucher();
  await untilState('DONE');

  expect(await filedDocuments()).toHaveLength(1);
  expect(filesDuringUpload).toHaveLength(1);
  expect(phone.fileNames()).toEqual([]);
});

describe('on a fake clock', () => {
  // The server shares this clock, and its sockets need the real nextTick and setImmediate.
  beforeEach(() =>
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    }),
  );
  afterEach(() => jest.useRealTimers());

  async function failTry(number: number, afterMs: number) {
    await jest.advanceTimersByTimeAsync(afterMs);
    await phone.until(() => upload().failedTries === number);
  }

  async function failEveryTry(...delays: number[]) {
    backend.faults.set(() => 'refuse');
    await queueVoucher();
    for (const [index, delay] of [0, ...delays].entries()) {
      await failTry(index + 1, delay);
    }
  }

  it.each([
    ['30 seconds', [], 30 * SECOND],
    ['2 minutes', [30 * SECOND], 2 * MINUTE],
    ['10 minutes', [30 * SECOND, 2 * MINUTE], 10 * MINUTE],
  ])('retries after %s, and no sooner', async (_name, earlierDelays, delay) => {
    await failEveryTry(...earlierDelays);

    await jest.advanceTimersByTimeAsync(delay - 1);
    expect(upload().state).toBe('QUEUED');
    expect(upload().failedTries).toBe(earlierDelays.length + 1);

    backend.faults.set();
    await jest.advanceTimersByTimeAsync(1);
    await untilState('DONE');
  });

  it('shows FAILED after the third retry, and keeps the photo', async () => {
    await failEveryTry(30 * SECOND, 2 * MINUTE, 10 * MINUTE);

    await jest.advanceTimersByTimeAsync(60 * MINUTE);

    expect(upload()).toMatchObject({
      state: 'FAILED',
      failedTries: 4,
      refusal: null,
    });
    expect(phone.fileNames()).toHaveLength(1);
  });

  it('files a FAILED upload on a manual retry', async () => {
    await failEveryTry(30 * SECOND, 2 * MINUTE, 10 * MINUTE);
    backend.faults.set();

    phone.store.dispatch(uploadRetried(upload().id));
    await jest.advanceTimersByTimeAsync(0);
    await untilState('DONE');

    expect(await filedDocuments()).toHaveLength(1);
  });

  it('spends no try in an hour offline', async () => {
    phone.set({network: 'offline'});
    await queueVoucher();

    await jest.advanceTimersByTimeAsync(60 * MINUTE);

    expect(upload()).toMatchObject({state: 'QUEUED', failedTries: 0});
  });

  it('goes at once when the network returns, without waiting out its pause', async () => {
    await failEveryTry(30 * SECOND, 2 * MINUTE);
    backend.faults.set();

    phone.set({network: 'offline'});
    phone.set({network: 'online'});
    await jest.advanceTimersByTimeAsync(0);
    await untilState('DONE');

    expect(await filedDocuments()).toHaveLength(1);
  });

  it('goes on return to the foreground if its time passed while timers were stopped', async () => {
    await failEveryTry();
    backend.faults.set();

    phone.set({app: 'background'});
    jest.setSystemTime(Date.now() + MINUTE);
    phone.set({app: 'foreground'});
    await jest.advanceTimersByTimeAsync(0);
    await untilState('DONE');

    expect(await filedDocuments()).toHaveLength(1);
  });

  it('files once a photo that it sent twice because the reply was lost', async () => {
    backend.faults.next('POST /staff/files', 'drop');
    await queueVoucher();
    await failTry(1, 0);

    await jest.advanceTimersByTimeAsync(30 * SECOND);
    await untilState('DONE');

    expect(await filedDocuments()).toHaveLength(1);
  });
});

it('waits through an expired token without spending a try', async () => {
  backend.passMinutes(31);

  await queueVoucher();
  await phone.until(
    state => selectShift(state) === null && upload().state === 'QUEUED',
  );

  expect(upload().failedTries).toBe(0);
});

it('is sent by the next clerk of the same centre', async () => {
  await phone.store.dispatch(signOut('signedOut'));
  await queueVoucher();

  await phone.signIn(sampleClerks.north2);
  await untilState('DONE');

  expect(await filedDocuments()).toHaveLength(1);
});

it("waits while another centre's clerk uses the phone, without holding up their photos", async () => {
  await phone.store.dispatch(signOut('signedOut'));
  await queueVoucher();
  await phone.signIn(sampleClerks.south);

  const vehicle = {serial: '3N1CN7AD5KL800001', plate: null};
  await phone.store.dispatch(
    queuePhoto(photoUri, {kind: 'SERIAL_PHOTO', vehicle}, 'sur'),
  );
  await untilState('DONE');

  expect(selectUploads(phone.store.getState())[1]).toMatchObject({
    centreId: 'norte',
    state: 'QUEUED',
    failedTries: 0,
  });
});

it('sends again after a restart in the middle of an upload', async () => {
  backend.faults.set(call =>
    call === 'POST /staff/files' ? 'hang' : undefined,
  );
  await queueVoucher();
  await untilState('UPLOADING');
  const disk = await phone.close();
  backend.faults.set();

  phone = await launchStore(backend.url, {disk});
  await untilState('DONE');

  expect(await filedDocuments()).toHaveLength(1);
});

it('fails at once, with the reason, when the server cannot read the photo', async () => {
  await queueVoucher('data:image/jpeg,not a photo');
  await untilState('FAILED');

  expect(upload()).toMatchObject({refusal: 'PHOTO_UNREADABLE', failedTries: 0});
});

it('fails at once when the photo is gone from the phone', async () => {
  phone.set({network: 'offline'});
  await queueVoucher();
  await phone.device.files.remove(upload().fileName);

  phone.set({network: 'online'});
  await untilState('FAILED');

  expect(upload().refusal).toBe('PHOTO_MISSING');
});

it('replaces a refused photo with its retake', async () => {
  await queueVoucher('data:image/jpeg,not a photo');
  await untilState('FAILED');
  phone.set({network: 'offline'});

  await queueVoucher();

  expect(selectUploads(phone.store.getState())).toMatchObject([
    {state: 'QUEUED'},
  ]);
  expect(phone.fileNames()).toEqual([`file:${upload().fileName}`]);
});

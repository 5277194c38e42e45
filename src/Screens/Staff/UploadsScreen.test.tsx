import {screen} from '@testing-library/react-native';
import {openStaffApp, tap} from '../../../dev/testing/app/screens';
import {photoUri} from '../../../dev/testing/app/testPhone';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {selectUploads, uploadTryFailed} from '../../redux/uploadsSlice';
import {queuePhoto} from '../../redux/uploadThunks';

const backend = backendForEachTest();
const subject = {
  kind: 'SERIAL_PHOTO',
  vehicle: {serial: '3N1CN7AD5KL800001', plate: null},
};
let phone;

beforeEach(async () => {
  phone = await openStaffApp(backend);
});

it('offers Retake for a photo that the server refused', async () => {
  await phone.store.dispatch(
    queuePhoto('data:image/jpeg,not a photo', subject, 'norte'),
  );
  await tap('Uploads');
  await screen.findByText('The server could not read the photo.');

  await tap('Retake');
  await tap('Take photo');
  await tap('Send');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it('offers Retry for a photo that ran out of tries', async () => {
  phone.set({network: 'offline'});
  await phone.store.dispatch(queuePhoto(photoUri, subject, 'norte'));
  const [upload] = selectUploads(phone.store.getState());
  phone.store.dispatch(
    uploadTryFailed({upload: {...upload, failedTries: 3}, at: Date.now()}),
  );
  phone.set({network: 'online'});
  await tap('Uploads');

  await tap('Retry');

  expect(await screen.findByText('Done')).toBeOnTheScreen();
});

it("lists another centre's photo without saying what it is of", async () => {
  await phone.store.dispatch(queuePhoto(photoUri, subject, 'sur'));

  await tap('Uploads');

  expect(await screen.findByText('From another centre')).toBeOnTheScreen();
  expect(screen.queryByText('3N1CN7AD5KL800001')).toBeNull();
});

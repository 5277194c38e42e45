import {screen} from '@testing-library/react-native';
import {openStaffApp, tap, type} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';

const backend = backendForEachTest();

async function openCameraFor(serial: string, plate: string, conditions = {}) {
  await openStaffApp(backend, {conditions});
  await tap('Serial Photo');
  await type('Full serial (NIV)', serial);
  await type('Plate, if assigned', plate);
  await tap('Open camera');
}

it.each([
  [
    'a serial of 16 characters',
    '3N1CN7AD5KL80000',
    '',
    /all 17 letters and digits/,
  ],
  ['a serial with an O', '3N1CN7AD5KL8O0001', '', /no letter I, O or Q/],
  [
    'a plate of 2 characters',
    '3N1CN7AD5KL800001',
    'AB',
    /3 to 8 letters or digits/,
  ],
])('refuses %s', async (_name, serial, plate, message) => {
  await openCameraFor(serial, plate);

  expect(await screen.findByRole('alert', {name: message})).toBeOnTheScreen();
});

it('explains the need for the camera without its permission', async () => {
  await openCameraFor('3N1CN7AD5KL800001', '', {camera: 'denied'});

  expect(
    await screen.findByText(
      /needed to add the serial to the vehicle’s digital file/,
    ),
  ).toBeOnTheScreen();
});

import {randomUUID} from 'node:crypto';
import {sampleClerks} from '../../../dev/samples/accounts';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {jpegOf, newSerial, serialPhotoForm} from '../../../dev/testing/uploads';

const backend = backendForEachTest();

let clerk;

beforeEach(async () => {
  clerk = await backend.signIn();
});

async function file(parts?: object) {
  return (await clerk.post('/staff/files', serialPhotoForm(parts))).body;
}

it('lists and fetches by serial the photo of a vehicle that is not in the registry', async () => {
  const photo = jpegOf();
  await file({photo});

  const {body: documents} = await clerk.get(`/staff/files?serial=${newSerial}`);
  const fetched = await clerk.get(new URL(documents[0].mediaUrl).pathname);

  expect(fetched.headers.get('content-type')).toBe('image/jpeg');
  expect(fetched.body).toEqual(photo);
});

it("lists only that vehicle's photos, newest first", async () => {
  const older = await file();
  await file({serial: '3N1CN7AD5KL84X7K2'});
  backend.passMinutes(1);
  const newer = await file();

  expect((await clerk.get(`/staff/files?serial=${newSerial}`)).body).toEqual([
    newer,
    older,
  ]);
});

it("shows a vehicle's file to every centre", async () => {
  const document = await file();
  const south = await backend.signIn(sampleClerks.south);

  expect((await south.get(`/staff/files?serial=${newSerial}`)).body).toEqual([
    document,
  ]);
});

it('stores the serial and plate however they were typed', async () => {
  const document = await file({
    serial: '3vwdx7aj5 bm012345',
    plate: 'xyz-98-76',
  });

  expect(document).toMatchObject({serial: newSerial, plate: 'XYZ9876'});
});

it.each([{}, {plate: ''}])('takes %j to mean no plate yet', async parts => {
  expect(await file(parts)).toMatchObject({serial: newSerial, plate: null});
});

it.each([
  ['nothing', ''],
  ['half a serial', '?serial=3VWDX7AJ5'],
  [
    'both a serial and a payment',
    `?serial=${newSerial}&paymentId=${randomUUID()}`,
  ],
])('refuses to list the file of %s', async (_name, query) => {
  expect((await clerk.get(`/staff/files${query}`)).status).toBe(400);
});

import {PHOTO_MAX_BYTES} from '@al-corriente/contract';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {jpegOf, newSerial, serialPhotoForm} from '../../../dev/testing/uploads';

const backend = backendForEachTest();

let clerk;

beforeEach(async () => {
  clerk = await backend.signIn();
});

async function expectRefusal(sending, status) {
  expect((await sending).status).toBe(status);
  expect((await clerk.get(`/staff/files?serial=${newSerial}`)).body).toEqual(
    [],
  );
}

const send = form => clerk.post('/staff/files', form);

it('takes a photo of exactly 5 MB, whole', async () => {
  const photo = jpegOf(PHOTO_MAX_BYTES);

  const {body} = await send(serialPhotoForm({photo}));

  const fetched = await clerk.get(`/staff/files/${body.id}`);
  expect(photo.equals(fetched.body)).toBe(true);
});

it.each([1, PHOTO_MAX_BYTES])(
  'refuses a photo that is %i bytes larger',
  async excess => {
    const photo = jpegOf(PHOTO_MAX_BYTES + excess);

    await expectRefusal(send(serialPhotoForm({photo})), 413);
  },
);

it.each([
  ['a PNG', Buffer.from('89504e470d0a1a0a', 'hex')],
  ['a web page', Buffer.from('<script>alert(1)</script>')],
  ['an empty file', Buffer.alloc(0)],
])('refuses %s that calls itself a JPEG', async (_name, photo) => {
  await expectRefusal(send(serialPhotoForm({photo})), 415);
});

it.each([
  {id: '7'},
  {kind: 'SELFIE'},
  {kind: 'VOUCHER'},
  {serial: '3VWDX7AJ5BMO12345'},
  {plate: 'AB'},
])('refuses a form with %j', async fields => {
  await expectRefusal(send(serialPhotoForm(fields)), 400);
});

it('refuses a form without a photo', async () => {
  const form = serialPhotoForm();
  form.delete('photo');

  await expectRefusal(send(form), 400);
});

it('refuses a form with two photos', async () => {
  const form = serialPhotoForm();
  form.append('photo', form.get('photo'));

  await expectRefusal(send(form), 413);
});

it('refuses JSON in place of a form', async () => {
  await expectRefusal(send({serial: newSerial}), 400);
});

it('refuses a form that names no boundary', async () => {
  const headers = {'content-type': 'multipart/form-data'};

  await expectRefusal(clerk.post('/staff/files', 'photo', headers), 400);
});

it.each([
  ['in a field', 110],
  ['in the photo', -1000],
  ['before it began', 0],
])('refuses a form that was cut short %s', async (_name, end) => {
  const whole = new Response(serialPhotoForm());

  const sending = fetch(`${backend.url}/staff/files`, {
    method: 'POST',
    headers: [...whole.headers, ['authorization', `Bearer ${clerk.token}`]],
    body: (await whole.arrayBuffer()).slice(0, end),
  });

  await expectRefusal(sending, 400);
});

import {randomBytes, randomUUID} from 'node:crypto';

/** No sample vehicle has it. */
export const newSerial = '3VWDX7AJ5BM012345';

/** Bytes that start as a JPEG does. */
export function jpegOf(size = 2000) {
  return Buffer.concat([
    Buffer.from([0xff, 0xd8, 0xff]),
    randomBytes(size - 3),
  ]);
}

function uploadForm({photo = jpegOf(), ...fields}) {
  const form = new FormData();
  for (const [name, value] of Object.entries({id: randomUUID(), ...fields})) {
    form.append(name, value);
  }
  form.append('photo', new Blob([photo], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

export function voucherForm(payment: {id: string}, parts = {}) {
  return uploadForm({kind: 'VOUCHER', paymentId: payment.id, ...parts});
}

export function serialPhotoForm(parts = {}) {
  return uploadForm({kind: 'SERIAL_PHOTO', serial: newSerial, ...parts});
}

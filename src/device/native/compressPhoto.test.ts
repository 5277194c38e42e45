import {compressPhoto} from './compressPhoto';

function takePhoto(photoWidth, photoHeight) {
  const inMemory = new Set();
  const save = jest.fn(async () => '/cache/photo.jpg');

  function allocate(parts) {
    inMemory.add(parts);
    return {...parts, dispose: () => inMemory.delete(parts)};
  }

  async function imageOf(width, height) {
    return allocate({
      width,
      height,
      resizeAsync: imageOf,
      saveToTemporaryFileAsync: (format, quality) =>
        save({width, height, format, quality}),
    });
  }

  const photo = allocate({
    toImageAsync: () => imageOf(photoWidth, photoHeight),
  });
  return {photo, save, inMemory};
}

it.each([
  [1944, 2592, 1200, 1600],
  [4000, 2250, 1600, 900],
  [960, 1280, 960, 1280],
])(
  'saves %i × %i as %i × %i',
  async (photoWidth, photoHeight, width, height) => {
    const {photo, save} = takePhoto(photoWidth, photoHeight);

    await compressPhoto(photo);

    expect(save.mock.lastCall[0]).toMatchObject({width, height});
  },
);

it("gives the JPEG's quality out of 100, not out of 1", async () => {
  const {photo, save} = takePhoto(1944, 2592);

  await compressPhoto(photo);

  expect(save.mock.lastCall[0]).toMatchObject({format: 'jpg', quality: 80});
});

it('answers with a URI that the preview can show', async () => {
  const {photo} = takePhoto(1944, 2592);

  expect(await compressPhoto(photo)).toBe('file:///cache/photo.jpg');
});

it('frees the photo and its bitmaps', async () => {
  const {photo, inMemory} = takePhoto(1944, 2592);

  await compressPhoto(photo);

  expect(inMemory.size).toBe(0);
});

it('frees them on a full phone too', async () => {
  const {photo, save, inMemory} = takePhoto(1944, 2592);
  save.mockRejectedValue(new Error('No space left'));

  await expect(compressPhoto(photo)).rejects.toThrow('No space left');

  expect(inMemory.size).toBe(0);
});

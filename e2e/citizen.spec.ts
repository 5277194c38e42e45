import type {Page} from '@playwright/test';
import {testCards} from '../dev/processor/testCards';
import {decodeBarcodes} from './support/barcodes';
import {expect, test} from './support/test';

function bytesOf(dataUri: string) {
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

/** Shrinks by an odd factor and compresses hard, as a chat app does. */
function asChatJpeg(page: Page, dataUri: string) {
  return page.evaluate(async src => {
    const image = Object.assign(new Image(), {src});
    await image.decode();
    const size = {width: image.width * 0.83, height: image.height * 0.83};
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas
      .getContext('2d')!
      .drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/jpeg', 0.5);
  }, dataUri);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`the slip saved in the ${colorScheme} theme`, () => {
    test.use({colorScheme});
    let image: string;
    let reference: string;

    test.beforeEach(async ({app, backend}) => {
      await app.openBankSlip();
      await app.tap('Save to photos');
      await expect(app.text('Saved to your photos')).toBeVisible();
      [image] = (await app.outputs()).photos;
      ({reference} = (await backend.citizen.lookUp()).body);
    });

    test('scans as its reference', async () => {
      expect(await decodeBarcodes(bytesOf(image))).toEqual([reference]);
    });

    test('still scans after a chat app has recompressed it', async ({page}) => {
      expect(
        await decodeBarcodes(bytesOf(await asChatJpeg(page, image))),
      ).toEqual([reference]);
    });
  });
}

test('a plate and serial are found as people type them', async ({app}) => {
  await app.tap('Vehicle Tax');

  await app.lookUp({plate: 'abc-12-34', serialLast5: ' 4x7k2 '});

  await expect(app.text('NISSAN VERSA 2019')).toBeVisible();
});

test.describe('an app closed during the checkout', () => {
  test.beforeEach(async ({app, page}) => {
    await app.tap('Vehicle Tax');
    await app.lookUp();
    await app.tap('Pay by card');
    await expect(app.checkout.getByText('$2,359.50 MXN')).toBeVisible();
    await page.goto('about:blank');
  });

  test('shows the receipt of an authorised card on reopening, and saves it once', async ({
    app,
    backend,
    page,
    previewUrl,
  }) => {
    const {ledger} = backend.processor;
    ledger.pay(ledger.all()[0].order.id, testCards.visa);

    await page.goto(previewUrl);
    await expect(app.text('Payment approved')).toBeVisible();
    await app.tap('Done');
    await app.restart();

    await expect(app.text('1 saved on this phone')).toBeVisible();
    expect(ledger.all()).toMatchObject([{order: {status: 'CAPTURED'}}]);
  });

  test('resumes the same order if no card was entered', async ({
    app,
    backend,
    page,
    previewUrl,
  }) => {
    await page.goto(previewUrl);

    await app.tap('Check the payment');
    await app.tap('Resume payment');
    await app.enterCard();

    await expect(app.text('Payment approved')).toBeVisible();
    expect(backend.processor.ledger.all()).toHaveLength(1);
  });
});

for (const [time, mark] of [
  ['2027-01-30T12:00-06:00', 'Pay by 31 Jan'],
  ['2027-01-31T23:30-06:00', 'Expires today'],
  ['2027-02-01T00:01-06:00', 'Expired – request a new one'],
]) {
  test(`a slip of 31 January is marked "${mark}" at ${time}`, async ({
    app,
    backend,
    page,
  }) => {
    backend.setTime('2027-01-07T10:00-06:00');
    await app.openBankSlip();
    await expect(app.text(/^31 Jan 2027$/)).toBeVisible();

    await page.clock.setSystemTime(time);
    await app.restart();
    await app.tap('My Slips');

    await expect(app.text(mark)).toBeVisible();
  });
}

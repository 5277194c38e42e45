import {testCards} from '../dev/processor/testCards';
import type {TestBackend} from '../dev/testing/testBackend';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/test';

async function sendPhoto(app: AppDriver) {
  await app.tap('Take photo');
  await app.tap('Send');
  await expect(app.text('Photo saved')).toBeVisible();
}

async function openFromTodaysPayments(app: AppDriver) {
  await app.tap('Today’s card payments');
  await app.tap('ABC1234');
}

async function reprintAndCapture(app: AppDriver) {
  await expect(app.text('1 voucher pending')).toBeVisible();
  await openFromTodaysPayments(app);
  await app.tap('Reprint');
  await expect(app.text('Sent to the printer')).toBeVisible();
  await app.tap('Capture voucher');
  await sendPhoto(app);
}

async function expectOneChargeAndOneVoucher(backend: TestBackend) {
  const clerk = await backend.signIn();
  const payments = async () => (await clerk.get('/staff/payments')).body;
  await expect
    .poll(payments)
    .toMatchObject([{status: 'APPROVED', voucherStatus: 'FILED'}]);
  const [{id}] = await payments();
  expect((await clerk.get(`/staff/files?paymentId=${id}`)).body).toHaveLength(
    1,
  );
  expect(backend.processor.ledger.all()).toMatchObject([
    {order: {status: 'CAPTURED'}},
  ]);
}

test.beforeEach(async ({app}) => {
  await app.signIn();
  await app.tap('Counter Vehicle Tax');
  await app.lookUp();
  await app.tap('Card payment');
  await expect(app.checkout.getByText('$2,359.50 MXN')).toBeVisible();
});

test.describe('the clerk can finish after a restart', () => {
  test('with the checkout open', async ({app, backend}) => {
    await app.restart();

    await openFromTodaysPayments(app);
    await app.tap('Resume payment');
    await app.enterCard();
    await sendPhoto(app);

    await expectOneChargeAndOneVoucher(backend);
  });

  test('with the card authorised', async ({app, backend, page, previewUrl}) => {
    const {ledger} = backend.processor;
    await page.goto('about:blank');
    ledger.pay(ledger.all()[0].order.id, testCards.visa);
    await page.goto(previewUrl);
    await expect(app.text('An open payment was approved')).toBeVisible();
    await app.tap('OK');

    await reprintAndCapture(app);

    await expectOneChargeAndOneVoucher(backend);
  });

  test('with the payment approved but not printed', async ({app, backend}) => {
    await app.setPhone({printer: 'failed'});
    await app.enterCard();
    await expect(app.text('Could not print the voucher')).toBeVisible();
    await app.restart();
    await app.setPhone({printer: 'sent'});

    await reprintAndCapture(app);

    await expectOneChargeAndOneVoucher(backend);
  });

  test('with the photo queued', async ({app, backend}) => {
    await app.enterCard();
    await expect(app.text('Voucher Capture')).toBeVisible();
    await app.setPhone({network: 'offline'});
    await sendPhoto(app);
    await app.restart();
    await expect(app.text('1 pending upload on this phone')).toBeVisible();

    await app.setPhone({network: 'online'});

    await expectOneChargeAndOneVoucher(backend);
  });

  test('with the upload under way', async ({app, backend}) => {
    await app.enterCard();
    backend.faults.next('POST /staff/files', 'hang');
    await sendPhoto(app);
    await app.tap('Back');
    await app.tap('Uploads');
    await expect(app.text(/^Uploading$/)).toBeVisible();

    await app.restart();

    await expectOneChargeAndOneVoucher(backend);
  });
});

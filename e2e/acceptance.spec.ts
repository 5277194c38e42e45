import {sampleClerks} from '../dev/samples/accounts';
import {sampleReferences} from '../dev/samples/references';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/test';

async function lookUpReference(app: AppDriver, reference: string) {
  await app.tap('Reference Lookup');
  await app.field('20-digit reference').fill(reference);
  await app.tap('Accept');
}

async function issueTurn(app: AppDriver) {
  await app.tap('New turn');
  await app.tap('Issue turn');
}

test('1. Debt Detail shows the lines and a total equal to their sum', async ({
  app,
  page,
}) => {
  await app.tap('Vehicle Tax');
  await app.lookUp({plate: 'ABC1234', serialLast5: '4X7K2'});

  await expect(page.getByText(/^−?\$[\d,.]+$/)).toHaveText([
    '$1,480.00',
    '−$1,480.00',
    '$1,177.00',
    '$1,050.00',
    '$132.50',
  ]);
  await expect(app.text('Total$2,359.50 MXN')).toBeVisible();
});

test('2. a saved slip is in the photo library and in My Slips', async ({
  app,
}) => {
  await app.openBankSlip();
  await app.tap('Save to photos');

  await expect(app.text('Saved to your photos')).toBeVisible();
  expect((await app.outputs()).photos).toHaveLength(1);
  await app.restart();
  await app.tap('My Slips');
  await expect(app.button('ABC1234')).toBeVisible();
});

test('3. without photo permission, a message appears and the slip is in My Slips only', async ({
  app,
}) => {
  await app.setPhone({photoLibrary: 'denied'});
  await app.openBankSlip();
  await app.tap('Save to photos');

  await expect(
    app.text('open Settings and allow Al Corriente to use your photos'),
  ).toBeVisible();
  expect((await app.outputs()).photos).toEqual([]);
  await app.restart();
  await app.tap('My Slips');
  await expect(app.button('ABC1234')).toBeVisible();
});

test('4. Accept is enabled only at 20 digits', async ({app}) => {
  await app.tap('Reference Lookup');

  await app
    .field('20-digit reference')
    .pressSequentially('1234567890123456789');
  await expect(app.text('19/20')).toBeVisible();
  await expect(app.button('Accept')).toBeDisabled();

  await app.field('20-digit reference').pressSequentially('0');
  await expect(app.button('Accept')).toBeEnabled();
});

test('5. a paid reference shows its date, bank and folio, and no pay button', async ({
  app,
}) => {
  await lookUpReference(app, sampleReferences.paid);

  await expect(app.text('4 Jan 2027')).toBeVisible();
  await expect(app.text('Banco del Centro')).toBeVisible();
  await expect(app.text('77120945')).toBeVisible();
  await expect(app.button('Pay')).toHaveCount(0);
});

test('6. a valid reference is paid by card, and then looks up as paid', async ({
  app,
}) => {
  await lookUpReference(app, sampleReferences.valid);
  await app.tap('Pay by card');
  await app.enterCard();
  await expect(app.text(/^\d{4}-0000001$/)).toBeVisible();

  await app.tap('Done');
  await lookUpReference(app, sampleReferences.valid);

  await expect(app.text(/^Paid$/)).toBeVisible();
});

test('7. an expired reference shows the expired message and no way to pay', async ({
  app,
}) => {
  await lookUpReference(app, sampleReferences.expired);

  await expect(app.text('Request a new F7 from the agency.')).toBeVisible();
  await expect(app.button('Pay')).toHaveCount(0);
});

test('8. offline, the lookup is disabled behind the banner and My Slips still opens', async ({
  app,
}) => {
  await app.setPhone({network: 'offline'});

  await app.tap('Vehicle Tax');
  await expect(app.button('Look up')).toBeDisabled();
  await expect(app.text('No connection')).toBeVisible();

  await app.tap('Back');
  await app.tap('My Slips');
  await expect(app.text('No slips yet.')).toBeVisible();
});

test('9. five wrong passwords lock sign-in for 15 minutes', async ({app}) => {
  await app.tap('Staff access');
  await app.typeCredentials({
    ...sampleClerks.north1,
    password: 'not the password',
  });

  for (let attempt = 1; attempt <= 4; attempt++) {
    await app.tap('Sign in');
    await expect(app.text('Could not sign in')).toBeVisible();
  }
  await app.tap('Sign in');

  await expect(app.text('Sign-in is locked for 15 minutes')).toBeVisible();
});

test('10. a voucher captured offline is queued, then done and filed', async ({
  app,
  backend,
}) => {
  await app.signIn();
  await app.tap('Counter Vehicle Tax');
  await app.lookUp();
  await app.tap('Card payment');
  await app.enterCard();
  await expect(app.text('Voucher Capture')).toBeVisible();
  await app.setPhone({network: 'offline'});
  await app.tap('Take photo');
  await app.tap('Send');
  await expect(app.field('Plate')).toBeVisible();
  await app.tap('Back');
  await app.tap('Uploads');
  await expect(app.text(/^Queued$/)).toBeVisible();

  await app.setPhone({network: 'online'});

  await expect(app.text(/^Done$/)).toBeVisible();
  const clerk = await backend.signIn();
  expect((await clerk.get('/staff/payments')).body).toMatchObject([
    {voucherStatus: 'FILED'},
  ]);
});

test('11. turn 1 is called and served, and the next new turn is number 3', async ({
  app,
}) => {
  await app.signIn();
  await app.tap('Turns');
  for (let number = 1; number <= 2; number++) {
    await issueTurn(app);
    await app.tap('Done');
  }

  await app.tap('Call: Turn 1');
  await app.tap('Serve: Turn 1');
  await expect(app.text(/^Served$/)).toBeVisible();
  await issueTurn(app);

  await expect(app.text('Turn 3')).toBeVisible();
});

test('12. deleting the only slip leaves the empty state', async ({app}) => {
  await app.openBankSlip();
  await app.restart();
  await app.tap('My Slips');

  await app.tap('ABC1234');
  await app.tap('Delete');
  await app.tap('Yes, delete');

  await expect(app.text('No slips yet.')).toBeVisible();
});

import {testCards} from '../dev/processor/testCards';
import {decodeBarcodes} from './support/barcodes';
import {countPages, printAt203Dpi, readPaper} from './support/paper';
import {expect, test} from './support/test';

test.beforeEach(async ({app}) => {
  await app.signIn();
  await app.tap('Counter Vehicle Tax');
});

test.describe('a bank ticket', () => {
  test.beforeEach(async ({app}) => {
    await app.lookUp();
    await app.tap('Print bank ticket');
    await expect(app.text('Sent to the printer')).toBeVisible();
  });

  test('takes 2 taps', async ({app}) => {
    expect((await app.outputs()).printed).toHaveLength(1);
    expect(app.taps).toBe(2);
  });

  test('has a barcode that reads as the reference at 203 dpi', async ({
    app,
    backend,
    browser,
  }) => {
    const [ticket] = (await app.outputs()).printed;

    const barcodes = await decodeBarcodes(await printAt203Dpi(browser, ticket));

    expect(barcodes).toEqual([(await backend.citizen.lookUp()).body.reference]);
  });

  test('can be shared as a PDF', async ({app}) => {
    await app.tap('Share as PDF');

    await expect
      .poll(() => app.outputs())
      .toMatchObject({
        shared: [{name: 'ficha-ABC1234.pdf', type: 'application/pdf'}],
      });
  });

  test('is followed by an empty lookup with the plate focused', async ({
    app,
  }) => {
    await app.tap('Next taxpayer');

    await expect(app.field('Plate')).toBeEmpty();
    await expect(app.field('Plate')).toBeFocused();
  });
});

test.describe('a card payment', () => {
  test.beforeEach(async ({app}) => {
    await app.lookUp();
    await app.tap('Card payment');
    await app.enterCard();
    await app.tap('Take photo');
    await app.tap('Send');
  });

  test('ends with its voucher filed after 4 taps', async ({app, backend}) => {
    const clerk = await backend.signIn();

    await expect
      .poll(async () => (await clerk.get('/staff/payments')).body)
      .toMatchObject([
        {status: 'APPROVED', amountCents: 235950, voucherStatus: 'FILED'},
      ]);
    expect(app.taps).toBe(4);
  });

  test('leaves the vehicle with no debt', async ({app}) => {
    await app.lookUp();

    await expect(app.text('No debt')).toBeVisible();
    await expect(app.text(/^\d{4}-0000001$/)).toBeVisible();
  });

  test("prints two copies in one job, with the signature line on the centre's", async ({
    app,
    browser,
  }) => {
    const {printed} = await app.outputs();

    expect(printed).toHaveLength(1);
    expect(await countPages(browser, printed[0])).toBe(2);
    expect(await readPaper(browser, printed[0])).toMatch(
      /COPIA DEL CENTRO Folio.*firma.*COPIA DEL CONTRIBUYENTE Folio(?!.*firma)/,
    );
  });
});

for (const [mistake, plate, serialLast5, message] of [
  ['an unknown plate', 'zzz-999', '4X7K2', 'Vehicle not found'],
  ['a wrong serial', 'ABC1234', '4X7K3', 'Plate and serial do not match'],
  [
    'a serial with an O',
    'ABC1234',
    '4XOK2',
    'A serial has no letter I, O or Q',
  ],
]) {
  test(`${mistake} is explained, and what was typed stays`, async ({app}) => {
    await app.lookUp({plate, serialLast5});

    await expect(app.text(message)).toBeVisible();
    await expect(app.field('Plate')).toHaveValue(plate);
    await expect(app.field('Last 5 characters of the serial')).toHaveValue(
      serialLast5,
    );
  });
}

test('a lookup that gets no answer in 20 seconds can be retried as typed', async ({
  app,
  backend,
  page,
}) => {
  await page.clock.install();
  backend.faults.next('POST /staff/vehicle-debt', 'hang');
  await app.lookUp();
  await expect.poll(() => backend.faults.isPending()).toBe(false);

  await page.clock.fastForward(20_000);
  await expect(app.text('The server did not answer')).toBeVisible();
  await app.tap('Retry');

  await expect(app.text('NISSAN VERSA 2019')).toBeVisible();
});

test.describe('a declined card', () => {
  test.beforeEach(async ({app}) => {
    await app.lookUp();
    await app.tap('Card payment');
    await app.enterCard(testCards.noFunds);
    await expect(
      app.text('The bank reports insufficient funds.'),
    ).toBeVisible();
  });

  test('keeps what was typed', async ({app}) => {
    await app.tap('Back');
    await expect(app.text('Total due')).toBeVisible();
    await app.tap('Back');

    await expect(app.field('Plate')).toHaveValue('ABC1234');
  });

  test('is one tap from a ticket', async ({app}) => {
    await app.tap('Print bank ticket');

    await expect
      .poll(() => app.outputs())
      .toMatchObject({printed: [{name: 'ficha-ABC1234'}]});
  });

  test('can be followed by another card', async ({app}) => {
    await app.tap('Retry');
    await app.enterCard(testCards.mastercard);

    await expect(app.text('Mastercard ending in 4444')).toBeVisible();
  });
});

test('a double tap does not press the button that takes its place', async ({
  app,
}) => {
  await app.lookUp();

  await app.button('Print bank ticket').dblclick();

  await expect(app.text('Sent to the printer')).toBeVisible();
  expect((await app.outputs()).printed).toHaveLength(1);
});

test('a ticket that the bank settles clears the debt', async ({
  app,
  backend,
}) => {
  const {reference} = (await backend.citizen.lookUp()).body;
  await backend.citizen.post('/dev/settlements', {reference});

  await app.lookUp();

  await expect(app.text('No debt')).toBeVisible();
  await expect(app.text('Banco del Centro')).toBeVisible();
});

import {decodeBarcodes} from './support/barcodes';
import {findOverflow} from './support/overflow';
import {onRoll, printAt203Dpi, readPaper} from './support/paper';
import {expect, test} from './support/test';

// Thirty lines, a very long description, and $1,208,668.65 in all.
const lorry = {plate: 'HT90417', serialLast5: '70315'};

test.use({viewport: {width: 360, height: 640}});

test('a large debt fits a small screen', async ({app, page}) => {
  await app.tap('Vehicle Tax');
  await app.lookUp(lorry);

  await expect(page.getByText(/^\$[\d,.]+$/)).toHaveCount(30);
  expect(await findOverflow(page)).toEqual([]);
});

test('an amount over a million pesos fits the slip', async ({app, page}) => {
  await app.openBankSlip(lorry);

  await expect(app.text('$1,208,668.65')).toBeVisible();
  expect(await findOverflow(page)).toEqual([]);
});

test('a large debt fits the ticket, which still scans', async ({
  app,
  browser,
}) => {
  await app.signIn();
  await app.tap('Counter Vehicle Tax');
  await app.lookUp(lorry);
  await app.tap('Print bank ticket');
  await expect(app.text('Sent to the printer')).toBeVisible();

  const [ticket] = (await app.outputs()).printed;

  expect(await readPaper(browser, ticket)).toContain(
    'UN MILLÓN DOSCIENTOS OCHO MIL SEISCIENTOS SESENTA Y OCHO PESOS',
  );
  expect(await onRoll(browser, ticket, findOverflow)).toEqual([]);
  expect(
    await decodeBarcodes(await printAt203Dpi(browser, ticket)),
  ).toHaveLength(1);
});

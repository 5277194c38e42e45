import {readPaper} from './support/paper';
import {expect, test} from './support/test';

test.beforeEach(({app}) => app.signIn());

test("a turn's name shows and prints as typed", async ({app, browser}) => {
  const name = '<b>Peña & "Hijos"</b>';
  await app.tap('Turns');
  await app.tap('New turn');
  await app.field('Name (optional)').fill(name);
  await app.tap('Issue turn');

  await app.tap('Print');
  await app.tap('Done');

  await expect(app.text(name)).toBeVisible();
  expect(await readPaper(browser, (await app.outputs()).printed[0])).toContain(
    name,
  );
});

test('a serial photo taken offline is filed when the network returns', async ({
  app,
  backend,
}) => {
  await app.setPhone({network: 'offline'});
  await app.tap('Serial Photo');
  await app.field('Full serial (NIV)').fill('3n1 cn7ad5 kl800001');
  await app.tap('Open camera');
  await app.tap('Take photo');
  await app.tap('Send');
  await expect(app.text('Pending upload.')).toBeVisible();

  await app.setPhone({network: 'online'});

  await expect(app.text(/^Done$/)).toBeVisible();
  const clerk = await backend.signIn();
  const {body: documents} = await clerk.get(
    '/staff/files?serial=3N1CN7AD5KL800001',
  );
  expect(documents).toMatchObject([{kind: 'SERIAL_PHOTO', plate: null}]);
});

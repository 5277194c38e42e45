import {screen} from '@testing-library/react-native';
import {
  findCheckout,
  lookUp,
  openApp,
  payWithCard,
  tap,
} from '../../../dev/testing/app/screens';
import {backendForEachTest} from '../../../dev/testing/backendForEachTest';
import {debtsImport} from '../../../server/src/admin/debts/debtsImport';

const backend = backendForEachTest();

beforeEach(async () => {
  await openApp(backend);
  await tap('Vehicle Tax');
  await lookUp();
  await screen.findByText('Total due');
});

const changes = [
  ['paid', () => backend.payByCard(), 'This is already paid'],
  [
    'expired',
    () => backend.passMinutes(32 * 24 * 60),
    'The reference has expired',
  ],
  [
    'replaced',
    () =>
      backend.importFile(
        debtsImport,
        'placa,serie,descripcion,ejercicio,concepto,importe\nABC1234,3N1CN7AD5KL84X7K2,VERSA,2027,Refrendo,1300',
      ),
    'The reference is no longer valid',
  ],
];

it.each(changes)(
  'says that the reference was %s since the lookup',
  async (_name, change, message) => {
    await change();

    await tap('Pay by card');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

it.each(changes)(
  'says that the reference was %s during the checkout',
  async (_name, change, message) => {
    await tap('Pay by card');
    await findCheckout();
    await change();

    await payWithCard(backend);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

it('offers a fresh lookup of a debt that was paid meanwhile', async () => {
  await backend.payByCard();
  await tap('Pay by card');

  await tap('Look up again');
  await tap('Look up');

  expect(await screen.findByText('No debt')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {approvedPayment} from '../../dev/testing/app/fixtures';
import {openApp, openStaffApp, tap} from '../../dev/testing/app/screens';
import {backendForEachTest} from '../../dev/testing/backendForEachTest';
import {receiptOf} from '../lib/slips';
import {slipKept} from '../redux/slipsSlice';

const backend = backendForEachTest();

async function rowsRendered(tile: string | RegExp, rowText: string) {
  await tap(tile);
  const {length} = await screen.findAllByText(rowText);
  screen.unmount();
  return length;
}

async function slipRows(count: number) {
  const {store} = await openApp(backend);
  for (let number = 0; number < count; number++) {
    store.dispatch(
      slipKept(receiptOf({...approvedPayment, id: String(number)})),
    );
  }
  return rowsRendered('My Slips', 'ABC1234');
}

async function paymentRows(count: number) {
  const {db} = backend.services;
  const {reference} = (await backend.citizen.lookUp()).body;
  await db.query('DELETE FROM payments');
  await db.query(
    `INSERT INTO payments (idempotency_key, reference, debt_key, concept, plate, amount_cents, centre_id, created_at)
     SELECT gen_random_uuid(), $1, '1', 'Tenencia', 'ABC1234', 100, 'norte', now() FROM generate_series(1, $2)`,
    [reference, count],
  );
  await openStaffApp(backend);
  return rowsRendered(/Today’s card payments/, 'ABC1234');
}

async function turnRows(count: number) {
  const {db, clock} = backend.services;
  await db.query(
    `INSERT INTO turns (centre_id, day, number, service_type, created_at)
     SELECT 'norte', $1, generate_series(1, $2), 'FEES', now() ON CONFLICT DO NOTHING`,
    [clock.today(), count],
  );
  await openStaffApp(backend);
  return rowsRendered('Turns', 'Fees');
}

it.each([
  ['My Slips', 1000, slipRows],
  ['Today’s payments', 2000, paymentRows],
  ['Turns', 500, turnRows],
])(
  '%s first renders as many rows with %d as with 50',
  async (_name, count, rowsWith) => {
    const withFifty = await rowsWith(50);

    expect(await rowsWith(count)).toBe(withFifty);
    expect(withFifty).toBeLessThanOrEqual(10);
  },
);

import type {VehicleDebt, VehicleQuery} from '@al-corriente/contract';
import {inTransaction, type Queryable, type Transaction} from '../database';
import {ApiError} from '../http/ApiError';
import {insertVehicleReference} from '../references/queries';
import type {Services} from '../services';
import {findAccount, lockVehicle, type VehicleAccount} from './queries';
import {quoteDebt, sumOfLines} from './quote';

async function requireAccount(
  db: Queryable,
  query: VehicleQuery,
  today: string,
): Promise<VehicleAccount> {
  const account = await findAccount(db, query.plate, today);
  if (!account) {
    throw new ApiError('VEHICLE_NOT_FOUND', 'Vehicle not found');
  }
  if (!account.serial.endsWith(query.serialLast5)) {
    throw new ApiError('SERIAL_MISMATCH', 'Plate and serial do not match');
  }
  return account;
}

function needsReference(account: VehicleAccount): boolean {
  return account.lines.length > 0 && account.reference === null;
}

async function issueReference(
  tx: Transaction,
  vehicleId: number,
  query: VehicleQuery,
  today: string,
): Promise<VehicleAccount> {
  await lockVehicle(tx, vehicleId);
  // Read again: a rival lookup, a payment or an import may have held the lock first.
  const account = await requireAccount(tx, query, today);
  if (account.id !== vehicleId || !needsReference(account)) {
    return account;
  }
  const quote = quoteDebt(account.lines, today);
  await insertVehicleReference(tx, {...quote, vehicleId});
  return {...account, reference: quote.reference, expiresAt: quote.expiresAt};
}

export async function lookUpDebt(
  {db, clock, settings}: Services,
  query: VehicleQuery,
): Promise<VehicleDebt> {
  const today = clock.today();
  let account = await requireAccount(db, query, today);
  // Goes round again only if the plate moved to another vehicle meanwhile.
  while (needsReference(account)) {
    const vehicleId = account.id;
    account = await inTransaction(db, tx =>
      issueReference(tx, vehicleId, query, today),
    );
  }
  return {
    plate: query.plate,
    serialLast5: query.serialLast5,
    description: account.description,
    lines: account.lines,
    totalCents: sumOfLines(account.lines),
    currency: 'MXN',
    expiresAt: account.expiresAt,
    reference: account.reference,
    banks: settings.BANK_AGREEMENTS,
    lastPayment: account.lastPayment,
  };
}

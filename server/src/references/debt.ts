import type {Transaction} from '../database';
import {lockVehicleOfReference, markYearsPaid} from '../vehicles/queries';
import {sumOfLines} from '../vehicles/quote';
import {
  cancelStandingReferences,
  lockReference,
  markReferencePaid,
  type ProofOfPayment,
  type StoredReference,
} from './queries';

/** A reference whose debt nobody else can change until the transaction ends. */
export interface LockedDebt {
  reference: StoredReference;
  /** The reference itself, or one of its years, has been paid. */
  alreadyPaid: boolean;
  /** What its unpaid years come to now, which an import may have changed since the quote. */
  assessedCents: number;
}

export async function lockDebt(
  tx: Transaction,
  digits: string,
): Promise<LockedDebt> {
  // The vehicle first: every writer takes these locks in the same order.
  const vehicle = await lockVehicleOfReference(tx, digits);
  const reference = await lockReference(tx, digits);
  if (!vehicle) {
    const alreadyPaid = reference.paidAt !== null;
    return {
      reference,
      alreadyPaid,
      assessedCents: alreadyPaid ? 0 : reference.amountCents,
    };
  }
  return {
    reference,
    alreadyPaid: reference.years.some(year => vehicle.paidYears.includes(year)),
    assessedCents: sumOfLines(
      vehicle.lines.filter(line => reference.years.includes(line.year)),
    ),
  };
}

/** Records a card or bank payment against a locked debt. */
export async function payDebt(
  tx: Transaction,
  {reference}: LockedDebt,
  proof: ProofOfPayment,
  today: string,
): Promise<void> {
  await markReferencePaid(tx, reference.reference, proof);
  if (reference.vehicleId === null) {
    return;
  }
  const debtChanged = await markYearsPaid(
    tx,
    reference.vehicleId,
    reference.years,
  );
  if (debtChanged) {
    await cancelStandingReferences(tx, [reference.vehicleId], today);
  }
}

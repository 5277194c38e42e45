import type {CardBrand, Payment, VehicleDebt} from '@al-corriente/contract';
import {VEHICLE_TAX_CONCEPT} from '@al-corriente/contract/vehicleTax';
import type {ApprovedPayment, Charge, PayableDebt} from '../types/payments';
import {formatTotal} from './money';
import {wrapText} from './wrapText';

const NAME_MAX_LENGTH = 40;

export const cardBrandNames: Record<CardBrand, string> = {
  VISA: 'Visa',
  MASTERCARD: 'Mastercard',
};

export function isPayable(debt: VehicleDebt): debt is PayableDebt {
  return debt.reference !== null;
}

export function chargeOfDebt({
  reference,
  totalCents,
  plate,
}: PayableDebt): Charge {
  return {
    reference,
    amountCents: totalCents,
    concept: VEHICLE_TAX_CONCEPT,
    plate,
  };
}

/** The charge alone, out of anything that holds one. */
export function chargeOf({
  reference,
  amountCents,
  concept,
  plate,
}: Charge): Charge {
  return {reference, amountCents, concept, plate};
}

/** A vehicle goes by its plate, and a fee by the start of its concept. */
export function chargeName({plate, concept}: Charge): string {
  const [start = '', ...rest] = wrapText(plate ?? concept, NAME_MAX_LENGTH);
  return rest.length > 0 ? `${start}…` : start;
}

/** ABC1234 · $2,359.50 MXN */
export function describeCharge(charge: Charge): string {
  return `${chargeName(charge)} · ${formatTotal(charge.amountCents)}`;
}

/** Null unless the payment is approved: only then has it a folio. */
export function asApproved(payment: Payment): ApprovedPayment | null {
  const {
    id,
    folio,
    paidAt,
    cardBrand,
    cardLast4,
    authorizationCode,
    staffName,
  } = payment;
  return folio && paidAt
    ? {
        ...chargeOf(payment),
        id,
        folio,
        paidAt,
        cardBrand,
        cardLast4,
        authorizationCode,
        staffName,
      }
    : null;
}

/** The card of this open payment is authorised, so all that is left is to wait. */
export function isBeingConfirmed(payment: Payment): boolean {
  return payment.processorOrderId !== null && payment.checkoutUrl === null;
}

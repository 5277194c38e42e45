import type {ApprovedPayment, PayableDebt} from '../types/payments';
import type {BankSlip, Receipt, Slip} from '../types/slips';
import {chargeOfDebt} from './payments';

export type SlipStatus = 'payable' | 'paid' | 'expired';

export function bankSlipOf(
  debt: PayableDebt,
  id: string,
  createdAt: string,
): BankSlip {
  return {
    ...chargeOfDebt(debt),
    id,
    kind: 'BANK_SLIP',
    barcodeValue: debt.reference,
    imageUri: `ficha-${debt.reference}.png`,
    createdAt,
    expiresAt: debt.expiresAt,
    banks: debt.banks,
  };
}

/** A receipt takes its payment's id, so keeping it twice keeps one. */
export function receiptOf(payment: ApprovedPayment): Receipt {
  return {
    ...payment,
    kind: 'RECEIPT',
    barcodeValue: payment.reference,
    imageUri: `comprobante-${payment.folio}.png`,
    createdAt: payment.paidAt,
    expiresAt: null,
  };
}

export function slipStatus(
  slip: Slip,
  paidReferences: Set<string>,
  today: string,
): SlipStatus {
  if (slip.kind === 'RECEIPT' || paidReferences.has(slip.reference)) {
    return 'paid';
  }
  return slip.expiresAt < today ? 'expired' : 'payable';
}

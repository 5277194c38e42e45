import type {CardBrand, Payment, VehicleDebt} from '@al-corriente/contract';

export type Channel = Payment['channel'];

export type Printing = 'original' | 'reprint';

/** What a card payment is for. Its amount is only shown: the server sets the one that is charged. */
export type Charge = Pick<
  Payment,
  'reference' | 'amountCents' | 'concept' | 'plate'
>;

/** A debt with something to pay. */
export interface PayableDebt extends VehicleDebt {
  reference: string;
  expiresAt: string;
}

/** All that a receipt or a voucher shows. Stored on the phone, inside slips and uploads. */
export interface ApprovedPayment extends Charge {
  id: string;
  folio: string;
  paidAt: string;
  cardBrand: CardBrand | null;
  cardLast4: string | null;
  authorizationCode: string | null;
  staffName: string | null;
}

/** A payment that this phone started and has not seen the end of. Stored on the phone. */
export interface OpenPayment extends Charge {
  id: string;
  /** Null for a citizen's own payment. */
  centreId: string | null;
  /** The payer asked to cancel it, which the server may not have heard yet. */
  isCancelling: boolean;
}

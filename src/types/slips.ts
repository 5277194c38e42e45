import type {BankAgreement} from '@al-corriente/contract';
import type {ApprovedPayment, Charge} from './payments';

// These shapes are stored on the phone: changing one needs a migration in redux/persistence.ts.

interface SlipFields extends Charge {
  id: string;
  barcodeValue: string;
  /** The name of its image among the app's files. The image is drawn when it is saved or shared. */
  imageUri: string;
  createdAt: string;
}

export interface BankSlip extends SlipFields {
  kind: 'BANK_SLIP';
  expiresAt: string;
  banks: BankAgreement[];
}

export interface Receipt extends SlipFields, ApprovedPayment {
  kind: 'RECEIPT';
  expiresAt: null;
}

export type Slip = BankSlip | Receipt;

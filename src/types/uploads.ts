import type {FileDocument} from '@al-corriente/contract';
import type {ApprovedPayment} from './payments';

// These shapes are stored on the phone: changing one needs a migration in redux/persistence.ts.

export interface NewVehicle {
  serial: string;
  plate: string | null;
}

export type PhotoSubject =
  | {kind: 'VOUCHER'; payment: ApprovedPayment}
  | {kind: 'SERIAL_PHOTO'; vehicle: NewVehicle};

/** Why sending the same photo again would be of no use. */
export type UploadRefusal =
  'PHOTO_MISSING' | 'PHOTO_TOO_LARGE' | 'PHOTO_UNREADABLE' | 'WRONG_PAYMENT';

export interface Upload {
  id: string;
  centreId: string;
  subject: PhotoSubject;
  fileName: string;
  state: FileDocument['uploadState'];
  failedTries: number;
  /** In milliseconds since 1970; 0 means at once. */
  nextAttemptAt: number;
  refusal: UploadRefusal | null;
  createdAt: string;
}

import type {StaffUser} from '@al-corriente/contract';
import {inTransaction, type Transaction} from '../database';
import {ApiError} from '../http/ApiError';
import {markVoucherFiled} from '../payments/moves';
import {findPayment} from '../payments/queries';
import type {Services} from '../services';
import {
  findDocument,
  insertDocument,
  type StoredDocument,
  type Upload,
} from './queries';

interface Filing {
  document: StoredDocument;
  isNew: boolean;
}

async function requireApprovedHere(
  tx: Transaction,
  paymentId: string,
  centreId: string,
): Promise<void> {
  const payment = await findPayment(tx, paymentId);
  if (payment?.centreId !== centreId) {
    throw new ApiError('PAYMENT_NOT_FOUND', 'This centre has no such payment.');
  }
  if (payment.status !== 'APPROVED') {
    throw new ApiError(
      'PAYMENT_NOT_APPROVED',
      'Only an approved payment has a voucher.',
    );
  }
}

/** The photo and FILED commit together, and an id that comes again files nothing more. */
export function fileUpload(
  {db, clock}: Services,
  upload: Upload,
  clerk: StaffUser,
): Promise<Filing> {
  const {fields} = upload;
  return inTransaction(db, async tx => {
    if (fields.kind === 'VOUCHER') {
      await requireApprovedHere(tx, fields.paymentId, clerk.centreId);
    }
    const inserted = await insertDocument(tx, upload, clerk, clock.now());
    if (inserted?.paymentId) {
      await markVoucherFiled(tx, inserted.paymentId);
    }
    const document =
      inserted ?? (await findDocument(tx, clerk.centreId, fields.id));
    if (!document) {
      throw new ApiError(
        'KEY_REUSED',
        "This id belongs to another centre's document.",
      );
    }
    return {document, isNew: inserted !== undefined};
  });
}

import type {FeeReference} from '@al-corriente/contract';
import type {Database} from '../database';
import {ApiError} from '../http/ApiError';
import type {Services} from '../services';
import {hasValidCheckDigit} from './checkDigit';
import {findReference, type StoredReference} from './queries';
import {referenceStatus} from './status';

export async function requireReference(
  db: Database,
  digits: string,
): Promise<StoredReference> {
  if (!hasValidCheckDigit(digits)) {
    throw new ApiError(
      'INVALID_CHECK_DIGIT',
      'The reference is mistyped: its check digit is wrong.',
    );
  }
  const reference = await findReference(db, digits);
  if (!reference) {
    throw new ApiError('REFERENCE_NOT_FOUND', 'Reference not found');
  }
  return reference;
}

export async function lookUpReference(
  {db, clock}: Services,
  digits: string,
): Promise<FeeReference> {
  const stored = await requireReference(db, digits);
  const {
    reference,
    concept,
    agency,
    amountCents,
    expiresAt,
    paidAt,
    bank,
    folio,
  } = stored;
  const status = referenceStatus(stored, clock.today());
  return {
    reference,
    status,
    concept,
    agency,
    amountCents,
    expiresAt,
    paidAt,
    bank,
    folio,
  };
}

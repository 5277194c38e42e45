import type {ReferenceStatus} from '@al-corriente/contract';
import type {StoredReference} from './queries';

export function referenceStatus(
  reference: StoredReference,
  today: string,
): ReferenceStatus {
  if (reference.paidAt) {
    return 'PAID';
  }
  if (reference.cancelled) {
    return 'CANCELLED';
  }
  return reference.expiresAt < today ? 'EXPIRED' : 'VALID';
}

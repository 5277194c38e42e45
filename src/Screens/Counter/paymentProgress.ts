import type {Payment} from '@al-corriente/contract';
import type {Emblem} from '../../Components/IconChip';
import {isBeingConfirmed} from '../../lib/payments';
import {useAppSelector} from '../../redux/hooks';
import {selectVoucherUpload} from '../../redux/uploadsSlice';
import type {Upload} from '../../types/uploads';
import {uploadEmblems} from '../Staff/uploadEmblems';

/** How far a counter payment has come, from its open checkout to its filed voucher (DONE). */
export type Progress =
  'UNFINISHED' | 'CHECKING' | 'VOUCHER_PENDING' | Upload['state'];

export const progressEmblems: Record<Progress, Emblem> = {
  UNFINISHED: {icon: 'credit-card-clock-outline', tone: 'warning'},
  CHECKING: {icon: 'timer-sand', tone: 'warning'},
  VOUCHER_PENDING: {icon: 'signature-freehand', tone: 'warning'},
  ...uploadEmblems,
};

export function usePaymentProgress(payment: Payment): Progress {
  const upload = useAppSelector(state =>
    selectVoucherUpload(state, payment.id),
  );
  if (payment.status === 'CREATED') {
    return isBeingConfirmed(payment) ? 'CHECKING' : 'UNFINISHED';
  }
  return payment.voucherStatus === 'FILED'
    ? 'DONE'
    : (upload?.state ?? 'VOUCHER_PENDING');
}

import {receiptOf} from '../lib/slips';
import type {ApprovedPayment} from '../types/payments';
import {useOpenOverHome} from './useOpenOverHome';

export function useShowReceipt(): (payment: ApprovedPayment) => void {
  const openOverHome = useOpenOverHome();
  return payment => openOverHome('Receipt', {receipt: receiptOf(payment)});
}

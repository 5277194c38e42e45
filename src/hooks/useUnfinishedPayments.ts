import {useTranslation} from 'react-i18next';
import {useAsk} from '../context/DialogContext';
import {asApproved, describeCharge} from '../lib/payments';
import {useAppSelector} from '../redux/hooks';
import {selectOpenPayments} from '../redux/openPaymentsSlice';
import {selectSlips} from '../redux/slipsSlice';
import type {OpenPayment} from '../types/payments';
import {usePaymentRecovery} from './usePaymentRecovery';
import {useShowReceipt} from './useShowReceipt';

/** The citizen's payments with no result yet. When a result arrives it is shown, whichever screen is open. */
export function useUnfinishedPayments(): OpenPayment[] {
  const {t} = useTranslation();
  const ask = useAsk();
  const showReceipt = useShowReceipt();
  const slips = useAppSelector(selectSlips);
  const unfinished = useAppSelector(selectOpenPayments).filter(
    ({id}) => !slips.some(slip => slip.id === id),
  );

  usePaymentRecovery(payment => {
    const approved = asApproved(payment);
    if (!approved) {
      const message = t('payment.endedUnpaid', {
        charge: describeCharge(payment),
      });
      ask({title: t('payment.failed'), message, yes: t('common.understood')});
    } else if (unfinished.some(({id}) => id === payment.id)) {
      showReceipt(approved);
    }
  });

  return unfinished;
}

import {useAppSelector} from '../redux/hooks';
import {selectOpenPayments} from '../redux/openPaymentsSlice';
import type {Charge, OpenPayment} from '../types/payments';

/** This phone's unfinished payment of the same debt, which for a vehicle may be under an older reference. */
export function useOpenPayment({
  reference,
  plate,
}: Pick<Charge, 'reference' | 'plate'>): OpenPayment | undefined {
  return useAppSelector(selectOpenPayments).find(
    payment =>
      payment.reference === reference ||
      (plate !== null && payment.plate === plate),
  );
}

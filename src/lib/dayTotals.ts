import type {Payment} from '@al-corriente/contract';
import {dayOf} from './dates';

export interface Total {
  count: number;
  amountCents: number;
}

export interface DayTotals {
  clerk: Total;
  centre: Total;
  /** Earlier days' too. */
  missingVouchers: Payment[];
}

function totalOf(payments: Payment[]): Total {
  return {
    count: payments.length,
    amountCents: payments.reduce(
      (sum, payment) => sum + payment.amountCents,
      0,
    ),
  };
}

export function dayTotals(
  payments: Payment[],
  clerkId: string,
  today: string,
): DayTotals {
  const paidToday = payments.filter(
    payment => payment.paidAt !== null && dayOf(payment.paidAt) === today,
  );
  return {
    clerk: totalOf(paidToday.filter(payment => payment.staffId === clerkId)),
    centre: totalOf(paidToday),
    missingVouchers: payments.filter(
      payment => payment.voucherStatus === 'PENDING',
    ),
  };
}

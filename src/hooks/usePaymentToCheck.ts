import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {PayableDebt} from '../types/payments';
import {useOpenPayment} from './useOpenPayment';

/**
 * The id of a payment of this debt that has been open while the screen was showing.
 * It stays when the payment ends, because the debt on screen may then be paid.
 */
export function usePaymentToCheck(debt: PayableDebt): string | undefined {
  const isFocused = useIsFocused();
  const openId = useOpenPayment(debt)?.id;
  const [seenId, setSeenId] = useState<string>();

  useEffect(() => {
    setSeenId(earlierId => (isFocused ? (openId ?? earlierId) : undefined));
  }, [isFocused, openId]);

  return isFocused ? (openId ?? seenId) : undefined;
}

import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import type {CheckoutStep} from './checkoutStep';

const SCREENS_THAT_OFFER_PAYMENT = [
  'DebtDetail',
  'CounterDebt',
  'ReferenceResult',
];

/**
 * True from when the server says that the debt is paid, changed or being paid, until it opens a checkout.
 * The screen that showed the debt is dropped, so that Back cannot offer a second way to pay it.
 */
export function useDebtInDoubt(step: CheckoutStep): boolean {
  const navigation = useNavigation();
  const [wasRefused, setWasRefused] = useState(false);
  const isRefused =
    step.name === 'unpayable' ||
    (step.name === 'notStarted' && step.failure.code === 'PAYMENT_IN_PROGRESS');
  const isAccepted = step.name === 'paying';

  useEffect(() => {
    if (isRefused) {
      setWasRefused(true);
      navigation.dispatch(state => {
        const routes = state.routes.filter(
          ({name}) => !SCREENS_THAT_OFFER_PAYMENT.includes(name),
        );
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    } else if (isAccepted) {
      setWasRefused(false);
    }
  }, [navigation, isRefused, isAccepted]);

  return isRefused || wasRefused;
}

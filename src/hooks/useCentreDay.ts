import type {Payment} from '@al-corriente/contract';
import {useIsFocused} from '@react-navigation/native';
import {useMemo} from 'react';
import {useShift} from '../context/ShiftContext';
import {dayTotals, type DayTotals} from '../lib/dayTotals';
import {toFailure} from '../service/failures';
import {staffApi} from '../service/staffApi';
import type {Failure} from '../types/failures';
import {useIsOnline} from './usePhoneState';
import {useToday} from './useToday';

const REFRESH_MS = 30_000;

interface CentreDay {
  /** Undefined, as `totals` is, until the server has answered. */
  payments: Payment[] | undefined;
  totals: DayTotals | undefined;
  /** When the server gave these figures. */
  fetchedAt: string;
  failure: Failure | undefined;
  refresh(): unknown;
}

/** The centre's payments, fetched only while the screen is showing, since the counter needs the Wi-Fi. */
export function useCentreDay(): CentreDay {
  const {user} = useShift();
  const today = useToday();
  const {centrePayments} = staffApi.endpoints;
  const {refetch} = centrePayments.useQuerySubscription(undefined, {
    skip: !useIsFocused(),
    pollingInterval: useIsOnline() ? REFRESH_MS : 0,
    skipPollingIfUnfocused: true,
  });
  const {
    data: payments,
    error,
    fulfilledTimeStamp = 0,
  } = centrePayments.useQueryState(undefined);
  const totals = useMemo(
    () => payments && dayTotals(payments, user.id, today),
    [payments, user.id, today],
  );
  return {
    payments,
    totals,
    fetchedAt: new Date(fulfilledTimeStamp).toISOString(),
    failure: error && toFailure(error),
    refresh: refetch,
  };
}

import type {ReactNode} from 'react';
import type {StaffScreenProps} from '../../types/routes';
import {VehicleLookup} from '../VehicleTax/VehicleLookup';
import {useCounterHeader} from './useCounterHeader';

export function CounterLookupScreen({
  navigation,
}: StaffScreenProps<'CounterLookup'>): ReactNode {
  const header = useCounterHeader();
  return (
    <VehicleLookup
      {...header}
      channel="COUNTER"
      onFound={debt => navigation.navigate('CounterDebt', {debt})}
    />
  );
}

import {createStackNavigator} from '@react-navigation/stack';
import type {ReactNode} from 'react';
import {CounterDebtScreen} from '../Screens/Counter/CounterDebtScreen';
import {CounterLookupScreen} from '../Screens/Counter/CounterLookupScreen';
import {CounterPaymentScreen} from '../Screens/Counter/CounterPaymentScreen';
import {CounterTicketScreen} from '../Screens/Counter/CounterTicketScreen';
import {PaymentDetailScreen} from '../Screens/Counter/PaymentDetailScreen';
import {TodaysPaymentsScreen} from '../Screens/Counter/TodaysPaymentsScreen';
import {VoucherCaptureScreen} from '../Screens/Counter/VoucherCaptureScreen';
import {InternalHomeScreen} from '../Screens/Staff/InternalHomeScreen';
import {SerialCaptureScreen} from '../Screens/Staff/SerialCaptureScreen';
import {SerialPhotoScreen} from '../Screens/Staff/SerialPhotoScreen';
import {UploadsScreen} from '../Screens/Staff/UploadsScreen';
import {IssuedTurnScreen} from '../Screens/Turns/IssuedTurnScreen';
import {NewTurnScreen} from '../Screens/Turns/NewTurnScreen';
import {TurnsScreen} from '../Screens/Turns/TurnsScreen';
import type {StaffRoutes} from '../types/routes';
import {screenOptions} from './screenOptions';

const Stack = createStackNavigator<StaffRoutes>();

export function StaffStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="InternalHome" component={InternalHomeScreen} />
      <Stack.Screen name="CounterLookup" component={CounterLookupScreen} />
      <Stack.Screen name="CounterDebt" component={CounterDebtScreen} />
      <Stack.Screen name="CounterTicket" component={CounterTicketScreen} />
      <Stack.Screen name="CounterPayment" component={CounterPaymentScreen} />
      <Stack.Screen name="VoucherCapture" component={VoucherCaptureScreen} />
      <Stack.Screen name="TodaysPayments" component={TodaysPaymentsScreen} />
      <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
      <Stack.Screen name="Uploads" component={UploadsScreen} />
      <Stack.Screen name="SerialPhoto" component={SerialPhotoScreen} />
      <Stack.Screen name="SerialCapture" component={SerialCaptureScreen} />
      <Stack.Screen name="Turns" component={TurnsScreen} />
      <Stack.Screen name="NewTurn" component={NewTurnScreen} />
      <Stack.Screen name="IssuedTurn" component={IssuedTurnScreen} />
    </Stack.Navigator>
  );
}

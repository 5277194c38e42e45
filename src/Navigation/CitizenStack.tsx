import {createStackNavigator} from '@react-navigation/stack';
import type {ReactNode} from 'react';
import {HomeScreen} from '../Screens/Home/HomeScreen';
import {CardPaymentScreen} from '../Screens/Payment/CardPaymentScreen';
import {ReferenceLookupScreen} from '../Screens/References/ReferenceLookupScreen';
import {ReferenceResultScreen} from '../Screens/References/ReferenceResultScreen';
import {BankSlipScreen} from '../Screens/Slips/BankSlipScreen';
import {MySlipsScreen} from '../Screens/Slips/MySlipsScreen';
import {ReceiptScreen} from '../Screens/Slips/ReceiptScreen';
import {StaffSignInScreen} from '../Screens/Staff/StaffSignInScreen';
import {DebtDetailScreen} from '../Screens/VehicleTax/DebtDetailScreen';
import {VehicleTaxLookupScreen} from '../Screens/VehicleTax/VehicleTaxLookupScreen';
import type {CitizenRoutes} from '../types/routes';
import {screenOptions} from './screenOptions';

const Stack = createStackNavigator<CitizenRoutes>();

export function CitizenStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen
        name="VehicleTaxLookup"
        component={VehicleTaxLookupScreen}
      />
      <Stack.Screen name="DebtDetail" component={DebtDetailScreen} />
      <Stack.Screen name="BankSlip" component={BankSlipScreen} />
      <Stack.Screen name="CardPayment" component={CardPaymentScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen name="MySlips" component={MySlipsScreen} />
      <Stack.Screen name="ReferenceLookup" component={ReferenceLookupScreen} />
      <Stack.Screen name="ReferenceResult" component={ReferenceResultScreen} />
      <Stack.Screen name="StaffSignIn" component={StaffSignInScreen} />
    </Stack.Navigator>
  );
}

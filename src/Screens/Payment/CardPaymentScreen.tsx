import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useShowReceipt} from '../../hooks/useShowReceipt';
import {useAppDispatch} from '../../redux/hooks';
import {keepBankSlip} from '../../redux/slipThunks';
import type {CitizenScreenProps} from '../../types/routes';
import {CardPayment} from './CardPayment';

export function CardPaymentScreen({
  navigation,
  route: {params},
}: CitizenScreenProps<'CardPayment'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showReceipt = useShowReceipt();
  const {charge, debt} = params;

  return (
    <CardPayment
      channel="CITIZEN"
      params={params}
      onApproved={showReceipt}
      onLookUpAgain={() =>
        navigation.popTo(charge.plate ? 'VehicleTaxLookup' : 'ReferenceLookup')
      }
      exit={{
        label: t('payment.goHome'),
        icon: 'home-outline',
        onPress: () => navigation.popTo('Home'),
      }}
      atBank={
        debt && {
          label: t('debt.payAtBank'),
          icon: 'bank-outline',
          onPress: async () =>
            navigation.replace('BankSlip', {
              slip: await dispatch(keepBankSlip(debt)),
            }),
        }
      }
    />
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNextTaxpayer} from '../../hooks/useNextTaxpayer';
import {useOpenOverHome} from '../../hooks/useOpenOverHome';
import type {StaffScreenProps} from '../../types/routes';
import {CardPayment} from '../Payment/CardPayment';

export function CounterPaymentScreen({
  navigation,
  route: {params},
}: StaffScreenProps<'CounterPayment'>): ReactNode {
  const {t} = useTranslation();
  const nextTaxpayer = useNextTaxpayer();
  const openOverHome = useOpenOverHome();
  const {debt} = params;
  // With no debt the payment came from Today's payments, and another phone may have printed it.
  const printing = debt ? 'original' : 'reprint';

  return (
    <CardPayment
      channel="COUNTER"
      params={params}
      onApproved={payment =>
        openOverHome('VoucherCapture', {payment, printing})
      }
      onLookUpAgain={() => navigation.popTo('CounterLookup')}
      exit={nextTaxpayer}
      atBank={
        debt && {
          label: t('counter.printTicket'),
          icon: 'printer-outline',
          onPress: () => navigation.replace('CounterTicket', {debt}),
        }
      }
    />
  );
}

import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNextTaxpayer} from '../../hooks/useNextTaxpayer';
import {chargeOfDebt, isPayable} from '../../lib/payments';
import type {StaffScreenProps} from '../../types/routes';
import {DebtToPay} from '../VehicleTax/DebtToPay';
import {NoDebt} from '../VehicleTax/NoDebt';
import {useCounterHeader} from './useCounterHeader';

export function CounterDebtScreen({
  navigation,
  route,
}: StaffScreenProps<'CounterDebt'>): ReactNode {
  const {t} = useTranslation();
  const header = useCounterHeader();
  const nextTaxpayer = useNextTaxpayer();
  const {debt} = route.params;

  if (!isPayable(debt)) {
    return <NoDebt {...header} debt={debt} exit={nextTaxpayer} />;
  }
  return (
    <DebtToPay
      {...header}
      debt={debt}
      byCard={{
        label: t('counter.cardPayment'),
        onPress: () =>
          navigation.navigate('CounterPayment', {
            charge: chargeOfDebt(debt),
            debt,
          }),
      }}
      atBank={{
        label: t('counter.printTicket'),
        icon: 'printer-outline',
        onPress: () => navigation.navigate('CounterTicket', {debt}),
      }}
    />
  );
}

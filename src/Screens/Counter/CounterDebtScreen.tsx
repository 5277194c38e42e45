import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNextTaxpayer} from '../../hooks/useNextTaxpayer';
import {isPayable} from '../../lib/payments';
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
      cardLabel={t('counter.cardPayment')}
      onCard={params => navigation.navigate('CounterPayment', params)}
      atBank={{
        label: t('counter.printTicket'),
        icon: 'printer-outline',
        onPress: () => navigation.navigate('CounterTicket', {debt}),
      }}
    />
  );
}

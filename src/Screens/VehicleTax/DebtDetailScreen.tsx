import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {isPayable} from '../../lib/payments';
import {useAppDispatch} from '../../redux/hooks';
import {keepBankSlip} from '../../redux/slipThunks';
import type {CitizenScreenProps} from '../../types/routes';
import {DebtToPay} from './DebtToPay';
import {NoDebt} from './NoDebt';

export function DebtDetailScreen({
  navigation,
  route,
}: CitizenScreenProps<'DebtDetail'>): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {debt} = route.params;

  if (!isPayable(debt)) {
    return (
      <NoDebt
        title={t('debt.title')}
        debt={debt}
        exit={{
          label: t('common.done'),
          onPress: () => navigation.popTo('Home'),
        }}
      />
    );
  }
  return (
    <DebtToPay
      title={t('debt.title')}
      debt={debt}
      cardLabel={t('debt.payByCard')}
      onCard={params => navigation.navigate('CardPayment', params)}
      atBank={{
        label: t('debt.payAtBank'),
        icon: 'bank-outline',
        onPress: async () =>
          navigation.navigate('BankSlip', {
            slip: await dispatch(keepBankSlip(debt)),
          }),
      }}
    />
  );
}

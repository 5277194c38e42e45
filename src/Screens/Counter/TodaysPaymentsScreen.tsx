import type {Payment} from '@al-corriente/contract';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FailureNotice} from '../../Components/FailureNotice';
import {ListScreen} from '../../Components/ListScreen';
import {Loading} from '../../Components/Loading';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Outcome} from '../../Components/Outcome';
import {PrintActions} from '../../Components/PrintActions';
import {PrintNotice} from '../../Components/PrintNotice';
import {useShift} from '../../context/ShiftContext';
import {daySummaryPaper} from '../../documents/daySummary';
import {useCentreDay} from '../../hooks/useCentreDay';
import {usePrinter} from '../../hooks/usePrinter';
import {useToday} from '../../hooks/useToday';
import {chargeOf} from '../../lib/payments';
import type {StaffScreenProps} from '../../types/routes';
import {DayTotalsCard} from './DayTotalsCard';
import {PaymentRow} from './PaymentRow';

export function TodaysPaymentsScreen({
  navigation,
}: StaffScreenProps<'TodaysPayments'>): ReactNode {
  const {t} = useTranslation();
  const {centre} = useShift();
  const today = useToday();
  const printer = usePrinter();
  const {payments, totals, fetchedAt, failure, refresh} = useCentreDay();

  const sections = useMemo(
    () => [
      {
        title: t('today.needsAttention'),
        data:
          payments?.filter(payment => payment.voucherStatus !== 'FILED') ?? [],
      },
      {
        title: t('today.done'),
        data:
          payments?.filter(payment => payment.voucherStatus === 'FILED') ?? [],
      },
    ],
    [payments, t],
  );

  function open(payment: Payment): void {
    if (payment.status === 'CREATED') {
      navigation.navigate('CounterPayment', {
        charge: chargeOf(payment),
        paymentId: payment.id,
      });
    } else {
      navigation.navigate('PaymentDetail', {payment});
    }
  }

  return (
    <ListScreen
      title={t('today.title')}
      subtitle={centre.name}
      headerAction={{
        label: t('common.refresh'),
        icon: 'refresh',
        onPress: refresh,
      }}
      sections={sections}
      renderRow={payment => (
        <PaymentRow
          payment={payment}
          today={today}
          onPress={() => open(payment)}
        />
      )}
      empty={
        payments ? (
          <Outcome
            tone="info"
            icon="cash-register"
            title={t('today.empty.title')}
            message={t('today.empty.message')}
          />
        ) : (
          !failure && <Loading />
        )
      }
      footer={
        totals && (
          <>
            <PrintNotice status={printer.status} />
            <PrintActions
              label={t('today.printSummary')}
              printer={printer}
              compose={issuer => daySummaryPaper(totals, fetchedAt, issuer)}
            />
          </>
        )
      }>
      <OfflineBanner message={t('offline.listIsOld')} />
      <FailureNotice failure={failure} onRetry={refresh} />
      {totals && <DayTotalsCard totals={totals} />}
    </ListScreen>
  );
}

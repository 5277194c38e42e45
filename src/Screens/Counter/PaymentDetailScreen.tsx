import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../Components/Amount';
import {Badge} from '../../Components/Badge';
import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {Centred} from '../../Components/Centred';
import {DetailRow} from '../../Components/DetailRow';
import {PrintActions} from '../../Components/PrintActions';
import {PrintNotice} from '../../Components/PrintNotice';
import {Screen} from '../../Components/Screen';
import {voucherPaper} from '../../documents/voucher';
import {useCardName} from '../../hooks/useCardName';
import {usePrinter} from '../../hooks/usePrinter';
import {formatDayAndTime} from '../../lib/dates';
import {asApproved, chargeName} from '../../lib/payments';
import {groupReference} from '../../lib/references';
import type {StaffScreenProps} from '../../types/routes';
import {progressEmblems, usePaymentProgress} from './paymentProgress';

export function PaymentDetailScreen({
  navigation,
  route: {params},
}: StaffScreenProps<'PaymentDetail'>): ReactNode {
  const {t, i18n} = useTranslation();
  const printer = usePrinter();
  const progress = usePaymentProgress(params.payment);
  const cardName = useCardName(params.payment);
  const payment = asApproved(params.payment);
  const needsPhoto = progress === 'VOUCHER_PENDING' || progress === 'FAILED';

  return (
    payment && (
      <Screen
        title={t('payment.title')}
        subtitle={chargeName(payment)}
        footer={
          <>
            <PrintActions
              label={t('voucher.reprint')}
              printer={printer}
              compose={issuer => voucherPaper(payment, issuer, 'reprint')}
            />
            {needsPhoto && (
              <Button
                icon="camera-outline"
                label={t('voucher.capture')}
                onPress={() => navigation.navigate('VoucherCapture', {payment})}
              />
            )}
          </>
        }>
        <Centred>
          <Amount cents={payment.amountCents} />
          <Badge
            {...progressEmblems[progress]}
            label={t(`today.progress.${progress}`)}
          />
        </Centred>
        <PrintNotice status={printer.status} />
        <Card>
          <DetailRow label={t('labels.folio')} value={payment.folio} />
          <DetailRow
            label={t('labels.date')}
            value={formatDayAndTime(payment.paidAt, i18n.language)}
          />
          <DetailRow label={t('labels.card')} value={cardName} />
          <DetailRow
            label={t('labels.authorization')}
            value={payment.authorizationCode ?? '—'}
          />
          <DetailRow
            label={t('labels.reference')}
            value={groupReference(payment.reference)}
          />
          <DetailRow
            label={t('labels.clerk')}
            value={payment.staffName ?? '—'}
          />
        </Card>
      </Screen>
    )
  );
}

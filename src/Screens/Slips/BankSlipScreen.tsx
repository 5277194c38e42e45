import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {Notice} from '../../Components/Notice';
import {OpenPaymentNotice} from '../../Components/OpenPaymentNotice';
import {Screen} from '../../Components/Screen';
import {SideBySide} from '../../Components/SideBySide';
import {useDevice} from '../../context/DeviceContext';
import {useNotify} from '../../context/ToastContext';
import {useOpenOverHome} from '../../hooks/useOpenOverHome';
import {useOpenPayment} from '../../hooks/useOpenPayment';
import {useSlipActions} from '../../hooks/useSlipActions';
import {useToday} from '../../hooks/useToday';
import {formatDay} from '../../lib/dates';
import {chargeName} from '../../lib/payments';
import {slipStatus} from '../../lib/slips';
import {useAppSelector} from '../../redux/hooks';
import {selectPaidReferences} from '../../redux/slipsSlice';
import type {CitizenScreenProps} from '../../types/routes';
import {NotKeptNotice} from './NotKeptNotice';
import {SlipDrawing} from './SlipDrawing';
import {slipRow} from './slipLayout';

export function BankSlipScreen({
  route,
}: CitizenScreenProps<'BankSlip'>): ReactNode {
  const {t, i18n} = useTranslation();
  const {clipboard} = useDevice();
  const notify = useNotify();
  const openOverHome = useOpenOverHome();
  const {slip, fromMySlips} = route.params;
  const {drawing, isKept, saveToPhotos, share, deletion} = useSlipActions(slip);
  const status = slipStatus(
    slip,
    useAppSelector(selectPaidReferences),
    useToday(),
  );
  const openPayment = useOpenPayment(slip);

  function copyReference(): void {
    clipboard.copy(slip.reference);
    notify('success', t('slips.copied'));
  }

  return (
    <Screen
      title={t('slips.bankSlip.title')}
      headerAction={fromMySlips ? deletion : undefined}
      footer={
        <>
          <Button
            icon="tray-arrow-down"
            label={t('slips.saveToPhotos')}
            onPress={saveToPhotos}
          />
          <SideBySide isUneven>
            <Button
              kind="secondary"
              icon="content-copy"
              label={t('slips.copyReference')}
              onPress={copyReference}
            />
            <Button
              kind="secondary"
              icon="share-variant-outline"
              label={t('slips.share')}
              onPress={share}
            />
          </SideBySide>
        </>
      }>
      {!isKept && <NotKeptNotice />}
      {status === 'payable' && openPayment && <OpenPaymentNotice />}
      {status === 'paid' && (
        <Notice
          tone="success"
          icon="check-circle"
          title={t('slips.paid.BANK_SLIP')}
          message={t('slips.bankSlip.paid')}
        />
      )}
      {status === 'expired' && (
        <Notice
          tone="danger"
          icon="clock-outline"
          title={t('slips.expired')}
          message={t('slips.bankSlip.expired')}
          action={{
            label: t('payment.lookUpAgain'),
            icon: 'magnify',
            onPress: () => openOverHome('VehicleTaxLookup'),
          }}
        />
      )}
      <SlipDrawing
        ref={drawing}
        title={t('slips.bankSlip.heading')}
        parts={[
          {
            kind: 'amount',
            label: t('slips.bankSlip.amount'),
            cents: slip.amountCents,
          },
          {kind: 'barcode', digits: slip.barcodeValue},
          {kind: 'rule'},
          slipRow(t('labels.payBy'), formatDay(slip.expiresAt, i18n.language)),
          slipRow(t('labels.concept'), slip.concept),
          slipRow(t('labels.plate'), chargeName(slip)),
          {kind: 'rule'},
          ...slip.banks.map(({bank, agreement}) =>
            slipRow(bank, `Convenio ${agreement}`),
          ),
          {kind: 'note', text: t('slips.bankSlip.notProof')},
        ]}
      />
      {isKept && status === 'payable' && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t('slips.bankSlip.kept')}
        />
      )}
    </Screen>
  );
}

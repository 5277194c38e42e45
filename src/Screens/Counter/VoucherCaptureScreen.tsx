import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../Components/Button';
import {Caption} from '../../Components/Caption';
import {Card} from '../../Components/Card';
import {IconChip} from '../../Components/IconChip';
import {printEmblems} from '../../Components/PrintNotice';
import {Row} from '../../Components/Row';
import {SideBySide} from '../../Components/SideBySide';
import {space} from '../../constants/theme';
import {voucherPaper} from '../../documents/voucher';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useCardName} from '../../hooks/useCardName';
import {useNextTaxpayer} from '../../hooks/useNextTaxpayer';
import {useOnMount} from '../../hooks/useOnMount';
import {usePrinter, type Compose} from '../../hooks/usePrinter';
import {formatTotal} from '../../lib/money';
import {chargeName} from '../../lib/payments';
import type {StaffScreenProps} from '../../types/routes';
import {PhotoCapture} from '../Staff/PhotoCapture';

export function VoucherCaptureScreen({
  navigation,
  route,
}: StaffScreenProps<'VoucherCapture'>): ReactNode {
  const {t} = useTranslation();
  const {payment, printing} = route.params;
  const justApproved = printing !== undefined;
  const nextTaxpayer = useNextTaxpayer();
  const cardName = useCardName(payment);
  const {status, print, sharePdf} = usePrinter();
  const reprint: Compose = issuer => voucherPaper(payment, issuer, 'reprint');
  useOnMount(
    () =>
      justApproved && print(issuer => voucherPaper(payment, issuer, printing)),
  );

  const paid = t('voucher.paid', {amount: formatTotal(payment.amountCents)});
  const printed = t(`voucher.print.${status ?? 'notAsked'}.title`);
  useAnnouncement(paid, printed);

  function leave(): void {
    if (!navigation.isFocused()) {
      return;
    }
    if (justApproved) {
      nextTaxpayer.onPress();
    } else {
      navigation.goBack();
    }
  }

  return (
    <PhotoCapture
      title={t('voucher.title')}
      subtitle={`${t('labels.folio')} ${payment.folio} · ${chargeName(payment)}`}
      subject={{kind: 'VOUCHER', payment}}
      isCameraDelayed={
        justApproved && (status === null || status === 'printing')
      }
      onQueued={leave}
      footer={
        <SideBySide>
          <Button
            kind="link"
            label={t('print.sharePdf')}
            onPress={() => sharePdf(reprint)}
          />
          <Button
            kind="link"
            label={t('voucher.captureLater')}
            onPress={leave}
          />
        </SideBySide>
      }>
      <Card style={styles.summary}>
        <Row>
          <IconChip icon="check" tone="success" size={36} />
          <Caption title={paid} detail={cardName} />
        </Row>
        <Row>
          <IconChip {...printEmblems[status ?? 'printing']} size={36} />
          <Caption
            title={printed}
            detail={t(`voucher.print.${status ?? 'notAsked'}.message`)}
          />
          <Button
            kind="link"
            label={t('voucher.reprint')}
            disabled={status === 'printing'}
            onPress={() => print(reprint)}
          />
        </Row>
      </Card>
    </PhotoCapture>
  );
}

const styles = StyleSheet.create({
  summary: {padding: space.gap},
});

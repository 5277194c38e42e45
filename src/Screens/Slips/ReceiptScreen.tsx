import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {Outcome} from '../../Components/Outcome';
import {Screen} from '../../Components/Screen';
import {SideBySide} from '../../Components/SideBySide';
import {useCardName} from '../../hooks/useCardName';
import {useSlipActions} from '../../hooks/useSlipActions';
import {formatDayAndTime} from '../../lib/dates';
import {groupReference} from '../../lib/references';
import type {CitizenScreenProps} from '../../types/routes';
import {NotKeptNotice} from './NotKeptNotice';
import {SlipDrawing} from './SlipDrawing';
import {slipRow} from './slipLayout';

export function ReceiptScreen({
  navigation,
  route,
}: CitizenScreenProps<'Receipt'>): ReactNode {
  const {t, i18n} = useTranslation();
  const {receipt, fromMySlips} = route.params;
  const {drawing, isKept, saveToPhotos, share, deletion} =
    useSlipActions(receipt);
  const cardName = useCardName(receipt);

  return (
    <Screen
      title={t('slips.receipt.title')}
      closes={!fromMySlips}
      headerAction={fromMySlips ? deletion : undefined}
      footer={
        <>
          <SideBySide>
            <Button
              kind="secondary"
              icon="tray-arrow-down"
              label={t('slips.saveImage')}
              onPress={saveToPhotos}
            />
            <Button
              kind="secondary"
              icon="share-variant-outline"
              label={t('slips.share')}
              onPress={share}
            />
          </SideBySide>
          {!fromMySlips && (
            <Button
              label={t('common.done')}
              onPress={() => navigation.popTo('Home')}
            />
          )}
        </>
      }>
      <Outcome
        tone="success"
        icon="check"
        title={t('slips.receipt.approved')}
        message={t(isKept ? 'slips.receipt.kept' : 'slips.receipt.recorded')}>
        {!isKept && <NotKeptNotice />}
        <SlipDrawing
          ref={drawing}
          title={t('slips.receipt.heading')}
          parts={[
            {
              kind: 'amount',
              label: t('slips.receipt.amount'),
              cents: receipt.amountCents,
            },
            {kind: 'rule'},
            slipRow(t('labels.folio'), receipt.folio),
            slipRow(
              t('labels.date'),
              formatDayAndTime(receipt.paidAt, i18n.language),
            ),
            slipRow(t('labels.concept'), receipt.concept),
            ...(receipt.plate
              ? [slipRow(t('labels.plate'), receipt.plate)]
              : []),
            slipRow(t('labels.card'), cardName),
            slipRow(t('labels.reference'), groupReference(receipt.reference)),
          ]}
        />
      </Outcome>
    </Screen>
  );
}

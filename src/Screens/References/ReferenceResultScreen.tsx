import type {ReferenceStatus} from '@al-corriente/contract';
import {VEHICLE_TAX_CONCEPT} from '@al-corriente/contract/vehicleTax';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Amount} from '../../Components/Amount';
import {AppText} from '../../Components/AppText';
import {Badge} from '../../Components/Badge';
import {Button} from '../../Components/Button';
import {Card} from '../../Components/Card';
import {Centred} from '../../Components/Centred';
import {DetailRow} from '../../Components/DetailRow';
import {Divider} from '../../Components/Divider';
import type {Emblem} from '../../Components/IconChip';
import {Notice} from '../../Components/Notice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {ProofOfPayment} from '../../Components/ProofOfPayment';
import {Screen} from '../../Components/Screen';
import {useIsOnline} from '../../hooks/usePhoneState';
import {useToday} from '../../hooks/useToday';
import {formatDay} from '../../lib/dates';
import {groupReference} from '../../lib/references';
import type {CitizenScreenProps} from '../../types/routes';

const emblems: Record<ReferenceStatus, Emblem> = {
  VALID: {icon: 'check-decagram-outline', tone: 'info'},
  PAID: {icon: 'check-circle', tone: 'success'},
  EXPIRED: {icon: 'clock-outline', tone: 'danger'},
  CANCELLED: {icon: 'cancel', tone: 'muted'},
};

export function ReferenceResultScreen({
  navigation,
  route,
}: CitizenScreenProps<'ReferenceResult'>): ReactNode {
  const {t, i18n} = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();
  const {
    reference,
    status,
    concept,
    agency,
    amountCents,
    expiresAt,
    paidAt,
    bank,
    folio,
  } = route.params.reference;
  const source = concept === VEHICLE_TAX_CONCEPT ? 'vehicle' : 'agency';

  return (
    <Screen
      title={t('references.resultTitle')}
      footer={
        status === 'VALID' && (
          <Button
            haptic
            icon="credit-card-outline"
            label={t('debt.payByCard')}
            disabled={!isOnline}
            onPress={() =>
              navigation.navigate('CardPayment', {
                charge: {reference, amountCents, concept, plate: null},
              })
            }
          />
        )
      }>
      {status === 'VALID' && <OfflineBanner message={t('offline.noCards')} />}
      <Card>
        <Centred>
          <Badge
            {...emblems[status]}
            label={t(`references.statuses.${status}`)}
          />
          <AppText role="heading" variant="title" centred>
            {concept}
          </AppText>
          <AppText color="muted" centred>
            {agency}
          </AppText>
          <Amount cents={amountCents} />
        </Centred>
        <Divider />
        <DetailRow
          label={t('labels.reference')}
          value={groupReference(reference)}
        />
        {(status === 'VALID' || status === 'EXPIRED') && (
          <DetailRow
            label={t('labels.payBy')}
            value={
              expiresAt === today
                ? t('debt.expiresToday')
                : formatDay(expiresAt, i18n.language)
            }
          />
        )}
        {paidAt !== null && bank !== null && folio !== null && (
          <ProofOfPayment paidAt={paidAt} bank={bank} folio={folio} />
        )}
      </Card>
      {(status === 'EXPIRED' || status === 'CANCELLED') && (
        <Notice
          {...emblems[status]}
          title={t(`references.advice.${status}.title`)}
          message={t(`references.advice.${status}.${source}`)}
        />
      )}
    </Screen>
  );
}

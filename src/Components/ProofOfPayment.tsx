import type {LastPayment} from '@al-corriente/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDay} from '../lib/dates';
import {DetailRow} from './DetailRow';

export function ProofOfPayment({
  paidAt,
  bank,
  folio,
}: Pick<LastPayment, 'paidAt' | 'bank' | 'folio'>): ReactNode {
  const {t, i18n} = useTranslation();
  return (
    <>
      <DetailRow
        label={t('labels.paidOn')}
        value={formatDay(paidAt, i18n.language)}
      />
      <DetailRow label={t('labels.bank')} value={bank} />
      <DetailRow label={t('labels.folio')} value={folio} />
    </>
  );
}

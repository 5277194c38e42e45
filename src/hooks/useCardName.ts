import {useTranslation} from 'react-i18next';
import {cardBrandNames} from '../lib/payments';
import type {ApprovedPayment} from '../types/payments';

/** Visa ending in 1234 */
export function useCardName({
  cardBrand,
  cardLast4,
}: Pick<ApprovedPayment, 'cardBrand' | 'cardLast4'>): string {
  const {t} = useTranslation();
  const brand = cardBrand ? cardBrandNames[cardBrand] : t('labels.card');
  return cardLast4 ? t('payment.cardEnding', {brand, last4: cardLast4}) : brand;
}

import {useTranslation} from 'react-i18next';
import type {Action} from '../types/actions';
import {useOpenOverHome} from './useOpenOverHome';

/** Drops every screen of the last taxpayer and opens an empty lookup. */
export function useNextTaxpayer(): Action {
  const {t} = useTranslation();
  const openOverHome = useOpenOverHome();
  return {
    label: t('counter.nextTaxpayer'),
    icon: 'arrow-right',
    onPress: () => openOverHome('CounterLookup'),
  };
}

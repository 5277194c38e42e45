import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CitizenScreenProps} from '../../types/routes';
import {VehicleLookup} from './VehicleLookup';

export function VehicleTaxLookupScreen({
  navigation,
}: CitizenScreenProps<'VehicleTaxLookup'>): ReactNode {
  const {t} = useTranslation();
  return (
    <VehicleLookup
      channel="CITIZEN"
      title={t('lookup.title')}
      onFound={debt => navigation.navigate('DebtDetail', {debt})}
    />
  );
}

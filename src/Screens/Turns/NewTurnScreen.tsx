import {
  serviceTypes,
  TURN_NAME_MAX_LENGTH,
  type ServiceType,
} from '@al-corriente/contract/turnRules';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {FailureNotice} from '../../Components/FailureNotice';
import {Field} from '../../Components/Field';
import {Notice} from '../../Components/Notice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Picker} from '../../Components/Picker';
import {Screen} from '../../Components/Screen';
import {useIsOnline} from '../../hooks/usePhoneState';
import {useSubmit} from '../../hooks/useSubmit';
import {useIssueTurnMutation} from '../../service/staffApi';
import type {StaffScreenProps} from '../../types/routes';

export function NewTurnScreen({
  navigation,
}: StaffScreenProps<'NewTurn'>): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const services = useMemo(
    () => serviceTypes.map(id => ({id, name: t(`turns.services.${id}`)})),
    [t],
  );
  const [serviceType, setServiceType] = useState<ServiceType>('VEHICLE_TAX');
  const [name, setName] = useState('');
  const [issueTurn] = useIssueTurnMutation();
  const {submit, isSubmitting, failure} = useSubmit(
    {serviceType, name},
    newTurn => issueTurn(newTurn).unwrap(),
    turn => navigation.replace('IssuedTurn', {turn}),
  );

  return (
    <Screen
      title={t('turns.new')}
      footer={
        <Button
          label={t('turns.issue')}
          disabled={!isOnline}
          busy={isSubmitting}
          onPress={submit}
        />
      }>
      <OfflineBanner />
      <Picker<ServiceType>
        label={t('turns.service')}
        choices={services}
        value={serviceType}
        onChange={setServiceType}
      />
      <Field
        label={t('turns.name')}
        value={name}
        onChangeText={setName}
        maxLength={TURN_NAME_MAX_LENGTH}
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {failure?.code === 'NETWORK' ? (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('failures.NETWORK.title')}
          message={t('turns.maybeIssued')}
          action={{
            label: t('turns.seeList'),
            onPress: () => navigation.popTo('Turns'),
          }}
        />
      ) : (
        <FailureNotice failure={failure} onRetry={submit} />
      )}
    </Screen>
  );
}

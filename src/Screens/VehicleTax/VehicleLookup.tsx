import type {VehicleDebt} from '@al-corriente/contract';
import {SERIAL_ENDING_LENGTH} from '@al-corriente/contract/identifiers';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {Button} from '../../Components/Button';
import {CodeField} from '../../Components/CodeField';
import {FailureNotice} from '../../Components/FailureNotice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Screen} from '../../Components/Screen';
import type {ScreenHeaderProps} from '../../Components/ScreenHeader';
import {useIdentifierInput} from '../../hooks/useIdentifierInput';
import {useIsOnline} from '../../hooks/usePhoneState';
import {useSubmit} from '../../hooks/useSubmit';
import {useLookUpDebtMutation} from '../../service/citizenApi';
import type {Channel} from '../../types/payments';
import {SerialHint} from './SerialHint';

interface Props extends ScreenHeaderProps {
  channel: Channel;
  onFound(debt: VehicleDebt): void;
}

/** The lookup form of citizens and of the counter. */
export function VehicleLookup({channel, onFound, ...header}: Props): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const serialField = useRef<TextInput>(null);
  const plate = useIdentifierInput('plate');
  const serial = useIdentifierInput('serialEnding');
  const [lookUpDebt] = useLookUpDebtMutation();
  const {submit, isSubmitting, failure} = useSubmit(
    {channel, plate: plate.value, serialLast5: serial.value},
    query => lookUpDebt(query).unwrap(),
    onFound,
  );

  function lookUp(): void {
    if ([plate.check(), serial.check()].every(Boolean)) {
      submit();
    }
  }

  return (
    <Screen
      {...header}
      footer={
        <Button
          icon="magnify"
          label={t('lookup.submit')}
          disabled={!isOnline}
          busy={isSubmitting}
          onPress={lookUp}
        />
      }>
      <OfflineBanner />
      <CodeField
        {...plate.field}
        label={t('labels.plate')}
        isWrong={failure?.code === 'VEHICLE_NOT_FOUND'}
        autoFocus={channel === 'COUNTER'}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => serialField.current?.focus()}
      />
      <CodeField
        {...serial.field}
        ref={serialField}
        label={t('lookup.serialEnding')}
        length={SERIAL_ENDING_LENGTH}
        isWrong={failure?.code === 'SERIAL_MISMATCH'}
        returnKeyType="search"
        onSubmitEditing={lookUp}
      />
      <FailureNotice failure={failure} onRetry={lookUp} />
      <SerialHint />
    </Screen>
  );
}

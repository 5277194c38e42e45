import {
  isReference,
  normalizeIdentifier,
  REFERENCE_LENGTH,
} from '@al-corriente/contract/identifiers';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components/Button';
import {CodeField} from '../../Components/CodeField';
import {FailureNotice} from '../../Components/FailureNotice';
import {Notice} from '../../Components/Notice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {Screen} from '../../Components/Screen';
import {useIsOnline} from '../../hooks/usePhoneState';
import {useSubmit} from '../../hooks/useSubmit';
import {useLookUpReferenceMutation} from '../../service/citizenApi';
import type {CitizenScreenProps} from '../../types/routes';

export function ReferenceLookupScreen({
  navigation,
}: CitizenScreenProps<'ReferenceLookup'>): ReactNode {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const digits = normalizeIdentifier(typed);
  const canAccept = useIsOnline() && isReference(digits);
  const [lookUpReference] = useLookUpReferenceMutation();
  const {submit, isSubmitting, failure} = useSubmit(
    digits,
    reference => lookUpReference(reference).unwrap(),
    reference => navigation.navigate('ReferenceResult', {reference}),
  );

  return (
    <Screen
      title={t('references.lookupTitle')}
      footer={
        <Button
          haptic
          label={t('references.accept')}
          disabled={!canAccept}
          busy={isSubmitting}
          onPress={submit}
        />
      }>
      <OfflineBanner />
      <CodeField
        label={t('references.field')}
        value={typed}
        onChangeText={setTyped}
        length={REFERENCE_LENGTH}
        error={/\D/.test(digits) ? t('invalid.reference') : undefined}
        isWrong={failure?.code === 'INVALID_CHECK_DIGIT'}
        autoFocus
        inputMode="numeric"
        returnKeyType="done"
        onSubmitEditing={canAccept ? submit : undefined}
      />
      <FailureNotice failure={failure} onRetry={submit} />
      <Notice
        tone="info"
        icon="information-outline"
        title={t('references.hint.title')}
        message={t('references.hint.message')}
      />
    </Screen>
  );
}

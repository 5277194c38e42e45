import type {Centre} from '@al-corriente/contract';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type TextInput} from 'react-native';
import {AppText} from '../../Components/AppText';
import {BrandMark} from '../../Components/BrandMark';
import {Button} from '../../Components/Button';
import {Centred} from '../../Components/Centred';
import {FailureNotice} from '../../Components/FailureNotice';
import {Field} from '../../Components/Field';
import {Notice} from '../../Components/Notice';
import {OfflineBanner} from '../../Components/OfflineBanner';
import {PasswordField} from '../../Components/PasswordField';
import {Picker} from '../../Components/Picker';
import {Screen} from '../../Components/Screen';
import {space} from '../../constants/theme';
import {useIsOnline} from '../../hooks/usePhoneState';
import {useSubmit} from '../../hooks/useSubmit';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {signIn} from '../../redux/sessionThunks';
import {selectLastCentreId, selectSessionEnding} from '../../redux/staffSlice';
import {toFailure} from '../../service/failures';
import {useCentresQuery} from '../../service/staffApi';

const NO_CENTRES: Centre[] = [];

export function StaffSignInScreen(): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const ending = useAppSelector(selectSessionEnding);
  const {
    data: centres = NO_CENTRES,
    error: centresError,
    isFetching,
    refetch,
  } = useCentresQuery();
  const passwordField = useRef<TextInput>(null);

  const [pickedCentreId, setPickedCentreId] = useState(
    useAppSelector(selectLastCentreId),
  );
  const [username, setUsername] = useState('');
  const [password, setPassword] = useState('');
  const [isChecked, setIsChecked] = useState(false);
  const centreId =
    centres.find(centre => centre.id === pickedCentreId)?.id ?? '';
  const credentials = {centreId, username: username.trim(), password};
  const {submit, isSubmitting, failure} = useSubmit(credentials, values =>
    dispatch(signIn(values)),
  );

  function errorOf(field: keyof typeof credentials): string | undefined {
    return isChecked && credentials[field] === ''
      ? t(`staff.missing.${field}`)
      : undefined;
  }

  function checkAndSubmit(): void {
    setIsChecked(true);
    if (Object.values(credentials).every(Boolean)) {
      submit();
    }
  }

  return (
    <Screen
      title={t('staff.access')}
      footer={
        <>
          {/* By the button, since a small phone has no room left under the fields. */}
          <FailureNotice failure={failure} onRetry={submit} />
          <Button
            label={t('staff.signIn')}
            disabled={!isOnline}
            busy={isSubmitting}
            onPress={checkAndSubmit}
          />
        </>
      }>
      <Centred>
        <BrandMark size={64} />
        <AppText
          role="heading"
          variant="headline"
          centred
          style={styles.heading}>
          {t('staff.internalServices')}
        </AppText>
        <AppText color="muted" centred>
          {t('staff.onlyStaff')}
        </AppText>
      </Centred>
      <OfflineBanner />
      {(ending === 'idle' || ending === 'expired') && !failure && (
        <Notice
          tone="warning"
          icon="account-clock-outline"
          title={t(`staff.endings.${ending}`)}
          message={t('staff.workIsKept')}
        />
      )}
      {centres.length === 0 && (
        <FailureNotice
          failure={centresError && toFailure(centresError)}
          onRetry={refetch}
        />
      )}
      <Picker
        label={t('staff.centre')}
        placeholder={t(isFetching ? 'common.loading' : 'staff.chooseCentre')}
        choices={centres}
        value={centreId}
        error={errorOf('centreId')}
        onChange={setPickedCentreId}
      />
      <Field
        label={t('staff.username')}
        value={username}
        error={errorOf('username')}
        onChangeText={setUsername}
        autoCapitalize="none"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current?.focus()}
      />
      <PasswordField
        ref={passwordField}
        label={t('staff.password')}
        value={password}
        error={errorOf('password')}
        onChangeText={setPassword}
        returnKeyType="go"
        onSubmitEditing={checkAndSubmit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: space.tiny},
});

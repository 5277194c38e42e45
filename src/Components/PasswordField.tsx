import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, type FieldProps} from './Field';
import {IconButton} from './IconButton';

export function PasswordField(fieldProps: FieldProps): ReactNode {
  const {t} = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <Field
      {...fieldProps}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      // Clerks share phones, so the phone must not offer to remember it.
      autoComplete="off"
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(isShown ? 'staff.hidePassword' : 'staff.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}

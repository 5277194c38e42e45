import {useState, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';
import {minHeight, space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface FieldProps extends FieldFrameProps, TextInputProps {
  ref?: Ref<TextInput>;
  value: string;
  trailing?: ReactNode;
}

export function Field({
  label,
  error,
  isWrong,
  trailing,
  style,
  ...inputProps
}: FieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      error={error}
      isWrong={isWrong}
      isFocused={isFocused}>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
        style={[styles.input, {color: colors.text}, style]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: minHeight.touch,
    paddingHorizontal: space.gap,
    fontSize: 16,
  },
});

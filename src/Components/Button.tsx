import {useEffect, useState, type ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {minHeight, radius, space, type ColorName} from '../constants/theme';
import {useDevice} from '../context/DeviceContext';
import {useColors} from '../context/ThemeContext';
import {useOneAtATime} from '../hooks/useOneAtATime';
import type {Action} from '../types/actions';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type Kind = 'primary' | 'secondary' | 'danger' | 'link';

interface Props extends Action {
  kind?: Kind;
  disabled?: boolean;
  busy?: boolean;
  haptic?: boolean;
  /** For a screen reader, where the label alone is not enough. */
  spokenLabel?: string;
}

const looks: Record<
  Kind,
  {ink: ColorName; fill?: ColorName; edge?: ColorName}
> = {
  primary: {ink: 'onPrimary', fill: 'primary', edge: 'primary'},
  secondary: {ink: 'primary', fill: 'card', edge: 'fieldEdge'},
  danger: {ink: 'danger', fill: 'dangerTint', edge: 'danger'},
  link: {ink: 'info'},
};

const DOUBLE_TAP_MS = 350;

export function Button({
  label,
  icon,
  onPress,
  kind = 'primary',
  disabled,
  busy,
  haptic,
  spokenLabel,
}: Props): ReactNode {
  const colors = useColors();
  const {haptics} = useDevice();
  const [press, isRunning] = useOneAtATime(() => {
    if (haptic) {
      haptics.tap();
    }
    return onPress();
  });

  // The second tap of a double tap must not press the button that has just taken the first one's place.
  const [settledLabel, setSettledLabel] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettledLabel(label), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [label]);

  const {ink, fill, edge} = looks[kind];
  const isBusy = busy || isRunning;
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={press}
      style={[
        styles.button,
        fill &&
          edge && [
            styles.framed,
            {backgroundColor: colors[fill], borderColor: colors[edge]},
          ],
        disabled && styles.disabled,
        settledLabel !== label && styles.settling,
      ]}>
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <AppText
        variant={kind === 'link' ? 'strong' : 'action'}
        color={ink}
        centred
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    padding: space.tiny,
  },
  framed: {
    minHeight: minHeight.control,
    padding: space.small,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: {flexShrink: 1},
  disabled: {opacity: 0.45},
  settling: {pointerEvents: 'none'},
});

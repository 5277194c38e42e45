import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {minHeight} from '../constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  style,
  onPress,
  ...pressableProps
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: minHeight.touch, minWidth: minHeight.touch},
  pressed: {opacity: 0.7},
});

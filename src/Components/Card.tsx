import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {Touchable} from './Touchable';

interface Props extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  onPress?(): unknown;
}

export function Card({style, onPress, children}: Props): ReactNode {
  const colors = useColors();
  const look = [
    styles.card,
    {backgroundColor: colors.card, borderColor: colors.line},
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.small,
    padding: space.margin,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});

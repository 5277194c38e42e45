import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {monospace, type ColorName} from '../constants/theme';
import {useColors} from '../context/ThemeContext';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  centred?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  centred,
  style,
  ...textProps
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        variants[variant],
        {color: colors[color]},
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  giant: {fontSize: 88, lineHeight: 100, fontWeight: '700'},
  amount: {fontSize: 32, lineHeight: 40, fontWeight: '700'},
  headline: {fontSize: 23, lineHeight: 30, fontWeight: '700'},
  title: {fontSize: 19, lineHeight: 25, fontWeight: '700'},
  action: {fontSize: 16, lineHeight: 21, fontWeight: '700'},
  strong: {fontSize: 15, lineHeight: 21, fontWeight: '700'},
  value: {fontSize: 15, lineHeight: 21, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
  small: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  code: {
    fontSize: 19,
    lineHeight: 26,
    fontWeight: '700',
    fontFamily: monospace,
  },
});

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
});

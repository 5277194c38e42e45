import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, type Tone} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import type {IconName} from '../types/icons';
import {Icon} from './Icon';

/** How a status or a module looks wherever it shows. */
export interface Emblem {
  icon: IconName;
  tone: Tone;
}

export function IconChip({
  icon,
  tone,
  size = 42,
}: Emblem & {size?: number}): ReactNode {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View style={[styles.chip, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});

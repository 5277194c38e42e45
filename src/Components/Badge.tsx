import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {Emblem} from './IconChip';

export function Badge({
  icon,
  tone,
  label,
}: Emblem & {label: string}): ReactNode {
  return (
    <View style={[styles.badge, {backgroundColor: useColors()[`${tone}Tint`]}]}>
      <Icon name={icon} color={tone} size={15} />
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    maxWidth: '100%',
    paddingVertical: space.tiny,
    paddingHorizontal: space.small,
    borderRadius: radius.pill,
  },
  label: {flexShrink: 1},
});

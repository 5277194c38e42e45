import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type ColorName} from '../constants/theme';
import {AppText} from './AppText';

interface Props {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

export function DetailRow({
  label,
  value,
  valueColor,
  isTotal,
}: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText
        variant={isTotal ? 'action' : 'body'}
        color={isTotal ? 'text' : 'muted'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText
        variant={isTotal ? 'action' : 'value'}
        color={valueColor}
        style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: space.small},
  label: {flex: 1},
  value: {maxWidth: '68%', textAlign: 'right'},
});

import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';

/** A close-set column down the middle. */
export function Centred({children}: PropsWithChildren): ReactNode {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {alignItems: 'center', gap: space.tiny, paddingVertical: space.tiny},
});

import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../constants/theme';

const LARGE_TEXT_SCALE = 1.3;

/** Equal columns, which stack when the phone's text is large. */
export function SideBySide({children}: PropsWithChildren): ReactNode {
  if (useWindowDimensions().fontScale > LARGE_TEXT_SCALE) {
    return <View style={styles.stack}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.column}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: space.gap},
  row: {flexDirection: 'row', gap: space.gap},
  column: {flex: 1},
});

import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {space} from '../constants/theme';

const LARGE_TEXT_SCALE = 1.3;

interface Props extends PropsWithChildren {
  /** Lets a longer label take more of the row. */
  isUneven?: boolean;
}

/** Columns, which stack when the phone's text is large. */
export function SideBySide({isUneven, children}: Props): ReactNode {
  if (useWindowDimensions().fontScale > LARGE_TEXT_SCALE) {
    return <View style={styles.stack}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={isUneven ? styles.uneven : styles.even}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: space.gap},
  row: {flexDirection: 'row', gap: space.gap},
  even: {flex: 1},
  uneven: {flexGrow: 1, flexShrink: 1},
});

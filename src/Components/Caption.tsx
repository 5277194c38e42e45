import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

interface Props {
  title: string;
  detail: string;
  isLarge?: boolean;
}

/** A bold line over a muted one, filling the rest of its row. */
export function Caption({title, detail, isLarge}: Props): ReactNode {
  return (
    <View style={styles.caption}>
      <AppText variant={isLarge ? 'title' : 'strong'}>{title}</AppText>
      <AppText variant={isLarge ? 'body' : 'small'} color="muted">
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {flexGrow: 1, flexShrink: 1, gap: 2},
});

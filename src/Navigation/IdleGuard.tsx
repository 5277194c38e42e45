import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIdleSignOut} from '../hooks/useIdleSignOut';

/** Notices every touch on the staff screens, without taking any. */
export function IdleGuard({children}: PropsWithChildren): ReactNode {
  const recordTouch = useIdleSignOut();

  function noticeTouch(): boolean {
    recordTouch();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={noticeTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});

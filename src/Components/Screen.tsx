import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../constants/theme';
import {ScreenFrame, type ScreenProps} from './ScreenFrame';

export function Screen({children, ...frame}: ScreenProps): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.body}>
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

export const screenStyles = StyleSheet.create({
  body: {
    flexGrow: 1,
    gap: space.gap,
    padding: space.margin,
    paddingTop: space.small,
  },
});

import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../constants/theme';
import {useColors} from '../context/ThemeContext';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** The screen's actions, kept above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** A screen whose body scrolls by itself, such as a list or the checkout. */
export function ScreenFrame({
  footer,
  children,
  ...header
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const backgroundColor = colors.page;

  return (
    // On both platforms: Android 15 draws edge to edge and no longer resizes for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the room kept for it is given back.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, {backgroundColor, paddingTop: insets.top}]}>
      <ScreenHeader {...header} />
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={[
            styles.footer,
            {backgroundColor: colors.card, borderColor: colors.line},
          ]}
          contentContainerStyle={[
            styles.actions,
            {paddingBottom: insets.bottom + space.gap},
          ]}>
          {footer}
        </ScrollView>
      ) : (
        <View style={{height: insets.bottom}} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  // With very large text, the footer scrolls instead of pushing the body out.
  footer: {flexGrow: 0, maxHeight: '55%', borderTopWidth: 1},
  actions: {gap: 10, paddingTop: space.gap, paddingHorizontal: space.margin},
});

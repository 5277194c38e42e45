import {useEffect, type ReactNode} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../constants/theme';
import {useDevice} from '../context/DeviceContext';
import type {Question} from '../context/DialogContext';
import {useColors} from '../context/ThemeContext';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';

export interface DialogProps extends Question {
  answer(isYes: boolean): void;
}

/** Drawn over the screens. iOS would refuse a Modal while a share sheet or the print dialog is up. */
export function Dialog({
  title,
  message,
  yes,
  no,
  isDestructive,
  answer,
}: DialogProps): ReactNode {
  const {backButton} = useDevice();
  useAnnouncement(title, message);

  useEffect(() => {
    Keyboard.dismiss();
    return backButton.takeOver(() => answer(false));
  }, [backButton, answer]);

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[StyleSheet.absoluteFill, {backgroundColor: useColors().scrim}]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="muted">{message}</AppText>
          <Button
            kind={isDestructive ? 'danger' : 'primary'}
            label={yes}
            onPress={() => answer(true)}
          />
          {no !== undefined && (
            <Button kind="secondary" label={no} onPress={() => answer(false)} />
          )}
        </Card>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 56,
    paddingHorizontal: 24,
  },
  dialog: {gap: space.gap, padding: 20},
});

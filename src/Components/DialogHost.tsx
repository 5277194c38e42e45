import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Modal, ScrollView, StyleSheet} from 'react-native';
import {space} from '../constants/theme';
import {DialogContext, type Ask, type Question} from '../context/DialogContext';
import {useColors} from '../context/ThemeContext';
import {AppText} from './AppText';
import {Button} from './Button';
import {Card} from './Card';

interface Dialog extends Question {
  answer(isYes: boolean): void;
}

/** Shows the questions that screens ask, one after another. */
export function DialogHost({children}: PropsWithChildren): ReactNode {
  const colors = useColors();
  const [[dialog], setDialogs] = useState<Dialog[]>([]);
  const ask = useCallback<Ask>(
    (question, withdrawal) =>
      new Promise(resolve => {
        function answer(isYes: boolean): void {
          setDialogs(waiting =>
            waiting.filter(other => other.answer !== answer),
          );
          resolve(isYes);
        }
        withdrawal?.addEventListener('abort', () => answer(false));
        setDialogs(waiting => [...waiting, {...question, answer}]);
      }),
    [],
  );

  return (
    <DialogContext value={ask}>
      {children}
      {dialog && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => dialog.answer(false)}>
          <ScrollView
            style={{backgroundColor: colors.scrim}}
            contentContainerStyle={styles.scrim}>
            <Card style={styles.dialog}>
              <AppText role="heading" variant="title">
                {dialog.title}
              </AppText>
              <AppText color="muted">{dialog.message}</AppText>
              <Button
                kind={dialog.isDestructive ? 'danger' : 'primary'}
                label={dialog.yes}
                onPress={() => dialog.answer(true)}
              />
              {dialog.no !== undefined && (
                <Button
                  kind="secondary"
                  label={dialog.no}
                  onPress={() => dialog.answer(false)}
                />
              )}
            </Card>
          </ScrollView>
        </Modal>
      )}
    </DialogContext>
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

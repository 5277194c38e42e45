import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {DialogContext, type Ask} from '../context/DialogContext';
import {Dialog, type DialogProps} from './Dialog';

/** Shows the questions that screens ask, one after another. */
export function DialogHost({children}: PropsWithChildren): ReactNode {
  const [[dialog], setDialogs] = useState<DialogProps[]>([]);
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
      {/* Never flattened, or showing a dialog would move the screens to a new native parent. */}
      <View
        aria-hidden={dialog !== undefined}
        collapsable={false}
        style={styles.screens}>
        {children}
      </View>
      {dialog && <Dialog key={dialog.message} {...dialog} />}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});

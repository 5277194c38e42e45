import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useAsk, type Question} from '../context/DialogContext';

/** While `isGuarded`, Back and the iOS swipe only ask the question. It is withdrawn when the guard ends. */
export function useAskBeforeLeaving(
  isGuarded: boolean,
  question: Question,
  onYes: () => void,
): void {
  const ask = useAsk();
  const asking = useRef<AbortController>(null);

  usePreventRemove(isGuarded, async () => {
    asking.current?.abort();
    asking.current = new AbortController();
    if (await ask(question, asking.current.signal)) {
      onYes();
    }
  });

  useEffect(() => () => asking.current?.abort(), [isGuarded]);
}

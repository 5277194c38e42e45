import {useEffect, useEffectEvent} from 'react';
import {useIsInForeground, useIsOnline} from './usePhoneState';

/**
 * Asks now, and again after each pause, while there is a `topic` and the phone is online and in use.
 * A new topic, the network's return and the foreground each ask at once.
 */
export function useRepeat(
  topic: string | null,
  pauseMs: number,
  ask: () => Promise<unknown>,
): void {
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const askNow = useEffectEvent(ask);

  useEffect(() => {
    if (topic === null || !isOnline || !isInForeground) {
      return;
    }
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;
    async function repeat(): Promise<void> {
      await askNow();
      if (!isStopped) {
        timer = setTimeout(repeat, pauseMs);
      }
    }
    repeat();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [topic, pauseMs, isOnline, isInForeground]);
}

import {useRef, useState} from 'react';

/** Ignores calls while the last one is under way, so that a double tap does a thing once. */
export function useOneAtATime(
  action: () => unknown,
): [run: () => Promise<void>, isRunning: boolean] {
  // A second tap can come before the state has rendered.
  const lock = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(): Promise<void> {
    if (lock.current) {
      return;
    }
    const result = action();
    if (result === undefined) {
      return;
    }
    lock.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      lock.current = false;
      setIsRunning(false);
    }
  }

  return [run, isRunning];
}

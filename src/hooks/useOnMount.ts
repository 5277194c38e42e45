import {useEffect, useRef} from 'react';

/** Runs once for the life of the component, even where React repeats effects. */
export function useOnMount(action: () => unknown): void {
  const hasRun = useRef(false);
  useEffect(() => {
    if (!hasRun.current) {
      hasRun.current = true;
      action();
    }
  });
}

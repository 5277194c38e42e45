import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {useEffect, useState} from 'react';
import {dayOf} from '../lib/dates';
import {useIsInForeground} from './usePhoneState';

/** Today as 2027-01-31, kept current through midnight and time in the background. */
export function useToday(): string {
  const isInForeground = useIsInForeground();
  const [today, setToday] = useState(() => dayOf(new Date()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refresh(): void {
      setToday(dayOf(new Date()));
      timer = setTimeout(refresh, startOfTomorrow().getTime() - Date.now());
    }
    refresh();
    return () => clearTimeout(timer);
  }, [isInForeground]);

  return today;
}

import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {recordTouch, signOut} from '../redux/sessionThunks';
import {selectIdleAt} from '../redux/staffSlice';
import {useIsInForeground} from './usePhoneState';

/** Ends an idle session. Answers with the function to call on every touch. */
export function useIdleSignOut(): () => void {
  const dispatch = useAppDispatch();
  const idleAt = useAppSelector(selectIdleAt);
  // Timers stop in the background, so the timer is set again on return.
  const isInForeground = useIsInForeground();

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(signOut('idle')),
      Math.max(0, idleAt - Date.now()),
    );
    return () => clearTimeout(timer);
  }, [dispatch, idleAt, isInForeground]);

  return () => dispatch(recordTouch());
}

import type {Store} from '@reduxjs/toolkit';
import {setupListeners} from '@reduxjs/toolkit/query';
import type {Device} from '../device/Device';
import {
  cameToForeground,
  selectIsOnline,
  wentOffline,
  wentOnline,
  wentToBackground,
} from './phoneSlice';
import type {RootState} from './rootReducer';

/** Feeds the phone's signals to the store and to RTK Query, whose own listeners need a browser. */
export function watchPhone(
  store: Store<RootState>,
  device: Device,
): () => void {
  return setupListeners(
    store.dispatch,
    (dispatch, {onOnline, onOffline, onFocus, onFocusLost}) => {
      const stopNetwork = device.network.watch(isOnline => {
        // The phone also reports changes that leave it online, such as the signal's strength.
        if (isOnline !== selectIsOnline(store.getState())) {
          dispatch(isOnline ? wentOnline() : wentOffline());
          dispatch(isOnline ? onOnline() : onOffline());
        }
      });
      const stopForeground = device.foreground.watch(isInForeground => {
        dispatch(isInForeground ? cameToForeground() : wentToBackground());
        dispatch(isInForeground ? onFocus() : onFocusLost());
      });
      return () => {
        stopNetwork();
        stopForeground();
      };
    },
  );
}

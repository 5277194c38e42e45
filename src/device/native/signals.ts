import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {Signal} from '../Device';

export const network: Signal = {
  watch(listener) {
    // Left alone, NetInfo would ping Google.
    NetInfo.configure({reachabilityShouldRun: () => false});
    // Null means not known yet, which must not block anybody.
    return NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
  },
};

export const foreground: Signal = {
  watch(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

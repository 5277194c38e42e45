import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {api} from '../service/api';
import type {Environment} from '../service/environment';
import {guardedStorage} from './persistence';
import {launched} from './phoneSlice';
import {
  createRootReducer,
  type AppDispatch,
  type Extra,
  type RootState,
} from './rootReducer';
import {forgetEndedSessions, restoreSession} from './sessionThunks';
import {runUploadQueue} from './uploadQueue';
import {watchPhone} from './watchPhone';

export type AppStore = Store<RootState> & {dispatch: AppDispatch};

/** Builds the store and starts reading what the phone has stored. `launched` follows. */
export function createStore(environment: Environment): AppStore {
  const {device} = environment;
  const extra: Extra = {...environment, flushStorage: () => persistor.flush()};
  const listeners = createListenerMiddleware<RootState, AppDispatch, Extra>({
    extra,
  });

  const store: AppStore = configureStore({
    reducer: createRootReducer(key => guardedStorage(key, device, () => store)),
    middleware: defaults =>
      // The development checks walk every slip and payment on each action, which stalls long lists.
      defaults({
        thunk: {extraArgument: extra},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  forgetEndedSessions(listeners.startListening);
  runUploadQueue(listeners.startListening);
  watchPhone(store, device);

  const persistor = persistStore(store, null, async () => {
    await store.dispatch(restoreSession());
    store.dispatch(launched());
  });
  return store;
}

import type {Reducer, Store} from '@reduxjs/toolkit';
import {persistReducer, type PersistState} from 'redux-persist';
import type {KeyValueStorage} from '../device/Device';
import {
  selectStorageFault,
  writeFailed,
  writeSucceeded,
  type StorageKey,
} from './storageSlice';

// To change a stored shape, raise its version and give `persisted` a `migrate` for it.
const storedVersions: Record<StorageKey, number> = {
  slips: 1,
  uploads: 1,
  openPayments: 1,
  staff: 1,
};

/** The phone's storage for one key. It reports how each write went, which redux-persist keeps to itself. */
export function guardedStorage(
  key: StorageKey,
  storage: KeyValueStorage,
  getStore: () => Store,
): KeyValueStorage {
  return {
    getItem: name => storage.getItem(name),
    removeItem: name => storage.removeItem(name),
    async setItem(name, value) {
      // A flush calls this from inside a reducer, where the store may not be used yet.
      await Promise.resolve();
      const {dispatch, getState} = getStore();
      // After a failed read, redux-persist would write empty state over what is stored.
      if (selectStorageFault(getState(), key) === 'unreadable') {
        return;
      }
      try {
        await storage.setItem(name, value);
        dispatch(writeSucceeded(key));
      } catch {
        dispatch(writeFailed(key));
      }
    },
  };
}

export function persisted<State>(
  {name, reducer}: {name: StorageKey; reducer: Reducer<State>},
  storageFor: (key: StorageKey) => KeyValueStorage,
  leaveOut: (keyof State & string)[] = [],
): Reducer<State & {_persist: PersistState}> {
  return persistReducer(
    // With a timeout, a slow read would count as empty storage.
    {
      key: name,
      version: storedVersions[name],
      storage: storageFor(name),
      blacklist: leaveOut,
      timeout: 0,
    },
    reducer,
  );
}

import type {Reducer, Store} from '@reduxjs/toolkit';
import {persistReducer, type PersistState} from 'redux-persist';
import type {Device, KeyValueStorage} from '../device/Device';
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
  {storage, foreground}: Device,
  getStore: () => Store,
): KeyValueStorage {
  let latest: [name: string, value: string] | undefined;
  const fault = (): string | undefined =>
    selectStorageFault(getStore().getState(), key);

  async function setItem(name: string, value: string): Promise<void> {
    latest = [name, value];
    // A flush calls this from inside a reducer, where the store may not be used yet.
    await Promise.resolve();
    // After a failed read, redux-persist would write empty state over what is stored.
    if (fault() === 'unreadable') {
      return;
    }
    try {
      await storage.setItem(name, value);
      getStore().dispatch(writeSucceeded(key));
    } catch {
      getStore().dispatch(writeFailed(key));
    }
  }

  // Someone who left the app to free some space is back.
  foreground.watch(isInForeground => {
    if (isInForeground && latest && fault() === 'unsaved') {
      setItem(...latest);
    }
  });

  return {
    getItem: name => storage.getItem(name),
    removeItem: name => storage.removeItem(name),
    setItem,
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

import type {Thunk} from './rootReducer';
import {selectStorageFault, type StorageKey} from './storageSlice';

/** Waits for pending writes, and answers whether this key is safely on the phone. */
export function saveNow(key: StorageKey): Thunk<boolean> {
  return async (_dispatch, getState, {flushStorage}) => {
    await flushStorage();
    return selectStorageFault(getState(), key) === undefined;
  };
}

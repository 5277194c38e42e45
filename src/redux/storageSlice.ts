import {createSlice, type Action, type PayloadAction} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';

export type StorageKey = 'slips' | 'uploads' | 'openPayments' | 'staff';

/** An unreadable key stays so until the next launch; an unsaved one mends with its next write. */
type StorageFaults = Partial<Record<StorageKey, 'unreadable' | 'unsaved'>>;

function isFailedRead(action: Action): action is Action & {key: StorageKey} {
  return (
    action.type === REHYDRATE && 'err' in action && action.err !== undefined
  );
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {} as StorageFaults,
  reducers: {
    writeSucceeded(faults, {payload: key}: PayloadAction<StorageKey>) {
      delete faults[key];
    },
    writeFailed(faults, {payload: key}: PayloadAction<StorageKey>) {
      faults[key] = 'unsaved';
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isFailedRead, (faults, {key}) => {
      faults[key] = 'unreadable';
    }),
  selectors: {
    selectStorageFault: (faults, key: StorageKey) => faults[key],
  },
});

export const {writeSucceeded, writeFailed} = storageSlice.actions;
export const {selectStorageFault} = storageSlice.selectors;

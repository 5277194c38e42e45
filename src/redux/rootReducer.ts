import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {KeyValueStorage} from '../device/Device';
import {api} from '../service/api';
import type {Environment} from '../service/environment';
import {openPaymentsSlice} from './openPaymentsSlice';
import {persisted} from './persistence';
import {phoneSlice} from './phoneSlice';
import {slipsSlice} from './slipsSlice';
import {staffSlice} from './staffSlice';
import {storageSlice, type StorageKey} from './storageSlice';
import {uploadsSlice} from './uploadsSlice';

export function createRootReducer(
  storageFor: (key: StorageKey) => KeyValueStorage,
) {
  return combineReducers({
    slips: persisted(slipsSlice, storageFor),
    uploads: persisted(uploadsSlice, storageFor),
    openPayments: persisted(openPaymentsSlice, storageFor),
    staff: persisted(staffSlice, storageFor, ['token', 'ending']),
    phone: phoneSlice.reducer,
    storage: storageSlice.reducer,
    api: api.reducer,
  });
}

export interface Extra extends Environment {
  flushStorage(): Promise<void>;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Extra,
  UnknownAction
>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Extra>;

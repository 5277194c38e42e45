import type {StaffSession} from '@al-corriente/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {sessionEnded, type SessionEnding} from '../service/api';

export type Shift = Omit<StaffSession, 'token'>;

interface StaffState {
  /** Stored only in the keychain. */
  token: string | null;
  shift: Shift | null;
  /** In milliseconds since 1970. */
  lastActivityAt: number | null;
  lastCentreId: string | null;
  /** Why the last session ended, for the sign-in screen. Not stored. */
  ending: SessionEnding | null;
}

const IDLE_MS = 30 * 60_000;

const initialState: StaffState = {
  token: null,
  shift: null,
  lastActivityAt: null,
  lastCentreId: null,
  ending: null,
};

export const staffSlice = createSlice({
  name: 'staff',
  initialState,
  reducers: {
    signedIn(
      _state,
      {
        payload: {token, user, centre, at},
      }: PayloadAction<StaffSession & {at: number}>,
    ) {
      return {
        token,
        shift: {user, centre},
        lastActivityAt: at,
        lastCentreId: centre.id,
        ending: null,
      };
    },
    tokenRestored(state, {payload: token}: PayloadAction<string>) {
      state.token = token;
    },
    touched(state, {payload: at}: PayloadAction<number>) {
      state.lastActivityAt = at;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, ({lastCentreId}, {payload: ending}) => ({
      ...initialState,
      lastCentreId,
      ending,
    })),
  selectors: {
    selectShift: state => (state.token ? state.shift : null),
    selectIdleAt: state => (state.lastActivityAt ?? 0) + IDLE_MS,
    selectLastCentreId: state => state.lastCentreId,
    selectSessionEnding: state => state.ending,
  },
});

export const {signedIn, tokenRestored, touched} = staffSlice.actions;
export const {
  selectShift,
  selectIdleAt,
  selectLastCentreId,
  selectSessionEnding,
} = staffSlice.selectors;

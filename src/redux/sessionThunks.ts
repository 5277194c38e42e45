import type {Credentials} from '@al-corriente/contract';
import {api, sessionEnded, type SessionEnding} from '../service/api';
import {staffApi} from '../service/staffApi';
import type {StartListening, Thunk} from './rootReducer';
import {selectIdleAt, signedIn, tokenRestored, touched} from './staffSlice';

// A keychain that fails costs the clerk no more than signing in again, so it stops nothing.
const ignoreKeychainFault = (): null => null;

/** Rejects with a Failure. */
export function signIn(credentials: Credentials): Thunk {
  return async (dispatch, _getState, {device}) => {
    const session = await dispatch(
      staffApi.endpoints.signIn.initiate(credentials, {track: false}),
    ).unwrap();
    await device.tokenVault.write(session.token).catch(ignoreKeychainFault);
    dispatch(signedIn({...session, at: Date.now()}));
  };
}

/** Ends at once on the phone. A server that cannot be told lets the token lapse by itself. */
export function signOut(ending: SessionEnding): Thunk {
  return async (dispatch, getState) => {
    const {token} = getState().staff;
    if (token) {
      dispatch(sessionEnded(ending));
      dispatch(staffApi.endpoints.signOut.initiate(token, {track: false}));
    }
  };
}

function signOutIfIdle(): Thunk {
  return async (dispatch, getState) => {
    if (Date.now() >= selectIdleAt(getState())) {
      await dispatch(signOut('idle'));
    }
  };
}

/** A touch that comes too late ends the session instead of prolonging it. */
export function recordTouch(): Thunk {
  return async (dispatch, getState) => {
    await dispatch(signOutIfIdle());
    if (getState().staff.token) {
      dispatch(touched(Date.now()));
    }
  };
}

export function restoreSession(): Thunk {
  return async (dispatch, getState, {device}) => {
    if (getState().staff.lastActivityAt === null) {
      // The iOS keychain outlives an uninstall, so a token with no activity time is void.
      await device.tokenVault.clear().catch(ignoreKeychainFault);
      return;
    }
    const token = await device.tokenVault.read().catch(ignoreKeychainFault);
    dispatch(token ? tokenRestored(token) : sessionEnded('expired'));
    await dispatch(signOutIfIdle());
  };
}

/** The upload queue and open payments are left alone. */
export function forgetEndedSessions(startListening: StartListening): void {
  startListening({
    actionCreator: sessionEnded,
    async effect(_action, {dispatch, extra}) {
      dispatch(api.util.resetApiState());
      await extra.device.tokenVault.clear().catch(ignoreKeychainFault);
    },
  });
}

import type {Credentials, StaffSession} from '@al-corriente/contract';
import {hash, verify} from '@node-rs/argon2';
import type {Database} from '../database';
import {ApiError} from '../http/ApiError';
import type {Services} from '../services';
import {findEnabledAccount} from './accounts';
import {ALLOWED_ATTEMPTS, countAttempt, forgetAttempts} from './attempts';
import {deleteOutlivedTokens, issueToken} from './tokens';

async function openSession(
  db: Database,
  credentials: Credentials,
  now: Date,
): Promise<StaffSession | null> {
  const account = await findEnabledAccount(
    db,
    credentials.username,
    credentials.centreId,
  );
  if (!account) {
    // Takes as long as a real check, so that timing does not reveal which names exist.
    await hash(credentials.password);
    return null;
  }
  if (!(await verify(account.passwordHash, credentials.password))) {
    return null;
  }
  const token = await issueToken(db, account, now);
  const {id, username, name, centreId, roles, centreName} = account;
  return token
    ? {
        token,
        user: {id, username, name, centreId, roles},
        centre: {id: centreId, name: centreName},
      }
    : null;
}

export async function signIn(
  {db, clock}: Services,
  credentials: Credentials,
): Promise<StaffSession> {
  const now = clock.now();
  // Counted before the password is checked, so that guesses sent at once cannot outrun the lock.
  const {number, lockedUntil} = await countAttempt(
    db,
    credentials.username,
    now,
  );
  const session =
    number <= ALLOWED_ATTEMPTS ? await openSession(db, credentials, now) : null;
  if (!session) {
    throw lockedUntil
      ? new ApiError(
          'SIGN_IN_LOCKED',
          'Too many wrong attempts. Sign-in is locked for 15 minutes.',
          {lockedUntil},
        )
      : new ApiError(
          'INVALID_CREDENTIALS',
          'The username, password or centre is wrong.',
        );
  }
  await forgetAttempts(db, credentials.username);
  await deleteOutlivedTokens(db, now);
  return session;
}

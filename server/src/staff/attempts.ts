import {addMinutes} from '../clock';
import {onlyRow, type Queryable} from '../database';

export const ALLOWED_ATTEMPTS = 5;
const LOCK_MINUTES = 15;

interface Attempt {
  number: number;
  /** Set from the last allowed attempt onwards. */
  lockedUntil: string | null;
}

export async function countAttempt(
  db: Queryable,
  username: string,
  now: Date,
): Promise<Attempt> {
  await db.query(
    'DELETE FROM sign_in_attempts WHERE username = $1 AND locked_until <= $2',
    [username, now],
  );
  return onlyRow(
    await db.query<Attempt>(
      `INSERT INTO sign_in_attempts AS earlier (username, attempts) VALUES ($1, 1)
       ON CONFLICT (username) DO UPDATE
       SET attempts = earlier.attempts + 1,
         locked_until = CASE WHEN earlier.attempts + 1 = $2 THEN $3 ELSE earlier.locked_until END
       RETURNING attempts AS number, locked_until AS "lockedUntil"`,
      [username, ALLOWED_ATTEMPTS, addMinutes(now, LOCK_MINUTES)],
    ),
  );
}

export async function forgetAttempts(
  db: Queryable,
  username: string,
): Promise<void> {
  await db.query('DELETE FROM sign_in_attempts WHERE username = $1', [
    username,
  ]);
}

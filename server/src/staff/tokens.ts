import {createHash, randomBytes} from 'node:crypto';
import type {StaffUser} from '@al-corriente/contract';
import {addMinutes} from '../clock';
import {prepared, type Queryable} from '../database';
import {USER_COLUMNS, type Account} from './accounts';

const IDLE_MINUTES = 30;
const LIFETIME_MINUTES = 12 * 60;

/** A signed-in member of staff. */
export interface Clerk extends StaffUser {
  tokenHash: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Null if the account was disabled or given a new password while its old one was being checked. */
export async function issueToken(
  db: Queryable,
  account: Account,
  now: Date,
): Promise<string | null> {
  const token = randomBytes(32).toString('base64url');
  const {rowCount} = await db.query(
    `INSERT INTO staff_tokens (token_hash, staff_id, created_at, last_used_at)
     SELECT $1, id, $4, $4 FROM staff WHERE id = $2 AND password_hash = $3 AND NOT disabled FOR SHARE`,
    [hashToken(token), account.id, account.passwordHash, now],
  );
  return rowCount === 1 ? token : null;
}

/** Finds the holder of a live token, and counts this as a use of it. */
export async function redeemToken(
  db: Queryable,
  token: string,
  now: Date,
): Promise<Clerk | null> {
  const {rows} = await db.query<Clerk>(
    prepared(
      `UPDATE staff_tokens SET last_used_at = $2
     FROM staff
     WHERE token_hash = $1 AND staff.id = staff_id AND last_used_at > $3 AND created_at > $4
     RETURNING ${USER_COLUMNS}, token_hash AS "tokenHash"`,
      [
        hashToken(token),
        now,
        addMinutes(now, -IDLE_MINUTES),
        addMinutes(now, -LIFETIME_MINUTES),
      ],
    ),
  );
  return rows[0] ?? null;
}

export async function endToken(
  db: Queryable,
  {tokenHash}: Clerk,
): Promise<void> {
  await db.query('DELETE FROM staff_tokens WHERE token_hash = $1', [tokenHash]);
}

export async function endTokensOf(
  db: Queryable,
  staffId: string,
): Promise<void> {
  await db.query('DELETE FROM staff_tokens WHERE staff_id = $1', [staffId]);
}

export async function deleteOutlivedTokens(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.query('DELETE FROM staff_tokens WHERE created_at <= $1', [
    addMinutes(now, -LIFETIME_MINUTES),
  ]);
}

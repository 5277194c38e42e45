import {
  centreSchema,
  credentialsSchema,
  staffUserSchema,
  type Centre,
} from '@al-corriente/contract';
import {hash} from '@node-rs/argon2';
import type {z} from 'zod';
import {inTransaction, type Database, type Queryable} from '../database';
import {forgetAttempts} from '../staff/attempts';
import {endTokensOf} from '../staff/tokens';

const newStaffSchema = staffUserSchema
  .pick({username: true, name: true, centreId: true})
  .extend({
    password: credentialsSchema.shape.password.min(
      12,
      'must have 12 characters or more',
    ),
  });
export type NewStaff = z.infer<typeof newStaffSchema>;

function checked<Value>(schema: z.ZodType<Value>, value: Value): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}

export async function addCentre(db: Database, centre: Centre): Promise<void> {
  const {id, name} = checked(centreSchema, centre);
  const {rowCount} = await db.query(
    'INSERT INTO centres (id, name) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [id, name],
  );
  if (rowCount === 0) {
    throw new Error(`There is already a centre "${id}".`);
  }
}

export async function addStaff(db: Database, staff: NewStaff): Promise<void> {
  const {username, name, centreId, password} = checked(newStaffSchema, staff);
  const centre = await db.query('SELECT FROM centres WHERE id = $1', [
    centreId,
  ]);
  if (centre.rowCount === 0) {
    throw new Error(
      `There is no centre "${centreId}". Add it first with "centre add".`,
    );
  }
  const added = await db.query(
    'INSERT INTO staff (username, name, centre_id, password_hash) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
    [username, name, centreId, await hash(password)],
  );
  if (added.rowCount === 0) {
    throw new Error(`There is already an account "${username}".`);
  }
}

interface StaffAccount {
  id: string;
  username: string;
  disabled: boolean;
}

async function requireStaff(
  db: Queryable,
  typedName: string,
): Promise<StaffAccount> {
  const {username} = checked(newStaffSchema.pick({username: true}), {
    username: typedName,
  });
  const {rows} = await db.query<StaffAccount>(
    'SELECT id, username, disabled FROM staff WHERE username = $1',
    [username],
  );
  if (!rows[0]) {
    throw new Error(`There is no account "${username}".`);
  }
  return rows[0];
}

/** Also signs the account out everywhere and lifts its lock. */
export async function changePassword(
  db: Database,
  typedName: string,
  typedPassword: string,
): Promise<void> {
  const {id, username, disabled} = await requireStaff(db, typedName);
  if (disabled) {
    throw new Error(
      `The account "${username}" is disabled. Add a new one with "staff add".`,
    );
  }
  const {password} = checked(newStaffSchema.pick({password: true}), {
    password: typedPassword,
  });
  const passwordHash = await hash(password);
  await inTransaction(db, async tx => {
    await tx.query('UPDATE staff SET password_hash = $2 WHERE id = $1', [
      id,
      passwordHash,
    ]);
    await endTokensOf(tx, id);
    await forgetAttempts(tx, username);
  });
}

export async function disableStaff(
  db: Database,
  typedName: string,
): Promise<void> {
  const {id} = await requireStaff(db, typedName);
  await inTransaction(db, async tx => {
    await tx.query('UPDATE staff SET disabled = true WHERE id = $1', [id]);
    await endTokensOf(tx, id);
  });
}

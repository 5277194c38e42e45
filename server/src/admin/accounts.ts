import {
  centreSchema,
  credentialsSchema,
  staffUserSchema,
  type Centre,
} from '@al-corriente/contract';
import {hash} from '@node-rs/argon2';
import type {z} from 'zod';
import type {Database} from '../database';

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

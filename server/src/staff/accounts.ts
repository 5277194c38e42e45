import type {Centre, StaffUser} from '@al-corriente/contract';
import type {Queryable} from '../database';

export interface Account extends StaffUser {
  centreName: string;
  passwordHash: string;
}

export const USER_COLUMNS =
  'staff.id, username, staff.name, centre_id AS "centreId", roles';

export async function findEnabledAccount(
  db: Queryable,
  username: string,
  centreId: string,
): Promise<Account | undefined> {
  const {rows} = await db.query<Account>(
    `SELECT ${USER_COLUMNS}, centres.name AS "centreName", password_hash AS "passwordHash"
     FROM staff JOIN centres ON centres.id = centre_id
     WHERE username = $1 AND centre_id = $2 AND NOT disabled`,
    [username, centreId],
  );
  return rows[0];
}

export async function listCentres(db: Queryable): Promise<Centre[]> {
  const {rows} = await db.query<Centre>(
    'SELECT id, name FROM centres ORDER BY name',
  );
  return rows;
}

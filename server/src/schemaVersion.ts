import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {onlyRow, type Database} from './database';

export const MIGRATIONS_FOLDER = path.join(__dirname, '../migrations');
export const MIGRATIONS_TABLE = 'pgmigrations';

async function appliedMigrations(db: Database): Promise<string[]> {
  const {exists} = onlyRow(
    await db.query<{exists: boolean}>(
      'SELECT to_regclass($1) IS NOT NULL AS exists',
      [MIGRATIONS_TABLE],
    ),
  );
  if (!exists) {
    return [];
  }
  const {rows} = await db.query<{name: string}>(
    `SELECT name FROM ${MIGRATIONS_TABLE}`,
  );
  return rows.map(row => row.name);
}

export async function requireMigrated(db: Database): Promise<void> {
  const applied = await appliedMigrations(db);
  const files = await readdir(MIGRATIONS_FOLDER);
  const known = files
    .filter(file => file.endsWith('.sql'))
    .map(file => path.parse(file).name);
  if (known.some(name => !applied.includes(name))) {
    throw new Error(
      'The database is not up to date. Run the "migrate" command of the operator\'s tool first.',
    );
  }
}

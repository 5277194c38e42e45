import {runner} from 'node-pg-migrate';
import {MIGRATIONS_FOLDER, MIGRATIONS_TABLE} from '../schemaVersion';

/** Answers with the names of the migrations that it applied. */
export async function migrate(databaseUrl: string): Promise<string[]> {
  const applied = await runner({
    databaseUrl,
    dir: MIGRATIONS_FOLDER,
    migrationsTable: MIGRATIONS_TABLE,
    direction: 'up',
    log: () => {},
  });
  return applied.map(migration => migration.name);
}

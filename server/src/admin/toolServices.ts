import type {z} from 'zod';
import {createClock} from '../clock';
import {openDatabase, type Database} from '../database';
import {requireMigrated} from '../schemaVersion';
import type {Services} from '../services';
import {loadEnvironment, readSettings, toolSettingsSchema} from '../settings';

export type ToolServices = Pick<Services, 'db' | 'clock'>;
type ToolSettings = z.infer<typeof toolSettingsSchema>;

async function requireReachable(db: Database): Promise<void> {
  await db.query('SELECT').catch((error: NodeJS.ErrnoException) => {
    // A host with several addresses, such as localhost, fails with a code and no message.
    throw new Error(
      `The database in DATABASE_URL cannot be reached (${error.message || error.code}).`,
    );
  });
}

export async function withDatabase(
  work: (db: Database, settings: ToolSettings) => Promise<void>,
): Promise<void> {
  const settings = readSettings(toolSettingsSchema, loadEnvironment());
  const db = openDatabase(settings.DATABASE_URL);
  try {
    await requireReachable(db);
    await work(db, settings);
  } finally {
    await db.end();
  }
}

export function withToolServices(
  work: (services: ToolServices) => Promise<void>,
): Promise<void> {
  return withDatabase(async (db, settings) => {
    await requireMigrated(db);
    await work({db, clock: createClock(settings.TIME_ZONE)});
  });
}

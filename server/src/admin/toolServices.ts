import type {z} from 'zod';
import {createClock} from '../clock';
import {openDatabase, requireReachable, type Database} from '../database';
import {requireMigrated} from '../schemaVersion';
import type {Services} from '../services';
import {loadEnvironment, readSettings, toolSettingsSchema} from '../settings';

export type ToolServices = Pick<Services, 'db' | 'clock'>;
type ToolSettings = z.infer<typeof toolSettingsSchema>;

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

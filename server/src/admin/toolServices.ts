import {createClock} from '../clock';
import {openDatabase} from '../database';
import {requireMigrated} from '../schemaVersion';
import type {Services} from '../services';
import {loadEnvironment, readSettings, toolSettingsSchema} from '../settings';

export type ToolServices = Pick<Services, 'db' | 'clock'>;

export async function withToolServices(
  work: (services: ToolServices) => Promise<void>,
): Promise<void> {
  const settings = readSettings(toolSettingsSchema, loadEnvironment());
  const db = openDatabase(settings.DATABASE_URL);
  try {
    await requireMigrated(db);
    await work({db, clock: createClock(settings.TIME_ZONE)});
  } finally {
    await db.end();
  }
}

import {destination} from 'pino';
import {createClock} from './clock';
import {openDatabase} from './database';
import {buildApi} from './http/buildApi';
import {createLog} from './log';
import {createHttpCardProcessor} from './payments/httpCardProcessor';
import {startSweeping} from './payments/sweep';
import {requireMigrated} from './schemaVersion';
import type {Services} from './services';
import {loadEnvironment, readSettings, serverSettingsSchema} from './settings';

async function main(): Promise<void> {
  const settings = readSettings(serverSettingsSchema, loadEnvironment());
  const services: Services = {
    settings,
    db: openDatabase(settings.DATABASE_URL),
    processor: createHttpCardProcessor(
      settings.CARD_PROCESSOR_URL,
      settings.CARD_PROCESSOR_KEY,
    ),
    clock: createClock(settings.TIME_ZONE),
    log: createLog(
      destination({sync: false, minLength: 8192, periodicFlush: 1000}),
    ),
  };
  await requireMigrated(services.db);

  const api = await buildApi(services);
  await api.listen({host: settings.HOST, port: settings.PORT});
  const stopSweeping = startSweeping(services);

  async function shutDown(): Promise<void> {
    await Promise.all([api.close(), stopSweeping()]);
    await services.db.end();
  }
  process.once('SIGTERM', shutDown);
  process.once('SIGINT', shutDown);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

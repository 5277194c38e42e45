import {destination} from 'pino';
import {requireReachable} from './database';
import {buildApi} from './http/buildApi';
import {drain} from './http/drain';
import {createLog} from './log';
import {startSweeping} from './payments/sweep';
import {requireMigrated} from './schemaVersion';
import {openServices} from './services';
import {loadEnvironment, readSettings, serverSettingsSchema} from './settings';

// As long as a phone waits for a reply.
const SHUTDOWN_GRACE_MS = 20_000;

async function main(): Promise<void> {
  const settings = readSettings(serverSettingsSchema, loadEnvironment());
  const log = createLog(
    destination({sync: false, minLength: 8192, periodicFlush: 1000}),
  );
  const services = openServices(settings, log);
  await requireReachable(services.db);
  await requireMigrated(services.db);

  const api = await buildApi(services);
  await api.listen({host: settings.HOST, port: settings.PORT});
  const stopSweeping = startSweeping(services);

  // The pool stays open, for a capture whose phone has hung up. The process ends when its work does.
  async function shutDown(): Promise<void> {
    await Promise.all([drain(api, SHUTDOWN_GRACE_MS), stopSweeping()]);
  }
  process.once('SIGTERM', shutDown);
  process.once('SIGINT', shutDown);
  // Left to itself, pino flushes at exit, where a closed pipe makes it retry for ever.
  process.once('beforeExit', () => log.flush());
  // Whoever started the server is waiting to read its address.
  log.flush();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

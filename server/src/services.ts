import {createClock, type Clock} from './clock';
import {openDatabase, type Database} from './database';
import type {Log} from './log';
import type {CardProcessor} from './payments/cardProcessor';
import {createHttpCardProcessor} from './payments/httpCardProcessor';
import type {Settings} from './settings';

/** Everything that an entry point hands to the server. */
export interface Services {
  settings: Settings;
  db: Database;
  processor: CardProcessor;
  clock: Clock;
  log: Log;
}

export function openServices(
  settings: Settings,
  log: Log,
  now?: () => Date,
): Services {
  return {
    settings,
    db: openDatabase(settings.DATABASE_URL, {
      // A server that loses power says no goodbye, and would keep its debt locked against the others.
      idle_in_transaction_session_timeout: 5000,
      allowExitOnIdle: true,
    }),
    processor: createHttpCardProcessor(
      settings.CARD_PROCESSOR_URL,
      settings.CARD_PROCESSOR_KEY,
    ),
    clock: createClock(settings.TIME_ZONE, now),
    log,
  };
}

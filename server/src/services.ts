import type {Clock} from './clock';
import type {Database} from './database';
import type {Log} from './log';
import type {CardProcessor} from './payments/cardProcessor';
import type {Settings} from './settings';

/** Everything that an entry point hands to the server. */
export interface Services {
  settings: Settings;
  db: Database;
  processor: CardProcessor;
  clock: Clock;
  log: Log;
}

import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { Mailer } from './mailer';
import type { Settings } from './settings';
import type { ChangeFeed } from './sync/change-feed';

/** All that the routes use of the world outside. */
export interface Services {
  settings: Settings;
  database: Database;
  changes: ChangeFeed;
  mailer: Mailer;
  logger: Logger;
  now: () => Date;
}

import type { Express } from 'express';
import type { Logger } from 'pino';
import type { Services } from './services';
import type { Settings } from './settings';
import { createApp } from './app';
import { Database } from './database/database';
import { migrate } from './database/migrate';
import { listen } from './http/listen';
import { createMailer } from './mailer';
import { startPurging } from './purge/purge';
import { ChangeFeed } from './sync/change-feed';

export interface ServerOptions {
  settings: Settings;
  logger: Logger;
  now?: () => Date;
  buildApp?: (services: Services) => Express;
}

export interface RunningServer {
  url: string;
  services: Services;
  /** Answers the long polls, finishes the requests under way, then lets go of the database. */
  stop: () => Promise<void>;
}

/** Migrates the database, then serves the API. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { settings, logger, now = () => new Date(), buildApp = createApp } = options;
  await migrate(settings.DATABASE_URL, logger);

  const database = new Database(settings.DATABASE_URL, logger);
  const changes = new ChangeFeed(settings.DATABASE_URL, logger);
  const services = { settings, database, changes, mailer: createMailer(settings), logger, now };

  const listener = await listen(buildApp(services), settings.HOST, settings.PORT);
  changes.start();
  const stopPurging = startPurging(services);

  return {
    url: listener.url,
    services,
    async stop() {
      await Promise.all([listener.close(), changes.stop(), stopPurging()]);
      await database.close();
    },
  };
}

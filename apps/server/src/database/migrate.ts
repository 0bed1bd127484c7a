import type { Logger } from 'pino';
import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { withConnection } from './connection';

const MIGRATIONS_FOLDER = join(import.meta.dirname, '../../migrations');

/** Brings the database up to date. Processes that start together take turns. */
export async function migrate(databaseUrl: string, logger: Logger): Promise<void> {
  await withConnection(databaseUrl, client => runner({
    dbClient: client,
    dir: MIGRATIONS_FOLDER,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  }));
}

import type { Logger } from 'pino';
import { join } from 'node:path';
import { Failure } from '@shellhaul/model/failure';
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
  }).catch((cause: Error) => {
    // The library's message goes on with a stack trace.
    const [reason] = cause.message.split('\n');
    const message = `Cannot bring the database up to date: ${reason}.`;
    throw new Failure('migration-failed', message, { cause });
  }));
}

import type { Database } from '../database/database';
import type { Services } from '../services';
import { purgeExpiredRows, purgeLapsedAccounts, purgeLapsedTeams, revokeIdleBrowsers } from './sql';

const PURGE_EVERY_MS = 60 * 60 * 1000;

/** Deletes all that has outlived its time. Several processes may run it at once. */
export async function purge(database: Database, now: Date): Promise<void> {
  await purgeLapsedAccounts(database, now);
  await purgeLapsedTeams(database, now);
  await purgeExpiredRows(database, now);
  await revokeIdleBrowsers(database, now);
}

/** Purges now and each hour. The returned function stops that, and waits for a purge under way. */
export function startPurging({ database, logger, now }: Services): () => Promise<void> {
  const attempt = (): Promise<void> => purge(database, now()).catch((error: unknown) => {
    logger.error({ err: error }, 'The purge failed, and will be tried again in an hour');
  });
  let latest = attempt();
  const timer = setInterval(() => {
    latest = latest.then(attempt);
  }, PURGE_EVERY_MS);

  return () => {
    clearInterval(timer);
    return latest;
  };
}

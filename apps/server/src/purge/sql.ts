import type { Database, Queries } from '../database/database';
import { CLOUD_RETENTION_DAYS, DAY_MS } from '@shellhaul/model/access';
import { lockUser } from '../accounts/sql';

/** A device that stays away for longer gets a reset, which costs it one full sync. */
const MARK_RETENTION_DAYS = 180;

/** The accounts whose services ended before $1 and that still have something to purge. */
const LAPSED_ACCOUNTS = `
  SELECT id, personal_workspace_id AS "workspaceId"
  FROM accounts
  WHERE greatest(services_end_at, lent_seat_until) < $1 AND (
    EXISTS (SELECT FROM records WHERE workspace_id = personal_workspace_id)
    OR EXISTS (SELECT FROM backups WHERE user_id = accounts.id)
  )
`;

interface LapsedAccount {
  id: string;
  workspaceId: string;
}

function daysBefore(now: Date, days: number): Date {
  return new Date(now.getTime() - days * DAY_MS);
}

async function purgeAccount(queries: Queries, { id, workspaceId }: LapsedAccount): Promise<void> {
  // No cursor knows the new mark, so after a renewal each device offers its library again.
  await queries.query(`
    UPDATE workspaces SET version = 0, mark = gen_random_uuid() WHERE id = $1
  `, [workspaceId]);
  await queries.query('DELETE FROM earlier_marks WHERE workspace_id = $1', [workspaceId]);
  await queries.query('DELETE FROM records WHERE workspace_id = $1', [workspaceId]);
  await queries.query('DELETE FROM backups WHERE user_id = $1', [id]);
}

/** Deletes the records and backups of those whose retention is over. Their accounts stay. */
export async function purgeLapsedAccounts(database: Database, now: Date): Promise<void> {
  const cutoff = daysBefore(now, CLOUD_RETENTION_DAYS);
  for (const account of await database.query<LapsedAccount>(LAPSED_ACCOUNTS, [cutoff])) {
    await database.transaction(async (queries) => {
      // A renewal takes the same lock, so one that came after the list was read is seen here.
      await lockUser(queries, account.id);
      const lapsed = await queries.query(`${LAPSED_ACCOUNTS} AND id = $2`, [cutoff, account.id]);
      if (lapsed.length > 0) {
        await purgeAccount(queries, account);
      }
    });
  }
}

export async function purgeExpiredRows(queries: Queries, now: Date): Promise<void> {
  const markCutoff = daysBefore(now, MARK_RETENTION_DAYS);
  await queries.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [now]);
  await queries.query('DELETE FROM pairing_codes WHERE expires_at < $1', [now]);
  await queries.query('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
  await queries.query('DELETE FROM earlier_marks WHERE replaced_at < $1', [markCutoff]);
}

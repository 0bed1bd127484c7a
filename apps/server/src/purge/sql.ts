import type { Database, Queries } from '../database/database';
import { CLOUD_RETENTION_DAYS, DAY_MS } from '@shellhaul/model/access';
import { lockUser } from '../accounts/sql';
import { BROWSER_LIFETIME_DAYS } from '../devices/browser-cookie';
import { resetCursors } from '../sync/sql';

/** A device that stays away for longer gets a reset, which costs it one full sync. */
const MARK_RETENTION_DAYS = 180;
/** Each push leaves a mark, which the quota does not count. */
const MARKS_KEPT_FOR_A_WORKSPACE = 10_000;

/**
 * The accounts that still have something to purge, and whose services ended before $1, as did
 * those of the owners of their teams.
 */
const LAPSED_ACCOUNTS = `
  SELECT id, personal_workspace_id AS "workspaceId"
  FROM accounts
  WHERE $1 > (
    SELECT max(payer.services_end_at)
    FROM memberships
    JOIN workspaces ON workspaces.id = workspace_id
    JOIN entitlements payer ON payer.user_id = owner_id
    WHERE memberships.user_id = accounts.id
  ) AND (
    EXISTS (SELECT FROM records WHERE workspace_id = personal_workspace_id)
    OR EXISTS (SELECT FROM backups WHERE user_id = accounts.id)
  )
`;

/** The teams that still have activity, and whose members' services all ended before $1. */
const LAPSED_TEAMS = `
  SELECT id FROM workspaces
  WHERE kind = 'pro' AND EXISTS (SELECT FROM audit_events WHERE workspace_id = workspaces.id)
    AND $1 > (
      SELECT max(services_end_at) FROM memberships JOIN entitlements USING (user_id)
      WHERE workspace_id = workspaces.id
    )
`;

interface LapsedAccount {
  id: string;
  workspaceId: string;
}

function daysBefore(now: Date, days: number): Date {
  return new Date(now.getTime() - days * DAY_MS);
}

/** After a renewal, each device offers its copy again. */
async function purgeRecords(queries: Queries, workspaceId: string): Promise<void> {
  await resetCursors(queries, workspaceId);
  await queries.query('DELETE FROM records WHERE workspace_id = $1', [workspaceId]);
  await queries.query('UPDATE workspaces SET stored_bytes = 0 WHERE id = $1', [workspaceId]);
}

async function purgeAccount(queries: Queries, { id, workspaceId }: LapsedAccount): Promise<void> {
  await purgeRecords(queries, workspaceId);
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

/** Deletes the records and activity of teams that nobody has paid for. Their members stay. */
export function purgeLapsedTeams(database: Database, now: Date): Promise<void> {
  return database.transaction(async (queries) => {
    const teams = await queries.query<{ id: string }>(`
      ${LAPSED_TEAMS} ORDER BY id FOR NO KEY UPDATE
    `, [daysBefore(now, CLOUD_RETENTION_DAYS)]);
    for (const { id } of teams) {
      await purgeRecords(queries, id);
      await queries.query('DELETE FROM audit_events WHERE workspace_id = $1', [id]);
    }
  });
}

/** Their cookies have expired, but a copy of one would go on working. */
export async function revokeIdleBrowsers(queries: Queries, now: Date): Promise<void> {
  await queries.query(`
    UPDATE devices SET revoked_at = $1
    WHERE kind = 'browser' AND revoked_at IS NULL AND last_seen_at < $2
  `, [now, daysBefore(now, BROWSER_LIFETIME_DAYS)]);
}

export async function purgeExpiredRows(queries: Queries, now: Date): Promise<void> {
  const markCutoff = daysBefore(now, MARK_RETENTION_DAYS);
  await queries.query('DELETE FROM sign_in_codes WHERE expires_at < $1', [now]);
  await queries.query('DELETE FROM pairing_codes WHERE expires_at < $1', [now]);
  await queries.query('DELETE FROM invitations WHERE expires_at <= $1', [now]);
  await queries.query('DELETE FROM receipts WHERE expires_at <= $1', [now]);
  await queries.query('DELETE FROM backup_parts WHERE expires_at <= $1', [now]);
  await queries.query('DELETE FROM rate_limits WHERE expire < $1', [now.getTime()]);
  await queries.query('DELETE FROM earlier_marks WHERE replaced_at < $1', [markCutoff]);
  await queries.query(`
    DELETE FROM earlier_marks USING (
      SELECT workspace_id, mark,
        row_number() OVER (PARTITION BY workspace_id ORDER BY replaced_at DESC) AS place
      FROM earlier_marks
    ) AS ranked
    WHERE (earlier_marks.workspace_id, earlier_marks.mark) = (ranked.workspace_id, ranked.mark)
      AND place > $1
  `, [MARKS_KEPT_FOR_A_WORKSPACE]);
}

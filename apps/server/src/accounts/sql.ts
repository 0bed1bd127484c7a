import type { Entitlement } from '@shellhaul/model/access';
import type { Database, Queries } from '../database/database';
import { trialEnd } from '@shellhaul/model/access';
import { signedOut } from '@shellhaul/model/api/errors';
import { announceToUser } from '../sync/change-feed';

/**
 * Finds or makes the user with this address, and holds their row's lock for the rest of the
 * transaction. Resolves to their id.
 */
export async function ensureUser(queries: Queries, email: string, now: Date): Promise<string> {
  await queries.query(`
    WITH created AS (
      INSERT INTO users (email, display_name, created_at, trial_ends_at)
      VALUES ($1, split_part($1, '@', 1), $2, $3)
      ON CONFLICT (email) DO NOTHING
      RETURNING id
    ), entitlement AS (
      INSERT INTO entitlements (user_id) SELECT id FROM created
    ), workspace AS (
      INSERT INTO workspaces (name, kind, owner_id) SELECT 'Personal', 'personal', id FROM created
      RETURNING id, owner_id
    )
    INSERT INTO memberships (workspace_id, user_id, role, joined_at)
    SELECT id, owner_id, 'owner', $2 FROM workspace
  `, [email, now, trialEnd(now.getTime())]);

  const [user] = await queries.query<{ id: string }>(`
    SELECT id FROM users WHERE email = $1 FOR NO KEY UPDATE
  `, [email]);
  return user!.id;
}

/** Makes changes to one user's things take turns. Resolves to whether the user still exists. */
export async function lockUser(queries: Queries, userId: string): Promise<boolean> {
  const rows = await queries.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  return rows.length > 0;
}

/** As `lockUser`, for a request that must not outlive the deletion of its account. */
export async function lockLiveUser(queries: Queries, userId: string): Promise<void> {
  if (!await lockUser(queries, userId)) {
    throw signedOut();
  }
}

/** Sets the parts of an entitlement that `changes` names, making the account if there is none. */
export function grant(
  database: Database,
  email: string,
  changes: Partial<Entitlement>,
  now: Date,
): Promise<Entitlement> {
  return database.transaction(async (queries) => {
    const userId = await ensureUser(queries, email, now);
    if (changes.subscriptionActiveUntil !== undefined) {
      await queries.query(`
        UPDATE entitlements
        SET subscription_active_until = $2,
          services_end_at = greatest($2, least(services_end_at, $3))
        WHERE user_id = $1
      `, [userId, changes.subscriptionActiveUntil, now]);
    }
    const [entitlement] = await queries.query<Entitlement>(`
      UPDATE entitlements
      SET core = coalesce($2, core), seats = coalesce($3, seats), source = coalesce($4, source)
      WHERE user_id = $1
      RETURNING core, subscription_active_until AS "subscriptionActiveUntil", seats, source
    `, [userId, changes.core, changes.seats, changes.source]);
    await announceToUser(queries, userId);
    return entitlement!;
  });
}

import type { Actor } from '../activity/sql';
import type { Queries } from '../database/database';
import { announceToUser } from '../sync/change-feed';
import { leaveAllTeams } from '../teams/leave-all';
import { lockUser } from './sql';

/** Removes the user, and with them their devices, records and backups. Run it in a transaction. */
export async function deleteAccount(queries: Queries, user: Actor, now: Date): Promise<void> {
  await queries.query('DELETE FROM sign_in_codes WHERE email = $1', [user.email]);
  await lockUser(queries, user.userId);
  await leaveAllTeams(queries, user, now);
  await queries.query('DELETE FROM users WHERE id = $1', [user.userId]);
  await announceToUser(queries, user.userId);
}

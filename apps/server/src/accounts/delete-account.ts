import type { Actor } from '../activity/sql';
import type { Database } from '../database/database';
import { announceToUser } from '../sync/change-feed';
import { leaveAllTeams } from '../teams/leave-all';
import { lockUser } from './sql';

/** Removes the user at once, and with them their devices, records and backups. */
export function deleteAccount(database: Database, user: Actor, now: Date): Promise<void> {
  return database.transaction(async (queries) => {
    await queries.query('DELETE FROM sign_in_codes WHERE email = $1', [user.email]);
    await lockUser(queries, user.userId);
    await leaveAllTeams(queries, user, now);
    await queries.query('DELETE FROM users WHERE id = $1', [user.userId]);
    await announceToUser(queries, user.userId);
  });
}

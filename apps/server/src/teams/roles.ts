import type { Role } from '@shellhaul/model/roles';
import type { Queries } from '../database/database';
import { notFound, refusal } from '@shellhaul/model/api/errors';
import { isManager } from '@shellhaul/model/roles';

/** Refuses a user who holds neither `least` nor a higher role. To an outsider, there is no team. */
export async function requireRole(
  queries: Queries,
  teamId: string,
  userId: string,
  least: Role,
): Promise<void> {
  const [membership] = await queries.query<{ role: Role }>(`
    SELECT role FROM memberships
    JOIN workspaces ON workspaces.id = workspace_id AND kind = 'pro'
    WHERE workspace_id = $1 AND user_id = $2
  `, [teamId, userId]);
  if (!membership) {
    throw notFound('team');
  }
  if (least === 'owner' && membership.role !== 'owner') {
    throw refusal('forbidden', 'Only the team’s owner may do this.');
  }
  if (least === 'admin' && !isManager(membership.role)) {
    throw refusal('forbidden', 'Only the team’s owner and admins may do this.');
  }
}

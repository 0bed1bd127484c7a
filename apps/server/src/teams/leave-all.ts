import type { WorkspaceHead } from '@shellhaul/model/api/cursor';
import type { PublishedKey } from '@shellhaul/model/records';
import type { Actor, TeamChange } from '../activity/sql';
import type { Queries } from '../database/database';
import { eraseFromActivity, logEvent } from '../activity/sql';
import { announceToMembers } from '../sync/change-feed';
import { appendRecords } from '../sync/sql';
import { decline } from './invitations';
import { listMembers, makeOwner } from './members';

type Head = Pick<WorkspaceHead, 'id' | 'version' | 'mark'>;

/** Takes an account that is being deleted out of every team that it is in, was in or may join. */
export async function leaveAllTeams(queries: Queries, actor: Actor, now: Date): Promise<void> {
  // The personal workspace is locked with them, in the order that a push uses.
  const heads = await queries.query<Head & Pick<WorkspaceHead, 'kind'>>(`
    SELECT id, kind, version, mark FROM workspaces
    WHERE id IN (
      SELECT workspace_id FROM memberships WHERE user_id = $1
      UNION SELECT workspace_id FROM audit_events WHERE actor_id = $1 AND action = 'key.added'
      UNION SELECT workspace_id FROM invitations WHERE email = $2
    )
    ORDER BY id
    FOR NO KEY UPDATE
  `, [actor.userId, actor.email]);

  for (const head of heads.filter(({ kind }) => kind === 'pro')) {
    const change = { queries, teamId: head.id, actor, now };
    await deleteKeys(change, head);
    await declineIfInvited(change);
    await giveUpPlace(change);
  }
  await eraseFromActivity(queries, actor);
}

async function deleteKeys({ queries, actor, now }: TeamChange, head: Head): Promise<void> {
  const keys = await queries.query<{ key: PublishedKey }>(`
    SELECT body::json AS key FROM records
    WHERE workspace_id = $1 AND body::json #>> '{data,userId}' = $2
  `, [head.id, actor.userId]);
  const writes = keys.map(({ key: { type, id, workspaceId, updatedAt: previous } }) => {
    const updatedAt = new Date(Math.max(now.getTime(), Date.parse(previous) + 1)).toISOString();
    return { record: { type, id, workspaceId, updatedAt, deletedAt: updatedAt }, losers: [] };
  });
  await appendRecords(queries, head, writes, now);
  await announceToMembers(queries, head.id);
}

async function declineIfInvited(change: TeamChange): Promise<void> {
  const deleted = await change.queries.query(`
    DELETE FROM invitations WHERE workspace_id = $1 AND email = $2 RETURNING id
  `, [change.teamId, change.actor.email]);
  if (deleted.length > 0) {
    await decline(change);
  }
}

/** An owner's team passes to the next in rank. With nobody else in it, it goes with the account. */
async function giveUpPlace(change: TeamChange): Promise<void> {
  const members = await listMembers(change.queries, change.teamId);
  const leaver = members.find(member => member.userId === change.actor.userId);
  const heir = members.find(member => member !== leaver);
  if (leaver?.role === 'owner' && heir) {
    await makeOwner(change, heir);
  }
  if (leaver) {
    await logEvent(change, 'member.left', leaver.email);
  }
}

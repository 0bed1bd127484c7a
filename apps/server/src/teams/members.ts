import type { Member } from '@shellhaul/model/api/teams';
import type { Role } from '@shellhaul/model/roles';
import type { TeamChange } from '../activity/sql';
import type { Queries } from '../database/database';
import { notFound, refusal } from '@shellhaul/model/api/errors';
import { countOf } from '@shellhaul/model/wording';
import { logEvent } from '../activity/sql';
import { readTeam, resyncMembers } from './teams';

/** The owner, the admins, then the rest, each by how long they have been in the team. */
export function listMembers(queries: Queries, teamId: string): Promise<Member[]> {
  return queries.query<Member>(`
    SELECT user_id AS "userId", email, role, joined_at AS "joinedAt"
    FROM memberships JOIN users ON users.id = user_id
    WHERE workspace_id = $1
    ORDER BY role <> 'owner', role <> 'admin', joined_at, user_id
  `, [teamId]);
}

/** The owner keeps their place until they hand it over, so that a team always has one. */
async function findNonOwner({ queries, teamId }: TeamChange, userId: string): Promise<Member> {
  const members = await listMembers(queries, teamId);
  const member = members.find(each => each.userId === userId);
  if (!member) {
    throw notFound('member');
  }
  if (member.role === 'owner') {
    throw refusal('forbidden', 'A team needs its owner, who must first hand it to another member.');
  }
  return member;
}

export async function changeRole(change: TeamChange, userId: string, role: Role): Promise<void> {
  const member = await findNonOwner(change, userId);
  if (role === 'owner') {
    await makeOwner(change, member);
    const { seats, seatsUsed } = await readTeam(change);
    if (seats < seatsUsed) {
      const need = `a plan with ${countOf(seatsUsed, 'seat')} that serves no other team`;
      throw refusal('no-seat', `To own this team, ${member.email} needs ${need}.`);
    }
  } else if (role !== member.role) {
    await setRole(change, member, role);
  }
}

/** The owner until now becomes an admin. */
export async function makeOwner(change: TeamChange, heir: Member): Promise<void> {
  const { queries, teamId } = change;
  const members = await listMembers(queries, teamId);
  await startRetention(change, members);
  await queries.query('UPDATE workspaces SET owner_id = $2, owned_since = DEFAULT WHERE id = $1', [
    teamId,
    heir.userId,
  ]);
  await queries.query(`
    UPDATE memberships SET role = 'admin' WHERE workspace_id = $1 AND role = 'owner'
  `, [teamId]);
  await setRole(change, heir, 'owner');
}

async function setRole(change: TeamChange, member: Member, role: Role): Promise<void> {
  await change.queries.query(`
    UPDATE memberships SET role = $3 WHERE workspace_id = $1 AND user_id = $2
  `, [change.teamId, member.userId, role]);
  await logEvent(change, `member.made-${role}`, member.email);
  await resyncMembers(change);
}

/** Their published keys stay, so that an admin can see which hosts to take them off. */
export async function removeMember(change: TeamChange, userId: string): Promise<void> {
  const { queries, teamId, actor } = change;
  const member = await findNonOwner(change, userId);
  await startRetention(change, [member]);
  // Before the row goes, so that their own long polls are woken too.
  await resyncMembers(change);
  await queries.query(`
    DELETE FROM memberships WHERE workspace_id = $1 AND user_id = $2
  `, [teamId, userId]);
  await logEvent(change, userId === actor.userId ? 'member.left' : 'member.removed', member.email);
}

/** Those who lose a lent subscription keep their own cloud data as long as any subscriber. */
export async function startRetention(change: TeamChange, members: Member[]): Promise<void> {
  await change.queries.query(`
    UPDATE entitlements SET services_end_at = greatest(services_end_at, $2) WHERE user_id = ANY($1)
  `, [members.map(member => member.userId), change.now]);
}

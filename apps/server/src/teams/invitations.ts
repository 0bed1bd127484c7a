import type { ReceivedInvitation, Seats, SentInvitation } from '@shellhaul/model/api/teams';
import type { Actor, TeamChange } from '../activity/sql';
import type { Queries } from '../database/database';
import { DAY_MS } from '@shellhaul/model/access';
import { notFound, refusal } from '@shellhaul/model/api/errors';
import { INVITATION_DAYS, seatProblem } from '@shellhaul/model/api/teams';
import { logEvent } from '../activity/sql';
import { announceToUser } from '../sync/change-feed';
import { listMembers } from './members';
import { lockTeam, readTeam } from './teams';

export function listSent(queries: Queries, teamId: string, now: Date): Promise<SentInvitation[]> {
  return queries.query<SentInvitation>(`
    SELECT id, email, expires_at AS "expiresAt" FROM invitations
    WHERE workspace_id = $1 AND expires_at > $2
    ORDER BY expires_at, id
  `, [teamId, now]);
}

export function listReceived(
  queries: Queries,
  email: string,
  now: Date,
): Promise<ReceivedInvitation[]> {
  return queries.query<ReceivedInvitation>(`
    SELECT invitations.id, workspace_id AS "teamId", name AS "teamName",
      users.email AS "ownerEmail", expires_at AS "expiresAt"
    FROM invitations
    JOIN workspaces ON workspaces.id = workspace_id
    JOIN users ON users.id = owner_id
    WHERE invitations.email = $1 AND expires_at > $2
    ORDER BY expires_at, invitations.id
  `, [email, now]);
}

function requireFreeSeat(seats: Seats): void {
  const problem = seatProblem(seats);
  if (problem !== undefined) {
    throw refusal('no-seat', problem);
  }
}

/** Resolves to the invitation's id. */
export async function invite(change: TeamChange, email: string): Promise<string> {
  const { queries, teamId, now } = change;
  const seated = [...await listMembers(queries, teamId), ...await listSent(queries, teamId, now)];
  if (seated.some(each => each.email === email)) {
    throw refusal('already-seated', `${email} is already a member or invited.`);
  }
  requireFreeSeat(await readTeam(change));
  // A conflict is with an expired invitation that the purge has yet to delete.
  const [invitation] = await queries.query<{ id: string }>(`
    INSERT INTO invitations (workspace_id, email, expires_at) VALUES ($1, $2, $3)
    ON CONFLICT (workspace_id, email) DO UPDATE SET expires_at = $3, was_mailed = false
    RETURNING id
  `, [teamId, email, new Date(now.getTime() + INVITATION_DAYS * DAY_MS)]);
  await logEvent(change, 'member.invited', email);
  return invitation!.id;
}

/** Resolves to the address that it was for. */
async function deleteInvitation({ queries, teamId }: TeamChange, id: string): Promise<string> {
  const [deleted] = await queries.query<{ email: string }>(`
    DELETE FROM invitations WHERE workspace_id = $1 AND id = $2 RETURNING email
  `, [teamId, id]);
  if (!deleted) {
    throw notFound('invitation');
  }
  return deleted.email;
}

export async function withdraw(change: TeamChange, id: string): Promise<void> {
  await logEvent(change, 'member.uninvited', await deleteInvitation(change, id));
}

/** Uses up an invitation to the actor, and takes its team's lock. */
export async function takeInvitation(
  queries: Queries,
  actor: Actor,
  id: string,
  now: Date,
): Promise<TeamChange> {
  const [invitation] = await queries.query<{ teamId: string }>(`
    SELECT workspace_id AS "teamId" FROM invitations
    WHERE id = $1 AND email = $2 AND expires_at > $3
  `, [id, actor.email, now]);
  if (!invitation) {
    throw refusal('not-found', 'This invitation has expired or was withdrawn. Ask for a new one.');
  }
  const change = { queries, teamId: invitation.teamId, actor, now };
  await lockTeam(queries, change.teamId);
  await deleteInvitation(change, id);
  return change;
}

export async function accept(change: TeamChange): Promise<void> {
  const { queries, teamId, actor, now } = change;
  // The plan may have shrunk since. What seats are left go to those who answer first.
  const { seats } = await readTeam(change);
  const members = await listMembers(queries, teamId);
  requireFreeSeat({ seats, seatsUsed: members.length });
  await queries.query(`
    INSERT INTO memberships (workspace_id, user_id, role, joined_at) VALUES ($1, $2, 'member', $3)
  `, [teamId, actor.userId, now]);
  await logEvent(change, 'member.joined', actor.email);
  await announceToUser(queries, actor.userId);
}

export function decline(change: TeamChange): Promise<void> {
  return logEvent(change, 'member.declined', change.actor.email);
}

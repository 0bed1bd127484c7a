import type { Seats, Team } from '@shellhaul/model/api/teams';
import type { Actor, TeamChange } from '../activity/sql';
import type { Queries } from '../database/database';
import { refusal } from '@shellhaul/model/api/errors';
import { logEvent } from '../activity/sql';
import { announceToMembers } from '../sync/change-feed';
import { resetCursors } from '../sync/sql';

/** The columns of `Seats`, for a query over `teams` whose $2 is the time. */
const SEAT_COLUMNS = `
  CASE WHEN subscription_active_until > $2 THEN seats ELSE 0 END AS seats,
  (SELECT count(*) FROM memberships WHERE workspace_id = teams.id)
    + (SELECT count(*) FROM invitations WHERE workspace_id = teams.id AND expires_at > $2)
    AS "seatsUsed"
`;

/** Makes the changes to one team take turns, its pushes too. Seats are counted under it. */
export async function lockTeam(queries: Queries, teamId: string): Promise<void> {
  await queries.query('SELECT FROM workspaces WHERE id = $1 FOR NO KEY UPDATE', [teamId]);
}

export async function readTeam(change: TeamChange): Promise<Seats & { name: string }> {
  const [team] = await change.queries.query<Seats & { name: string }>(`
    SELECT name, ${SEAT_COLUMNS} FROM teams WHERE id = $1
  `, [change.teamId, change.now]);
  return team!;
}

export function listTeams(
  queries: Queries,
  userId: string,
  now: Date,
): Promise<Omit<Team, 'members' | 'invitations'>[]> {
  return queries.query(`
    SELECT id, name, role, ${SEAT_COLUMNS}
    FROM teams JOIN memberships ON workspace_id = teams.id
    WHERE user_id = $1
    ORDER BY joined_at, id
  `, [userId, now]);
}

/** The caller holds the user's lock. Resolves to the team's id. */
export async function createTeam(
  queries: Queries,
  actor: Actor,
  name: string,
  now: Date,
): Promise<string> {
  const [created] = await queries.query<{ teamId: string }>(`
    WITH team AS (INSERT INTO workspaces (name, kind, owner_id) VALUES ($1, 'pro', $2) RETURNING id)
    INSERT INTO memberships (workspace_id, user_id, role, joined_at)
    SELECT id, $2, 'owner', $3 FROM team
    RETURNING workspace_id AS "teamId"
  `, [name, actor.userId, now]);
  const change = { queries, teamId: created!.teamId, actor, now };
  const { seats } = await readTeam(change);
  if (seats === 0) {
    throw refusal('no-seat', 'A team needs a plan with seats, and a plan’s seats serve one team.');
  }
  await logEvent(change, 'team.created', name);
  await announceToMembers(queries, change.teamId);
  return change.teamId;
}

export async function renameTeam(change: TeamChange, name: string): Promise<void> {
  const { queries, teamId } = change;
  const renamed = await queries.query(`
    UPDATE workspaces SET name = $2 WHERE id = $1 AND name <> $2 RETURNING id
  `, [teamId, name]);
  if (renamed.length > 0) {
    await logEvent(change, 'team.renamed', name);
    await resyncMembers(change);
  }
}

export async function deleteTeam({ queries, teamId }: TeamChange): Promise<void> {
  await announceToMembers(queries, teamId);
  await queries.query('DELETE FROM workspaces WHERE id = $1', [teamId]);
}

/** Has each member's devices read the team afresh at once, with whatever their role now shows. */
export async function resyncMembers({ queries, teamId }: TeamChange): Promise<void> {
  await resetCursors(queries, teamId);
  await announceToMembers(queries, teamId);
}

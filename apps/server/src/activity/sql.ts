import type { ActivityChoices, ActivityPage, ActivityQuery, AuditAction, AuditEvent } from '@shellhaul/model/api/activity';
import type { Queries } from '../database/database';
import { ACTIVITY_PAGE_EVENTS } from '@shellhaul/model/api/activity';

/** Who does something, and from which device. */
export interface Actor {
  userId: string;
  email: string;
  deviceId: string;
}

export interface NewEvent {
  action: AuditAction;
  target: string;
  host?: string;
}

/** A transaction that holds a team's lock. */
export interface TeamChange {
  queries: Queries;
  teamId: string;
  actor: Actor;
  now: Date;
}

export async function logEvents(change: TeamChange, events: NewEvent[]): Promise<void> {
  const { queries, teamId, actor, now } = change;
  await queries.query(`
    INSERT INTO audit_events (workspace_id, actor_id, device_id, at, action, target, host)
    SELECT $1, $2, $3, $4, action, target, lower(host)
    FROM json_to_recordset($5) AS events (action text, target text, host text)
  `, [teamId, actor.userId, actor.deviceId, now, JSON.stringify(events)]);
}

export function logEvent(change: TeamChange, action: AuditAction, target: string): Promise<void> {
  return logEvents(change, [{ action, target }]);
}

export async function readActivity(
  queries: Queries,
  teamId: string,
  { actorId, host, action, before }: ActivityQuery,
): Promise<ActivityPage> {
  // PostgreSQL plans with the values in hand, so it drops the filters that are not set.
  const found = await queries.query<AuditEvent>(`
    SELECT id, actor_id AS "actorId", device_id AS "deviceId", action, target, host, at,
      (SELECT email FROM users WHERE users.id = actor_id) AS "actorEmail"
    FROM audit_events
    WHERE workspace_id = $1
      AND ($2::uuid IS NULL OR actor_id = $2)
      AND ($3::text IS NULL OR host = lower($3))
      AND ($4::text IS NULL OR action = $4)
      AND ($5::bigint IS NULL OR id < $5)
    ORDER BY id DESC
    LIMIT $6
  `, [teamId, actorId, host, action, before, ACTIVITY_PAGE_EVENTS + 1]);
  const events = found.slice(0, ACTIVITY_PAGE_EVENTS);
  return { events, next: found.length > events.length ? String(events.at(-1)!.id) : null };
}

/** A column's values in team $1. It hops along the index, where DISTINCT would read every event. */
function valuesOf(column: 'actor_id' | 'host'): string {
  const first = (condition: string): string => `(
    SELECT ${column} FROM audit_events
    WHERE workspace_id = $1 AND ${column} ${condition}
    ORDER BY ${column} LIMIT 1
  )`;
  return `
    WITH RECURSIVE hops (value) AS (
      ${first('IS NOT NULL')}
      UNION ALL SELECT ${first('> value')} FROM hops WHERE value IS NOT NULL
    )
    SELECT value FROM hops WHERE value IS NOT NULL
  `;
}

export async function readChoices(queries: Queries, teamId: string): Promise<ActivityChoices> {
  const actors = await queries.query<{ id: string; email: string }>(`
    SELECT id, email FROM users WHERE id IN (${valuesOf('actor_id')}) ORDER BY email
  `, [teamId]);
  const hosts = await queries.query<{ value: string }>(valuesOf('host'), [teamId]);
  return { actors, hosts: hosts.map(host => host.value) };
}

/** The events stay with their teams, and no longer say who this was. */
export async function eraseFromActivity(queries: Queries, { userId, email }: Actor): Promise<void> {
  await queries.query(`
    UPDATE audit_events SET actor_id = NULL, device_id = NULL WHERE actor_id = $1
  `, [userId]);
  await queries.query(`
    UPDATE audit_events SET target = 'A deleted account'
    WHERE action LIKE 'member.%' AND target = $1
  `, [email]);
}

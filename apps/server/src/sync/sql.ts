import type { Cursor, Position, Span, WorkspaceHead } from '@shellhaul/model/api/cursor';
import type { Held } from '@shellhaul/model/api/settle-push';
import type { Queries } from '../database/database';
import { randomUUID } from 'node:crypto';
import { signedOut } from '@shellhaul/model/api/errors';
import { MAX_PAGE_RECORDS, PAGE_BYTES } from '@shellhaul/model/api/sync';

/** Locks those of `workspaceIds` that are the user's. One order keeps pushes from deadlock. */
export async function lockWorkspaces(
  queries: Queries,
  userId: string,
  workspaceIds: string[],
): Promise<void> {
  await queries.query(`
    SELECT FROM workspaces
    JOIN memberships ON memberships.workspace_id = workspaces.id
    WHERE user_id = $1 AND id = ANY($2)
    ORDER BY id
    FOR NO KEY UPDATE OF workspaces
  `, [userId, workspaceIds]);
}

export interface Head extends WorkspaceHead {
  storedBytes: number;
}

/** The user's workspaces, the personal one first. */
export async function readHeads(
  queries: Queries,
  userId: string,
  cursor: Cursor,
): Promise<Head[]> {
  const heads = await queries.query<Head>(`
    SELECT id, name, kind, role, version, workspaces.mark, stored_bytes AS "storedBytes",
      named.mark IS NOT DISTINCT FROM workspaces.mark OR EXISTS (
        SELECT FROM earlier_marks WHERE workspace_id = workspaces.id AND mark = named.mark
      ) AS "hasCursorMark"
    FROM memberships
    JOIN workspaces ON workspaces.id = memberships.workspace_id
    LEFT JOIN unnest($2::uuid[], $3::uuid[]) AS named (id, mark) USING (id)
    WHERE user_id = $1
    ORDER BY kind <> 'personal', joined_at, id
  `, [userId, [...cursor.keys()], [...cursor.values()].map(position => position.mark)]);
  if (heads.length === 0) {
    // The account was deleted after this request was admitted.
    throw signedOut();
  }
  return heads;
}

/**
 * The first page of a span, as a JSON array, and the part of the span that it covers. With
 * `onlyKeysOf`, the keys that other users published are left out.
 */
export async function readSpan(
  queries: Queries,
  span: Span,
  onlyKeysOf: string | undefined,
): Promise<{ recordsJson: string; sent: Span }> {
  // With a limit that it cannot see, PostgreSQL follows the index. With a plain one, it takes a
  // newly filled workspace for a small one, and sorts all of it for every page.
  const [page] = await queries.query<{ bodies: string | null; upTo: number | null }>(`
    SELECT string_agg(body, ',' ORDER BY version) AS bodies, max(version) AS "upTo"
    FROM (
      SELECT body, version, sum(octet_length(body)) OVER (ORDER BY version) AS bytes_so_far
      FROM records
      WHERE workspace_id = $1 AND version > $2 AND version <= $3
        AND ($6::text IS NULL OR coalesce(body::json #>> '{data,userId}', $6) = $6)
      ORDER BY version
      LIMIT (SELECT $4::integer)
    ) AS candidates
    WHERE bytes_so_far - octet_length(body) < $5
  `, [span.workspaceId, span.after, span.upTo, MAX_PAGE_RECORDS, PAGE_BYTES, onlyKeysOf]);
  return {
    recordsJson: `[${page?.bodies ?? ''}]`,
    sent: { ...span, upTo: page?.upTo ?? span.upTo },
  };
}

export function readHeld(
  queries: Queries,
  keys: { workspaceId: string; id: string }[],
): Promise<Held[]> {
  // The LIMIT forces a lookup for each key. For a plain join, PostgreSQL reads the whole table.
  return queries.query<Held>(`
    SELECT body::json AS record, losers::json
    FROM unnest($1::uuid[], $2::uuid[]) AS wanted (workspace_id, id), LATERAL (
      SELECT * FROM records WHERE workspace_id = wanted.workspace_id AND id = wanted.id LIMIT 1
    ) AS found
  `, [keys.map(key => key.workspaceId), keys.map(key => key.id)]);
}

/** PostgreSQL splits lines far faster than it parses JSON or an array of quoted texts. */
function asJsonLines(values: unknown[]): string {
  return values.map(value => JSON.stringify(value)).join('\n');
}

/** Stores records under the workspace's next versions. The caller holds its lock. */
export async function appendRecords(
  queries: Queries,
  head: Position & { id: string },
  writes: Held[],
  now: Date,
): Promise<Position> {
  // All parts of one statement see the table as it was before, so the last finds the old sizes.
  const [growth] = await queries.query<{ bytes: number }>(`
    WITH writes (id, body, losers, position) AS (
      SELECT * FROM unnest($3::uuid[], string_to_array($4, chr(10)), string_to_array($5, chr(10)))
      WITH ORDINALITY
    ), stored AS (
      INSERT INTO records (workspace_id, id, version, body, losers)
      SELECT $1, id, $2 + position, body, losers FROM writes
      ON CONFLICT (workspace_id, id) DO UPDATE
      SET version = excluded.version, body = excluded.body, losers = excluded.losers
    )
    SELECT coalesce(sum(octet_length(body || losers) - coalesce((
      SELECT octet_length(body || losers) FROM records WHERE workspace_id = $1 AND id = writes.id
    ), 0)), 0) AS bytes
    FROM writes
  `, [
    head.id,
    head.version,
    writes.map(held => held.record.id),
    asJsonLines(writes.map(held => held.record)),
    asJsonLines(writes.map(held => held.losers)),
  ]);

  const next = { version: head.version + writes.length, mark: randomUUID() };
  await queries.query(`
    WITH kept AS (INSERT INTO earlier_marks (workspace_id, mark, replaced_at) VALUES ($1, $2, $3))
    UPDATE workspaces SET version = $4, mark = $5, stored_bytes = stored_bytes + $6 WHERE id = $1
  `, [head.id, head.mark, now, next.version, next.mark, growth!.bytes]);
  return next;
}

/** No cursor knows the new mark, so each device reads the workspace and offers its copy again. */
export async function resetCursors(queries: Queries, id: string): Promise<void> {
  await queries.query('UPDATE workspaces SET mark = gen_random_uuid() WHERE id = $1', [id]);
  await queries.query('DELETE FROM earlier_marks WHERE workspace_id = $1', [id]);
}

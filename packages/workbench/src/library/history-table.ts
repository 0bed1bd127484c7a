import type { Changes, HistoryEntry } from '@shellhaul/sync/replica-store';
import type { Queries } from '../storage/database';
import { DAY_MS } from '@shellhaul/model/access';
import { parseData, RECORD_TYPES } from '@shellhaul/model/records';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';

export const HISTORY_DAYS = 30;
/** An entry that seems older than this more likely tells of a clock that was set. */
const IMPLAUSIBLE_AGE_DAYS = 180;

const entryRow = z.object({
  entryId: z.string(),
  changeId: z.string(),
  workspaceId: z.string(),
  id: z.string(),
  type: z.enum(RECORD_TYPES),
  data: jsonColumn(z.unknown()).nullable(),
  cause: z.enum(['edit', 'sync', 'conflict', 'restore']),
  replacedAt: z.number(),
}).transform(row => ({ ...row, data: row.data === null ? null : parseData(row.type, row.data) }));

const RECORD_IS_LIVE = `EXISTS (
  SELECT 1 FROM records
  WHERE records.workspace_id = entry.workspace_id AND records.id = entry.id
    AND records.data IS NOT NULL
)`;

const LATER_ENTRIES = `
  SELECT 1 FROM record_history AS later
  WHERE later.workspace_id = entry.workspace_id AND later.id = entry.id
    AND later.position > entry.position
`;

const HAS_LATER_VALUE = `EXISTS (${LATER_ENTRIES} AND later.data IS NOT NULL)`;

function select(queries: Queries, rest: string): Promise<HistoryEntry[]> {
  return queries.all(entryRow, `
    SELECT entry_id AS entryId, change_id AS changeId, workspace_id AS workspaceId, id, type, data,
      cause, replaced_at AS replacedAt
    FROM record_history AS entry
    ${rest}
  `);
}

export function readConflicts(queries: Queries): Promise<HistoryEntry[]> {
  return select(queries, `WHERE cause = 'conflict' AND NOT settled ORDER BY position`);
}

/** The last value of each record that is gone, newest first. */
export function readDeleted(queries: Queries): Promise<HistoryEntry[]> {
  return select(queries, `
    WHERE data IS NOT NULL AND NOT ${RECORD_IS_LIVE} AND NOT ${HAS_LATER_VALUE}
    ORDER BY position DESC
  `);
}

/** Every value that `readDeleted` does not list, newest first. */
export function readEarlierVersions(queries: Queries): Promise<HistoryEntry[]> {
  return select(queries, `
    WHERE data IS NOT NULL AND (${RECORD_IS_LIVE} OR ${HAS_LATER_VALUE})
    ORDER BY position DESC
  `);
}

/** What the latest restore replaced, unless it was undone. Records changed since are left out. */
export function readLastRestore(queries: Queries): Promise<HistoryEntry[]> {
  return select(queries, `
    WHERE change_id = (
      SELECT change_id FROM record_history WHERE cause = 'restore' ORDER BY position DESC LIMIT 1
    ) AND NOT settled AND NOT EXISTS (${LATER_ENTRIES})
  `);
}

export async function writeHistory(queries: Queries, changes: Changes): Promise<void> {
  if (changes.history.length > 0) {
    await queries.run(`
      INSERT INTO record_history
        (entry_id, change_id, workspace_id, id, type, data, cause, replaced_at)
      SELECT value ->> 'entryId', value ->> 'changeId', value ->> 'workspaceId', value ->> 'id',
        value ->> 'type', value ->> 'data', value ->> 'cause', value ->> 'replacedAt'
      FROM json_each(?)
    `, [JSON.stringify(changes.history)]);
  }
  if (changes.settledEntryIds.length > 0) {
    await queries.run(
      'UPDATE record_history SET settled = 1 WHERE entry_id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(changes.settledEntryIds)],
    );
  }
  for (const workspaceId of changes.leftWorkspaceIds) {
    await queries.run('DELETE FROM record_history WHERE workspace_id = ?', [workspaceId]);
  }
}

/**
 * Forgets what is older than 30 days, but for conflicts that nobody has looked at. A wrong clock
 * must not empty the history, so entries with an implausible age start their 30 days again.
 */
export async function pruneHistory(queries: Queries, nowMs: number): Promise<void> {
  await queries.run(
    'UPDATE record_history SET replaced_at = ? WHERE replaced_at NOT BETWEEN ? AND ?',
    [nowMs, nowMs - IMPLAUSIBLE_AGE_DAYS * DAY_MS, nowMs + IMPLAUSIBLE_AGE_DAYS * DAY_MS],
  );
  await queries.run(
    `DELETE FROM record_history WHERE replaced_at < ? AND (cause <> 'conflict' OR settled)`,
    [nowMs - HISTORY_DAYS * DAY_MS],
  );
}

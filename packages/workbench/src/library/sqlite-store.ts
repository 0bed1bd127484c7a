import type { Changes, RecordAddress, ReplicaStore, RowChanges, Snapshot } from '@shellhaul/sync/replica-store';
import type { Database, Queries } from '../storage/database';
import { workspaceSchema } from '@shellhaul/model/api/sync';
import { FIRST_CHECKPOINT } from '@shellhaul/sync/replica-store';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';
import { readConflicts, writeHistory } from './history-table';
import { readRecords, writeRecords } from './record-table';

/** Each holds one JSON value for a record's key. */
type JsonTable = 'sync_queue' | 'unreadable_records';

const CHECKPOINT_NAME = 'sync-checkpoint';

const addressSchema = z.object({ workspaceId: z.string(), id: z.string() });

const queueEntrySchema = addressSchema.extend({
  baseUpdatedAt: z.string().optional(),
  earlierStamps: z.array(z.string()),
  refusal: z.string().optional(),
});

const checkpointSchema = z.object({
  cursor: z.string(),
  workspaces: z.array(workspaceSchema),
  clockOffsetMs: z.number(),
  syncedAt: z.number().nullable(),
});

export function sqliteStore(database: Database): ReplicaStore {
  return {
    load: () => readSnapshot(database),
    commit: changes => database.transaction(queries => writeChanges(queries, changes)),
  };
}

async function readSnapshot(queries: Queries): Promise<Snapshot> {
  const [checkpoint] = await queries.all(
    z.object({ value: jsonColumn(checkpointSchema) }),
    'SELECT value FROM local_values WHERE name = ?',
    [CHECKPOINT_NAME],
  );
  return {
    records: await readRecords(queries),
    queue: await readJsonRows(queries, 'sync_queue', queueEntrySchema),
    unreadable: await readJsonRows(queries, 'unreadable_records', addressSchema.loose()),
    conflicts: await readConflicts(queries),
    checkpoint: checkpoint?.value ?? FIRST_CHECKPOINT,
  };
}

async function writeChanges(queries: Queries, changes: Changes): Promise<void> {
  await deleteRows(queries, 'records', changes.records.removed);
  if (changes.records.put.length > 0) {
    await writeRecords(queries, changes.records.put);
  }
  await writeJsonRows(queries, 'sync_queue', changes.queue);
  await writeJsonRows(queries, 'unreadable_records', changes.unreadable);
  await writeHistory(queries, changes);
  if (changes.checkpoint) {
    await queries.run(
      'INSERT OR REPLACE INTO local_values (name, value) VALUES (?, ?)',
      [CHECKPOINT_NAME, JSON.stringify(changes.checkpoint)],
    );
  }
}

function readJsonRows<Row>(
  queries: Queries,
  table: JsonTable,
  schema: z.ZodType<Row>,
): Promise<Row[]> {
  const row = z.object({ content: jsonColumn(schema) }).transform(({ content }) => content);
  return queries.all(row, `SELECT content FROM ${table} ORDER BY rowid`);
}

async function writeJsonRows(
  queries: Queries,
  table: JsonTable,
  { put, removed }: RowChanges<RecordAddress>,
): Promise<void> {
  await deleteRows(queries, table, removed);
  if (put.length > 0) {
    await queries.run(`
      INSERT OR REPLACE INTO ${table} (workspace_id, id, content)
      SELECT value ->> 'workspaceId', value ->> 'id', value FROM json_each(?)
    `, [JSON.stringify(put)]);
  }
}

async function deleteRows(
  queries: Queries,
  table: JsonTable | 'records',
  addresses: RecordAddress[],
): Promise<void> {
  if (addresses.length > 0) {
    await queries.run(`
      DELETE FROM ${table}
      WHERE (workspace_id, id) IN (SELECT value ->> 'workspaceId', value ->> 'id' FROM json_each(?))
    `, [JSON.stringify(addresses)]);
  }
}

import type { LibraryRecord } from '@shellhaul/model/records';
import type { Queries } from '../storage/database';
import { parseData, RECORD_TYPES } from '@shellhaul/model/records';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';

const recordRow = z.object({
  workspaceId: z.string(),
  id: z.string(),
  type: z.enum(RECORD_TYPES),
  updatedAt: z.string(),
  deletedAt: z.string().nullable(),
  data: jsonColumn(z.unknown()).nullable(),
}).transform(({ deletedAt, data, ...head }) => {
  const body = deletedAt === null ? { data: parseData(head.type, data) } : { deletedAt };
  return { ...head, ...body } as LibraryRecord;
});

export function readRecords(queries: Queries): Promise<LibraryRecord[]> {
  return queries.all(recordRow, `
    SELECT workspace_id AS workspaceId, id, type, updated_at AS updatedAt,
      deleted_at AS deletedAt, data
    FROM records
  `);
}

/** One statement for any number of records: each call costs three trips to native code. */
export function writeRecords(queries: Queries, records: LibraryRecord[]): Promise<void> {
  return queries.run(`
    INSERT OR REPLACE INTO records (workspace_id, id, type, updated_at, deleted_at, data)
    SELECT value ->> 'workspaceId', value ->> 'id', value ->> 'type', value ->> 'updatedAt',
      value ->> 'deletedAt', value ->> 'data'
    FROM json_each(?)
  `, [JSON.stringify(records)]);
}

import type { Queries } from '@shellhaul/server/database/database';

/**
 * Notes how a workspace stands on the server, and resolves to the function that rolls it back to
 * that. It does for one workspace what restoring a dump does, at a fraction of the cost.
 */
export async function snapshotWorkspace(
  database: Queries,
  id: string,
): Promise<() => Promise<void>> {
  const [snapshot] = await database.query<Record<'head' | 'records' | 'marks', string>>(`
    SELECT
      (SELECT to_json(workspaces) FROM workspaces WHERE id = $1)::text AS head,
      (SELECT json_agg(records) FROM records WHERE workspace_id = $1)::text AS records,
      (SELECT json_agg(earlier_marks) FROM earlier_marks WHERE workspace_id = $1)::text AS marks
  `, [id]);

  async function replaceRows(table: string, rows: string): Promise<void> {
    await database.query(`DELETE FROM ${table} WHERE workspace_id = $1`, [id]);
    await database.query(`
      INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)
    `, [rows]);
  }

  return async () => {
    await replaceRows('records', snapshot!.records);
    await replaceRows('earlier_marks', snapshot!.marks);
    await database.query(`
      UPDATE workspaces SET (version, mark, stored_bytes) = (
        SELECT version, mark, stored_bytes FROM json_populate_record(NULL::workspaces, $2)
      ) WHERE id = $1
    `, [id, snapshot!.head]);
  };
}

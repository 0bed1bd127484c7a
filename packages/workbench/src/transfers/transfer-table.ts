import type { Database } from '../storage/database';
import type { StoredTransfer, TransferEntry } from './transfer';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';
import { entrySchema, transferSchema } from './transfer';

const transferRow = z.object({ data: jsonColumn(transferSchema) }).transform(row => row.data);
const entryRow = z.object({ data: jsonColumn(entrySchema) }).transform(row => row.data);

/** Oldest first. */
export function readTransfers(database: Database): Promise<StoredTransfer[]> {
  return database.all(transferRow, 'SELECT data FROM transfers ORDER BY rowid');
}

export function readEntries(database: Database, transferId: string): Promise<TransferEntry[]> {
  return database.all(
    entryRow,
    'SELECT data FROM transfer_entries WHERE transfer_id = ? ORDER BY position',
    [transferId],
  );
}

export function writeTransfer(
  database: Database,
  transfer: StoredTransfer,
  changedEntries: TransferEntry[],
): Promise<void> {
  return database.transaction(async (queries) => {
    await queries.run(
      `INSERT INTO transfers (id, data) VALUES (?, ?)
       ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
      [transfer.id, JSON.stringify(transfer)],
    );
    await queries.run(
      `INSERT OR REPLACE INTO transfer_entries (transfer_id, position, data)
       SELECT ?, value ->> 'position', value FROM json_each(?)`,
      [transfer.id, JSON.stringify(changedEntries)],
    );
  });
}

export function deleteTransfer(database: Database, id: string): Promise<void> {
  return database.run('DELETE FROM transfers WHERE id = ?', [id]);
}

import type { WorkbenchServices } from '../services';
import type { Database } from '../storage/database';
import type { SecureStore } from '../storage/secure-store';
import { z } from 'zod';
import { openDatabase } from '../storage/database';
import { clearSecrets } from '../storage/secret-names';
import { eraseAppStorage } from '../transfers/device-files';

const namedRow = z.object({ name: z.string() });

/**
 * Erases every secret, table row and file that the app keeps. Close the workbench first, so that
 * nothing writes meanwhile. It reads the database's own schema, so a new part is covered as long as
 * it keeps the name of each of its secrets in a `secret_ref` column.
 */
export async function wipeDevice(services: WorkbenchServices): Promise<void> {
  const database = await openDatabase(await services.openDatabase());
  try {
    // Secrets go first: they cannot be listed, so one whose row is gone would stay for ever.
    await deleteSecrets(database, services.secureStore);
    await eraseAppStorage(services.deviceFiles);
    await services.documents.eraseShared();
    await emptyTables(database);
  } finally {
    await database.close();
  }
}

async function deleteSecrets(database: Database, secureStore: SecureStore): Promise<void> {
  const tables = await database.all(namedRow, `
    SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name = 'secret_ref'
  `);
  for (const table of tables) {
    const secrets = await database.all(namedRow, `SELECT secret_ref AS name FROM "${table.name}"`);
    for (const secret of secrets) {
      await secureStore.delete(secret.name);
    }
  }
  await clearSecrets(secureStore);
}

async function emptyTables(database: Database): Promise<void> {
  await database.transaction(async (queries) => {
    await queries.exec('PRAGMA defer_foreign_keys = ON');
    const tables = await queries.all(namedRow, `
      SELECT name FROM sqlite_schema WHERE type = 'table'
    `);
    for (const table of tables) {
      await queries.exec(`DELETE FROM "${table.name}"`);
    }
  });
  await database.eraseDeleted();
}

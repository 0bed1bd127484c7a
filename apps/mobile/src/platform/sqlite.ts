import type { SqlDriver } from '@shellhaul/workbench/storage/database';
import { openDatabaseAsync } from 'expo-sqlite';

export async function openSqlite(folder?: string): Promise<SqlDriver> {
  const sqlite = await openDatabaseAsync('shellhaul.db', {}, folder);
  return {
    exec: sql => sqlite.execAsync(sql),
    run: async (sql, params) => {
      await sqlite.runAsync(sql, params);
    },
    all: (sql, params) => sqlite.getAllAsync(sql, params),
    close: () => sqlite.closeAsync(),
  };
}

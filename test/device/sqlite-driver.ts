import type { SqlDriver } from '@shellhaul/workbench/storage/database';
import Sqlite from 'better-sqlite3';

export function openSqliteDriver(path: string): SqlDriver {
  const sqlite = new Sqlite(path);
  return {
    exec: async (sql) => {
      sqlite.exec(sql);
    },
    run: async (sql, params) => {
      sqlite.prepare(sql).run(params);
    },
    all: async (sql, params) => sqlite.prepare(sql).all(params),
    close: async () => {
      sqlite.close();
    },
  };
}

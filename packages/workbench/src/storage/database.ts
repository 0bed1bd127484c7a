import type { z } from 'zod';
import pLimit from 'p-limit';

export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection, as the platform gives it. */
export interface SqlDriver {
  /** Runs any number of statements, with no parameters. */
  exec: (sql: string) => Promise<void>;
  run: (sql: string, params: SqlValue[]) => Promise<void>;
  all: (sql: string, params: SqlValue[]) => Promise<unknown[]>;
  close: () => Promise<void>;
}

export interface Queries {
  exec: (sql: string) => Promise<void>;
  run: (sql: string, params?: SqlValue[]) => Promise<void>;
  /** Whatever is read from storage passes a schema. */
  all: <Row>(row: z.ZodType<Row>, sql: string, params?: SqlValue[]) => Promise<Row[]>;
}

export interface Database extends Queries {
  /** Inside `work`, use only the queries that it is given: the database's own wait for its end. */
  transaction: <Result>(work: (queries: Queries) => Promise<Result>) => Promise<Result>;
  /** What was deleted or replaced stays readable in the file's free pages and log until this. */
  eraseDeleted: () => Promise<void>;
  close: () => Promise<void>;
}

/**
 * Puts all access through one queue. expo-sqlite has no lock of its own, so without it a query
 * would join whichever transaction happened to be open.
 */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  await driver.exec(`
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA busy_timeout = 5000;
  `);

  const inTurn = pLimit(1);
  const direct: Queries = {
    exec: sql => driver.exec(sql),
    run: (sql, params = []) => driver.run(sql, params),
    all: async (row, sql, params = []) => {
      const rows = await driver.all(sql, params);
      return rows.map(each => row.parse(each));
    },
  };

  async function transact<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    await driver.exec('BEGIN IMMEDIATE');
    try {
      const result = await work(direct);
      await driver.exec('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has rolled back already, and this failing must not hide that cause.
      await Promise.allSettled([driver.exec('ROLLBACK')]);
      throw error;
    }
  }

  return {
    exec: sql => inTurn(() => direct.exec(sql)),
    run: (sql, params) => inTurn(() => direct.run(sql, params)),
    all: (row, sql, params) => inTurn(() => direct.all(row, sql, params)),
    transaction: work => inTurn(() => transact(work)),
    eraseDeleted: () => inTurn(() => driver.exec('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);')),
    close: () => inTurn(() => driver.close()),
  };
}

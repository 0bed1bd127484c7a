import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { promisify } from 'node:util';
import { withConnection } from '@shellhaul/server/database/connection';
import pg from 'pg';
import { administer, createDatabaseIfMissing, DEV_DATABASE_URL, siblingDatabaseUrl } from '../../dev/server/postgres';

const run = promisify(execFile);
const MAX_DUMP_BYTES = 512 * 1024 * 1024;
const TERMINATE_WAIT_MS = 10_000;
const NO_CLIENT_PROGRAMS = 'Put PostgreSQL’s bin folder, which has pg_dump and psql, on your PATH.';

/** A database of one test file's own. Nothing here touches another on the same PostgreSQL. */
export class TestDatabase {
  private constructor(readonly url: string) {}

  static async create(): Promise<TestDatabase> {
    const name = `shellhaul_test_${randomBytes(6).toString('hex')}`;
    const url = siblingDatabaseUrl(DEV_DATABASE_URL, name);
    await createDatabaseIfMissing(url);
    // No test crashes PostgreSQL itself, so none need wait for the disk.
    await administer(url, client => client.query(`
      ALTER DATABASE ${name} SET synchronous_commit = off
    `));
    return new TestDatabase(url);
  }

  async query<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]> {
    const { rows } = await withConnection(this.url, client => client.query<Row>(sql, values));
    return rows;
  }

  async dump(): Promise<string> {
    const args = ['--data-only', '--exclude-table=migrations*', this.url];
    const dumping = run('pg_dump', args, { maxBuffer: MAX_DUMP_BYTES });
    const { stdout } = await dumping.catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? new Error(NO_CLIENT_PROGRAMS) : error;
    });
    return stdout;
  }

  /** Replaces every row with those of a dump, in one transaction. */
  async restore(dump: string): Promise<void> {
    const tables = await this.query<{ name: string }>(`
      SELECT quote_ident(tablename) AS name FROM pg_tables
      WHERE schemaname = 'public' AND tablename <> 'migrations'
    `);
    const deletions = tables.map(table => `DELETE FROM ${table.name};`);
    const args = ['--no-psqlrc', '--single-transaction', '--set=ON_ERROR_STOP=1', '--file=-'];
    const psql = run('psql', [...args, this.url]);
    psql.child.stdin!.end([...deletions, dump].join('\n'));
    await psql;
  }

  dropConnections(): Promise<void> {
    return administer(this.url, (client, name) => client.query(`
      SELECT pg_terminate_backend(pid, $2) FROM pg_stat_activity
      WHERE datname = $1 AND backend_type = 'client backend'
    `, [name, TERMINATE_WAIT_MS]));
  }

  allowConnections(isAllowed: boolean): Promise<void> {
    return administer(this.url, (client, name) => client.query(`
      ALTER DATABASE ${pg.escapeIdentifier(name)} ALLOW_CONNECTIONS ${isAllowed}
    `));
  }

  /** Not `WITH (FORCE)`, which a plain user may not do while autovacuum is at work. */
  async drop(): Promise<void> {
    await this.dropConnections();
    await administer(this.url, (client, name) => client.query(`
      DROP DATABASE ${pg.escapeIdentifier(name)}
    `));
  }
}

import process from 'node:process';
import { withConnection } from '@shellhaul/server/database/connection';
import pg from 'pg';

/** The database of `npm run dev`. Tests make their own beside it. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL
  || 'postgres://postgres@127.0.0.1:5432/shellhaul_dev';

/** The address of another database on the same PostgreSQL. */
export function siblingDatabaseUrl(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function nameOf(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `work` from outside the database, on a connection to PostgreSQL's own. */
export function administer(
  databaseUrl: string,
  work: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  return withConnection(siblingDatabaseUrl(databaseUrl, 'postgres'), async (client) => {
    await work(client, nameOf(databaseUrl));
  });
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administer(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      const quotedName = pg.escapeIdentifier(name);
      await client.query(`CREATE DATABASE ${quotedName} TEMPLATE template0 ENCODING 'UTF8'`);
    }
  });
}

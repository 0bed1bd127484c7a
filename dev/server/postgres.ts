import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import process from 'node:process';
import { Failure } from '@shellhaul/model/failure';
import { withConnection } from '@shellhaul/server/database/connection';
import pg from 'pg';

const LINUX_SOCKET_FOLDER = '/var/run/postgresql';
const NO_SUCH_ROLE = '28000';
const NOT_PERMITTED = '42501';

/**
 * Where `psql` would connect, under the user's own name. Linux packages let that in without a
 * password only on their socket; Homebrew and Postgres.app do on loopback.
 */
function localDatabaseUrl(): string {
  const host = existsSync(LINUX_SOCKET_FOLDER) ? LINUX_SOCKET_FOLDER : '127.0.0.1';
  const { username } = userInfo();
  return `postgres://${encodeURIComponent(username)}@${encodeURIComponent(host)}/shellhaul_dev`;
}

/** The database of `npm run dev`. Tests make their own beside it. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL || localDatabaseUrl();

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

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await administer(databaseUrl, async (client, name) => {
      const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
      if (rowCount === 0) {
        const quotedName = pg.escapeIdentifier(name);
        await client.query(`CREATE DATABASE ${quotedName} TEMPLATE template0 ENCODING 'UTF8'`);
      }
    });
  } catch (error) {
    const { cause = error } = error as Error;
    throw new Failure('database-unusable', advise(databaseUrl, cause as NodeJS.ErrnoException));
  }
}

/** One sentence that says what stands in the way, and what to do. */
function advise(databaseUrl: string, { code, message }: NodeJS.ErrnoException): string {
  const { user = '', host, port } = new pg.Client(databaseUrl);
  const problem = `Cannot use PostgreSQL at ${host}:${port} (${message || code})`;
  const otherwise = 'set DATABASE_URL to postgres://USER:PASSWORD@HOST/shellhaul_dev, for a user '
    + 'who may create databases';
  switch (code) {
    case 'ECONNREFUSED':
    case 'ENOENT':
      return `${problem}: start it, or ${otherwise}.`;
    case NO_SUCH_ROLE:
      return `${problem}: run \`sudo -u postgres createuser --createdb ${user}\`, or ${otherwise}.`;
    case NOT_PERMITTED:
      return `${problem}: run \`sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'\`.`;
    default:
      return `${problem}: ${otherwise}.`;
  }
}

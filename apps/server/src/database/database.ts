import type { Logger } from 'pino';
import { refusal } from '@shellhaul/model/api/errors';
import pg from 'pg';
import { connectionOptions } from './connection';

/** Frees the pool of a connection that died without a word. */
const QUERY_TIMEOUT_MS = 30_000;
/** The SQLSTATEs that a retry can cure: a lost connection, deadlock, overload or shutdown. */
const PASSING_TROUBLE = /^(?:08|25P03|40|53|55|57)/;

export interface Queries {
  query: <Row extends object>(sql: string, values?: unknown[]) => Promise<Row[]>;
}

/** Times arrive as the API writes them, and versions as numbers. */
function columnTypes(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  const parseTime = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ) as (text: string) => Date;
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => parseTime(text).toISOString());
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

/** Turns trouble that will pass into a refusal that says so. A faulty statement's error stays. */
export function explainDatabaseError(error: unknown): Error {
  if (error instanceof pg.DatabaseError && !PASSING_TROUBLE.test(error.code ?? '')) {
    return error;
  }
  return refusal('unavailable', 'The server cannot reach its database. Try again soon.', error);
}

function rethrowExplained(error: unknown): never {
  throw explainDatabaseError(error);
}

function queriesOn(client: pg.Pool | pg.PoolClient): Queries {
  return {
    async query<Row extends object>(sql: string, values?: unknown[]): Promise<Row[]> {
      const { rows } = await client.query<Row>(sql, values).catch(rethrowExplained);
      return rows;
    },
  };
}

export class Database implements Queries {
  readonly pool: pg.Pool;
  readonly query: Queries['query'];

  constructor(databaseUrl: string, logger: Logger) {
    this.pool = new pg.Pool({
      ...connectionOptions(databaseUrl),
      query_timeout: QUERY_TIMEOUT_MS,
      types: columnTypes(),
    });
    this.query = queriesOn(this.pool).query;

    // An error event that nobody hears ends the process, and the pool hears only idle clients.
    const warn = (error: Error): void => logger.warn({ err: error }, 'Lost a database connection');
    this.pool.on('error', warn);
    this.pool.on('acquire', client => client.on('error', warn));
    this.pool.on('release', (_error, client) => client.off('error', warn));
  }

  async transaction<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect().catch(rethrowExplained);
    const queries = queriesOn(client);
    try {
      await queries.query('BEGIN');
      const result = await work(queries);
      await queries.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Ending the connection rolls back, and works on one that is already broken.
      client.release(true);
      throw error;
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}

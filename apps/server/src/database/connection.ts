import { Failure } from '@shellhaul/model/failure';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_MS = 10_000;
const MAX_IDLE_TRANSACTION_MS = 30_000;

export function connectionOptions(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    // A server that vanishes in mid-push must not hold its workspace's lock for long.
    idle_in_transaction_session_timeout: MAX_IDLE_TRANSACTION_MS,
  };
}

/** Runs `work` on a connection of its own. If there is none to be had, tells the operator why. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(connectionOptions(databaseUrl));
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    // When a name has several addresses, Node's error has a code and no message.
    const reason = cause.message || cause.code;
    const message = `Cannot use PostgreSQL at ${client.host}:${client.port} (${reason})`;
    throw new Failure('database-unreachable', `${message}: check DATABASE_URL.`, { cause });
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

import type { Logger } from 'pino';
import type { Queries } from '../database/database';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import { connectionOptions } from '../database/connection';

const CHANNEL = 'user_changes';
const RECONNECT_MS = 500;

/** Wakes the user's long polls on every process, once the transaction commits. */
export async function announceToUser(queries: Queries, userId: string): Promise<void> {
  await queries.query('SELECT pg_notify($1, $2)', [CHANNEL, userId]);
}

export async function announceToMembers(queries: Queries, workspaceId: string): Promise<void> {
  await queries.query(`
    SELECT pg_notify($1, user_id::text) FROM memberships WHERE workspace_id = $2
  `, [CHANNEL, workspaceId]);
}

/** Hears every announcement on one connection, so that a waiting request holds none. */
export class ChangeFeed {
  /** Its events are user ids. */
  private readonly subscribers = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | undefined;
  private reconnection: NodeJS.Timeout | undefined;
  private stopped = false;

  constructor(private readonly databaseUrl: string, private readonly logger: Logger) {}

  get isStopped(): boolean {
    return this.stopped;
  }

  /** Listens until `stop`, connecting again whenever PostgreSQL drops the connection. */
  start(): void {
    const client = new pg.Client(connectionOptions(this.databaseUrl));
    this.client = client;
    client.on('notification', ({ payload = '' }) => this.subscribers.emit(payload));
    client.on('error', error => this.replace(client, error));
    this.listenOn(client).catch(error => this.replace(client, error));
  }

  /**
   * Calls `wake` whenever something of the user's may have changed, and when the feed stops.
   * Returns the function that ends the subscription.
   */
  subscribe(userId: string, wake: () => void): () => void {
    this.subscribers.on(userId, wake);
    return () => this.subscribers.off(userId, wake);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearTimeout(this.reconnection);
    this.wakeAll();
    await this.client?.end();
  }

  private async listenOn(client: pg.Client): Promise<void> {
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    // PostgreSQL keeps no announcement for a listener that was away.
    this.wakeAll();
  }

  private replace(client: pg.Client, error: unknown): void {
    // One lost connection reports several errors.
    if (this.stopped || client !== this.client) {
      return;
    }
    this.logger.warn({ err: error }, 'Not hearing of changes; connecting again');
    this.client = undefined;
    void client.end();
    this.reconnection = setTimeout(() => this.start(), RECONNECT_MS);
  }

  private wakeAll(): void {
    for (const userId of this.subscribers.eventNames()) {
      this.subscribers.emit(userId);
    }
  }
}

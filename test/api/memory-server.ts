import type { Entitlement } from '@shellhaul/model/access';
import type { VerifyAnswer } from '@shellhaul/model/api/sign-in';
import type { AxiosAdapter } from 'axios';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { TestServer } from './test-server';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { sendCode } from './memory/sign-in';
import { MemoryStore } from './memory/store';
import { axiosAdapter, httpListener } from './memory/transports';

/**
 * The server's stand-in: the same routes and rules, over memory. It has no rate limits and purges
 * nothing. Reach it through `adapter`, or over HTTP after `listen`.
 */
export class MemoryServer implements TestServer {
  /** Set by `listen`. */
  url = '';
  readonly adapter: AxiosAdapter;
  private readonly store: MemoryStore;
  private http: Server | undefined;

  constructor({ now = () => new Date() }: { now?: () => Date } = {}) {
    this.store = new MemoryStore(now);
    this.adapter = axiosAdapter(this.store);
  }

  async listen(): Promise<this> {
    this.http = createServer(httpListener(this.store)).listen(0, '127.0.0.1');
    await once(this.http, 'listening');
    this.url = `http://127.0.0.1:${(this.http.address() as AddressInfo).port}`;
    return this;
  }

  async stop(): Promise<void> {
    this.http?.close().closeAllConnections();
  }

  async readCode(email: string): Promise<string> {
    const code = this.store.inbox.get(email);
    if (code === undefined) {
      throw new Error(`No code was sent to ${email}`);
    }
    return code;
  }

  async issueCode(email: string): Promise<string> {
    sendCode({ store: this.store, body: { email } });
    return this.readCode(email);
  }

  async grant(email: string, changes: Partial<Entitlement>): Promise<void> {
    const { account } = this.store.ensureUser(email);
    account.entitlement = { ...account.entitlement, ...changes };
    this.store.events.emit('change');
  }

  async addPhone(email: string, name: string = 'Test phone'): Promise<VerifyAnswer> {
    return this.store.addDevice(this.store.ensureUser(email), { kind: 'phone', name });
  }

  async dump(): Promise<string> {
    return JSON.stringify(this.store.tables);
  }

  async restore(dump: string): Promise<void> {
    this.store.tables = JSON.parse(dump);
    this.store.events.emit('change');
  }

  empty(): Promise<void> {
    return this.restore(JSON.stringify({ users: [], codes: [] }));
  }
}

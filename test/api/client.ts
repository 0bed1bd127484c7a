import type { Account } from '@shellhaul/model/api/account';
import type { BackupKind, BackupSummary } from '@shellhaul/model/api/backups';
import type { VerifyAnswer } from '@shellhaul/model/api/sign-in';
import type { PullAnswer, PushAnswer } from '@shellhaul/model/api/sync';
import type { HostData } from '@shellhaul/model/host';
import type { Host, LibraryRecord } from '@shellhaul/model/records';
import type { TestServer } from './test-server';
import { randomUUID } from 'node:crypto';
import { backupSummarySchema } from '@shellhaul/model/api/backups';
import { pullAnswerSchema, pushAnswerSchema } from '@shellhaul/model/api/sync';
import { createBackup } from '@shellhaul/model/backup';
import { hostData } from '../samples';
import { SUBSCRIBED } from './test-server';

export type ListeningServer = TestServer & { url: string };

export interface Reply {
  status: number;
  headers: Headers;
  body: unknown;
}

export interface Sent {
  token?: string;
  /** Text and bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Sends one request, such as `GET /account`, with none of the app's client in between. */
export async function send(url: string, line: string, sent: Sent = {}): Promise<Reply> {
  const [method, path] = line.split(' ');
  const isRaw = typeof sent.body === 'string' || sent.body instanceof Uint8Array;
  const response = await fetch(`${url}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...sent.token && { Authorization: `Bearer ${sent.token}` },
      ...sent.headers,
    },
    body: isRaw ? sent.body as BodyInit : JSON.stringify(sent.body),
  });
  const text = await response.text();
  const body = text === '' ? undefined : JSON.parse(text);
  return { status: response.status, headers: response.headers, body };
}

/** A stamp in the past. Greater numbers give later ones. */
export function stamp(seconds: number): string {
  return new Date(Date.UTC(2020, 0, 1, 0, 0, seconds)).toISOString();
}

export function newEmail(): string {
  return `${randomUUID()}@shellhaul.test`;
}

/** A signed-in device that speaks the API directly. */
export class ApiDevice implements VerifyAnswer {
  readonly token: string;
  readonly account: Account;

  constructor(readonly url: string, { token, account }: VerifyAnswer) {
    this.token = token;
    this.account = account;
  }

  send(line: string, body?: unknown): Promise<Reply> {
    return send(this.url, line, { token: this.token, body });
  }

  /** A new host in this device's personal workspace, not yet pushed. */
  host(fields: Partial<HostData> = {}): Host {
    return {
      type: 'host',
      id: randomUUID(),
      workspaceId: this.account.personalWorkspaceId,
      updatedAt: stamp(0),
      data: hostData(fields),
    };
  }

  async push(records: unknown[], cursor?: string): Promise<PushAnswer> {
    return pushAnswerSchema.parse(await this.ask('POST /sync', { records, cursor }));
  }

  async pull(since: string = ''): Promise<PullAnswer> {
    return pullAnswerSchema.parse(await this.ask(`GET /sync?since=${since}`));
  }

  async wait(since: string): Promise<PullAnswer> {
    return pullAnswerSchema.parse(await this.ask(`GET /sync?since=${since}&wait=1`));
  }

  async backUp(records: LibraryRecord[], kind: BackupKind = 'manual'): Promise<BackupSummary> {
    const document = createBackup(records, stamp(0));
    return backupSummarySchema.parse(await this.ask(`POST /backups?kind=${kind}`, document));
  }

  /** The body of an answer that must be a success. */
  async ask(line: string, body?: unknown): Promise<unknown> {
    const reply = await this.send(line, body);
    if (reply.status >= 300) {
      throw new Error(`${line} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    }
    return reply.body;
  }
}

/** The first phone of a new account that has a subscription. */
export async function newSubscriber(server: ListeningServer): Promise<ApiDevice> {
  const email = newEmail();
  await server.grant(email, SUBSCRIBED);
  return new ApiDevice(server.url, await server.addPhone(email));
}

export async function secondPhone(server: ListeningServer, first: ApiDevice): Promise<ApiDevice> {
  return new ApiDevice(server.url, await server.addPhone(first.account.email, 'Second phone'));
}

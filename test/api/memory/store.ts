import type { Account } from '@shellhaul/model/api/account';
import type { BackupSummary } from '@shellhaul/model/api/backups';
import type { Device } from '@shellhaul/model/api/devices';
import type { AskingBrowser } from '@shellhaul/model/api/pairing';
import type { Held } from '@shellhaul/model/api/settle-push';
import type { VerifyAnswer } from '@shellhaul/model/api/sign-in';
import type { BackupDocument, BackupRecord } from '@shellhaul/model/backup';
import type { Answer } from './call';
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { NO_ENTITLEMENT, trialEnd } from '@shellhaul/model/access';
import { signedOut } from '@shellhaul/model/api/errors';

export interface StoredDevice extends Omit<Device, 'isCurrent'> {
  token: string;
  publicIdentityKey?: string;
  pairedBy?: string;
  /** The start of the backup that it is sending, by each part's position. */
  upload?: { id: string; parts: Record<number, BackupRecord[]> };
}

export interface StoredUser {
  account: Omit<Account, 'deviceId' | 'serverTime'>;
  devices: StoredDevice[];
  /** The personal workspace's records, in the order of their versions. */
  records: (Held & { version: number })[];
  /** Every mark that the workspace has had. The last is its present one. */
  marks: string[];
  /** Newest first. */
  backups: { summary: BackupSummary; document: BackupDocument }[];
}

export interface StoredCode {
  email: string;
  code: string;
  tries: number;
  expiresAtMs: number;
}

export interface StoredPairing {
  id: string;
  token: string;
  code: string;
  browser: AskingBrowser;
}

export interface Caller {
  user: StoredUser;
  device: StoredDevice;
}

/** What the stand-in has in the place of PostgreSQL. */
export class MemoryStore {
  /** Plain data, so that JSON can dump and restore it. */
  tables: { users: StoredUser[]; codes: StoredCode[] } = { users: [], codes: [] };
  /** The newest code that was "mailed" to each address. */
  readonly inbox = new Map<string, string>();
  /** The browsers that show a code, by the token in their cookie. */
  readonly pairings = new Map<string, StoredPairing>();
  /** The answers to repeat if their requests are retried. */
  readonly receipts = new Map<string, { answer: Answer | Promise<Answer>; expiresAtMs: number }>();
  /** Emits `change` to wake the long polls. */
  readonly events = new EventEmitter().setMaxListeners(0);

  constructor(readonly now: () => Date) {}

  ensureUser(email: string): StoredUser {
    const known = this.tables.users.find(user => user.account.email === email);
    if (known) {
      return known;
    }
    const account = {
      userId: randomUUID(),
      email,
      displayName: email.split('@')[0]!,
      createdAt: this.now().toISOString(),
      trialEndsAt: trialEnd(this.now().getTime()),
      entitlement: NO_ENTITLEMENT,
      lentSeatUntil: null,
      personalWorkspaceId: randomUUID(),
    };
    const user = { account, devices: [], records: [], marks: [randomUUID()], backups: [] };
    this.tables.users.push(user);
    return user;
  }

  addDevice(
    user: StoredUser,
    fields: Pick<StoredDevice, 'name' | 'kind' | 'publicIdentityKey' | 'pairedBy'>,
    token: string = randomUUID(),
  ): VerifyAnswer {
    const createdAt = this.now().toISOString();
    const device = { ...fields, id: randomUUID(), token, createdAt, lastSeenAt: createdAt };
    user.devices.push(device);
    return { token, account: this.accountOf({ user, device }) };
  }

  revoke({ user, device: { id } }: Caller): void {
    user.devices = user.devices.filter(device => device.id !== id && device.pairedBy !== id);
    this.events.emit('change');
  }

  findCaller(token: string | undefined): Caller {
    for (const user of this.tables.users) {
      const device = user.devices.find(each => each.token === token);
      if (device) {
        return { user, device };
      }
    }
    throw signedOut();
  }

  accountOf({ user, device }: Caller): Account {
    return { ...user.account, deviceId: device.id, serverTime: this.now().toISOString() };
  }
}

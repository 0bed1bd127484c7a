import type { Account } from '@shellhaul/model/api/account';
import type { BackupKind, BackupPlace, BackupSummary } from '@shellhaul/model/api/backups';
import type { Device } from '@shellhaul/model/api/devices';
import type { VerifyAnswer, VerifyRequest } from '@shellhaul/model/api/sign-in';
import type { PullAnswer, PushAnswer, PushedRecord } from '@shellhaul/model/api/sync';
import type { BackupDocument } from '@shellhaul/model/backup';
import type { ApiRequest, Endpoint } from './http';
import { accountSchema } from '@shellhaul/model/api/account';
import { backupListSchema, backupSummarySchema } from '@shellhaul/model/api/backups';
import { deviceListSchema } from '@shellhaul/model/api/devices';
import { verifyAnswerSchema } from '@shellhaul/model/api/sign-in';
import { pullAnswerSchema, pushAnswerSchema } from '@shellhaul/model/api/sync';
import { checkBackup } from '@shellhaul/model/backup';
import { z } from 'zod';
import { call } from './http';
import { RetryKeys } from './retry-keys';

const nothing = z.void();

/** The routes of one server. `onFailure` hears of each failure before its caller does. */
export class ApiClient {
  constructor(
    private readonly endpoint: Endpoint,
    private readonly onFailure?: (error: unknown) => Promise<void>,
    private readonly retryKeys: RetryKeys = new RetryKeys(),
  ) {}

  requestCode(email: string): Promise<void> {
    return this.call({ method: 'POST', path: '/auth/code', body: { email }, answer: nothing });
  }

  verifyCode(body: VerifyRequest): Promise<VerifyAnswer> {
    return this.change({ method: 'POST', path: '/auth/verify', body, answer: verifyAnswerSchema });
  }

  signOut(): Promise<void> {
    return this.change({ method: 'POST', path: '/auth/sign-out', answer: nothing });
  }

  readAccount(signal?: AbortSignal): Promise<Account> {
    return this.call({ method: 'GET', path: '/account', answer: accountSchema, signal });
  }

  deleteAccount(): Promise<void> {
    return this.change({ method: 'DELETE', path: '/account', answer: nothing });
  }

  async listDevices(): Promise<Device[]> {
    const list = await this.call({ method: 'GET', path: '/devices', answer: deviceListSchema });
    return list.devices;
  }

  renameDevice(id: string, name: string): Promise<void> {
    return this.call({ method: 'PATCH', path: `/devices/${id}`, body: { name }, answer: nothing });
  }

  revokeDevice(id: string): Promise<void> {
    return this.change({ method: 'DELETE', path: `/devices/${id}`, answer: nothing });
  }

  /** With `wait`, the server holds the request until it has a change, for up to 10 seconds. */
  pull(since: string, wait: boolean, signal?: AbortSignal): Promise<PullAnswer> {
    const query = { since, ...(wait && { wait: '1' }) };
    const answer = pullAnswerSchema;
    return this.call({ method: 'GET', path: '/sync', query, answer, signal, isLarge: true });
  }

  push(records: PushedRecord[], cursor: string, signal?: AbortSignal): Promise<PushAnswer> {
    const body = { records, cursor };
    const answer = pushAnswerSchema;
    return this.call({ method: 'POST', path: '/sync', body, answer, signal, isLarge: true });
  }

  sendBackupPart(body: BackupDocument, query: BackupPlace): Promise<void> {
    const path = '/backups/parts';
    return this.call({ method: 'POST', path, query, body, answer: nothing, isLarge: true });
  }

  /** With `place`, the document is the last part, and follows those that were sent before. */
  createBackup(
    document: BackupDocument,
    kind: BackupKind,
    place?: BackupPlace,
  ): Promise<BackupSummary> {
    return this.change({
      method: 'POST',
      path: '/backups',
      query: { kind, ...place },
      body: document,
      answer: backupSummarySchema,
      isLarge: true,
    });
  }

  async listBackups(): Promise<BackupSummary[]> {
    const list = await this.call({ method: 'GET', path: '/backups', answer: backupListSchema });
    return list.backups;
  }

  async readBackup(id: string): Promise<BackupDocument> {
    const answer = z.looseObject({});
    const path = `/backups/${id}`;
    return checkBackup(await this.call({ method: 'GET', path, answer, isLarge: true }));
  }

  /** For a request that must take effect once, though its answer is lost and the user retries. */
  change<Answer>(request: ApiRequest<Answer>): Promise<Answer> {
    return this.retryKeys.send(request, retryKey => this.call({ ...request, retryKey }));
  }

  async call<Answer>(request: ApiRequest<Answer>): Promise<Answer> {
    try {
      return await call(this.endpoint, request);
    } catch (error) {
      await this.onFailure?.(error);
      throw error;
    }
  }
}

import type { PushedRecord } from '@shellhaul/model/api/sync';
import type { LibraryRecord } from '@shellhaul/model/records';
import type { ApiClient } from '@shellhaul/sync/api-client';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import type { Account } from './account';
import type { Ownership } from './ownership';
import type { SyncStatus } from './sync-status';
import { Failure } from '@shellhaul/model/failure';
import { SyncEngine } from '@shellhaul/sync/engine';
import { packBatch } from '@shellhaul/sync/push';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';
import { describeSync } from './sync-status';

/** The user's switch for sync, and the engine behind it. */
export class Sync {
  private readonly isOnline = atom(true);

  readonly engine: SyncEngine;
  readonly isOn: Atom<boolean>;

  /** Whether sync is on, and neither the plan nor a change of account stands in its way. */
  readonly isAllowed: Atom<boolean> = atom(get =>
    get(this.isOn) && get(this.account.hasServices) && !get(this.ownership.otherOwner));

  readonly status: Atom<SyncStatus> = atom((get) => {
    const { waiting, refused, unreadable } = this.core.library;
    return describeSync({
      account: get(this.account.state),
      hasServices: get(this.account.hasServices),
      isOn: get(this.isOn),
      otherOwner: get(this.ownership.otherOwner),
      isOnline: get(this.isOnline),
      engine: get(this.engine.state),
      waitingCount: get(waiting).length,
      notSyncedCount: get(refused).length + get(unreadable).length,
    });
  });

  private constructor(
    private readonly core: Core,
    private readonly account: Account,
    private readonly ownership: Ownership,
    private readonly enabled: LocalValue<boolean>,
  ) {
    this.isOn = enabled.atom;
    this.engine = new SyncEngine(core.library, {
      pull: async (...request) => (await this.permittedApi()).pull(...request),
      push: async (...request) => (await this.permittedApi()).push(...request),
    });
  }

  static async open(core: Core, account: Account, ownership: Ownership): Promise<Sync> {
    const { store, services: { online }, lifetime } = core;
    const enabled = await openLocalValue(core, 'sync-enabled', z.boolean(), false);
    const sync = new Sync(core, account, ownership, enabled);
    store.set(sync.isOnline, online.get());
    lifetime.onClose(online.subscribe(isOnline => store.set(sync.isOnline, isOnline)));
    lifetime.onClose(() => sync.engine.stop());
    return sync;
  }

  async turnOn(): Promise<void> {
    await this.ownership.claim();
    await this.enabled.set(true);
  }

  async turnOff(): Promise<void> {
    await Promise.all([this.enabled.set(false), this.engine.stop()]);
  }

  /** One full exchange with the server. */
  now(): Promise<void> {
    return this.engine.syncNow();
  }

  /** A record as it goes over the wire, made by the same code that sends it. */
  payloadOf(record: LibraryRecord): PushedRecord | undefined {
    const state = this.core.store.get(this.account.state);
    const personalId = 'profile' in state ? state.profile.personalWorkspaceId : PERSONAL_WORKSPACE;
    const entry = this.core.library.queueEntry(record) ?? { ...record, earlierStamps: [] };
    return packBatch([{ record, entry }], personalId, 1).payload[0];
  }

  // Checked for each request, since the switch or the account can change in the middle of a sync.
  private async permittedApi(): Promise<ApiClient> {
    if (!this.enabled.get()) {
      throw new Failure('sync-off', 'Sync is off. Turn it on first.');
    }
    const api = this.account.api();
    await this.ownership.claim();
    return api;
  }
}

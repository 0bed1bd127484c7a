import type { Paired } from '@shellhaul/model/api/pairing';
import type { ApiClient } from '@shellhaul/sync/api-client';
import type { SyncApi } from '@shellhaul/sync/engine';
import { signedOut } from '@shellhaul/model/api/errors';
import { Failure } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import { SyncEngine } from '@shellhaul/sync/engine';
import { memoryStore } from '@shellhaul/sync/memory-store';
import { personalIdOf } from '@shellhaul/sync/pull';
import { Replica } from '@shellhaul/sync/replica';
import { atom, createStore } from 'jotai';
import { UndoHistory } from './undo-history';

/** A paired browser's library. It is in memory only, and goes when the session ends. */
export class Session {
  readonly store = createStore();
  readonly replica = new Replica(memoryStore, this.store);
  readonly history = new UndoHistory(this.replica);
  /** Why sync last failed. Unlike the engine's state, it stays during a retry. */
  readonly trouble = atom<Failure>();
  readonly isLoaded = atom(get => get(this.replica.checkpoint).syncedAt !== null);
  /** The changes that closing the page would lose. */
  readonly unsentCount = atom((get) => {
    return get(this.replica.waiting).length + get(this.replica.refused).length;
  });

  private readonly engine: SyncEngine;

  constructor(
    private readonly api: ApiClient,
    readonly user: Paired,
    private readonly onEnd: (farewell: string) => void,
  ) {
    this.engine = new SyncEngine(this.replica, onlyAs(user, api));
    const unsubscribe = this.store.sub(this.engine.state, () => {
      const state = this.store.get(this.engine.state);
      if (state.kind === 'refused' && state.failure.kind === 'signed-out') {
        unsubscribe();
        onEnd(revokedMessage(this.store.get(this.unsentCount)));
      } else if (state.kind === 'refused' || state.kind === 'failed') {
        this.store.set(this.trouble, withNextStep(state.failure));
      } else if (state.kind === 'synced') {
        this.store.set(this.trouble, undefined);
      }
    });
    this.engine.start();
  }

  /** A failure shows in `trouble`. */
  async syncNow(): Promise<void> {
    this.engine.start();
    await Promise.allSettled([this.engine.syncNow()]);
  }

  async signOut(): Promise<void> {
    await this.engine.stop();
    try {
      await this.api.signOut();
    } catch (error) {
      this.engine.start();
      throw error;
    }
    this.onEnd('You have signed out. Nothing of your library stays in this browser.');
  }
}

/** Tabs share a cookie. If another pairs a second account, this library must not flow into it. */
function onlyAs(user: Paired, api: ApiClient): SyncApi {
  return {
    push: (...request) => api.push(...request),
    async pull(...request) {
      const page = await api.pull(...request);
      if (personalIdOf(page.workspaces) !== user.personalWorkspaceId) {
        throw signedOut();
      }
      return page;
    },
  };
}

function withNextStep(failure: Failure): Failure {
  const { kind, message } = failure;
  return kind === 'subscription-required'
    ? new Failure(kind, `${message} On your phone, go to Settings, then Plan.`)
    : failure;
}

function revokedMessage(unsentCount: number): string {
  const lost = ` ${countOf(unsentCount, 'change')} had not reached the server.`;
  return `This browser’s access was ended.${unsentCount > 0 ? lost : ''} Pair it again to go on.`;
}

import type { Paired } from '@shellhaul/model/api/pairing';
import type { ApiClient } from '@shellhaul/sync/api-client';
import type { AtomStore } from '@shellhaul/sync/rows';
import { describeError } from '@shellhaul/model/failure';
import { askForPairingCode, readPairingState } from '@shellhaul/sync/pairing-api';
import { atom } from 'jotai';
import { Session } from '../session/session';

const POLL_MS = 1000;

type Stage
  = | { kind: 'checking' | 'expired' }
    | { kind: 'failed'; message: string }
    | { kind: 'waiting'; code: string; expiresAtMs: number }
    | { kind: 'paired'; session: Session };

/** Takes the page from a pairing code to a session, and back when the session ends. */
export class Visit {
  readonly stage = atom<Stage>({ kind: 'checking' });
  /** Why the last session ended. */
  readonly farewell = atom<string>();

  constructor(private readonly api: ApiClient, private readonly store: AtomStore) {}

  async begin(): Promise<void> {
    this.store.set(this.stage, { kind: 'checking' });
    try {
      const state = await readPairingState(this.api);
      const user = state.kind === 'paired' ? state : await this.pair();
      this.store.set(this.stage, user ? this.enter(user) : { kind: 'expired' });
    } catch (error) {
      this.store.set(this.stage, { kind: 'failed', message: describeError(error) });
    }
  }

  /** Resolves to nothing if the code runs out, or another tab replaces it. */
  private async pair(): Promise<Paired | undefined> {
    const { id, code, expiresInMs } = await askForPairingCode(this.api);
    const expiresAtMs = Date.now() + expiresInMs;
    this.store.set(this.stage, { kind: 'waiting', code, expiresAtMs });

    while (Date.now() < expiresAtMs) {
      await new Promise(resolve => setTimeout(resolve, POLL_MS));
      // The code outlives a poll that fails, so the next one just asks again.
      const state = await readPairingState(this.api)
        .catch(() => ({ kind: 'waiting', id }) as const);
      if (state.kind === 'paired') {
        return state;
      }
      if (state.kind === 'unpaired' || state.id !== id) {
        break;
      }
    }
    return undefined;
  }

  private enter(user: Paired): Stage {
    const session = new Session(this.api, user, (farewell) => {
      this.store.set(this.farewell, farewell);
      void this.begin();
    });
    return { kind: 'paired', session };
  }
}

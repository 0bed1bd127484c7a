import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import { atom } from 'jotai/vanilla';

/** The key that each host rejected at its latest login, so that the app can offer to install it. */
export class RejectedKeys {
  private readonly keyIds = atom<Record<string, string | undefined>>({});

  /** Key ids, by host id. */
  readonly all: Atom<Record<string, string | undefined>> = this.keyIds;

  constructor(private readonly store: Store) {}

  note(hostId: string, keyId: string): void {
    this.store.set(this.keyIds, keyIds => ({ ...keyIds, [hostId]: keyId }));
  }

  forget(hostId: string): void {
    if (this.store.get(this.keyIds)[hostId] !== undefined) {
      this.store.set(this.keyIds, keyIds => ({ ...keyIds, [hostId]: undefined }));
    }
  }
}

import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import type { Transfer } from './transfer';
import { atom } from 'jotai/vanilla';
import { isLive } from './transfer';

/** The transfers as screens see them. */
export class Board {
  private readonly byId = atom<ReadonlyMap<string, Transfer>>(new Map());
  private readonly singles = new Map<string, Atom<Transfer | undefined>>();

  /** Newest first. */
  readonly all = atom(get => [...get(this.byId).values()].reverse());
  readonly liveCount = atom(get => get(this.all).filter(isLive).length);

  constructor(private readonly store: Store) {}

  one(id: string): Atom<Transfer | undefined> {
    const single = this.singles.get(id) ?? atom(get => get(this.byId).get(id));
    this.singles.set(id, single);
    return single;
  }

  show(transfer: Transfer): void {
    this.store.set(this.byId, shown => new Map(shown).set(transfer.id, transfer));
  }

  remove(id: string): void {
    this.store.set(this.byId, shown => new Map([...shown].filter(([other]) => other !== id)));
  }
}

import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { StoredTransfer, Transfer } from './transfer';
import { Failure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { Ledger } from './ledger';
import { isFinished, isLive } from './transfer';
import { readTransfers } from './transfer-table';

const INTERRUPTED = 'Shellhaul was closed before this finished. Retry continues where it stopped.';

/** The ledger of each listed transfer, and what screens see of them. */
export class Ledgers {
  private readonly byId = new Map<string, Ledger>();
  private readonly shown = atom<ReadonlyMap<string, Transfer>>(new Map());
  private readonly singles = new Map<string, Atom<Transfer | undefined>>();

  /** Newest first. */
  readonly all = atom(get => [...get(this.shown).values()].reverse());

  private constructor(private readonly core: Core) {}

  /** What was live when the app was last closed has failed. */
  static async open(core: Core): Promise<Ledgers> {
    const ledgers = new Ledgers(core);
    for (const stored of await readTransfers(core.database)) {
      const transfer: StoredTransfer = isLive(stored)
        ? { ...stored, state: 'failed', failure: INTERRUPTED }
        : stored;
      ledgers.add(transfer);
      ledgers.show(transfer);
    }
    return ledgers;
  }

  one(id: string): Atom<Transfer | undefined> {
    const single = this.singles.get(id) ?? atom(get => get(this.shown).get(id));
    this.singles.set(id, single);
    return single;
  }

  /** It is shown and stored at its ledger's first update. */
  add(transfer: StoredTransfer): Ledger {
    const ledger = new Ledger(this.core, transfer, shown => this.show(shown));
    this.byId.set(transfer.id, ledger);
    return ledger;
  }

  get(id: string): Ledger | undefined {
    return this.byId.get(id);
  }

  require(id: string): Ledger {
    const ledger = this.byId.get(id);
    if (!ledger) {
      throw new Failure('not-found', 'This transfer is no longer in the list.');
    }
    return ledger;
  }

  /** With its entries. */
  async load(id: string): Promise<Ledger> {
    const ledger = this.require(id);
    await ledger.load();
    return ledger;
  }

  /** Newest first. */
  finished(): Ledger[] {
    return [...this.byId.values()].filter(ledger => isFinished(ledger.transfer)).reverse();
  }

  delete(ledger: Ledger): Promise<void> {
    const { id } = ledger.transfer;
    this.byId.delete(id);
    this.core.store.set(this.shown, shown => new Map([...shown].filter(([other]) => other !== id)));
    return ledger.delete();
  }

  async close(): Promise<void> {
    await Promise.all([...this.byId.values()].map(ledger => ledger.close()));
  }

  private show(transfer: Transfer): void {
    this.core.store.set(this.shown, shown => new Map(shown).set(transfer.id, transfer));
  }
}

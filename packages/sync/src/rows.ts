import type { Atom, createStore } from 'jotai/vanilla';
import type { RecordAddress, RowChanges } from './replica-store';
import { recordKey } from '@shellhaul/model/records';
import { atom } from 'jotai/vanilla';

export type AtomStore = ReturnType<typeof createStore>;

/** Rows by record key. A change costs the same however many there are. */
export class Rows<Row extends RecordAddress> {
  private readonly byKey = new Map<string, Row>();
  private readonly revision = atom(0);

  readonly all: Atom<Row[]> = atom((get) => {
    get(this.revision);
    return [...this.byKey.values()];
  });

  get(address: RecordAddress): Row | undefined {
    return this.byKey.get(recordKey(address));
  }

  values(): Iterable<Row> {
    return this.byKey.values();
  }

  apply({ put, removed }: RowChanges<Row>): void {
    for (const address of removed) {
      this.byKey.delete(recordKey(address));
    }
    for (const row of put) {
      this.byKey.set(recordKey(row), row);
    }
  }

  /** Apart from `apply`, so that no listener sees half of a change that spans several tables. */
  announce(atoms: AtomStore): void {
    atoms.set(this.revision, revision => revision + 1);
  }
}

/** Changes to rows that are not stored yet. Reading through it shows them. */
export class DraftRows<Row extends RecordAddress> {
  private readonly written = new Map<string, Row>();
  private readonly removed = new Map<string, RecordAddress>();

  constructor(private readonly stored: Pick<Rows<Row>, 'get' | 'values'>) {}

  get(address: RecordAddress): Row | undefined {
    const key = recordKey(address);
    return this.removed.has(key) ? undefined : this.written.get(key) ?? this.stored.get(address);
  }

  list(): Row[] {
    const untouched = [...this.stored.values()].filter((row) => {
      const key = recordKey(row);
      return !this.written.has(key) && !this.removed.has(key);
    });
    return [...untouched, ...this.written.values()];
  }

  put(row: Row): void {
    const key = recordKey(row);
    this.removed.delete(key);
    this.written.set(key, row);
  }

  remove({ workspaceId, id }: RecordAddress): void {
    const address = { workspaceId, id };
    this.written.delete(recordKey(address));
    if (this.stored.get(address)) {
      this.removed.set(recordKey(address), address);
    }
  }

  changes(): RowChanges<Row> {
    return { put: [...this.written.values()], removed: [...this.removed.values()] };
  }
}

export function hasChanges({ put, removed }: RowChanges<unknown>): boolean {
  return put.length > 0 || removed.length > 0;
}

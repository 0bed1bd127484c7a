import type { LibraryRecord, LiveRecord, RecordType } from '@shellhaul/model/records';
import type { Atom } from 'jotai/vanilla';
import type { RecordAddress, RowChanges } from './replica-store';
import type { AtomStore } from './rows';
import { atom } from 'jotai/vanilla';
import { Rows } from './rows';

/** Every record, and the live ones by type, so that a changed command redraws no list of hosts. */
export class Shelves {
  private readonly records = new Rows<LibraryRecord>();
  private readonly shelves = new Map<RecordType, Rows<LiveRecord>>();
  private readonly changed = new Set<Rows<LiveRecord>>();

  /** Rises with every change to any record. */
  readonly revision = atom(0);

  live<Type extends RecordType>(type: Type): Atom<LiveRecord<Type>[]> {
    return this.shelf(type).all as Atom<LiveRecord<Type>[]>;
  }

  get(address: RecordAddress): LibraryRecord | undefined {
    return this.records.get(address);
  }

  values(): Iterable<LibraryRecord> {
    return this.records.values();
  }

  apply(changes: RowChanges<LibraryRecord>): void {
    for (const address of changes.removed) {
      this.takeDown(address);
    }
    for (const record of changes.put) {
      if (!record.data || this.records.get(record)?.type !== record.type) {
        this.takeDown(record);
      }
      if (record.data) {
        this.change(record.type, { put: [record], removed: [] });
      }
    }
    this.records.apply(changes);
  }

  announce(atoms: AtomStore): void {
    for (const shelf of this.changed) {
      this.changed.delete(shelf);
      shelf.announce(atoms);
    }
    atoms.set(this.revision, revision => revision + 1);
  }

  private takeDown(address: RecordAddress): void {
    const record = this.records.get(address);
    if (record?.data) {
      this.change(record.type, { put: [], removed: [address] });
    }
  }

  private change(type: RecordType, changes: RowChanges<LiveRecord>): void {
    const shelf = this.shelf(type);
    shelf.apply(changes);
    this.changed.add(shelf);
  }

  private shelf(type: RecordType): Rows<LiveRecord> {
    const shelf = this.shelves.get(type) ?? new Rows();
    this.shelves.set(type, shelf);
    return shelf;
  }
}

import type { Preferences } from '@shellhaul/model/preferences';
import type { DataOf, LibraryRecord, LiveRecord, RecordRef, RecordType } from '@shellhaul/model/records';
import type { Atom, PrimitiveAtom } from 'jotai/vanilla';
import type { Store } from '../core';
import type { Database } from '../storage/database';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '@shellhaul/model/preferences';
import { parseData, recordKey } from '@shellhaul/model/records';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { v4 as randomId } from 'uuid';
import { readRecords, writeRecords } from './record-table';

/** On the phone the personal workspace keeps this id, signed in or not. */
export const PERSONAL_WORKSPACE = 'personal';

/** A new value for a record. `null` deletes it. */
export interface Edit extends RecordRef {
  data: DataOf<RecordType> | null;
}

/** The records of one type, tombstones included. */
interface Shelf {
  records: Map<string, LibraryRecord>;
  /** Rises when `records` changes, so that one edit does not copy the whole map. */
  revision: PrimitiveAtom<number>;
  live: Atom<LiveRecord[]>;
}

/** The configuration that may sync: hosts, templates, commands, variables and preferences. */
export class Library {
  private readonly shelves = new Map<RecordType, Shelf>();
  private readonly inTurn = pLimit(1);

  readonly preferences: Atom<Preferences> = atom((get) => {
    const [stored] = get(this.all('preferences'));
    return { ...DEFAULT_PREFERENCES, ...stored?.data };
  });

  private constructor(private readonly database: Database, private readonly store: Store) {}

  static async open(database: Database, store: Store): Promise<Library> {
    const library = new Library(database, store);
    library.show(await readRecords(database));
    return library;
  }

  /** The live records of one type, from every workspace, in no particular order. */
  all<Type extends RecordType>(type: Type): Atom<LiveRecord<Type>[]> {
    return this.shelf(type).live as Atom<LiveRecord<Type>[]>;
  }

  get<Type extends RecordType>(
    type: Type,
    id: string,
    workspaceId: string = PERSONAL_WORKSPACE,
  ): LiveRecord<Type> | undefined {
    const record = this.shelf(type).records.get(recordKey({ workspaceId, id }));
    return record?.data ? record as LiveRecord<Type> : undefined;
  }

  /** Creates a record, or replaces the one that `target` names. Resolves to its id. */
  async save<Type extends RecordType>(
    type: Type,
    data: DataOf<Type>,
    target: { id?: string; workspaceId?: string } = {},
  ): Promise<string> {
    const { id = randomId(), workspaceId = PERSONAL_WORKSPACE } = target;
    await this.write([{ type, id, workspaceId, data }]);
    return id;
  }

  delete({ type, id, workspaceId }: RecordRef): Promise<void> {
    return this.write([{ type, id, workspaceId, data: null }]);
  }

  async setPreferences(changes: Partial<Preferences>): Promise<void> {
    const stored = this.get('preferences', PREFERENCES_ID);
    await this.save('preferences', { ...stored?.data, ...changes }, { id: PREFERENCES_ID });
  }

  /** Every edit passes here. All of them are stored, or none. */
  write(edits: Edit[]): Promise<void> {
    return this.inTurn(async () => {
      const records = edits.map(edit => this.stamp(edit));
      await this.database.transaction(queries => writeRecords(queries, records));
      this.show(records);
    });
  }

  private stamp({ data, ...ref }: Edit): LibraryRecord {
    const previous = this.shelf(ref.type).records.get(recordKey(ref));
    const earliest = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    const updatedAt = new Date(Math.max(Date.now(), earliest)).toISOString();
    if (data === null) {
      return { ...ref, updatedAt, deletedAt: updatedAt };
    }
    return { ...ref, updatedAt, data: parseData(ref.type, data) } as LiveRecord;
  }

  private show(records: LibraryRecord[]): void {
    const changed = new Set<Shelf>();
    for (const record of records) {
      const shelf = this.shelf(record.type);
      shelf.records.set(recordKey(record), record);
      changed.add(shelf);
    }
    for (const shelf of changed) {
      this.store.set(shelf.revision, revision => revision + 1);
    }
  }

  private shelf(type: RecordType): Shelf {
    const shelf = this.shelves.get(type) ?? createShelf();
    this.shelves.set(type, shelf);
    return shelf;
  }
}

function createShelf(): Shelf {
  const records = new Map<string, LibraryRecord>();
  const revision = atom(0);
  const live = atom((get) => {
    get(revision);
    return [...records.values()].filter((record): record is LiveRecord => !record.deletedAt);
  });
  return { records, revision, live };
}

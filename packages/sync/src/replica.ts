import type { UncheckedRecord } from '@shellhaul/model/api/sync';
import type { Preferences } from '@shellhaul/model/preferences';
import type { DataOf, LibraryRecord, LiveRecord, RecordRef, RecordType } from '@shellhaul/model/records';
import type { Atom } from 'jotai/vanilla';
import type { Tables } from './draft';
import type { Waiting } from './push';
import type { Changes, Checkpoint, Edit, HistoryEntry, QueueEntry, RecordAddress, ReplicaStore } from './replica-store';
import type { AtomStore } from './rows';
import { DEFAULT_PREFERENCES, PREFERENCES_ID } from '@shellhaul/model/preferences';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { v4 as randomId } from 'uuid';
import { Draft } from './draft';
import { applyEdit } from './edits';
import { receive } from './pull';
import { FIRST_CHECKPOINT } from './replica-store';
import { hasChanges, Rows } from './rows';
import { Shelves } from './shelves';
import { PERSONAL_WORKSPACE } from './workspace-ids';

/** An edit that the server would not take. */
export interface RefusedEdit {
  record: LibraryRecord;
  reason: string;
}

/**
 * One device's copy of the configuration that may sync: hosts, templates, commands, variables,
 * published keys and preferences. It works the same with no server at all.
 */
export class Replica {
  private readonly tables: Tables = {
    records: new Shelves(),
    queue: new Rows(),
    unreadable: new Rows(),
  };

  private readonly inTurn = pLimit(1);
  private readonly position = atom(FIRST_CHECKPOINT);
  private readonly unsettled = atom<HistoryEntry[]>([]);

  readonly checkpoint: Atom<Checkpoint> = this.position;
  /** The losing side of each conflict that the user has not settled, oldest first. */
  readonly conflicts: Atom<HistoryEntry[]> = this.unsettled;
  readonly unreadable: Atom<UncheckedRecord[]> = this.tables.unreadable.all;
  /** Rises with every change to any record. */
  readonly revision: Atom<number> = this.tables.records.revision;

  /** The records that have not reached the server yet, refused ones aside. */
  readonly waiting: Atom<LibraryRecord[]> = atom((get) => {
    get(this.tables.queue.all);
    return Array.from(this.queued(), ({ record }) => record);
  });

  readonly refused: Atom<RefusedEdit[]> = atom(get => get(this.tables.queue.all)
    .filter(entry => entry.refusal !== undefined)
    .map(entry => ({ record: this.tables.records.get(entry)!, reason: entry.refusal! })));

  readonly preferences: Atom<Preferences> = atom((get) => {
    get(this.all('preferences'));
    return { ...DEFAULT_PREFERENCES, ...this.get('preferences', PREFERENCES_ID)?.data };
  });

  /** It is empty until `load` has read what `store` holds. */
  constructor(
    private readonly store: ReplicaStore,
    readonly atoms: AtomStore,
    readonly now: () => number = () => Date.now(),
  ) {}

  async load(): Promise<void> {
    const { records, queue, unreadable, conflicts, checkpoint } = await this.store.load();
    this.show({
      records: { put: records, removed: [] },
      queue: { put: queue, removed: [] },
      unreadable: { put: unreadable, removed: [] },
      history: conflicts,
      settledEntryIds: [],
      leftWorkspaceIds: [],
      checkpoint,
    });
    if (unreadable.length > 0) {
      // The app may have been updated since they were set aside.
      await this.update(draft => unreadable.forEach(record => receive(draft, record)));
    }
  }

  /** The live records of one type, from every workspace, in no particular order. */
  all<Type extends RecordType>(type: Type): Atom<LiveRecord<Type>[]> {
    return this.tables.records.live(type);
  }

  get<Type extends RecordType>(
    type: Type,
    id: string,
    workspaceId: string = PERSONAL_WORKSPACE,
  ): LiveRecord<Type> | undefined {
    const record = this.tables.records.get({ workspaceId, id });
    return record?.data && record.type === type ? record as LiveRecord<Type> : undefined;
  }

  /** Creates a record, or replaces the one that `target` names. Resolves to its id. */
  async save<Type extends RecordType>(
    type: Type,
    data: DataOf<Type>,
    target: Partial<RecordAddress> = {},
  ): Promise<string> {
    const { id = randomId(), workspaceId = PERSONAL_WORKSPACE } = target;
    await this.write([{ type, id, workspaceId, data }]);
    return id;
  }

  delete({ type, id, workspaceId }: RecordRef): Promise<void> {
    return this.write([{ type, id, workspaceId, data: null }]);
  }

  setPreferences(changes: Partial<Preferences>): Promise<void> {
    return this.update((draft) => {
      const data = { ...this.get('preferences', PREFERENCES_ID)?.data, ...changes };
      const workspaceId = PERSONAL_WORKSPACE;
      applyEdit(draft, { type: 'preferences', id: PREFERENCES_ID, workspaceId, data });
    });
  }

  /** All of the edits are stored, with their place in the queue and their history, or none. */
  write(edits: Edit[]): Promise<void> {
    return this.update(draft => edits.forEach(edit => applyEdit(draft, edit)));
  }

  /** Ends conflicts. With `losing`, their losing values come back as new edits. */
  settle(conflicts: HistoryEntry[], keep: 'current' | 'losing'): Promise<void> {
    return this.update((draft) => {
      for (const conflict of conflicts) {
        draft.settledEntryIds.push(conflict.entryId);
        if (keep === 'losing') {
          applyEdit(draft, conflict);
        }
      }
    });
  }

  queueEntry(address: RecordAddress): QueueEntry | undefined {
    return this.tables.queue.get(address);
  }

  /** What is to be sent, oldest first. */
  * queued(): Iterable<Waiting> {
    for (const entry of this.tables.queue.values()) {
      if (entry.refusal === undefined) {
        yield { entry, record: this.tables.records.get(entry)! };
      }
    }
  }

  /** Every change passes here, one at a time. It shows only once it is stored. */
  update(change: (draft: Draft) => void): Promise<void> {
    return this.inTurn(async () => {
      const draft = new Draft(this.tables, this.atoms.get(this.position), this.now());
      change(draft);
      const changes = draft.changes();
      await this.store.commit(changes);
      this.show(changes);
    });
  }

  private show(changes: Changes): void {
    this.tables.records.apply(changes.records);
    this.tables.queue.apply(changes.queue);
    this.tables.unreadable.apply(changes.unreadable);
    if (changes.checkpoint) {
      this.atoms.set(this.position, changes.checkpoint);
    }
    for (const name of ['records', 'queue', 'unreadable'] as const) {
      if (hasChanges(changes[name])) {
        this.tables[name].announce(this.atoms);
      }
    }
    this.showConflicts(changes);
  }

  private showConflicts({ history, settledEntryIds, leftWorkspaceIds }: Changes): void {
    const settled = new Set(settledEntryIds);
    const before = this.atoms.get(this.unsettled);
    const remaining = before.filter(({ entryId, workspaceId }) =>
      !settled.has(entryId) && !leftWorkspaceIds.includes(workspaceId));
    const added = history.filter(entry => entry.cause === 'conflict');
    if (added.length > 0 || remaining.length < before.length) {
      this.atoms.set(this.unsettled, [...remaining, ...added]);
    }
  }
}

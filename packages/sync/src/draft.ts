import type { UncheckedRecord } from '@shellhaul/model/api/sync';
import type { LibraryRecord, RecordRef } from '@shellhaul/model/records';
import type { Changes, Checkpoint, Edit, HistoryEntry, QueueEntry } from './replica-store';
import type { Rows } from './rows';
import type { Shelves } from './shelves';
import { v4 as randomId } from 'uuid';
import { DraftRows } from './rows';

export interface Tables {
  records: Shelves;
  queue: Rows<QueueEntry>;
  unreadable: Rows<UncheckedRecord>;
}

/** One change to a replica while it is worked out. All of it is stored in one transaction. */
export class Draft {
  private readonly changeId = randomId();
  private readonly history: HistoryEntry[] = [];

  readonly records: DraftRows<LibraryRecord>;
  readonly queue: DraftRows<QueueEntry>;
  readonly unreadable: DraftRows<UncheckedRecord>;
  readonly settledEntryIds: string[] = [];
  readonly leftWorkspaceIds: string[] = [];
  checkpoint: Checkpoint;

  /** `nowMs` is the device's own clock. */
  constructor(tables: Tables, private readonly before: Checkpoint, readonly nowMs: number) {
    this.records = new DraftRows(tables.records);
    this.queue = new DraftRows(tables.queue);
    this.unreadable = new DraftRows(tables.unreadable);
    this.checkpoint = before;
  }

  /** Puts a value into the history. One without data stands for "did not exist". */
  keep(value: RecordRef & Partial<Edit>, cause: HistoryEntry['cause']): void {
    const { type, id, workspaceId, data = null } = value;
    const { changeId, nowMs: replacedAt } = this;
    const entryId = `${changeId}/${this.history.length}`;
    this.history.push({ entryId, changeId, type, id, workspaceId, data, cause, replacedAt });
  }

  advance(fields: Partial<Checkpoint>): void {
    this.checkpoint = { ...this.checkpoint, ...fields };
  }

  changes(): Changes {
    return {
      records: this.records.changes(),
      queue: this.queue.changes(),
      unreadable: this.unreadable.changes(),
      history: this.history,
      settledEntryIds: this.settledEntryIds,
      leftWorkspaceIds: this.leftWorkspaceIds,
      checkpoint: this.checkpoint === this.before ? undefined : this.checkpoint,
    };
  }
}

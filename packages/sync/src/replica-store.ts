import type { UncheckedRecord, Workspace } from '@shellhaul/model/api/sync';
import type { DataOf, LibraryRecord, RecordRef, RecordType } from '@shellhaul/model/records';

export type RecordAddress = Omit<RecordRef, 'type'>;

/** A value for a record. `null` means that the record is deleted. */
export interface Edit extends RecordRef {
  data: DataOf<RecordType> | null;
}

/** Marks a record whose present value the server has not confirmed. */
export interface QueueEntry extends RecordAddress {
  /** The server's stamp that the edit was made on. A record only offered again has its own. */
  baseUpdatedAt?: string;
  /** This device's edits since the base. The server may hold one whose answer was lost. */
  earlierStamps: string[];
  /** Why it was refused. It is not sent again until it is edited or retried. */
  refusal?: string;
}

/** What a record held before it was replaced or deleted. */
export interface HistoryEntry extends Edit {
  entryId: string;
  /** The same for all that was replaced at once, as by one restore. */
  changeId: string;
  cause: 'edit' | 'sync' | 'conflict' | 'restore';
  /** By the device's own clock. */
  replacedAt: number;
}

/** Where a device stands with its server. */
export interface Checkpoint {
  cursor: string;
  /** With the ids that the server knows them by. */
  workspaces: Workspace[];
  /** What to add to the device's clock to get the server's. */
  clockOffsetMs: number;
  syncedAt: number | null;
}

export const FIRST_CHECKPOINT: Checkpoint = {
  cursor: '',
  workspaces: [],
  clockOffsetMs: 0,
  syncedAt: null,
};

export interface Snapshot {
  records: LibraryRecord[];
  queue: QueueEntry[];
  /** Records from the server that this version cannot read, kept for one that can. */
  unreadable: UncheckedRecord[];
  /** The losing sides of the conflicts that the user has not settled. */
  conflicts: HistoryEntry[];
  checkpoint: Checkpoint;
}

export interface RowChanges<Row> {
  put: Row[];
  removed: RecordAddress[];
}

export interface Changes {
  records: RowChanges<LibraryRecord>;
  queue: RowChanges<QueueEntry>;
  unreadable: RowChanges<UncheckedRecord>;
  history: HistoryEntry[];
  /** History entries that the user has dealt with. They stay in the history. */
  settledEntryIds: string[];
  /** Workspaces that the user has lost access to, whose history goes too. */
  leftWorkspaceIds: string[];
  checkpoint: Checkpoint | undefined;
}

/** Where a replica is kept: SQLite on the phone, memory in the web editor. */
export interface ReplicaStore {
  load: () => Promise<Snapshot>;
  /** Stores all of `changes`, or none. */
  commit: (changes: Changes) => Promise<void>;
}

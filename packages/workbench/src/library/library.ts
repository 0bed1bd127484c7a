import type { LiveRecord } from '@shellhaul/model/records';
import type { HistoryEntry } from '@shellhaul/sync/replica-store';
import type { Store } from '../core';
import type { Database } from '../storage/database';
import { RECORD_TYPES } from '@shellhaul/model/records';
import { Replica } from '@shellhaul/sync/replica';
import { PERSONAL_WORKSPACE } from '@shellhaul/sync/workspace-ids';
import { pruneHistory, readDeleted, readEarlierVersions } from './history-table';
import { sqliteStore } from './sqlite-store';

export type { Edit } from '@shellhaul/sync/replica-store';
export { PERSONAL_WORKSPACE };

/** The phone's replica: kept in SQLite, with 30 days of what its records held before. */
export class Library extends Replica {
  private constructor(private readonly database: Database, store: Store, now?: () => number) {
    super(sqliteStore(database), store, now);
  }

  static async open(database: Database, store: Store, now?: () => number): Promise<Library> {
    const library = new Library(database, store, now);
    await pruneHistory(database, library.now());
    await library.load();
    return library;
  }

  liveRecords(): LiveRecord[] {
    return RECORD_TYPES.flatMap(type => this.atoms.get(this.all(type)));
  }

  /** The live records that are the user's own, and no team's. */
  personalRecords(): LiveRecord[] {
    return this.liveRecords().filter(record => record.workspaceId === PERSONAL_WORKSPACE);
  }

  /** Newest first. An entry is an edit, so `write` brings its value back. */
  recentlyDeleted(): Promise<HistoryEntry[]> {
    return readDeleted(this.database);
  }

  /** Those of `hostIds` that are deleted, and can no longer be brought back. */
  async hostsGoneForGood(hostIds: string[]): Promise<string[]> {
    const deleted = hostIds.filter(id => !this.get('host', id));
    if (deleted.length === 0) {
      return [];
    }
    const restorable = new Set((await this.recentlyDeleted()).map(entry => entry.id));
    return deleted.filter(id => !restorable.has(id));
  }

  earlierVersions(): Promise<HistoryEntry[]> {
    return readEarlierVersions(this.database);
  }
}

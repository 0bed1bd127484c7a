import type { LibraryRecord } from '@shellhaul/model/records';
import type { SyncApi } from '@shellhaul/sync/engine';
import type { Database } from '@shellhaul/workbench/storage/database';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { compareText } from '@shellhaul/model/name-order';
import { SyncEngine } from '@shellhaul/sync/engine';
import { recordName } from '@shellhaul/sync/record-words';
import { Library } from '@shellhaul/workbench/library/library';
import { readRecords } from '@shellhaul/workbench/library/record-table';
import { openDatabase } from '@shellhaul/workbench/storage/database';
import { migrate } from '@shellhaul/workbench/storage/migrate';
import { createStore } from 'jotai/vanilla';
import { openSqliteDriver } from '../device/sqlite-driver';

/** What goes wrong during one sync. */
export interface Mishaps {
  lose?: 'pull-answer' | 'push' | 'push-answer';
  /** Runs after the pull, with the first push packed and not yet at the server. */
  meanwhile?: () => Promise<void>;
}

interface Write {
  id: string;
  updatedAt?: unknown;
}

function nameOfWrite({ id, updatedAt }: Write): string {
  return `${id} ${updatedAt}`;
}

/** The phone's library and sync engine on SQLite, with a clock and a link that a test upsets. */
export class UnreliableDevice {
  library!: Library;
  clockErrorMs = 0;

  /** Each write that the server has sent to this device or taken from it. */
  private readonly exchanged = new Set<string>();

  private constructor(private readonly database: Database, private readonly api: SyncApi) {}

  static async open(api: SyncApi): Promise<UnreliableDevice> {
    const database = await openDatabase(openSqliteDriver(':memory:'));
    await migrate(database);
    const device = new UnreliableDevice(database, api);
    await device.restart();
    return device;
  }

  async restart(): Promise<void> {
    const now = (): number => Date.now() + this.clockErrorMs;
    this.library = await Library.open(this.database, createStore(), now);
  }

  async sync({ lose, meanwhile }: Mishaps = {}): Promise<void> {
    const interludes = meanwhile ? [meanwhile] : [];
    function pass(step: Mishaps['lose']): void {
      if (step === lose) {
        throw new Failure('lost-on-purpose', 'Lost on the way');
      }
    }

    const engine = new SyncEngine(this.library, {
      pull: async (...request) => {
        const page = await this.api.pull(...request);
        this.noteExchanged(page.records);
        pass('pull-answer');
        return page;
      },
      push: async (records, ...request) => {
        await interludes.pop()?.();
        pass('push');
        const answer = await this.api.push(records, ...request);
        this.noteExchanged([
          ...records.filter(record => !answer.rejected.some(({ id }) => id === record.id)),
          ...answer.conflicts.map(conflict => conflict.winner),
        ]);
        pass('push-answer');
        return answer;
      },
    });
    await engine.syncNow().catch((error: unknown) => {
      if (!isFailure(error, 'lost-on-purpose')) {
        throw error;
      }
    });
  }

  /** As they are in SQLite, tombstones included. */
  async storedRecords(): Promise<LibraryRecord[]> {
    const records = await readRecords(this.database);
    return records.sort((left, right) => compareText(left.id, right.id));
  }

  /** The records that the server has never had, and that are not waiting to be sent either. */
  async forgottenEdits(): Promise<LibraryRecord[]> {
    const records = await this.storedRecords();
    return records.filter(record =>
      !this.exchanged.has(nameOfWrite(record)) && !this.library.queueEntry(record));
  }

  /** The name of every value that a user can find here: in use, deleted or replaced. */
  async reachableNames(): Promise<string[]> {
    return [
      ...this.library.personalRecords(),
      ...await this.library.recentlyDeleted(),
      ...await this.library.earlierVersions(),
    ].map(recordName);
  }

  close(): Promise<void> {
    return this.database.close();
  }

  private noteExchanged(records: Write[]): void {
    records.forEach(record => this.exchanged.add(nameOfWrite(record)));
  }
}

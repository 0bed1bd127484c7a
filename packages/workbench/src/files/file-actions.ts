import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import type { Entry } from './entry';
import type { Inventory } from './inventory';
import type { ModeChange } from './mode';
import type { IfTaken } from './move-entry';
import type { WithSftp } from './sftp-loan';
import type { Outcome } from './tally';
import { Failure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { stopIfAborted } from '../remote/stop';
import { changeMode } from './change-mode';
import { createFile, createFolder } from './create-entry';
import { deleteItems } from './delete-items';
import { pathOf } from './entry';
import { takeInventory } from './inventory';
import { isTaken, moveInto, moveToFreeName } from './move-entry';
import { pathForNewName } from './new-name';
import { STEPS_IN_FLIGHT, Tally } from './tally';

/** Past the first few, progress is reported in steps of this many entries. */
const ENTRIES_PER_REPORT = 50;

/** An action on many entries that is under way. */
export interface Activity {
  kind: 'counting' | 'checking' | 'deleting' | 'moving' | 'changing-mode';
  done: number;
  /** Unknown while counting. */
  total?: number;
  stop: () => void;
}

export interface MoveDecision {
  taken: Entry[];
  ifTaken: IfTaken;
}

/** What can be done to one host's files. Each action is the answer to a tap. */
export class FileActions {
  private readonly current = atom<Activity | null>(null);

  readonly activity: Atom<Activity | null> = this.current;

  /** `onChanged` follows each change on the host, with the path of the entry that it made. */
  constructor(
    private readonly store: Store,
    private readonly withSftp: WithSftp,
    private readonly onChanged: (made?: string) => void,
  ) {}

  /** Resolves to the new path, as `createFile` and `rename` do. */
  createFolder(folder: string, name: string): Promise<string> {
    return this.make(folder, name, createFolder);
  }

  createFile(folder: string, name: string): Promise<string> {
    return this.make(folder, name, createFile);
  }

  rename(entry: Entry, name: string): Promise<string> {
    return this.make(entry.folder, name, (sftp, path) => moveToFreeName(sftp, pathOf(entry), path));
  }

  /** Those of `entries` whose names are in use in `folder`. */
  findTaken(entries: readonly Entry[], folder: string): Promise<Entry[]> {
    return this.track({ kind: 'checking', total: entries.length }, async (sftp, signal, report) => {
      const answers = await pLimit(STEPS_IN_FLIGHT).map(entries, ({ name }, index) => {
        stopIfAborted(signal);
        report(index);
        return isTaken(sftp, folder, name);
      });
      return entries.filter((_entry, index) => answers[index]);
    });
  }

  /** `decision` holds only for the entries that the user was asked about. */
  move(entries: readonly Entry[], folder: string, decision?: MoveDecision): Promise<Outcome> {
    const decided = new Map(decision?.taken.map(entry => [entry.id, decision.ifTaken]));
    return this.changeEach('moving', entries, (sftp, entry) => {
      return moveInto(sftp, pathOf(entry), folder, decided.get(entry.id) ?? 'refuse');
    });
  }

  changeMode(entries: readonly Entry[], change: ModeChange): Promise<Outcome> {
    return this.changeEach('changing-mode', entries, (sftp, entry) => {
      return changeMode(sftp, pathOf(entry), change);
    });
  }

  /** Finds all that lies in and below `entries`, which share a folder. It changes nothing. */
  count(entries: readonly Entry[]): Promise<Inventory> {
    return this.track({ kind: 'counting' }, (sftp, signal, report) => {
      return takeInventory(sftp, entries, {
        signal,
        onProgress: ({ files, folders }) => report(files + folders),
      });
    });
  }

  delete(inventory: Inventory): Promise<Outcome> {
    return this.change('deleting', inventory.items.length, (sftp, tally) => {
      return deleteItems(sftp, inventory, tally);
    });
  }

  private async make(
    folder: string,
    name: string,
    makeAt: (sftp: Sftp, path: string) => Promise<void>,
  ): Promise<string> {
    const path = pathForNewName(folder, name);
    await this.withSftp(sftp => makeAt(sftp, path));
    this.onChanged(path);
    return path;
  }

  private changeEach(
    kind: Activity['kind'],
    entries: readonly Entry[],
    changeOne: (sftp: Sftp, entry: Entry) => Promise<void>,
  ): Promise<Outcome> {
    return this.change(kind, entries.length, async (sftp, tally) => {
      await Promise.all(entries.map(entry => tally.step(entry.name, () => changeOne(sftp, entry))));
    });
  }

  private async change(
    kind: Activity['kind'],
    total: number,
    work: (sftp: Sftp, tally: Tally) => Promise<void>,
  ): Promise<Outcome> {
    const outcome = await this.track({ kind, total }, async (sftp, signal, report) => {
      const tally = new Tally(signal, report);
      await work(sftp, tally);
      return tally.outcome;
    });
    // Reading the folder again would reconnect, and it may be the user who disconnected.
    if (outcome.cutShortBy !== 'lost-connection') {
      this.onChanged();
    }
    return outcome;
  }

  private async track<Result>(
    what: Pick<Activity, 'kind' | 'total'>,
    work: (sftp: Sftp, signal: AbortSignal, report: (done: number) => void) => Promise<Result>,
  ): Promise<Result> {
    if (this.store.get(this.current)) {
      throw new Failure('busy', 'Another action is still under way. Wait for it, or stop it.');
    }
    const controller = new AbortController();
    const stop = (): void => controller.abort();
    let nextReport = 0;
    const report = (done: number): void => {
      if (done >= nextReport) {
        nextReport = done < ENTRIES_PER_REPORT ? 0 : done + ENTRIES_PER_REPORT;
        this.store.set(this.current, { ...what, done, stop });
      }
    };

    report(0);
    try {
      return await this.withSftp(sftp => work(sftp, controller.signal, report), controller.signal);
    } finally {
      this.store.set(this.current, null);
    }
  }
}

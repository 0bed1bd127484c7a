import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Atom } from 'jotai/vanilla';
import type { HostConnection } from '../connections/host-connection';
import type { Store } from '../core';
import type { Entry } from './entry';
import type { Connect } from './host-access';
import type { Inventory } from './inventory';
import type { ModeChange } from './mode';
import type { IfTaken } from './move-entry';
import type { Outcome } from './tally';
import type { NameChange } from './unconfirmed-changes';
import { stopIfAborted, unlessAborted, untilAborted } from '@shellhaul/model/cancellation';
import { Failure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { changeMode } from './change-mode';
import { createFile, createFolder } from './create-entry';
import { deleteItems } from './delete-items';
import { pathOf } from './entry';
import { takeInventory } from './inventory';
import { moveBetweenDisks } from './move-between-disks';
import { isTaken, moveToFreeName, planMove, tryRename } from './move-entry';
import { pathForNewName } from './new-name';
import { joinPath } from './remote-path';
import { STEPS_IN_FLIGHT, Tally } from './tally';
import { UnconfirmedChanges } from './unconfirmed-changes';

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

/** What the work of an activity is handed. */
export interface Task {
  connection: HostConnection;
  signal: AbortSignal;
  /** Resolves when `signal` aborts. */
  stopped: Promise<void>;
  report: (done: number) => void;
}

/** What can be done to one host's files. Each action is the answer to a tap. */
export class FileActions {
  private readonly current = atom<Activity | null>(null);
  private readonly unconfirmed = new UnconfirmedChanges();

  readonly activity: Atom<Activity | null> = this.current;

  /** `onChanged` follows each change on the host, with the path of the entry that it made. */
  constructor(
    private readonly store: Store,
    private readonly connect: Connect,
    private readonly onChanged: (made?: string) => void,
  ) {}

  /** Resolves to the new path, as `createFile` and `rename` do. */
  async createFolder(folder: string, name: string): Promise<string> {
    return this.make({ made: 'folder', to: pathForNewName(folder, name) }, createFolder);
  }

  async createFile(folder: string, name: string): Promise<string> {
    return this.make({ made: 'file', to: pathForNewName(folder, name) }, createFile);
  }

  async rename(entry: Entry, name: string): Promise<string> {
    const from = pathOf(entry);
    const change = { from: entry, to: pathForNewName(entry.folder, name) };
    return this.make(change, (sftp, to) => moveToFreeName(sftp, from, to));
  }

  /** Those of `entries` whose names are in use in `folder`. */
  findTaken(entries: readonly Entry[], folder: string): Promise<Entry[]> {
    const total = entries.length;
    return this.track({ kind: 'checking', total }, async ({ connection, signal, report }) => {
      const asking = pLimit(STEPS_IN_FLIGHT).map(entries, async (entry, index) => {
        stopIfAborted(signal);
        report(index);
        return await connection.withSftp('browse', sftp => isTaken(sftp, folder, entry.name))
          && !await this.unconfirmed.wasMade(connection, moveInto(folder, entry));
      });
      const answers = await unlessAborted(asking, signal);
      return entries.filter((_entry, index) => answers[index]);
    });
  }

  /** `decision` holds only for the entries that the user was asked about. */
  move(entries: readonly Entry[], folder: string, decision?: MoveDecision): Promise<Outcome> {
    const decided = new Map(decision?.taken.map(entry => [entry.id, decision.ifTaken]));
    // Each copy takes a channel, and a host allows few.
    const oneAtATime = pLimit(1);

    async function moveOne(entry: Entry, task: Task): Promise<void> {
      const { move, refusal } = await task.connection.withSftp('browse', async (sftp) => {
        const move = await planMove(sftp, pathOf(entry), folder, decided.get(entry.id) ?? 'refuse');
        return { move, refusal: await tryRename(sftp, move) };
      });
      if (refusal && !await oneAtATime(() => moveBetweenDisks(task, move))) {
        throw refusal;
      }
    }

    return this.changeEach('moving', entries, (entry, task) => {
      const change = moveInto(folder, entry);
      return this.unconfirmed.once(task.connection, change, () => moveOne(entry, task));
    });
  }

  changeMode(entries: readonly Entry[], change: ModeChange): Promise<Outcome> {
    return this.changeEach('changing-mode', entries, (entry, { connection }) => {
      return connection.withSftp('browse', sftp => changeMode(sftp, pathOf(entry), change));
    });
  }

  /** Finds all that lies in and below `entries`, which share a folder. It changes nothing. */
  count(entries: readonly Entry[]): Promise<Inventory> {
    return this.track({ kind: 'counting' }, ({ connection, signal, report }) => {
      const counting = connection.withSftp('browse', sftp => takeInventory(sftp, entries, {
        signal,
        onProgress: ({ files, folders }) => report(files + folders),
      }), { signal });
      return unlessAborted(counting, signal);
    });
  }

  delete(inventory: Inventory): Promise<Outcome> {
    return this.change('deleting', inventory.items.length, (tally, { connection, signal }) => {
      return connection.withSftp('browse', sftp => deleteItems(sftp, inventory, tally), { signal });
    });
  }

  private async make(
    change: NameChange,
    makeAt: (sftp: Sftp, path: string) => Promise<void>,
  ): Promise<string> {
    const connection = await this.connect();
    await this.unconfirmed.once(connection, change, () => {
      return connection.withSftp('browse', sftp => makeAt(sftp, change.to));
    });
    this.onChanged(change.to);
    return change.to;
  }

  private changeEach(
    kind: Activity['kind'],
    entries: readonly Entry[],
    changeOne: (entry: Entry, task: Task) => Promise<void>,
  ): Promise<Outcome> {
    return this.change(kind, entries.length, async (tally, task) => {
      await Promise.all(entries.map(entry => tally.step(entry.name, () => changeOne(entry, task))));
    });
  }

  private async change(
    kind: Activity['kind'],
    total: number,
    work: (tally: Tally, task: Task) => Promise<void>,
  ): Promise<Outcome> {
    const outcome = await this.track({ kind, total }, async (task) => {
      const tally = new Tally(task.signal, task.report);
      await work(tally, task);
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
    work: (task: Task) => Promise<Result>,
  ): Promise<Result> {
    if (this.store.get(this.current)) {
      throw new Failure('busy', 'Another action is still under way. Wait for it, or stop it.');
    }
    const controller = new AbortController();
    const stop = (): void => controller.abort();
    let nextReport = 0;
    const report = (done: number): void => {
      if (done >= nextReport && !controller.signal.aborted) {
        nextReport = done < ENTRIES_PER_REPORT ? 0 : done + ENTRIES_PER_REPORT;
        this.store.set(this.current, { ...what, done, stop });
      }
    };

    report(0);
    try {
      const { signal } = controller;
      const connection = await unlessAborted(this.connect(), signal);
      return await work({ connection, signal, stopped: untilAborted(signal), report });
    } finally {
      // After a failure, steps that were still queued must not bring the activity back.
      stop();
      this.store.set(this.current, null);
    }
  }
}

function moveInto(folder: string, entry: Entry): NameChange {
  return { from: entry, to: joinPath(folder, entry.name) };
}

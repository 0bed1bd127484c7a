import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Run, RunEnding } from './run';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { isLive, stateAfter } from './run';
import { MAX_HISTORY_RUNS } from './run-limits';
import { runsStoppedBy } from './run-queue';
import { deleteRuns, insertRuns, readRuns, readRunTexts, sealPlainTexts, updateRuns } from './run-table';

type Changes = [id: string, fields: Partial<Run>][];
/** What need not outlast the app. */
type Passing = Partial<Pick<Run, 'state' | 'wait'>>;

/** Every run, live or past, without its output. A change shows only once it is stored. */
export class RunLog {
  private readonly runs = atom(new Map<string, Run>());
  private readonly inTurn = pLimit(1);
  private hasUnsealed = false;

  readonly byId: Atom<ReadonlyMap<string, Run>> = this.runs;
  /** Oldest first. */
  readonly all: Atom<Run[]> = atom(get => [...get(this.runs).values()]);
  readonly live: Atom<Run[]> = atom(get => get(this.all).filter(isLive));

  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<RunLog> {
    const log = new RunLog(core);
    const { lifetime, services: { foreground }, store } = core;
    store.set(log.runs, new Map((await readRuns(core)).map(run => [run.id, run])));
    lifetime.onClose(() => log.inTurn(() => {}));
    lifetime.onClose(foreground.subscribe(() => log.unsealIfInView()));
    log.unsealIfInView();
    return log;
  }

  /** Gives the stored runs their texts, once. It needs the phone unlocked. */
  unseal(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.hasUnsealed) {
        const texts = await readRunTexts(this.core);
        this.apply([...texts].map(([id, text]) => [id, { ...text, isSealed: false }]));
        this.hasUnsealed = true;
        await sealPlainTexts(this.core);
      }
    });
  }

  get(id: string): Run | undefined {
    return this.core.store.get(this.runs).get(id);
  }

  /** Also drops the oldest finished runs, beyond what history keeps. */
  async add(added: Run[]): Promise<void> {
    await this.inTurn(async () => {
      await insertRuns(this.core, added);
      this.edit(runs => added.forEach(run => runs.set(run.id, run)));
    });
    const surplus = this.core.store.get(this.all).slice(0, -MAX_HISTORY_RUNS);
    await this.remove(surplus.map(run => run.id));
  }

  /** Live runs are left alone. */
  async remove(ids: string[]): Promise<void> {
    const finished = ids.filter(id => this.get(id)?.ending);
    if (finished.length === 0) {
      return;
    }
    await this.inTurn(async () => {
      await deleteRuns(this.core, finished);
      this.edit(runs => finished.forEach(id => runs.delete(id)));
    });
  }

  show(id: string, fields: Passing): void {
    this.showAll([id], fields);
  }

  /** Each change has the whole history looked through, so many runs change in one step. */
  showAll(ids: string[], fields: Passing): void {
    const live = this.liveAmong(ids);
    if (live.length > 0) {
      this.apply(live.map(run => [run.id, fields]));
    }
  }

  save(id: string, fields: Partial<Run>): Promise<void> {
    return this.inTurn(async () => {
      if (this.get(id)) {
        await this.write([[id, fields]]);
      }
    });
  }

  end(id: string, ending: RunEnding, fields?: Partial<Run>): Promise<void> {
    return this.endAll([id], ending, fields);
  }

  /** A run ends once. The runs that its failure stops are skipped in the same step. */
  endAll(ids: string[], ending: RunEnding, fields: Partial<Run> = {}): Promise<void> {
    return this.inTurn(async () => {
      const ends = new Map<string, Partial<Run>>();
      for (const run of this.liveAmong(ids)) {
        ends.set(run.id, ends.get(run.id) ?? { ...endedAs(ending), ...fields });
        for (const { id } of runsStoppedBy(run, ending, this.core.store.get(this.live))) {
          ends.set(id, ends.get(id) ?? endedAs({ kind: 'skipped' }));
        }
      }
      if (ends.size > 0) {
        await this.write([...ends]);
      }
    });
  }

  private liveAmong(ids: string[]): Run[] {
    return ids.flatMap(id => this.get(id) ?? []).filter(isLive);
  }

  private unsealIfInView(): void {
    if (this.core.services.foreground.get()) {
      this.core.lifetime.background(this.unseal());
    }
  }

  private async write(changes: Changes): Promise<void> {
    await updateRuns(this.core, changes.map(([id, fields]) => ({ ...this.get(id)!, ...fields })));
    this.apply(changes);
  }

  private apply(changes: Changes): void {
    this.edit((runs) => {
      for (const [id, fields] of changes) {
        runs.set(id, { ...runs.get(id)!, ...fields });
      }
    });
  }

  private edit(change: (runs: Map<string, Run>) => void): void {
    const runs = new Map(this.core.store.get(this.runs));
    change(runs);
    this.core.store.set(this.runs, runs);
  }
}

function endedAs(ending: RunEnding): Partial<Run> {
  return { ending, state: stateAfter(ending), endedAt: Date.now(), wait: undefined };
}

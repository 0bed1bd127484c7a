import type { LiveRecord, RecordRef } from '@shellhaul/model/records';
import type { Replica } from '@shellhaul/sync/replica';
import type { Edit } from '@shellhaul/sync/replica-store';
import { hasSameContent } from '@shellhaul/model/last-write';

const MAX_STEPS = 50;

/** A record at one moment. It has no data if it did not exist then. */
type Version = RecordRef & Partial<Pick<LiveRecord, 'data'>>;

/** What one action did to each record. */
export type Step = { before: Version; after: Version }[];

/** The changes made in this window, for taking back. */
export class UndoHistory {
  private steps: Step[] = [];

  constructor(private readonly replica: Replica) {}

  get latest(): Step | undefined {
    return this.steps.at(-1);
  }

  async write(edits: Edit[]): Promise<Step> {
    const earlier = edits.map(edit => this.current(edit));
    await this.replica.write(edits);
    const step = earlier.map(before => ({ before, after: this.current(before) }));
    this.steps = [...this.steps, step].slice(-MAX_STEPS);
    return step;
  }

  /** Leaves alone the records that have changed again since, and resolves to their number. */
  async undo(step: Step): Promise<number> {
    const edits = step
      .filter(({ after }) => hasSameContent(after, this.current(after)))
      .map(({ before }) => ({ ...before, data: before.data ?? null }));
    await this.replica.write(edits);
    this.steps = this.steps.filter(each => each !== step);
    return step.length - edits.length;
  }

  private current({ type, id, workspaceId }: RecordRef): Version {
    return this.replica.get(type, id, workspaceId) ?? { type, id, workspaceId };
  }
}

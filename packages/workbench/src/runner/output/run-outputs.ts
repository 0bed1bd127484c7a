import type { Core } from '../../core';
import { z } from 'zod';
import { OutputTail } from './output-tail';

const outputRow = z.object({ dropped_bytes: z.number(), sealed_tail: z.instanceof(Uint8Array) });

/** One run's tail, shared by the run while it is live and by any screen that shows it. */
export interface HeldOutput {
  load: () => Promise<OutputTail>;
  /** Tells the other holders that the tail has grown. */
  announce: () => void;
  release: () => void;
}

interface Holding {
  tail?: OutputTail;
  holders: Set<{ onGrowth?: () => void }>;
}

/** Keeps each run's tail sealed in the database, and in memory only while something holds it. */
export class RunOutputs {
  private readonly held = new Map<string, Holding>();

  constructor(private readonly core: Core) {}

  hold(runId: string, onGrowth?: () => void): HeldOutput {
    const entry: Holding = this.held.get(runId) ?? { holders: new Set() };
    const holder = { onGrowth };
    entry.holders.add(holder);
    this.held.set(runId, entry);
    return {
      load: async () => {
        const tail = entry.tail ?? await this.read(runId);
        entry.tail ??= tail;
        return entry.tail;
      },
      announce: () => entry.holders.forEach(each => each.onGrowth?.()),
      release: () => {
        if (entry.holders.delete(holder) && entry.holders.size === 0) {
          this.held.delete(runId);
        }
      },
    };
  }

  /** What is stored. A run with nothing stored has an empty tail. */
  async read(runId: string): Promise<OutputTail> {
    const [row] = await this.core.database.all(
      outputRow,
      'SELECT dropped_bytes, sealed_tail FROM run_outputs WHERE run_id = ?',
      [runId],
    );
    const tail = new OutputTail();
    if (row) {
      tail.append(await this.core.sealer.unseal(row.sealed_tail), row.dropped_bytes);
    }
    return tail;
  }

  async save(runId: string, tail: OutputTail): Promise<void> {
    const droppedBytes = tail.start;
    const sealed = await this.core.sealer.seal(tail.since(droppedBytes));
    await this.core.database.run(
      `INSERT OR REPLACE INTO run_outputs (run_id, dropped_bytes, sealed_tail)
       SELECT id, ?, ? FROM runs WHERE id = ?`,
      [droppedBytes, sealed, runId],
    );
  }
}

import type { LibraryRecord } from '@shellhaul/model/records';
import type { Draft } from './draft';
import type { Edit } from './replica-store';

/** An answer takes a while to arrive, so a smaller difference says nothing about the clocks. */
const CLOCK_TOLERANCE_MS = 3000;

export function stamped({ type, id, workspaceId, data }: Edit, atMs: number): LibraryRecord {
  const updatedAt = new Date(atMs).toISOString();
  const body = data ? { data } : { deletedAt: updatedAt };
  return { type, id, workspaceId, updatedAt, ...body } as LibraryRecord;
}

/** The earliest time that beats `stamp`. */
export function justAfter(stamp: string | undefined): number {
  return stamp === undefined ? 0 : Date.parse(stamp) + 1;
}

/**
 * Learns how wrong the device's clock is. Waiting edits that it stamped in the future go back to
 * when they were really made, so that they do not beat later ones.
 */
export function correctClock(draft: Draft, serverTime: string): void {
  const serverMs = Date.parse(serverTime);
  const clockOffsetMs = serverMs - draft.nowMs;
  const correctionMs = clockOffsetMs - draft.checkpoint.clockOffsetMs;
  if (Math.abs(correctionMs) > CLOCK_TOLERANCE_MS) {
    draft.advance({ clockOffsetMs });
  }

  for (const entry of draft.queue.list()) {
    const record = draft.records.get(entry)!;
    const stampMs = Date.parse(record.updatedAt);
    const madeAtMs = Math.min(stampMs + correctionMs, serverMs);
    const correctedMs = Math.max(madeAtMs, justAfter(entry.baseUpdatedAt));
    if (stampMs > serverMs + CLOCK_TOLERANCE_MS && correctedMs < stampMs) {
      draft.records.put(stamped({ ...record, data: record.data ?? null }, correctedMs));
    }
  }
}

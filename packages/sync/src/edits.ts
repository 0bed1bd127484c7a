import type { LibraryRecord } from '@shellhaul/model/records';
import type { Draft } from './draft';
import type { Edit, QueueEntry } from './replica-store';
import { hasSameContent } from '@shellhaul/model/last-write';
import { parseData } from '@shellhaul/model/records';
import { justAfter, stamped } from './stamps';

/** Bounds the entry of a record that is edited for years with sync off. */
const MAX_EARLIER_STAMPS = 50;

/** Gives a record a new value, queues it for the server and keeps the value that it had. */
export function applyEdit(draft: Draft, edit: Edit, cause: 'edit' | 'restore' = 'edit'): void {
  const { type, id, workspaceId } = edit;
  const previous = draft.records.get(edit);
  const data = edit.data && parseData(type, edit.data);
  const nowMs = draft.nowMs + draft.checkpoint.clockOffsetMs;
  const record = stamped({ ...edit, data }, Math.max(nowMs, justAfter(previous?.updatedAt)));
  // A form that is saved unchanged must not beat a real edit from another device.
  if (hasSameContent(record, previous ?? {})) {
    return;
  }

  if (previous || cause === 'restore') {
    draft.keep(previous ?? { type, id, workspaceId }, cause);
  }
  draft.queue.put({ workspaceId, id, ...lineage(previous, draft.queue.get(edit)) });
  draft.records.put(record);
}

function lineage(
  previous: LibraryRecord | undefined,
  queued: QueueEntry | undefined,
): Pick<QueueEntry, 'baseUpdatedAt' | 'earlierStamps'> {
  if (!previous || !queued) {
    return { baseUpdatedAt: previous?.updatedAt, earlierStamps: [] };
  }
  const earlierStamps = [...queued.earlierStamps, previous.updatedAt].slice(-MAX_EARLIER_STAMPS);
  return { baseUpdatedAt: queued.baseUpdatedAt, earlierStamps };
}

/** Queues a record that was not edited, in case the server lacks it. */
export function offer(draft: Draft, { workspaceId, id, updatedAt }: LibraryRecord): void {
  if (!draft.queue.get({ workspaceId, id })) {
    draft.queue.put({ workspaceId, id, baseUpdatedAt: updatedAt, earlierStamps: [] });
  }
}

/** Whether the record holds an edit that the server has not confirmed. */
export function hasWaitingEdit(draft: Draft, record: LibraryRecord): boolean {
  const entry = draft.queue.get(record);
  return entry !== undefined && entry.baseUpdatedAt !== record.updatedAt;
}

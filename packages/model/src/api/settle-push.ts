import type { LibraryRecord } from '../records';
import type { Rejection, UncheckedRecord, Workspace } from './sync';
import { checkRecord, stampField } from '../allowlist';
import { beats, hasSameContent, isSameWrite } from '../last-write';
import { recordKey } from '../records';
import { MAX_STAMP_LEAD_MS } from './sync';

const MAX_LOSERS_KEPT = 10;
const baseField = stampField.optional();

/** A pushed record that passed the allowlist. */
export interface Offer {
  record: LibraryRecord;
  baseUpdatedAt: string | undefined;
}

/** A record as a server keeps it. */
export interface Held {
  record: LibraryRecord;
  /** The values that it replaced unseen, kept in case the answer that named them was lost. */
  losers: LibraryRecord[];
}

export interface Conflict {
  winner: LibraryRecord;
  loser: LibraryRecord;
}

export interface Settlement {
  /** What to store, at most once for each record. */
  writes: Held[];
  conflicts: Conflict[];
  rejected: Rejection[];
}

function rejection(
  { workspaceId, id }: Pick<Rejection, 'workspaceId' | 'id'>,
  code: Rejection['code'],
  reason: string,
): Rejection {
  return { workspaceId, id, code, reason };
}

function screenRecord(pushed: UncheckedRecord, workspaces: Workspace[]): Offer | Rejection {
  if (!workspaces.some(workspace => workspace.id === pushed.workspaceId)) {
    return rejection(pushed, 'forbidden', 'You may not change this workspace');
  }
  const { baseUpdatedAt, ...unchecked } = pushed;
  const check = checkRecord(unchecked);
  if (!check.ok) {
    return rejection(pushed, 'invalid', check.reason);
  }
  const base = baseField.safeParse(baseUpdatedAt);
  if (!base.success) {
    return rejection(pushed, 'invalid', 'Invalid ISO datetime (baseUpdatedAt)');
  }
  return { record: check.record, baseUpdatedAt: base.data };
}

/** Parts a push into the well-formed records for its sender's `workspaces`, and the rest. */
export function screenPush(
  records: UncheckedRecord[],
  workspaces: Workspace[],
): { offers: Offer[]; rejected: Rejection[] } {
  const results = records.map(record => screenRecord(record, workspaces));
  return {
    offers: results.filter(result => 'record' in result),
    rejected: results.filter(result => 'reason' in result),
  };
}

function objectionTo(
  record: LibraryRecord,
  held: Held | undefined,
  nowMs: number,
): Rejection | undefined {
  if (held && held.record.type !== record.type) {
    return rejection(record, 'invalid', 'A record of another type has this id');
  }
  // If the server's own clock was once ahead, a record stamped then must stay editable.
  const latestMs = held ? Math.max(nowMs, Date.parse(held.record.updatedAt)) : nowMs;
  if (Date.parse(record.updatedAt) > latestMs + MAX_STAMP_LEAD_MS) {
    return rejection(record, 'future-stamp', 'The change is dated in the future');
  }
  return undefined;
}

/** The values that a winning offer replaces without its sender having seen them. */
function losersTo({ record, baseUpdatedAt }: Offer, held: Held | undefined): LibraryRecord[] {
  const isOnlyOfferedAgain = baseUpdatedAt === record.updatedAt;
  if (!held || isOnlyOfferedAgain || baseUpdatedAt === held.record.updatedAt) {
    return [];
  }
  return [held.record, ...held.losers]
    .filter(loser => loser.updatedAt !== baseUpdatedAt && !hasSameContent(loser, record))
    .slice(0, MAX_LOSERS_KEPT);
}

/** Decides each offer by last write wins. `stored` is what the server holds under their keys. */
export function settlePush(offers: Offer[], stored: Held[], nowMs: number): Settlement {
  const before = new Map(stored.map(held => [recordKey(held.record), held]));
  const writes = new Map<string, Held>();
  const conflicts: Conflict[] = [];
  const rejected: Rejection[] = [];

  for (const offer of offers) {
    const { record } = offer;
    const key = recordKey(record);
    const held = writes.get(key) ?? before.get(key);
    const objection = objectionTo(record, held, nowMs);

    if (objection) {
      rejected.push(objection);
    } else if (held && beats(held.record, record)) {
      conflicts.push({ winner: held.record, loser: record });
    } else {
      const losers = losersTo(offer, held);
      conflicts.push(...losers.map(loser => ({ winner: record, loser })));
      if (!held || !isSameWrite(held.record, record)) {
        writes.set(key, { record, losers });
      }
    }
  }
  return { writes: [...writes.values()], conflicts, rejected };
}

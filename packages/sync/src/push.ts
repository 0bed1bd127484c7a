import type { PushAnswer, PushedRecord, Rejection, UncheckedRecord } from '@shellhaul/model/api/sync';
import type { LibraryRecord } from '@shellhaul/model/records';
import type { Draft } from './draft';
import type { QueueEntry, RecordAddress } from './replica-store';
import { checkRecord } from '@shellhaul/model/allowlist';
import { hasSameContent, isSameWrite } from '@shellhaul/model/last-write';
import { recordKey } from '@shellhaul/model/records';
import { personalIdOf, receive } from './pull';
import { correctClock } from './stamps';
import { fromServer, toServer } from './workspace-ids';

/** Small enough to leave over a weak mobile link before the request times out. */
const BATCH_CHARACTERS = 256 * 1024;

export interface Waiting {
  record: LibraryRecord;
  entry: QueueEntry;
}

export interface Batch {
  /** Exactly what goes on the wire. */
  payload: PushedRecord[];
  members: Waiting[];
  /** Members that the allowlist held back. They are not in the payload. */
  heldBack: Rejection[];
}

/** The only way from the library to the wire. Each record passes the allowlist once more. */
export function packBatch(
  waiting: Iterable<Waiting>,
  personalId: string,
  maxRecords: number,
): Batch {
  const batch: Batch = { payload: [], members: [], heldBack: [] };
  let characters = 0;
  for (const member of waiting) {
    const outgoing = toServer(member.record, personalId);
    const check = checkRecord(outgoing);
    if (check.ok) {
      batch.payload.push({ ...check.record, baseUpdatedAt: member.entry.baseUpdatedAt });
    } else {
      const { workspaceId, id } = outgoing;
      batch.heldBack.push({ workspaceId, id, code: 'invalid', reason: check.reason });
    }
    batch.members.push(member);
    characters += JSON.stringify(outgoing).length;
    if (batch.members.length >= maxRecords || characters >= BATCH_CHARACTERS) {
      break;
    }
  }
  return batch;
}

/** Takes what the server accepted off the queue, and keeps the losing side of each conflict. */
export function applyPushAnswer(draft: Draft, batch: Batch, answer: PushAnswer): void {
  const personalId = personalIdOf(draft.checkpoint.workspaces);
  const keyOf = (address: RecordAddress): string => recordKey(fromServer(address, personalId));
  const unanswered = new Map(batch.members.map(sent => [recordKey(sent.record), sent]));

  for (const rejection of [...batch.heldBack, ...answer.rejected]) {
    const sent = unanswered.get(keyOf(rejection));
    unanswered.delete(keyOf(rejection));
    if (sent) {
      applyRejection(draft, sent, rejection, answer.serverTime);
    }
  }
  for (const { winner, loser } of answer.conflicts) {
    const sent = unanswered.get(keyOf(winner));
    if (sent && isWriteOf(sent, winner)) {
      keepOverwritten(draft, sent, fromServer(loser, personalId));
    } else if (sent) {
      unanswered.delete(keyOf(winner));
      yieldTo(draft, sent, fromServer(winner, personalId));
    }
  }
  for (const sent of unanswered.values()) {
    confirm(draft, sent);
  }

  if (answer.rejected.some(({ code }) => code === 'future-stamp')) {
    correctClock(draft, answer.serverTime);
  }
  draft.advance({ cursor: answer.cursor });
}

function isWriteOf(sent: Waiting, held: UncheckedRecord): boolean {
  const check = checkRecord(held);
  return check.ok && isSameWrite(sent.record, check.record);
}

function wasEditedMeanwhile(draft: Draft, { record }: Waiting): boolean {
  return draft.records.get(record) !== record;
}

function amendEntry(draft: Draft, { record }: Waiting, fields: Partial<QueueEntry>): void {
  const entry = draft.queue.get(record);
  if (entry) {
    draft.queue.put({ ...entry, ...fields });
  }
}

function confirm(draft: Draft, sent: Waiting): void {
  draft.unreadable.remove(sent.record);
  if (wasEditedMeanwhile(draft, sent)) {
    amendEntry(draft, sent, { baseUpdatedAt: sent.record.updatedAt, earlierStamps: [] });
  } else {
    draft.queue.remove(sent.record);
  }
}

function setAside(draft: Draft, sent: Waiting, refusal: string): void {
  if (!wasEditedMeanwhile(draft, sent)) {
    amendEntry(draft, sent, { refusal });
  }
}

function applyRejection(draft: Draft, sent: Waiting, rejection: Rejection, now: string): void {
  const { baseUpdatedAt } = sent.entry;
  if (rejection.code === 'forbidden' && baseUpdatedAt === sent.record.updatedAt) {
    // A teammate's record that was only offered again holds nothing of the user's to set aside.
    confirm(draft, sent);
  } else if (rejection.code !== 'future-stamp') {
    setAside(draft, sent, rejection.reason);
  } else if (baseUpdatedAt !== undefined && baseUpdatedAt > now) {
    // The server no longer holds that base, which would keep the new stamp in the future too.
    amendEntry(draft, sent, { baseUpdatedAt: undefined });
  }
}

function yieldTo(draft: Draft, sent: Waiting, winner: UncheckedRecord): void {
  receive(draft, winner);
  if (draft.unreadable.get(winner)) {
    setAside(draft, sent, 'A newer version of Shellhaul changed this since');
  }
}

function keepOverwritten(draft: Draft, { record, entry }: Waiting, value: UncheckedRecord): void {
  const check = checkRecord(value);
  // A value that only a newer version can read is in the history of the device that wrote it.
  if (!check.ok || hasSameContent(check.record, record)) {
    return;
  }
  const { updatedAt } = check.record;
  const { baseUpdatedAt = '', earlierStamps } = entry;
  const wasSeen = updatedAt <= baseUpdatedAt || earlierStamps.includes(updatedAt);
  if (!wasSeen) {
    draft.keep(check.record, 'conflict');
  }
}

import type { Cursor } from '@shellhaul/model/api/cursor';
import type { Conflict } from '@shellhaul/model/api/settle-push';
import type { PushAnswer, PushRequest } from '@shellhaul/model/api/sync';
import type { Database } from '../database/database';
import { cursorAfterPush, decodeCursor } from '@shellhaul/model/api/cursor';
import { screenPush, settlePush } from '@shellhaul/model/api/settle-push';
import { idField } from '@shellhaul/model/fields';
import { announceToMembers } from './change-feed';
import { appendRecords, lockWorkspaces, readHeads, readHeld } from './sql';

function workspaceIdsOf({ records }: PushRequest): string[] {
  const named = new Set(records.map(record => record.workspaceId));
  return [...named].filter(id => idField.safeParse(id).success);
}

/** Stores what wins of a push, all in one transaction. */
export function applyPush(
  database: Database,
  userId: string,
  push: PushRequest,
  now: Date,
): Promise<Pick<PushAnswer, 'rejected' | 'cursor'> & { conflicts: Conflict[] }> {
  const cursor = decodeCursor(push.cursor);

  return database.transaction(async (queries) => {
    await lockWorkspaces(queries, userId, workspaceIdsOf(push));
    const heads = await readHeads(queries, userId, cursor);
    const { offers, rejected } = screenPush(push.records, heads);
    const stored = await readHeld(queries, offers.map(offer => offer.record));
    const settlement = settlePush(offers, stored, now.getTime());

    const moved: Cursor = new Map();
    for (const head of heads) {
      const writes = settlement.writes.filter(held => held.record.workspaceId === head.id);
      if (writes.length > 0) {
        moved.set(head.id, await appendRecords(queries, head, writes, now));
        await announceToMembers(queries, head.id);
      }
    }
    return {
      rejected: [...rejected, ...settlement.rejected],
      conflicts: settlement.conflicts,
      cursor: cursorAfterPush(cursor, heads, moved),
    };
  });
}

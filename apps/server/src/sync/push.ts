import type { Cursor } from '@shellhaul/model/api/cursor';
import type { Conflict } from '@shellhaul/model/api/settle-push';
import type { PushAnswer, PushRequest } from '@shellhaul/model/api/sync';
import type { Actor } from '../activity/sql';
import type { Services } from '../services';
import { cursorAfterPush, decodeCursor } from '@shellhaul/model/api/cursor';
import { screenPush, settlePush } from '@shellhaul/model/api/settle-push';
import { idField } from '@shellhaul/model/fields';
import { logEvents } from '../activity/sql';
import { PushRules } from '../teams/push-rules';
import { announceToMembers } from './change-feed';
import { screenForQuota } from './quota';
import { appendRecords, lockWorkspaces, readHeads, readHeld } from './sql';

function workspaceIdsOf({ records }: PushRequest): string[] {
  const named = new Set(records.map(record => record.workspaceId));
  return [...named].filter(id => idField.safeParse(id).success);
}

/** Stores what wins of a push, all in one transaction. */
export function applyPush(
  { database, settings }: Services,
  actor: Actor,
  push: PushRequest,
  now: Date,
): Promise<Pick<PushAnswer, 'rejected' | 'cursor'> & { conflicts: Conflict[] }> {
  const cursor = decodeCursor(push.cursor);

  return database.transaction(async (queries) => {
    await lockWorkspaces(queries, actor.userId, workspaceIdsOf(push));
    const heads = await readHeads(queries, actor.userId, cursor);
    const { offers, rejected } = screenPush(push.records, heads);
    const stored = await readHeld(queries, offers.map(offer => offer.record));
    const teamRules = new PushRules(actor, heads.filter(head => head.kind === 'pro'), stored);
    const permitted = teamRules.screen(offers);
    const fitting = screenForQuota(permitted.offers, stored, heads, settings.WORKSPACE_QUOTA_MB);
    const settlement = settlePush(fitting.offers, stored, now.getTime());

    const moved: Cursor = new Map();
    for (const head of heads) {
      const writes = settlement.writes.filter(held => held.record.workspaceId === head.id);
      if (writes.length > 0) {
        moved.set(head.id, await appendRecords(queries, head, writes, now));
        await announceToMembers(queries, head.id);
        if (head.kind === 'pro') {
          await logEvents({ queries, teamId: head.id, actor, now }, teamRules.eventsOf(writes));
        }
      }
    }
    return {
      rejected: [...rejected, ...permitted.rejected, ...fitting.rejected, ...settlement.rejected],
      conflicts: settlement.conflicts.filter(conflict => teamRules.mayBeTold(conflict)),
      cursor: cursorAfterPush(cursor, heads, moved),
    };
  });
}

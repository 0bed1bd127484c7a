import type { Draft } from './draft';
import { leaveWorkspace } from './pull';

/** A team's records are on a device only while it is signed in as a member. */
export function leaveTeams(draft: Draft): void {
  for (const { id, kind } of draft.checkpoint.workspaces) {
    if (kind === 'pro') {
      leaveWorkspace(draft, id);
    }
  }
  draft.advance({ cursor: '', workspaces: [] });
}

/**
 * Readies the personal workspace to be merged into an account that it has not synced with. Its
 * tombstones are dropped: a variable deleted here must not delete that account's of the same name.
 */
export function startMerged(draft: Draft): void {
  forgetServer(draft);
  for (const { workspaceId, id, data } of draft.records.list()) {
    if (data) {
      draft.queue.put({ workspaceId, id, earlierStamps: [] });
    } else {
      draft.records.remove({ workspaceId, id });
      draft.queue.remove({ workspaceId, id });
    }
  }
}

/** Moves every record to the history. It leaves no tombstone, so no account loses anything. */
export function startEmpty(draft: Draft): void {
  forgetServer(draft);
  for (const record of draft.records.list()) {
    if (record.data) {
      draft.keep(record, 'edit');
    }
    draft.records.remove(record);
    draft.queue.remove(record);
  }
}

function forgetServer(draft: Draft): void {
  leaveTeams(draft);
  draft.unreadable.list().forEach(record => draft.unreadable.remove(record));
  draft.advance({ syncedAt: null });
}

import type { PullAnswer, UncheckedRecord, Workspace } from '@shellhaul/model/api/sync';
import type { LibraryRecord } from '@shellhaul/model/records';
import type { Draft } from './draft';
import { checkRecord } from '@shellhaul/model/allowlist';
import { Failure } from '@shellhaul/model/failure';
import { beats, hasSameContent, isSameWrite } from '@shellhaul/model/last-write';
import { isManager } from '@shellhaul/model/roles';
import { v4 as randomId } from 'uuid';
import { hasWaitingEdit, offer } from './edits';
import { correctClock } from './stamps';
import { fromServer, PERSONAL_WORKSPACE } from './workspace-ids';

export function personalIdOf(workspaces: Workspace[]): string {
  const personal = workspaces.find(workspace => workspace.kind === 'personal');
  if (!personal) {
    throw new Failure('bad-answer', 'The server lists no personal workspace for this account.');
  }
  return personal.id;
}

/** Takes in one page of changes. Absence never deletes a record: only a tombstone does. */
export function applyPage(draft: Draft, page: PullAnswer): void {
  const personalId = personalIdOf(page.workspaces);
  correctClock(draft, page.serverTime);

  for (const { id, kind } of draft.checkpoint.workspaces) {
    if (kind === 'pro' && !page.workspaces.some(listed => listed.id === id)) {
      leaveWorkspace(draft, id);
    }
  }
  for (const { id, reset, role } of page.workspaces) {
    const known = draft.checkpoint.workspaces.find(workspace => workspace.id === id);
    if (isManager(known?.role) && !isManager(role)) {
      forgetKeys(draft, id);
    }
    if (reset || !known || draft.checkpoint.cursor === '') {
      offerWorkspace(draft, id === personalId ? PERSONAL_WORKSPACE : id);
    }
  }
  for (const record of page.records) {
    receive(draft, fromServer(record, personalId));
  }

  const workspaces = page.workspaces.map(({ reset, ...workspace }) => workspace);
  draft.advance({ cursor: page.cursor, workspaces });
}

/** Takes in what the server holds for one record, or sets it aside if it cannot be read. */
export function receive(draft: Draft, unchecked: UncheckedRecord): void {
  const check = checkRecord(unchecked);
  if (check.ok) {
    draft.unreadable.remove(unchecked);
    merge(draft, check.record);
  } else {
    draft.unreadable.put(unchecked);
  }
}

function merge(draft: Draft, theirs: LibraryRecord): void {
  const mine = draft.records.get(theirs);
  if (!mine) {
    draft.records.put(theirs);
  } else if (isSameWrite(mine, theirs)) {
    // An edit whose answer was lost is sent again, since only the answer names what it overwrote.
    if (!hasWaitingEdit(draft, mine)) {
      draft.queue.remove(mine);
    }
  } else if (beats(mine, theirs)) {
    offer(draft, mine);
  } else {
    replace(draft, mine, theirs);
  }
}

function replace(draft: Draft, mine: LibraryRecord, theirs: LibraryRecord): void {
  if (!hasSameContent(mine, theirs)) {
    draft.keep(mine, hasWaitingEdit(draft, mine) ? 'conflict' : 'sync');
  }
  draft.records.put(theirs);
  draft.queue.remove(theirs);
}

function offerWorkspace(draft: Draft, workspaceId: string): void {
  for (const record of draft.records.list()) {
    if (record.workspaceId === workspaceId) {
      offer(draft, record);
    }
  }
}

/** A plain member sees only their own. A new role comes with a reset, which brings those back. */
function forgetKeys(draft: Draft, workspaceId: string): void {
  for (const record of draft.records.list()) {
    const isTeamKey = record.workspaceId === workspaceId && record.type === 'publishedKey';
    if (isTeamKey && !hasWaitingEdit(draft, record)) {
      draft.records.remove(record);
      draft.queue.remove(record);
    }
  }
}

/** What the user typed there and never sent is still theirs, so it goes to their own history. */
export function leaveWorkspace(draft: Draft, workspaceId: string): void {
  const records = draft.records.list().filter(record => record.workspaceId === workspaceId);
  for (const record of records) {
    if (record.data && hasWaitingEdit(draft, record)) {
      draft.keep({ ...record, id: randomId(), workspaceId: PERSONAL_WORKSPACE }, 'sync');
    }
    draft.records.remove(record);
    draft.queue.remove(record);
  }
  for (const record of draft.unreadable.list()) {
    if (record.workspaceId === workspaceId) {
      draft.unreadable.remove(record);
    }
  }
  draft.leftWorkspaceIds.push(workspaceId);
}

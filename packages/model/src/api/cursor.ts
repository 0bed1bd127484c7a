import type { PullAnswer, Workspace } from './sync';
import { z } from 'zod';
import { refusal } from './errors';

/** A point in one workspace's history. */
export interface Position {
  /** Each stored record takes the workspace's next version. */
  version: number;
  /** Random for each push. A database that lacks it has lost that push, whatever its version. */
  mark: string;
}

/** How far a device has read, by workspace id. Only a server looks inside. */
export type Cursor = Map<string, Position>;

/** A workspace as it stands on the server. */
export interface WorkspaceHead extends Workspace, Position {
  /** Whether its history holds the mark that the device's cursor names. */
  hasCursorMark: boolean;
}

/** The versions of one workspace that a device has yet to read. */
export interface Span {
  workspaceId: string;
  after: number;
  upTo: number;
}

const entrySchema = z.tuple([z.uuid(), z.string().regex(/^\d{1,15}$/), z.uuid()]);

export function decodeCursor(text: string): Cursor {
  const entries = text === '' ? [] : text.split('_');
  return new Map(entries.map((entry) => {
    const parts = entrySchema.safeParse(entry.split('.'));
    if (!parts.success) {
      throw refusal('invalid-request', 'The cursor is not one that this server gave.');
    }
    const [workspaceId, version, mark] = parts.data;
    return [workspaceId, { version: Number(version), mark }];
  }));
}

function encodeCursor(cursor: Cursor): string {
  return [...cursor].map(([id, { version, mark }]) => `${id}.${version}.${mark}`).sort().join('_');
}

function needsReset(cursor: Cursor, head: WorkspaceHead): boolean {
  if (cursor.has(head.id)) {
    return !head.hasCursorMark;
  }
  // Every cursor names the personal workspace, so this one is from before the account was made.
  return cursor.size > 0 && head.kind === 'personal';
}

function versionRead(cursor: Cursor, head: WorkspaceHead): number {
  return needsReset(cursor, head) ? 0 : cursor.get(head.id)?.version ?? 0;
}

/** A page holds records of one workspace: the first that the device is behind on. */
export function nextSpan(cursor: Cursor, heads: WorkspaceHead[]): Span | undefined {
  return heads
    .map(head => ({ workspaceId: head.id, after: versionRead(cursor, head), upTo: head.version }))
    .find(span => span.after < span.upTo);
}

/** What a pull answers beside its records. `sent` is the span that they cover. */
export function describePage(
  cursor: Cursor,
  heads: WorkspaceHead[],
  sent: Span | undefined,
): Pick<PullAnswer, 'workspaces' | 'cursor' | 'more'> {
  const reached = (head: WorkspaceHead): number => {
    return head.id === sent?.workspaceId ? sent.upTo : versionRead(cursor, head);
  };
  const next = new Map(heads.map(head => [head.id, { version: reached(head), mark: head.mark }]));
  return {
    workspaces: heads.map((head) => {
      const { id, name, kind, role } = head;
      return { id, name, kind, role, reset: needsReset(cursor, head) };
    }),
    cursor: encodeCursor(next),
    more: heads.some(head => reached(head) < head.version),
  };
}

/**
 * The cursor takes the push's mark, so that a database which later loses the push resets the
 * device. A device that had read everything also skips the records that it has just sent.
 */
export function cursorAfterPush(cursor: Cursor, before: WorkspaceHead[], moved: Cursor): string {
  const next = new Map(cursor);
  for (const head of before.filter(each => !needsReset(cursor, each))) {
    const { version, mark } = moved.get(head.id) ?? head;
    const read = versionRead(cursor, head);
    next.set(head.id, { version: read === head.version ? version : read, mark });
  }
  return encodeCursor(next);
}

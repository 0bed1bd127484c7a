import type { PullAnswer } from '@shellhaul/model/api/sync';
import type { Queries } from '../database/database';
import { decodeCursor, describePage, nextSpan } from '@shellhaul/model/api/cursor';
import { isManager } from '@shellhaul/model/roles';
import { readHeads, readSpan } from './sql';

export interface Page extends Omit<PullAnswer, 'records' | 'serverTime'> {
  recordsJson: string;
}

/**
 * The records that follow a cursor. It needs no transaction: a record that is replaced between the
 * two reads moves past the versions read here, and so comes with the next pull.
 */
export async function readPage(queries: Queries, userId: string, since: string): Promise<Page> {
  const cursor = decodeCursor(since);
  const heads = await readHeads(queries, userId, cursor);
  const span = nextSpan(cursor, heads);
  const { role } = heads.find(head => head.id === span?.workspaceId) ?? {};
  const found = span && await readSpan(queries, span, isManager(role) ? undefined : userId);
  return { ...describePage(cursor, heads, found?.sent), recordsJson: found?.recordsJson ?? '[]' };
}

/** The answer's JSON. The records are JSON already, and parsing them would double a pull's work. */
export function pageAsJson({ recordsJson, ...page }: Page, now: Date): string {
  const otherFields = JSON.stringify({ ...page, serverTime: now }).slice(1, -1);
  return `{${otherFields},"records":${recordsJson}}`;
}

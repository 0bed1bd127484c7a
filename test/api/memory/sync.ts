import type { Cursor, WorkspaceHead } from '@shellhaul/model/api/cursor';
import type { Answer, Call } from './call';
import type { StoredUser } from './store';
import { randomUUID } from 'node:crypto';
import { clearTimeout, setTimeout } from 'node:timers';
import { cursorAfterPush, decodeCursor, describePage, nextSpan } from '@shellhaul/model/api/cursor';
import { parseRequest } from '@shellhaul/model/api/request';
import { screenPush, settlePush } from '@shellhaul/model/api/settle-push';
import { LONG_POLL_MS, MAX_PAGE_RECORDS, PAGE_BYTES, pullQuerySchema, pushRequestSchema } from '@shellhaul/model/api/sync';

function headOf(user: StoredUser, cursor: Cursor): WorkspaceHead {
  const id = user.account.personalWorkspaceId;
  return {
    id,
    name: 'Personal',
    kind: 'personal',
    role: 'owner',
    version: user.records.at(-1)?.version ?? 0,
    mark: user.marks.at(-1)!,
    hasCursorMark: user.marks.includes(cursor.get(id)?.mark ?? ''),
  };
}

function pageAfter(user: StoredUser, version: number): StoredUser['records'] {
  const page = [];
  let bytes = 0;
  for (const held of user.records.filter(each => each.version > version)) {
    if (page.length === MAX_PAGE_RECORDS || bytes >= PAGE_BYTES) {
      break;
    }
    page.push(held);
    bytes += JSON.stringify(held.record).length;
  }
  return page;
}

function readPage(user: StoredUser, since: string): { cursor: string; records: unknown[] } {
  const cursor = decodeCursor(since);
  const heads = [headOf(user, cursor)];
  const span = nextSpan(cursor, heads);
  const page = span ? pageAfter(user, span.after) : [];
  const sent = span && { ...span, upTo: page.at(-1)!.version };
  return { ...describePage(cursor, heads, sent), records: page.map(held => held.record) };
}

/** Resolves to whether something changed before the time was up or the client left. */
function nextChange({ store, signal }: Call): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(giveUp, LONG_POLL_MS).unref();
    store.events.once('change', wake);
    signal?.addEventListener('abort', giveUp);

    function finish(hasChanged: boolean): void {
      clearTimeout(timer);
      store.events.off('change', wake);
      signal?.removeEventListener('abort', giveUp);
      resolve(hasChanged);
    }
    function wake(): void {
      finish(true);
    }
    function giveUp(): void {
      finish(false);
    }
  });
}

export async function pull(call: Call): Promise<Answer> {
  const { user } = call.admit();
  const { since, wait } = parseRequest(pullQuerySchema, call.query);
  let page = readPage(user, since);
  if (wait) {
    while (page.cursor === since && await nextChange(call)) {
      page = readPage(call.admit().user, since);
    }
  }
  return { status: 200, body: { ...page, serverTime: call.store.now() } };
}

export function push({ store, admit, body }: Call): Answer {
  const { user } = admit();
  const request = parseRequest(pushRequestSchema, body);
  const cursor = decodeCursor(request.cursor);
  const head = headOf(user, cursor);
  const { offers, rejected } = screenPush(request.records, [head]);
  const { writes, ...settlement } = settlePush(offers, user.records, store.now().getTime());

  if (writes.length > 0) {
    const replaced = new Set(writes.map(held => held.record.id));
    user.records = [
      ...user.records.filter(held => !replaced.has(held.record.id)),
      ...writes.map((held, index) => ({ ...held, version: head.version + index + 1 })),
    ];
    user.marks.push(randomUUID());
    store.events.emit('change');
  }
  return {
    status: 200,
    body: {
      rejected: [...rejected, ...settlement.rejected],
      conflicts: settlement.conflicts,
      cursor: cursorAfterPush(cursor, [head], new Map([[head.id, headOf(user, cursor)]])),
      serverTime: store.now(),
    },
  };
}

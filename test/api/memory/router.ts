import type { GuardedRoute, Route, TeamRoute } from '@shellhaul/model/api/permissions';
import type { Answer, Call } from './call';
import type { Caller, MemoryStore } from './store';
import { Buffer } from 'node:buffer';
import { URLSearchParams } from 'node:url';
import { ERROR_STATUS, isRefusal, notFound, refusal } from '@shellhaul/model/api/errors';
import { requirePermission } from '@shellhaul/model/api/permissions';
import { bodyTooLarge, MAX_BODY_BYTES, RETRY_WINDOW_MS } from '@shellhaul/model/api/request';
import { deleteAccount, readAccount } from './account';
import { listBackups, readBackup, storeBackup, storeBackupPart } from './backups';
import { listDevices, renameDevice, revokeDevice } from './devices';
import { confirmPairing, lookUpPairing, offerPairing, readPairing } from './pairing';
import { sendCode, signOut, verifyCode } from './sign-in';
import { pull, push } from './sync';

/** Teams are the real server's alone. */
type ServedRoute = Exclude<Route, TeamRoute>;

const HANDLERS: Record<ServedRoute, (call: Call) => Answer | Promise<Answer>> = {
  'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
  'POST /auth/code': sendCode,
  'POST /auth/verify': verifyCode,
  'POST /auth/sign-out': signOut,
  'GET /account': readAccount,
  'DELETE /account': deleteAccount,
  'GET /devices': listDevices,
  'PATCH /devices/:id': renameDevice,
  'DELETE /devices/:id': revokeDevice,
  'POST /pairing': offerPairing,
  'GET /pairing': readPairing,
  'POST /pairing/look-up': lookUpPairing,
  'POST /pairing/confirm': confirmPairing,
  'GET /sync': pull,
  'POST /sync': push,
  'POST /backups': storeBackup,
  'POST /backups/parts': storeBackupPart,
  'GET /backups': listBackups,
  'GET /backups/:id': readBackup,
};

export interface RawRequest extends Pick<Call, 'cookie' | 'userAgent'> {
  method: string;
  /** The path and query, such as `/sync?wait=1`. */
  url: string;
  authorization: string | undefined;
  retryKey: string | undefined;
  text: string;
  signal: AbortSignal | undefined;
}

function readBody(route: Route, text: string): unknown {
  const limit = MAX_BODY_BYTES[route];
  if (limit === undefined) {
    return undefined;
  }
  if (Buffer.byteLength(text) > limit) {
    throw bodyTooLarge(limit);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw refusal('invalid-request', 'The body is not valid JSON in UTF-8.');
  }
}

function dispatch(store: MemoryStore, request: RawRequest): Answer | Promise<Answer> {
  const [path = '', query] = request.url.split('?');
  const [, collection, id] = /^(\/devices|\/backups)\/(?!parts$)([^/]+)$/.exec(path) ?? [];
  const route = `${request.method.toUpperCase()} ${id ? `${collection}/:id` : path}` as ServedRoute;
  if (!(route in HANDLERS)) {
    throw notFound('route');
  }

  function admit(): Caller {
    const token = request.authorization?.replace(/^Bearer /, '') ?? request.cookie;
    const { user, device } = store.findCaller(token);
    device.lastSeenAt = store.now().toISOString();
    const caller = { deviceKind: device.kind, account: user.account };
    requirePermission(route as GuardedRoute, caller, store.now().getTime());
    return { user, device };
  }

  return HANDLERS[route]({
    store,
    admit,
    params: { id },
    query: Object.fromEntries(new URLSearchParams(query)),
    body: readBody(route, request.text),
    cookie: request.cookie,
    userAgent: request.userAgent,
    signal: request.signal,
  });
}

async function dispatchOnce(store: MemoryStore, request: RawRequest): Promise<Answer> {
  const { retryKey, method, url, authorization, cookie, text } = request;
  if (retryKey === undefined) {
    return dispatch(store, request);
  }
  const id = [retryKey, method, url, authorization ?? cookie ?? text].join(' ');
  const nowMs = store.now().getTime();
  let receipt = store.receipts.get(id);
  if (!receipt || receipt.expiresAtMs <= nowMs) {
    receipt = { answer: dispatch(store, request), expiresAtMs: nowMs + RETRY_WINDOW_MS };
    store.receipts.set(id, receipt);
  }
  return receipt.answer;
}

/** Takes and gives text, so that a client never shares an object with the store. */
export async function answer(
  store: MemoryStore,
  request: RawRequest,
): Promise<{ status: number; text: string; cookie?: string }> {
  try {
    const { status, body, cookie } = await dispatchOnce(store, request);
    return { status, text: JSON.stringify(body) ?? '', cookie };
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const body = { error: { code: error.kind, message: error.message } };
    return { status: ERROR_STATUS[error.kind], text: JSON.stringify(body) };
  }
}

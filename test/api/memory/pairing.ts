import type { PairingState } from '@shellhaul/model/api/pairing';
import type { Answer, Call } from './call';
import type { MemoryStore, StoredPairing } from './store';
import { randomUUID } from 'node:crypto';
import { alreadyPaired, PAIRING_LIFETIME_MS, pairingRequestSchema, wrongPairingCode } from '@shellhaul/model/api/pairing';
import { parseRequest } from '@shellhaul/model/api/request';
import { browserName } from '@shellhaul/server/pairing/browser-name';
import { newPairingCode } from '@shellhaul/server/pairing/code';
import { NO_CONTENT } from './call';

function unexpired(store: MemoryStore): StoredPairing[] {
  const oldestMs = store.now().getTime() - PAIRING_LIFETIME_MS;
  return [...store.pairings.values()].filter(each => Date.parse(each.browser.askedAt) > oldestMs);
}

function stateOf({ store, cookie }: Call): PairingState {
  const user = store.tables.users.find(each => each.devices.some(({ token }) => token === cookie));
  if (user) {
    const { userId, email, personalWorkspaceId } = user.account;
    return { kind: 'paired', userId, email, personalWorkspaceId };
  }
  const pairing = unexpired(store).find(each => each.token === cookie);
  return pairing ? { kind: 'waiting', id: pairing.id } : { kind: 'unpaired' };
}

function namedPairing({ store, body }: Call): StoredPairing {
  const { code } = parseRequest(pairingRequestSchema, body);
  const pairing = unexpired(store).find(each => each.code === code);
  if (!pairing) {
    throw wrongPairingCode();
  }
  return pairing;
}

export function offerPairing(call: Call): Answer {
  const { store, cookie = '', userAgent } = call;
  if (stateOf(call).kind === 'paired') {
    throw alreadyPaired();
  }
  store.pairings.delete(cookie);

  const [id, token, code] = [randomUUID(), randomUUID(), newPairingCode()];
  const askedAt = store.now().toISOString();
  const browser = { name: browserName(userAgent), networkAddress: '127.0.0.1', askedAt };
  store.pairings.set(token, { id, token, code, browser });
  return { status: 201, body: { id, code, expiresInMs: PAIRING_LIFETIME_MS }, cookie: token };
}

export function readPairing(call: Call): Answer {
  return { status: 200, body: stateOf(call) };
}

export function lookUpPairing(call: Call): Answer {
  call.admit();
  return { status: 200, body: namedPairing(call).browser };
}

export function confirmPairing(call: Call): Answer {
  const { user, device } = call.admit();
  const { token, browser: { name } } = namedPairing(call);
  call.store.pairings.delete(token);
  call.store.addDevice(user, { kind: 'browser', name, pairedBy: device.id }, token);
  return NO_CONTENT;
}

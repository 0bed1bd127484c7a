import type { Answer, Call } from './call';
import { wrongCode } from '@shellhaul/model/api/errors';
import { parseRequest } from '@shellhaul/model/api/request';
import { CODE_LIFETIME_MINUTES, codeRequestSchema, MAX_CODE_TRIES, verifyRequestSchema } from '@shellhaul/model/api/sign-in';
import { newCode } from '@shellhaul/server/sign-in/codes';
import { requireSignedCode } from '@shellhaul/server/sign-in/identity';
import { NO_CONTENT } from './call';

export function sendCode({ store, body }: Pick<Call, 'store' | 'body'>): Answer {
  const { email } = parseRequest(codeRequestSchema, body);
  const code = newCode();
  const expiresAtMs = store.now().getTime() + CODE_LIFETIME_MINUTES * 60_000;
  const others = store.tables.codes.filter(stored => stored.email !== email);
  store.tables.codes = [...others, { email, code, tries: 0, expiresAtMs }];
  store.inbox.set(email, code);
  return NO_CONTENT;
}

export function verifyCode({ store, body }: Call): Answer {
  const request = parseRequest(verifyRequestSchema, body);
  requireSignedCode(request);

  const stored = store.tables.codes.find(each => each.email === request.email);
  if (!stored || stored.tries >= MAX_CODE_TRIES || stored.expiresAtMs <= store.now().getTime()) {
    throw wrongCode();
  }
  stored.tries += 1;
  if (stored.code !== request.code) {
    throw wrongCode();
  }
  store.tables.codes = store.tables.codes.filter(each => each !== stored);

  const user = store.ensureUser(request.email);
  const { name, publicIdentityKey } = request.device;
  const earlier = user.devices.find(device => device.publicIdentityKey === publicIdentityKey);
  if (earlier) {
    store.revoke({ user, device: earlier });
  }
  return { status: 200, body: store.addDevice(user, { kind: 'phone', name, publicIdentityKey }) };
}

export function signOut({ store, admit }: Call): Answer {
  store.revoke(admit());
  return NO_CONTENT;
}

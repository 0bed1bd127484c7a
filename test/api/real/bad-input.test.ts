import { Buffer } from 'node:buffer';
import { gzipSync } from 'node:zlib';
import { createBackup } from '@shellhaul/model/backup';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newEmail, newSubscriber, send, stamp } from '../client';
import { startRealServer } from '../real-server';
import { verifyBody } from '../sign-in';

const TOO_LARGE = Buffer.from(`"${'x'.repeat(10 * 1024 * 1024)}"`);
const GZIPPED = { 'Content-Encoding': 'gzip' };

let server;
let phone;
beforeAll(async () => {
  server = await startRealServer();
  phone = await newSubscriber(server);
});
afterAll(() => server.stop());

function refusal(status, cause) {
  return { status, body: { error: { message: expect.stringContaining(cause) } } };
}

describe.each([
  'POST /auth/code',
  'POST /auth/verify',
  'PATCH /devices/:id',
  'POST /sync',
  'POST /backups',
])('%s', (route) => {
  it.each([
    ['broken JSON', { body: '{"email": ' }, 400, 'not valid JSON'],
    ['a raw NUL', { body: '{"email": "a\0"}' }, 400, 'not valid JSON'],
    ['Latin-1', { body: Buffer.from('{"name": "Zoë"}', 'latin1') }, 400, 'UTF-8'],
    ['plain text', { body: '{}', headers: { 'Content-Type': 'text/plain' } }, 400, 'Content-Type'],
    ['broken gzip', { body: '{}', headers: GZIPPED }, 400, 'not valid JSON'],
    ['too large a body', { body: TOO_LARGE }, 413, 'too large'],
    ['gzip that unpacks too large', { body: gzipSync(TOO_LARGE), headers: GZIPPED }, 413, 'large'],
  ])('refuses %s', async (_what, sent, status, cause) => {
    const line = route.replace(':id', phone.account.deviceId);

    const reply = await send(server.url, line, { token: phone.token, ...sent });

    expect(reply).toMatchObject(refusal(status, cause));
  });

  it.each(['null', '7', '[]', '{}', ''])('refuses the body "%s"', async (body) => {
    const reply = await phone.send(route.replace(':id', phone.account.deviceId), body);

    expect(reply.status).toBe(400);
  });
});

it.each([
  'a\0@shellhaul.test',
  'a@shellhaul.test\r\nBcc: b@shellhaul.test',
  'a@shellhaul.test, b@shellhaul.test',
  `${'a'.repeat(300)}@shellhaul.test`,
])('sends no mail to %j', async (email) => {
  const reply = await send(server.url, 'POST /auth/code', { body: { email } });

  expect(reply).toMatchObject(refusal(400, 'email address'));
  expect(server.mails).toEqual([]);
});

it.each([
  ['name', 'a\0b', 'unreadable character'],
  ['name', ' ', 'required'],
  ['publicIdentityKey', 'AAAA', 'ed25519 public key'],
  ['publicIdentityKey', 'A'.repeat(44), 'signature does not match'],
  ['signature', 'A'.repeat(88), 'signature does not match'],
])('refuses a device whose %s is %j', async (field, value, cause) => {
  const body = verifyBody(newEmail(), '12345678');
  body.device[field] = value;

  const reply = await send(server.url, 'POST /auth/verify', { body });

  expect(reply).toMatchObject(refusal(400, cause));
});

it.each([
  ['GET /backups/7', 400, 'Invalid UUID'],
  ['GET /backups/%00', 400, 'Invalid UUID'],
  ['DELETE /devices/%00', 400, 'Invalid UUID'],
  ['GET /backups/%E0%A4%A', 400, 'percent escape'],
  ['GET /sync?since=%00', 400, 'cursor'],
  ['GET /sync?since=2020-01-01T00:00:00.000Z', 400, 'cursor'],
  ['GET /sync?since=a&since=b', 400, 'since'],
  ['GET /sync?wait=perhaps', 400, 'wait'],
  ['GET /nothing', 404, 'no such route'],
  ['POST /dev/entitlement', 404, 'no such route'],
])('answers %s with %i', async (line, status, cause) => {
  expect(await phone.send(line)).toMatchObject(refusal(status, cause));
});

it.each([
  ['a NUL in its text', host => ({ data: { ...host.data, label: 'a\0b' } }), 'unreadable'],
  ['half an emoji', host => ({ data: { ...host.data, label: '\uD83D' } }), 'unreadable'],
  ['a NUL in a field name', host => ({ data: { ...host.data, '\0': 1 } }), 'not allowed'],
  ['a NUL for its id', () => ({ id: '\0' }), 'Invalid UUID'],
  ['a NUL for its workspace', () => ({ workspaceId: '\0' }), 'workspace'],
  ['a day that does not exist', () => ({ updatedAt: '2020-02-30T00:00:00.000Z' }), 'updatedAt'],
  ['a number for its base', () => ({ baseUpdatedAt: 7 }), 'baseUpdatedAt'],
])('rejects a record with %s', async (_what, spoil, cause) => {
  const host = phone.host();

  const { rejected } = await phone.push([{ ...host, ...spoil(host) }]);

  expect(rejected).toMatchObject([{ reason: expect.stringContaining(cause) }]);
});

it('rejects a record that is nested 100,000 deep', async () => {
  const nested = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;
  const body = JSON.stringify({ records: [phone.host()] }).replace('[]', nested);

  const reply = await phone.send('POST /sync', body);

  expect(reply).toMatchObject({ status: 200, body: { rejected: [{ code: 'invalid' }] } });
});

it('refuses a backup with a NUL in it', async () => {
  const document = createBackup([phone.host()], stamp(0));
  document.records[0].data.label = 'a\0b';

  expect(await phone.send('POST /backups', document)).toMatchObject(refusal(400, 'unreadable'));
});

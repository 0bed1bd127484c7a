import { expect, it } from 'vitest';
import { commandData, hostData } from '../../../test/samples';
import { checkRecord } from './allowlist';

const HOST = {
  type: 'host',
  id: 'a3f1c6de-0c1a-4f6e-8a57-0d6a4f1e9c20',
  workspaceId: 'personal',
  updatedAt: '2030-01-01T00:00:00.000Z',
  data: hostData({ authMethod: 'key', keyId: 'b3f1c6de-0c1a-4f6e-8a57-0d6a4f1e9c21' }),
};
const PASTED_KEY = commandData({ body: 'echo "-----BEGIN OPENSSH PRIVATE KEY-----"' });

it('passes a host with the id of its key', () => {
  expect(checkRecord(HOST)).toEqual({ ok: true, record: HOST });
});

it.each([
  ['a local-only type', { type: 'credential' }, '(type)'],
  ['a secret field', { data: hostData({ passphrase: 'x' }) }, '"passphrase" is not allowed'],
  ['a pasted private key', { type: 'savedCommand', data: PASTED_KEY }, 'private key'],
  ['a tombstone with data', { deletedAt: HOST.updatedAt }, 'must hold no data'],
  ['an id in capitals', { id: HOST.id.toUpperCase() }, '(id)'],
  ['a stamp that would not sort as text', { updatedAt: '2030-01-01T00:00:00Z' }, '(updatedAt)'],
])('refuses %s', (_what, fields, cause) => {
  const reason = expect.stringContaining(cause);

  expect(checkRecord({ ...HOST, ...fields })).toEqual({ ok: false, reason });
});

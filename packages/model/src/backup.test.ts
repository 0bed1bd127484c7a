import { expect, it } from 'vitest';
import { hostData } from '../../../test/samples';
import { createBackup, MAX_BACKUP_BYTES, readBackupFile } from './backup';

const NOW = '2030-01-01T00:00:00.000Z';
const HEAD = { type: 'host', id: 'a3f1c6de-0c1a-4f6e-8a57-0d6a4f1e9c20', updatedAt: NOW };
const HOST = { ...HEAD, data: hostData() };
const BACKUP = createBackup([{ ...HOST, workspaceId: 'personal' }], NOW);
const TEXT = JSON.stringify(BACKUP, null, 2);

function read(text) {
  return readBackupFile('backup.json', new TextEncoder().encode(text));
}

function withRecords(records) {
  return JSON.stringify({ ...BACKUP, records });
}

it('holds each record without its workspace', () => {
  expect(read(TEXT).records).toEqual([HOST]);
});

it('leaves deleted records out', () => {
  const tombstone = { ...HEAD, workspaceId: 'personal', deletedAt: NOW };

  expect(createBackup([tombstone], NOW).records).toEqual([]);
});

it('reads a file that an editor saved with a BOM and CRLF', () => {
  expect(read(`\uFEFF${TEXT.replaceAll('\n', '\r\n')}\r\n`)).toEqual(BACKUP);
});

it.each([
  ['an empty file', '', 'backup-foreign'],
  ['an SSH config', 'Host web-1\n', 'backup-foreign'],
  ['another app\'s JSON', '{"hosts": []}', 'backup-foreign'],
  ['a newer version', JSON.stringify({ ...BACKUP, version: 2, extra: 1 }), 'backup-newer'],
  ['a file cut short', TEXT.slice(0, -20), 'backup-damaged'],
  ['a record twice', withRecords([HOST, HOST]), 'backup-damaged'],
  ['a record that is a number', withRecords([7]), 'backup-damaged'],
  ['too large a file', TEXT.padEnd(MAX_BACKUP_BYTES + 1), 'backup-too-large'],
])('refuses %s', (_what, text, kind) => {
  expect(() => read(text)).toThrow(expect.objectContaining({ kind }));
});

it('says which record is damaged, and how', () => {
  const text = withRecords([HOST, { ...HOST, data: hostData({ port: 0 }) }]);

  expect(() => read(text)).toThrow('Record 2: Port must be 1–65535');
});

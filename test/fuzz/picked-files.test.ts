import { createPrivateKey } from 'node:crypto';
import { createBackup, readBackupFile } from '@shellhaul/model/backup';
import { generateEd25519Key } from '@shellhaul/ssh/generate-key';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { parsePrivateKey } from '../../packages/ssh/src/ssh2/private-key';
import { commandData, hostData } from '../samples';
import { damagedCopies, forAll, resultOrRefused } from './fuzz';

const marks = fc.constantFrom('', '\uFEFF');
const lineEnds = fc.constantFrom('\n', '\r\n', '\r', '\n\n', ' \n\t', ' ', '');

describe('key text', () => {
  const randomness = vi.spyOn(crypto, 'getRandomValues').mockImplementation(bytes => bytes.fill(7));
  const key = generateEd25519Key('zoë@phone');
  randomness.mockRestore();
  const publicHalfOf = text =>
    parsePrivateKey(createPrivateKey, text).getPublicSSH().toString('base64');
  const publicHalf = publicHalfOf(key);

  it('gives the same key with any line ends, and any words around it', () => {
    forAll(fc.tuple(marks, lineEnds, fc.lorem()), ([mark, lineEnd, words]) => {
      expect(publicHalfOf(mark + words + key.replaceAll('\n', lineEnd) + words)).toBe(publicHalf);
    });
  });

  it('is refused when damaged, unless it still gives the same key', () => {
    forAll(damagedCopies(key, ['A', '/', '////', '=', '-', 'é', '\0']), (text) => {
      expect(['refused', publicHalf]).toContain(resultOrRefused(() => publicHalfOf(text)));
    });
  });
});

describe('a backup file', () => {
  const updatedAt = '2027-01-01T00:00:00.000Z';
  const backup = createBackup([
    { type: 'host', id: '6f1c2a9e-0000-4000-8000-000000000001', updatedAt, data: hostData() },
    {
      type: 'savedCommand',
      id: '6f1c2a9e-0000-4000-8000-000000000002',
      updatedAt,
      data: commandData({ title: 'Café', body: 'cd /srv\nls' }),
    },
  ], updatedAt);
  const file = JSON.stringify(backup, null, 1);
  const read = text => readBackupFile('backup.json', new TextEncoder().encode(text));

  it('reads the same with any line ends, and with a BOM', () => {
    forAll(fc.tuple(marks, lineEnds), ([mark, lineEnd]) => {
      expect(read(mark + file.replaceAll('\n', lineEnd))).toEqual(backup);
    });
  });

  it('is refused when damaged, unless all of its records can still be read', () => {
    forAll(damagedCopies(file, [...'{}[]",:\\0é', 'null']), (text) => {
      expect(['refused', 2]).toContain(resultOrRefused(() => read(text).records.length));
    });
  });

  it('never crashes its reader, whatever a record’s field holds', () => {
    const fields = fc.constantFrom('type', 'id', 'updatedAt', 'deletedAt', 'data');
    const values = fc.oneof(fc.jsonValue(), fc.constantFrom('constructor', { toString: 1 }));

    forAll(fc.tuple(fields, values), ([field, value]) => {
      const records = [{ ...backup.records[0], [field]: value }];
      const text = JSON.stringify({ ...backup, records });

      expect(() => resultOrRefused(() => read(text))).not.toThrow();
    });
  });
});

import { join, relative } from 'node:path';
import { build } from 'vite';
import { expect, it } from 'vitest';

const REPOSITORY = join(import.meta.dirname, '../../..');
const SSH_LIBRARY = /ssh|sftp|xterm|nacl|asn1|bcrypt|socket/i;

it('holds no SSH code', async () => {
  const configFile = join(import.meta.dirname, '../vite.config.ts');
  const { output } = await build({ configFile, logLevel: 'error', build: { write: false } });

  const files = output
    .flatMap(chunk => chunk.moduleIds ?? [])
    .filter(id => id.startsWith(REPOSITORY))
    .map(id => relative(REPOSITORY, id));
  const libraries = files.filter(file => file.includes('node_modules'));
  const ownPackages = files
    .filter(file => !libraries.includes(file))
    .map(file => file.split('/').slice(0, 2).join('/'));

  expect(new Set(ownPackages)).toEqual(new Set(['apps/web', 'packages/model', 'packages/sync']));
  expect(libraries).toContainEqual(expect.stringContaining('react-dom'));
  expect(libraries.filter(file => SSH_LIBRARY.test(file))).toEqual([]);
});

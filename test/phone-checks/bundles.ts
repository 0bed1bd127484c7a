import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runInApp } from './app-project';

/** Builds Hermes bytecode for both platforms, and the terminal's and the editor's pages. */
export function checkBundles(folder: string): void {
  runInApp('npx', 'expo', 'export', '--source-maps', '--output-dir', folder);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });

  const pages = files.filter(file => file.endsWith('.html'));
  assert.equal(pages.length, 2, 'The terminal and the editor each have a page');

  for (const platform of ['ios', 'android']) {
    const map = files.find(file => file.includes(`/${platform}/`) && file.endsWith('.hbc.map'));
    assert(map, `There is bytecode for ${platform}`);
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(join(folder, map), 'utf8'));
    const has = (path: string): boolean => sources.some(source => source.endsWith(path));

    const standIns = sources.filter(source => /^\/(?:dev|test|bench)\//.test(source));
    assert.deepEqual(standIns, [], `The ${platform} bundle holds no stand-in`);
    assert(has('ssh2/lib/react-native.js'), 'ssh2 uses the phone’s cryptography');
    assert(has('react-native-tcp-socket/src/Socket.js'), 'SSH uses the native socket');
  }
}

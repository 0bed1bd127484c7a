import assert from 'node:assert/strict';
import { cpSync, mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { APP, runInApp } from './app-project';

/** Runs the config plugins on a copy, which leaves a developer's own native projects alone. */
export function checkNativeProjects(folder: string): void {
  mkdirSync(folder);
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(APP, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(APP, '../../node_modules'), join(folder, 'node_modules'));
  runInApp('npx', 'expo', 'prebuild', folder, '--no-install');

  const plist = readFileSync(join(folder, 'ios/Shellhaul/Info.plist'), 'utf8');
  assert.match(plist, /NSLocalNetworkUsageDescription<\/key>\s*<string>Shellhaul/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(plist, /UIFileSharingEnabled<\/key>\s*<true\/>/);
  assert.match(plist, /BGTaskSchedulerPermittedIdentifiers/);

  const manifest = readFileSync(join(folder, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  for (const name of ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']) {
    assert.match(manifest, new RegExp(`permission.${name}"[^>]* tools:node="remove"`));
  }
}

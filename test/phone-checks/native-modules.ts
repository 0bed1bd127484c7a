import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP, runInApp } from './app-project';

const CODEGEN = '../../node_modules/react-native/scripts/generate-codegen-artifacts.js';
const SSH_NEEDS = [
  'react-native-nitro-modules',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-tcp-socket',
];

export function checkNativeModules(folder: string): void {
  runInApp('npx', 'expo', 'install', '--check');

  // `verify` exits 0 even when it finds duplicates.
  const verdict = JSON.parse(runInApp('npx', 'expo-modules-autolinking', 'verify', '--json'));
  assert.deepEqual(verdict.duplicates, [], 'Each native module is installed once');

  const linked = runInApp('npx', 'expo-modules-autolinking', 'resolve', '--json', '-p', 'android');
  assert(linked.includes('ProviderDocumentsModule'), 'The app’s own module is linked on Android');
  checkAndroidPatches(JSON.parse(linked).configuration.buildFromSource);

  for (const platform of ['ios', 'android']) {
    const args = ['expo-modules-autolinking', 'react-native-config', '--json', '-p', platform];
    const { dependencies } = JSON.parse(runInApp('npx', ...args));
    for (const name of SSH_NEEDS) {
      assert(name in dependencies, `${name} is linked on ${platform}`);
    }
    runInApp('node', CODEGEN, '-p', '.', '-t', platform, '-o', folder);
  }
}

function checkAndroidPatches(builtFromSource: string[]): void {
  const sockets = 'com/asterinet/react/tcpsocket/TcpSocketModule.java';
  assert(
    !androidSource('react-native-tcp-socket', sockets).includes('newFixedThreadPool'),
    'A stalled connect holds up no other',
  );

  const webView = androidSource('@expo/dom-webview', 'expo/modules/webview/DomWebView.kt');
  assert(webView.includes('textZoom = 100'), 'The system’s font size leaves the pages alone');
  assert(builtFromSource.includes('expo-dom-webview'), 'The web view is built with its patch');
}

function androidSource(library: string, path: string): string {
  const folder = join(APP, '../../node_modules', library, 'android/src/main/java');
  return readFileSync(join(folder, path), 'utf8');
}

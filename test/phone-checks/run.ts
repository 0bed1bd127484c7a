import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './bundles';
import { checkNativeModules } from './native-modules';
import { checkNativeProjects } from './native-projects';
import { checkNativeStyles } from './native-styles';
import { checkTerminalPage } from './terminal-page';

// What can be checked of the phone app without Xcode or the Android SDK.
const CHECKS = {
  'native-modules': checkNativeModules,
  'native-projects': checkNativeProjects,
  'native-styles': checkNativeStyles,
  'bundles': checkBundles,
};

const scratch = mkdtempSync(join(tmpdir(), 'shellhaul-phone-'));
try {
  for (const [name, check] of Object.entries(CHECKS)) {
    check(join(scratch, name));
    console.log(`ok  ${name}`);
  }
  await checkTerminalPage(join(scratch, 'bundles'));
  console.log('ok  terminal-page');
} finally {
  rmSync(scratch, { recursive: true, force: true });
}

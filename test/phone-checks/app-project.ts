import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import process from 'node:process';

export const APP = join(import.meta.dirname, '../../apps/mobile');

/** Runs a command in the phone app's folder and returns what it printed. A failure throws. */
export function runInApp(command: string, ...args: string[]): string {
  return execFileSync(command, args, {
    cwd: APP,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

import type { ConcurrentlyCommandInput } from 'concurrently';
import type { PhoneSettings, PreviewSettings } from './app-settings';
import { join } from 'node:path';
import process from 'node:process';
import { concurrently } from 'concurrently';
import { PORTS } from './ports';

export const DATA_FOLDER = join(import.meta.dirname, '../.dev-data');

export const WEB_EDITOR_COMMAND: ConcurrentlyCommandInput = {
  name: 'web',
  command: 'tsx start-web.ts',
  cwd: import.meta.dirname,
};

export function expoCommand(
  project: 'phone' | 'preview',
  flags: string,
  settings: PhoneSettings | PreviewSettings,
): ConcurrentlyCommandInput {
  return {
    name: project,
    command: `expo start --port ${PORTS.app} ${flags}`,
    cwd: join(import.meta.dirname, project),
    env: {
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_DEV_SETTINGS: JSON.stringify(settings),
    },
  };
}

/** Runs the commands until one ends or Ctrl-C is pressed, then stops them all and exits. */
export async function runTogether(
  commands: ConcurrentlyCommandInput[],
  cleanUp: () => Promise<void>,
): Promise<never> {
  const { result } = concurrently(commands, { killOthersOn: ['failure', 'success'] });
  const [outcome] = await Promise.allSettled([result]);
  await cleanUp();
  process.exit(outcome.status === 'fulfilled' ? 0 : 1);
}

import type { ServerOptions } from '@shellhaul/server/server';
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import process from 'node:process';
import { createInterface } from 'node:readline';
import { createLogger } from '@shellhaul/server/logger';
import { startServer } from '@shellhaul/server/server';
import { readSettings, settingsSchema } from '@shellhaul/server/settings';

const ENTRY_POINT = join(import.meta.dirname, '../../apps/server/src/start.ts');

export interface ServerInstance {
  url: string;
  /** Resolves to its exit code once it has gone. In this process, each signal is a SIGTERM. */
  end: (signal: 'SIGTERM' | 'SIGKILL') => Promise<number | null>;
}

export async function startInThisProcess(
  environment: NodeJS.ProcessEnv,
  onLog: (line: string) => void,
  options: Pick<ServerOptions, 'now' | 'buildApp'>,
): Promise<ServerInstance> {
  const settings = readSettings(settingsSchema, environment);
  const logger = createLogger({ write: onLog });
  const server = await startServer({ ...options, settings, logger });
  return { url: server.url, end: () => server.stop().then(() => 0) };
}

/** Runs the entry point that `npm start` runs. */
export async function startAsChild(
  environment: NodeJS.ProcessEnv,
  onLog: (line: string) => void,
): Promise<ServerInstance> {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = new Promise<number | null>(resolve => child.once('close', resolve));

  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(code => reject(new Error(`The server exited with ${code} at its start`)));
    createInterface(child.stdout).on('line', (line) => {
      onLog(line);
      const address = /Listening on ([^"]+)/.exec(line)?.[1];
      if (address) {
        resolve(address);
      }
    });
  });

  return {
    url,
    end(signal) {
      child.kill(signal);
      return exited;
    },
  };
}

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import process from 'node:process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const POLL_MS = 5;

export type Argv = [program: string, ...args: string[]];

export interface Daemon {
  log: () => string;
  stop: () => Promise<void>;
}

/** Runs a program to its end, and resolves to its output. */
export async function run(...[program, ...args]: Argv): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args);
  return stdout.trim();
}

/** Resolves once the server has written `pidFile`, which it does when it is listening. */
export async function startDaemon([program, ...args]: Argv, pidFile: string): Promise<Daemon> {
  await rm(pidFile, { force: true });
  const child = spawn(program, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  const kill = (): boolean => child.kill('SIGKILL');
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  process.once('exit', kill);

  let log = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => {
    log += text;
  });
  while (!existsSync(pidFile)) {
    if (child.stderr.readableEnded) {
      throw new Error(`The test server did not start:\n${log}`);
    }
    await sleep(POLL_MS);
  }

  return {
    log: () => log,
    async stop() {
      kill();
      await exited;
      child.stderr.destroy();
    },
  };
}

import { execFile } from 'node:child_process';
import { join } from 'node:path';
import process from 'node:process';
import { promisify } from 'node:util';

/** Builds the web editor where every server finds it. */
export async function buildWebEditor(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build'], {
    cwd: join(import.meta.dirname, '../..'),
    env: { ...process.env, NODE_ENV: 'production' },
  });
}

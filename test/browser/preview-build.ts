import type { AddressInfo } from 'node:net';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import process from 'node:process';
import { promisify } from 'node:util';
import express from 'express';

const PROJECT = join(import.meta.dirname, '../../dev/preview');
const BUILD = join(PROJECT, 'dist');

/** Builds the preview and serves it. `REUSE_BUILD=1` serves the last build as it is. */
export async function servePreview(): Promise<{ url: string; stop: () => void }> {
  if (!process.env.REUSE_BUILD) {
    await promisify(execFile)('npx', ['expo', 'export', '--no-minify'], {
      cwd: PROJECT,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production' },
    });
  }

  const server = express()
    .use(express.static(BUILD))
    .use((_request, response) => response.sendFile('index.html', { root: BUILD }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => {
      server.closeAllConnections();
      server.close();
    },
  };
}

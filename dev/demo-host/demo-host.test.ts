import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateEd25519Key } from '@shellhaul/ssh/generate-key';
import { afterAll, expect, it } from 'vitest';
import { logIn, runCommand } from '../../test/ssh/client-calls';
import { createNodeSshClient } from '../node-ssh';
import { startDemoHost } from './demo-host';

const client = createNodeSshClient();
const folder = await mkdtemp(join(tmpdir(), 'shellhaul-demo-'));
const start = () => startDemoHost({ folder, hostname: '127.0.0.1', port: 0 });
const host = await start();

afterAll(async () => {
  await host.stop();
  await rm(folder, { recursive: true });
});

it('takes the password that it made', async () => {
  const login = logIn(client, host, { getKey: undefined, getPassword: async () => host.password });

  expect(await runCommand(await login, 'ls site/current')).toMatchObject({
    stdout: 'index.html\nstyle.css\n',
  });
});

it('refuses another password', async () => {
  const login = logIn(client, host, { getKey: undefined, getPassword: async () => 'demo' });

  await expect(login).rejects.toMatchObject({ kind: 'login-rejected' });
});

it('refuses another key', async () => {
  const login = logIn(client, { ...host, privateKey: generateEd25519Key('') });

  await expect(login).rejects.toMatchObject({ kind: 'login-rejected' });
});

it('keeps its credentials and host key for the next start', async () => {
  const { password, privateKey, hostKey } = host;

  const next = await start();
  await next.stop();

  expect(next).toMatchObject({ password, privateKey, hostKey });
});

it('keeps changes to its files for the next start', async () => {
  await writeFile(join(host.home, 'README.md'), 'mine');

  await (await start()).stop();

  expect(await readFile(join(host.home, 'README.md'), 'utf8')).toBe('mine');
});

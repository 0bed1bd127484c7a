import type { ChannelEnd, ChannelListener, ConnectOptions, SshClient, SshConnection } from '@shellhaul/ssh/client';
import { Buffer } from 'node:buffer';
import { onTestFinished } from 'vitest';

export interface Login {
  hostname: string;
  port: number;
  username: string;
  privateKey?: string;
}

/** Options that trust any host key, and offer the server's user key if it has one. */
export function optionsFor(
  client: SshClient,
  { hostname, port, username, privateKey }: Login,
  overrides: Partial<ConnectOptions> = {},
): ConnectOptions {
  return {
    hostname,
    port,
    username,
    timeoutMs: 30_000,
    silenceLimitMs: 60_000,
    knownHostKeyAlgorithms: [],
    verifyHostKey: async () => true,
    getKey: privateKey ? async () => (await client.unlockKey(privateKey)).handle : undefined,
    onClose: () => {},
    ...overrides,
  };
}

/** Connects for the length of the current test. */
export async function logIn(
  client: SshClient,
  login: Login,
  overrides?: Partial<ConnectOptions>,
): Promise<SshConnection> {
  const connection = await client.connect(optionsFor(client, login, overrides));
  onTestFinished(() => connection.close());
  return connection;
}

export interface Recording extends ChannelListener {
  text: (stream?: 'stdout' | 'stderr') => string;
  ended: Promise<ChannelEnd>;
}

export function record(): Recording {
  const chunks = { stdout: [] as Uint8Array[], stderr: [] as Uint8Array[] };
  let onClose!: Recording['onClose'];
  const ended = new Promise<ChannelEnd>((resolve) => {
    onClose = resolve;
  });
  return {
    onData: (bytes, stream) => chunks[stream].push(bytes),
    onClose,
    text: (stream = 'stdout') => Buffer.concat(chunks[stream]).toString(),
    ended,
  };
}

export async function runCommand(
  connection: SshConnection,
  command: string,
): Promise<{ end: ChannelEnd; stdout: string; stderr: string }> {
  const output = record();
  await connection.exec(command, output);
  return { end: await output.ended, stdout: output.text(), stderr: output.text('stderr') };
}

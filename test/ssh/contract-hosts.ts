import type { PublicKey, SshClient } from '@shellhaul/ssh/client';
import type { FakeHost } from '../fake-ssh/fake-host';
import type { Need } from '../servers/prerequisites';
import type { TestServer } from '../servers/test-server';
import type { Login } from './client-calls';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WebSocket } from 'ws';
import { connectBridge } from '../../dev/bridge/client';
import { startBridge } from '../../dev/bridge/server';
import { startDemoHost } from '../../dev/demo-host/demo-host';
import { createNodeSshClient } from '../../dev/node-ssh';
import { createFakeSshClient } from '../fake-ssh/fake-ssh-client';
import { serverForSuite } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';
import { startDropbear } from '../servers/dropbear';
import { startOpenSsh } from '../servers/openssh';

export interface ContractHost extends Login {
  client: SshClient;
  home: string;
  hostKey?: PublicKey;
  /** Present on the fake, whose commands a suite must script. */
  fake?: FakeHost;
  stop: () => Promise<void>;
}

function fromServer(server: TestServer): ContractHost {
  return { ...server, client: createNodeSshClient(), hostKey: server.hostKeys()[0] };
}

async function startDemo(): Promise<ContractHost> {
  const folder = await mkdtemp(join(tmpdir(), 'shellhaul-demo-'));
  const demo = await startDemoHost({ folder, hostname: '127.0.0.1', port: 0 });
  return {
    ...demo,
    client: createNodeSshClient(),
    stop: () => demo.stop().then(() => rm(folder, { recursive: true, maxRetries: 3 })),
  };
}

async function startFake(): Promise<ContractHost> {
  const client = createFakeSshClient();
  const fake = client.addHost();
  return { ...fake, client, fake, home: fake.disk.home, stop: async () => {} };
}

async function startBridged(): Promise<ContractHost> {
  const server = await startOpenSsh();
  const origin = 'http://localhost';
  const bridge = await startBridge({ pageOrigin: origin });
  const socket = new WebSocket(bridge.url, { origin }) as unknown as globalThis.WebSocket;
  return {
    ...fromServer(server),
    client: connectBridge(socket).ssh,
    stop: () => server.stop().then(bridge.stop),
  };
}

const HOSTS: [title: string, needs: Need[], start: () => Promise<ContractHost>][] = [
  ['on OpenSSH', ['openssh'], () => startOpenSsh().then(fromServer)],
  ['on Dropbear', ['dropbear'], () => startDropbear().then(fromServer)],
  ['on the demo host', [], startDemo],
  ['through the preview’s bridge', ['openssh'], startBridged],
  ['on the fake', [], startFake],
];

/** Runs `suite` on each kind of host. `host` is filled in before its first hook or test. */
export function onEveryHost(suite: (host: ContractHost) => void): void {
  for (const [title, needs, start] of HOSTS) {
    describeWith(needs, title, () => suite(serverForSuite(start)));
  }
}

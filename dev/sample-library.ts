import type { PublicKey } from '@shellhaul/ssh/client';
import type { Workbench } from '@shellhaul/workbench/workbench';
import { openLocalValue } from '@shellhaul/workbench/storage/local-value';
import { z } from 'zod';
import { sampleCommands } from './sample-commands';

const DEMO_HOST_ID = '0de30000-0000-4000-8000-000000000001';
const TEMPLATE_ID = '0de30000-0000-4000-8000-000000000002';

export interface DemoLogin {
  hostname: string;
  port: number;
  username: string;
  hostKey: PublicKey;
  /** Without it, the app asks. */
  password?: string;
}

/** Adds the demo host, ready to tap, and a few samples. Once deleted, they stay deleted. */
export async function addSamples(workbench: Workbench, login: DemoLogin): Promise<void> {
  const { connections, library } = workbench;
  const { hostname, port, username, hostKey, password } = login;
  const demoHost = `${hostname}:${port} ${hostKey.fingerprint}`;
  const added = await openLocalValue(workbench, 'demo-host', z.string(), '');
  if (added.get() === demoHost) {
    return;
  }

  await library.save(
    'host',
    { label: 'Demo host', hostname, port, username, authMethod: 'password', tags: ['demo'] },
    { id: DEMO_HOST_ID },
  );
  await connections.trustHostKey(DEMO_HOST_ID, hostKey);
  if (password !== undefined) {
    await connections.passwords.remember(DEMO_HOST_ID, password);
  }
  await library.save(
    'hostTemplate',
    { name: 'Web server', port: 22, username: 'deploy', tags: ['web'], notes: '' },
    { id: TEMPLATE_ID },
  );
  await library.write(sampleCommands(DEMO_HOST_ID));
  await added.set(demoHost);
}

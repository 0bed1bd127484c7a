import type { PublicKey } from '@shellhaul/ssh/client';
import type { Edit, Library } from '@shellhaul/workbench/library/library';
import type { Workbench } from '@shellhaul/workbench/workbench';
import { offer } from '@shellhaul/sync/edits';
import { stamped } from '@shellhaul/sync/stamps';
import { PERSONAL_WORKSPACE } from '@shellhaul/workbench/library/library';
import { openLocalValue } from '@shellhaul/workbench/storage/local-value';
import { v5 as idFromName } from 'uuid';
import { z } from 'zod';
import { sampleCommands } from './sample-commands';

const SAMPLES_MADE_AT_MS = Date.UTC(2020, 0, 1);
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

  // A preview and a real phone reach the demo host at different addresses, so each has its record.
  const hostId = idFromName(`ssh://${hostname}:${port}`, idFromName.URL);
  const address = { hostname, port, username };
  await addAsOld(library, [
    {
      type: 'host',
      id: hostId,
      workspaceId: PERSONAL_WORKSPACE,
      data: { label: 'Demo host', ...address, authMethod: 'password', tags: ['demo'] },
    },
    {
      type: 'hostTemplate',
      id: TEMPLATE_ID,
      workspaceId: PERSONAL_WORKSPACE,
      data: { name: 'Web server', port: 22, username: 'deploy', tags: ['web'], notes: '' },
    },
    ...sampleCommands(hostId),
  ]);
  const current = library.get('host', hostId)?.data;
  if (current?.hostname === hostname && current.port === port) {
    await connections.trustHostKey(hostId, hostKey);
    if (password !== undefined) {
      await connections.passwords.remember(hostId, password);
    }
  }
  await added.set(demoHost);
}

/** So that a new device's untouched samples never undo what was done to them on another. */
function addAsOld(library: Library, samples: Edit[]): Promise<void> {
  return library.update((draft) => {
    for (const sample of samples.filter(each => !draft.records.get(each))) {
      const record = stamped(sample, SAMPLES_MADE_AT_MS);
      draft.records.put(record);
      offer(draft, record);
    }
  });
}

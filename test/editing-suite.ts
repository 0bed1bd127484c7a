import type { OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { TestServer } from './servers/test-server';
import { afterAll, beforeAll } from 'vitest';
import { addHost } from './connect';
import { TestDevice } from './device/test-device';
import { openLoaded, openText, typeOver } from './editor';
import { describeWith } from './servers/describe-with';
import { startDropbear } from './servers/dropbear';
import { startOpenSsh } from './servers/openssh';

interface Editing {
  host: TestServer;
  hostId: string;
  workbench: Workbench;
  open: (name: string) => Promise<OpenFile>;
  /** Opens a file and types "new" over its "old". */
  edited: (name: string) => Promise<TextDocument>;
}

/** Runs a suite on OpenSSH and on Dropbear. Its tests share one phone and one host. */
export function describeEditing(title: string, suite: (editing: () => Editing) => void): void {
  describeWith(['openssh', 'accounts'], `${title}, on OpenSSH`, () => {
    suite(sharePhoneAndHost(() => startOpenSsh({ unprivileged: true })));
  });
  describeWith(['dropbear', 'accounts'], `${title}, on Dropbear with BusyBox`, () => {
    suite(sharePhoneAndHost(() => startDropbear({ shell: 'busybox' })));
  });
}

function sharePhoneAndHost(startServer: () => Promise<TestServer>): () => Editing {
  const device = new TestDevice();
  let host: TestServer;
  let workbench: Workbench;
  let hostId: string;

  beforeAll(async () => {
    host = await startServer();
    workbench = await device.launch();
    hostId = await addHost(workbench, host);
  });

  afterAll(async () => {
    await device.discard();
    await host.stop();
  });

  function open(name: string): Promise<OpenFile> {
    return openLoaded(workbench, { hostId, path: host.path(name) });
  }

  async function edited(name: string): Promise<TextDocument> {
    const document = await openText(workbench, hostId, host.path(name));
    typeOver(document, 'old', 'new');
    return document;
  }

  return () => ({ host, hostId, workbench, open, edited });
}

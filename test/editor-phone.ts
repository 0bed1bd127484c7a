import type { OpenFile } from '@shellhaul/workbench/editor/open-file';
import type { TextDocument } from '@shellhaul/workbench/editor/text-document';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { TestDevice } from './device/test-device';
import type { Relay } from './servers/relay';
import type { TestServer } from './servers/test-server';
import { Editor } from '@shellhaul/workbench/editor/editor';
import { onTestFinished } from 'vitest';
import { addHost } from './connect';
import { launchOnNewDevice } from './device/launch';
import { openLoaded, shownAs, typeOver } from './editor';
import { startRelay } from './servers/relay';

const SHORT_LIMITS = { draftIntervalMs: 20, followIntervalMs: 20, reconnectMs: 20 };

export interface EditorPhone {
  host: TestServer;
  hostId: string;
  relay: Relay;
  device: TestDevice;
  workbench: Workbench;
  open: (name: string, options?: { follow: boolean }) => Promise<OpenFile>;
  /** Opens a file and types `insert` over its "old". */
  edited: (name: string, insert?: string) => Promise<TextDocument>;
}

/** A new phone that reaches a new server through a relay, all until the current test ends. */
export async function phoneOn(starting: Promise<TestServer>): Promise<EditorPhone> {
  const host = await starting;
  onTestFinished(host.stop);
  const relay = await startRelay(host);
  onTestFinished(relay.stop);
  const { device, workbench: launched } = await launchOnNewDevice();
  const editor = await Editor.open(launched, launched.connections, SHORT_LIMITS);
  const workbench = { ...launched, editor };
  const hostId = await addHost(workbench, { ...host, port: relay.port });

  const open: EditorPhone['open'] = (name, options) =>
    openLoaded(workbench, { hostId, path: host.path(name) }, options);

  async function edited(name: string, insert = 'new'): Promise<TextDocument> {
    const { document } = shownAs(await open(name), 'editing');
    typeOver(document, 'old', insert);
    return document;
  }

  return { host, hostId, relay, device, workbench, open, edited };
}

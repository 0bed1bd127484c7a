import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Entry } from '@shellhaul/workbench/files/entry';
import type { Outcome } from '@shellhaul/workbench/files/tally';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { ServerLogin } from '../connect';
import type { TestDevice } from '../device/test-device';
import type { Home } from '../servers/home';
import type { TestServer } from '../servers/test-server';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { addHost } from '../connect';
import { launchOnNewDevice } from '../device/launch';
import { describeWith } from '../servers/describe-with';
import { startDropbear } from '../servers/dropbear';
import { openHome } from '../servers/home';
import { startOpenSsh } from '../servers/openssh';

export const ODD_NAMES = [
  'two words.txt',
  ' spaces around ',
  'it\'s "quoted"',
  'line\nbreak',
  'tab\there',
  '[brackets] {braces} (round)',
  'back\\slash',
  '-rf',
  '*',
  '$(touch pwned); `id`',
  '~',
  '%2e%2e%2f',
  '🚀 launch.md',
  'caf\u00E9',
  'cafe\u0301',
  '\uFEFFbom',
  'x'.repeat(255),
];

export interface Browsing {
  device: TestDevice;
  workbench: Workbench;
  hostId: string;
  browser: Browser;
  rows: () => Entry[];
  names: () => string[];
  row: (name: string) => Entry;
}

/** A new phone with one host, whose browser has not been opened yet. */
export async function launchBrowser(login: ServerLogin): Promise<Browsing> {
  const { device, workbench } = await launchOnNewDevice();
  const hostId = await addHost(workbench, login);
  const browser = workbench.files.browser(hostId);
  const rows = (): Entry[] => workbench.store.get(browser.view.rows);
  return {
    device,
    workbench,
    hostId,
    browser,
    rows,
    names: () => rows().map(row => row.name),
    row: name => rows().find(row => row.name === name)!,
  };
}

export function refusalKinds(outcome: Outcome): string[] {
  return outcome.refused.map(({ failure }) => failure.kind);
}

interface BrowsingOnServer extends Browsing {
  server: TestServer;
  /** An empty folder of the test's own. */
  here: Home;
  /** Opens that folder in the browser. */
  show: () => Promise<void>;
}

type Start = () => Promise<BrowsingOnServer>;

/** Runs a suite on OpenSSH and on Dropbear, as an account that is not root. */
export function describeOnEachServer(title: string, suite: (start: Start) => void): void {
  describeWith(['openssh', 'accounts'], `${title}, on OpenSSH`, () => {
    suite(shareServer(() => startOpenSsh({ unprivileged: true })));
  });
  describeWith(['dropbear', 'accounts'], `${title}, on Dropbear`, () => {
    suite(shareServer(startDropbear));
  });
}

function shareServer(startServer: () => Promise<TestServer>): Start {
  let server: TestServer;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());

  return async () => {
    const browsing = await launchBrowser(server);
    const here = openHome(server.path(randomUUID()), server);
    await here.mkdir('.');
    return { ...browsing, server, here, show: () => browsing.browser.open(here.home) };
  };
}

import type { ServerLogin } from './connect';
import type { DropbearOptions } from './servers/dropbear';
import type { OpenSshOptions } from './servers/openssh';
import type { Relay } from './servers/relay';
import type { TestServer } from './servers/test-server';
import { afterAll, beforeAll } from 'vitest';
import { describeWith } from './servers/describe-with';
import { startDropbear } from './servers/dropbear';
import { forThisTest } from './servers/for-this-test';
import { startOpenSsh } from './servers/openssh';
import { startRelay } from './servers/relay';

/** A server that lasts until the end of the current test. */
export function openSshForTest(options?: OpenSshOptions): Promise<TestServer> {
  return forThisTest(startOpenSsh(options));
}

export function openSshForSuite(options?: OpenSshOptions): TestServer {
  return serverForSuite(() => startOpenSsh(options));
}

/** A server for all the tests of the current suite. Its fields are there once they run. */
export function serverForSuite<Server extends { stop: () => unknown }>(
  start: () => Promise<Server>,
): Server {
  const server = {} as Server;
  beforeAll(async () => {
    Object.assign(server, await start());
  });
  afterAll(() => server.stop());
  return server;
}

/** A relay to `server` that lasts until the end of the current test, with the server's login. */
export async function relayForTest(server: ServerLogin): Promise<Relay & ServerLogin> {
  return { ...server, ...await forThisTest(startRelay(server)) };
}

type ServerForTest = (options?: DropbearOptions) => Promise<TestServer>;

/** Runs `suite` on each. It gets one `server` for all its tests, and can start more like it. */
export function onOpenSshAndDropbear(
  title: string,
  suite: (server: TestServer, serverForTest: ServerForTest) => void,
): void {
  describeWith(['openssh'], `${title} on OpenSSH`, () => {
    suite(serverForSuite(startOpenSsh), openSshForTest);
  });
  describeWith(['dropbear', 'accounts'], `${title} on Dropbear`, () => {
    suite(serverForSuite(startDropbear), options => forThisTest(startDropbear(options)));
  });
}

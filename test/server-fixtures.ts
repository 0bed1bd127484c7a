import type { ServerLogin } from './connect';
import type { OpenSshOptions } from './servers/openssh';
import type { Relay } from './servers/relay';
import type { TestServer } from './servers/test-server';
import { afterAll, beforeAll } from 'vitest';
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
export function serverForSuite(start: () => Promise<TestServer>): TestServer {
  const server = {} as TestServer;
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

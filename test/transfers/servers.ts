import type { TestServer } from '../servers/test-server';
import { afterAll, beforeAll } from 'vitest';
import { describeWith } from '../servers/describe-with';
import { startDropbear } from '../servers/dropbear';
import { startOpenSsh } from '../servers/openssh';

type Suite = (server: () => TestServer) => void;

export function onOpenSshAndDropbear(title: string, suite: Suite): void {
  describeWith(['openssh'], `${title} on OpenSSH`, () => suite(shareServer(startOpenSsh)));
  describeWith(['dropbear', 'accounts'], `${title} on Dropbear`, () => {
    suite(shareServer(startDropbear));
  });
}

/** One server for all the tests of the current suite. */
export function shareServer(start: () => Promise<TestServer>): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await start();
  });
  afterAll(() => server.stop());
  return () => server;
}

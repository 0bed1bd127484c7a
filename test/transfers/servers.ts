import type { TestServer } from '../servers/test-server';
import { serverForSuite } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';
import { startDropbear } from '../servers/dropbear';
import { startOpenSsh } from '../servers/openssh';

export function onOpenSshAndDropbear(title: string, suite: (server: TestServer) => void): void {
  describeWith(['openssh'], `${title} on OpenSSH`, () => suite(serverForSuite(startOpenSsh)));
  describeWith(['dropbear', 'accounts'], `${title} on Dropbear`, () => {
    suite(serverForSuite(startDropbear));
  });
}

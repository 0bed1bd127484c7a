import type { ServerOptions, TestServer } from './test-server';
import { pathOfProgram } from './prerequisites';
import { run } from './processes';
import { startTestServer } from './test-server';

export interface DropbearOptions extends ServerOptions {
  login?: 'key' | 'password';
}

/** Always logs in to the test account, because Dropbear reads keys only from an account's home. */
export function startDropbear(options: DropbearOptions = {}): Promise<TestServer> {
  return startTestServer({ ...options, unprivileged: true }, async (site) => {
    const flags = ['-F', '-E', '-m', '-w', '-p', site.address, '-P', site.pidFile];
    for (const path of site.hostKeyPaths) {
      await run(pathOfProgram('dropbearconvert'), 'openssh', 'dropbear', path, `${path}.dropbear`);
      flags.push('-r', `${path}.dropbear`);
    }
    if (options.login !== 'password') {
      await site.home.writeFile('.ssh/authorized_keys', site.authorizedKey, { mode: 0o600 });
      flags.push('-s');
    }
    return [pathOfProgram('dropbear'), ...flags];
  });
}

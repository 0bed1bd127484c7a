import type { LoginMethod } from './account';
import type { ServerOptions, Site, TestServer } from './test-server';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import process from 'node:process';
import { wantsTestAccount } from './account';
import { pathOfProgram } from './prerequisites';
import { startTestServer } from './test-server';

export interface OpenSshOptions extends ServerOptions {
  /** Lines for sshd_config, such as `MaxSessions 2`. They win over ours. */
  config?: string[];
  /** `only` is an account with SFTP and no shell, and needs `accounts`. */
  sftp?: 'none' | 'only';
}

const AUTHENTICATION_METHODS: Record<LoginMethod, string> = {
  'key': 'publickey',
  'password': 'password',
  'password-prompt': 'keyboard-interactive',
  'key-and-code': 'publickey,keyboard-interactive',
  'password-and-code': 'keyboard-interactive',
};

/** sshd starts a session in the account's real home, whatever HOME says. */
const START_IN_HOME = `cd "$HOME" || exit
[ -z "$SSH_ORIGINAL_COMMAND" ] && exec bash --login
exec bash --norc -c "$SSH_ORIGINAL_COMMAND"
`;

/** With no options, whoever runs the tests logs in by key, to bash in a temporary home. */
export function startOpenSsh(asked: OpenSshOptions = {}): Promise<TestServer> {
  const options = { unprivileged: asked.sftp === 'only', ...asked };
  return startTestServer(options, async (site) => {
    if (process.getuid?.() === 0) {
      // Its privilege separation folder, which only its system service would otherwise make.
      await mkdir('/run/sshd', { recursive: true });
    }
    const configPath = join(site.folder, 'sshd_config');
    await writeFile(join(site.folder, 'authorized_keys'), site.authorizedKey);
    await writeFile(join(site.folder, 'start-in-home'), START_IN_HOME);
    await writeFile(configPath, `${configFor(site, options).join('\n')}\n`);
    return [pathOfProgram('sshd'), '-D', '-e', '-f', configPath];
  });
}

function configFor(site: Site, options: OpenSshOptions): string[] {
  const { folder, home } = site;
  const lines = [
    ...options.config ?? [],
    `ListenAddress ${site.address}`,
    `PidFile ${site.pidFile}`,
    ...site.hostKeyPaths.map(path => `HostKey ${path}`),
    `AuthorizedKeysFile ${folder}/authorized_keys ${home.path('.ssh/authorized_keys')}`,
    `AuthenticationMethods ${AUTHENTICATION_METHODS[options.login ?? 'key']}`,
    'StrictModes no',
    'PermitUserRC no',
    'PrintMotd no',
    'PrintLastLog no',
    'MaxStartups 1000',
    'LogLevel VERBOSE',
  ];
  if (options.sftp !== 'none') {
    lines.push(`Subsystem sftp ${pathOfProgram('sftp-server')}`);
  }
  if (options.sftp === 'only') {
    lines.push('ForceCommand internal-sftp');
  }
  if (wantsTestAccount(options)) {
    lines.push('UsePAM yes');
  } else {
    lines.push(`SetEnv HOME=${home.home}`, `ForceCommand exec sh ${folder}/start-in-home`);
  }
  return lines;
}

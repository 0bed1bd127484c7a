import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import process from 'node:process';

export const TEST_ACCOUNT = 'shellhaul-test';

/** `accounts` covers every option of a test server that needs root. */
export type Need = 'openssh' | 'dropbear' | 'accounts' | 'puttygen' | 'shellcheck';

const SYSTEM_FOLDERS = ['/usr/sbin', '/usr/lib/openssh', '/usr/libexec/openssh', '/usr/libexec'];
const ACCOUNT_PROGRAMS = ['sudo', 'dash', 'busybox', 'fish', 'tcsh', 'google-authenticator'];

function findProgram(name: string): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...SYSTEM_FOLDERS];
  return folders.map(folder => join(folder, name)).find(path => existsSync(path));
}

export function pathOfProgram(name: string): string {
  const path = findProgram(name);
  if (!path) {
    throw new Error(`${name} is not installed`);
  }
  return path;
}

function missingProgram(...names: string[]): string | undefined {
  const name = names.find(candidate => !findProgram(candidate));
  return name && `${name} is not installed`;
}

function missingAccount(): string | undefined {
  if (spawnSync('unshare', ['--mount', 'true']).status !== 0) {
    return 'it takes root on Linux, with the right to mount';
  }
  return spawnSync('id', [TEST_ACCOUNT]).status === 0 ? undefined : '.ci/accounts has not been run';
}

const CHECKS: Record<Need, () => string | undefined> = {
  openssh: () => missingProgram('sshd', 'sftp-server', 'ssh-keygen'),
  dropbear: () => missingProgram('dropbear', 'dropbearconvert', 'sftp-server') ?? missingAccount(),
  accounts: () => missingAccount() ?? missingProgram(...ACCOUNT_PROGRAMS),
  puttygen: () => missingProgram('puttygen'),
  shellcheck: () => missingProgram('shellcheck'),
};

/** Why this machine cannot meet `needs`, if it cannot. */
export function whatIsMissing(needs: Need[]): string | undefined {
  return needs.map(need => CHECKS[need]()).find(Boolean);
}

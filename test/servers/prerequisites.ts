import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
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

/** sshd hands each terminal to the tty group, which takes root unless the mount has done it. */
function missingTerminals(): string | undefined {
  if (process.platform !== 'linux' || process.getuid?.() === 0) {
    return undefined;
  }
  const hasGroup = / \/dev\/pts devpts \S*gid=/.test(readFileSync('/proc/mounts', 'utf8'));
  return hasGroup ? undefined : 'sshd takes root where /dev/pts is mounted without the tty group';
}

const CHECKS: Record<Need, () => string | undefined> = {
  openssh: () => missingProgram('sshd', 'sftp-server', 'ssh-keygen') ?? missingTerminals(),
  dropbear: () => missingProgram('dropbear', 'dropbearconvert', 'sftp-server') ?? missingAccount(),
  accounts: () => missingAccount() ?? missingProgram(...ACCOUNT_PROGRAMS),
  puttygen: () => missingProgram('puttygen'),
  shellcheck: () => missingProgram('shellcheck'),
};

/** Why this machine cannot meet `needs`, if it cannot. */
export function whatIsMissing(needs: Need[]): string | undefined {
  return needs.map(need => CHECKS[need]()).find(Boolean);
}

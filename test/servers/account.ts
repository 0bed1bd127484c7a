import type { Owner } from './home';
import type { Argv } from './processes';
import { randomInt, randomUUID } from 'node:crypto';
import { appendFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import { pathOfProgram, TEST_ACCOUNT } from './prerequisites';
import { run } from './processes';

export type LoginShell = 'bash' | 'dash' | 'busybox' | 'fish' | 'tcsh';

export type LoginMethod
  = | 'key'
    | 'password'
    /** The password, but only as a keyboard-interactive prompt. */
    | 'password-prompt'
    | 'key-and-code'
    | 'password-and-code';

/** Any of these logs in to the unprivileged test account, and needs `accounts`. */
export interface AccountOptions {
  unprivileged?: boolean;
  login?: LoginMethod;
  /** With `busybox`, every command on the PATH is BusyBox's too. */
  shell?: LoginShell;
  sudo?: 'with-password' | 'without-password';
  /** More lines for sudoers, such as `Defaults requiretty`. */
  sudoers?: string[];
}

export interface Account extends Owner {
  username: string;
  password: string;
  /** The command that starts a server which sees this account as it was asked for. */
  enter: (server: Argv) => Argv;
}

const MOUNT_OVER_ETC
  = 'for file in "$0"/*; do mount --bind "$file" "/etc/$(basename "$file")"; done; exec "$@"';

export function wantsTestAccount(options: AccountOptions): boolean {
  const { unprivileged, login = 'key', shell, sudo, sudoers } = options;
  return login !== 'key' || [unprivileged, shell, sudo, sudoers].some(Boolean);
}

export function currentAccount(): Account {
  const { username, uid, gid } = userInfo();
  return { username, uid, gid, password: '', enter: server => server };
}

/**
 * Gives the test account a home, a shell, a fresh password and sudo, in copies of /etc's files
 * that only this server's mount namespace sees.
 */
export async function prepareTestAccount(
  folder: string,
  home: string,
  options: AccountOptions,
): Promise<Account> {
  const uid = Number(await run('id', '-u', TEST_ACCOUNT));
  const gid = Number(await run('id', '-g', TEST_ACCOUNT));
  const password = randomUUID();
  const shell = await prepareShell(folder, options.shell ?? 'bash');
  const sessionRules = 'account required pam_permit.so\nsession required pam_permit.so';
  const files = {
    'passwd': (await readFile('/etc/passwd', 'utf8')).trim().replace(
      new RegExp(`^${TEST_ACCOUNT}:.*`, 'm'),
      `${TEST_ACCOUNT}:x:${uid}:${gid}::${home}:${shell}`,
    ),
    'shadow': `${TEST_ACCOUNT}:${await run('openssl', 'passwd', '-6', password)}:::::::`,
    'shells': shell,
    'sudoers': sudoersFor(options),
    'pam.d/sshd': `${authRulesFor(folder, options.login)}\n${sessionRules}`,
    'pam.d/other': `auth required pam_unix.so nodelay\n${sessionRules}`,
  };

  const etc = join(folder, 'etc');
  await mkdir(join(etc, 'pam.d'), { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(etc, name), `${content}\n`, { mode: name === 'shadow' ? 0o400 : 0o444 });
  }
  const secret = Array.from({ length: 32 }, () => randomInt(2, 8)).join('');
  await writeFile(codesFileIn(folder), `${secret}\n" TOTP_AUTH\n`, { mode: 0o600 });

  return {
    username: TEST_ACCOUNT,
    uid,
    gid,
    password,
    enter: server => ['unshare', '--mount', 'sh', '-ec', MOUNT_OVER_ETC, etc, ...server],
  };
}

/** Adds one of the authenticator module's eight-digit codes, each of which works once. */
export async function issueCode(folder: string): Promise<string> {
  const code = String(randomInt(10_000_000, 100_000_000));
  await appendFile(codesFileIn(folder), `${code}\n`);
  return code;
}

function codesFileIn(folder: string): string {
  return join(folder, 'one-time-codes');
}

function authRulesFor(folder: string, login: LoginMethod = 'key'): string {
  const rules = [];
  if (login !== 'key-and-code') {
    rules.push('auth required pam_unix.so nodelay');
  }
  if (login.endsWith('-code')) {
    rules.push(`auth required pam_google_authenticator.so user=root secret=${codesFileIn(folder)}`);
  }
  return rules.join('\n');
}

function sudoersFor({ sudo, sudoers = [] }: AccountOptions): string {
  const lines = ['Defaults !fqdn, !lecture, !syslog, !mail_no_user, timestamp_timeout=0'];
  if (sudo) {
    const tag = sudo === 'with-password' ? 'PASSWD' : 'NOPASSWD';
    lines.push(`${TEST_ACCOUNT} ALL=(root) ${tag}: ALL`);
  }
  return [...lines, ...sudoers].join('\n');
}

async function prepareShell(folder: string, shell: LoginShell): Promise<string> {
  if (shell !== 'busybox') {
    return pathOfProgram(shell);
  }
  const applets = join(folder, 'busybox');
  const loginShell = join(folder, 'ash');
  await mkdir(applets);
  await run(pathOfProgram('busybox'), '--install', '-s', applets);
  await writeFile(loginShell, `#!/bin/sh\nexport PATH=${applets}\nexec sh "$@"\n`, { mode: 0o755 });
  return loginShell;
}

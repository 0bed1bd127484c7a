import type { HostConnection } from '../connections/host-connection';
import type { ByteRange } from '../remote/ranges';
import type { Account } from './account';
import type { AskPassword } from './sudo-shell';
import { Failure } from '@shellhaul/model/failure';
import { quote } from 'shlex';
import { showName } from '../files/remote-name';
import { notFound } from '../remote/path-failures';
import { loginAccount } from './account';
import { MAX_EDITABLE_BYTES, snapshotOf } from './snapshot';
import { SudoShell } from './sudo-shell';

/** `ls -n`: kind, permissions, links, owner, group, size. `stat` differs from system to system. */
const LONG_LISTING = /^-(\S{9})\S*\s+\d+\s+\d+\s+\d+\s+(\d+)/;

/** Root if `sudo` is given, and otherwise the account that logged in. Close it after use. */
export async function openAccount(
  connection: HostConnection,
  sudo: AskPassword | undefined,
): Promise<Account> {
  if (!sudo) {
    return loginAccount(connection);
  }
  // An SFTP-only account fails here. Asked for sudo, it would wait for SFTP and never answer.
  await connection.captureScript('true');
  const shell = await SudoShell.start(connection, sudo);
  return {
    isRoot: true,
    connection,
    run: (script, options) => shell.run(script, options?.input),
    readWhole: async (path) => {
      const attributes = await stat(shell, path);
      checkEditableSize(path, attributes.size);
      const bytes = await output(shell, path, `head -c ${MAX_EDITABLE_BYTES + 1} < ${quote(path)}`);
      checkEditableSize(path, bytes.length);
      return snapshotOf(bytes, attributes);
    },
    withFile: async (path, work) => {
      await stat(shell, path);
      return work({
        size: async () => (await stat(shell, path)).size,
        read: range => output(shell, path, rangeCommand(path, range)),
      });
    },
    close: () => shell.close(),
  };
}

export async function withAccount<Result>(
  connection: HostConnection,
  sudo: AskPassword | undefined,
  work: (account: Account) => Promise<Result>,
): Promise<Result> {
  const account = await openAccount(connection, sudo);
  try {
    return await work(account);
  } finally {
    account.close();
  }
}

function rangeCommand(path: string, { start, end }: ByteRange): string {
  return `tail -c +${start + 1} < ${quote(path)} | head -c ${Math.max(end - start, 0)}`;
}

async function stat(shell: SudoShell, path: string): Promise<{ mode: number; size: number }> {
  const listing = await output(shell, path, `ls -Lnd -- ${quote(path)}`);
  const found = LONG_LISTING.exec(new TextDecoder().decode(listing));
  if (!found) {
    throw new Failure('not-a-file', `${showName(path)} is not a regular file.`);
  }
  const bits = found[1]!.replaceAll(/[-ST]/g, '0').replaceAll(/\D/g, '1');
  return { mode: Number.parseInt(bits, 2), size: Number(found[2]) };
}

async function output(shell: SudoShell, path: string, command: string): Promise<Uint8Array> {
  const { end, stdout, stderr } = await shell.run(`export LC_ALL=C; ${command}`);
  if (end.kind === 'exit' && end.code === 0) {
    return stdout;
  }
  const reason = new TextDecoder().decode(stderr).trim();
  if (reason.includes('No such file')) {
    throw notFound(path);
  }
  throw new Failure('read-failed', `${showName(path)} could not be read. The host said: ${reason}`);
}

function checkEditableSize(path: string, size: number): void {
  if (size > MAX_EDITABLE_BYTES) {
    throw new Failure('too-large', `${showName(path)} is too large to edit.`);
  }
}

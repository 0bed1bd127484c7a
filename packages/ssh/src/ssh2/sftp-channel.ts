import type { FileEntry, Stats } from 'ssh2';
import type { DirectoryEntry, FileAttributes, Sftp, SftpHandle } from '../sftp';
import type { Reply, Ssh2Error } from './lifespan';
import type { Link } from './link';
import type { PatchedSftp } from './patched';
import type { Statvfs } from './sftp-attributes';
import ssh2 from 'ssh2';
import { SshFailure } from '../failure';
import { asBuffer } from './bytes';
import { Lifespan } from './lifespan';
import { MAX_UNANSWERED_BYTES } from './link';
import { toDiskSpace, toFileAttributes, toInputAttributes } from './sftp-attributes';

const { OPEN_MODE, STATUS_CODE } = ssh2.utils.sftp;

const OPEN_FLAGS = {
  read: OPEN_MODE.READ,
  create: OPEN_MODE.WRITE | OPEN_MODE.CREAT | OPEN_MODE.EXCL,
  write: OPEN_MODE.WRITE,
};

export function attachSftp(link: Link, channel: PatchedSftp, onClose: () => void): Sftp {
  const life = new Lifespan(() => onClose());
  const leaveLink = link.onEnd(() => life.end());
  life.onEnd(leaveLink);
  const limits = { maxReadBytes: channel.maxReadLength, maxWriteBytes: MAX_UNANSWERED_BYTES };

  function end(): void {
    if (!link.ended) {
      channel.end();
    }
    life.end();
  }
  channel.on('error', end);
  channel.on('end', end);

  function ask<Value = void>(send: (reply: Reply<Value>) => void): Promise<Value> {
    link.gatherWrites();
    return life.request(send, explainStatus);
  }

  async function askHandle(send: (reply: Reply<Uint8Array>) => void): Promise<SftpHandle> {
    // A copy, so that an open handle does not keep a whole packet in memory.
    return new Uint8Array(await ask(send));
  }

  async function askAttributes(send: (reply: Reply<Stats>) => void): Promise<FileAttributes> {
    return toFileAttributes(await ask(send));
  }

  async function read(handle: SftpHandle, offset: number, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(Math.min(length, limits.maxReadBytes));
    if (length === 0) {
      return bytes;
    }
    const count = await ask<number>((reply) => {
      channel.read(asBuffer(handle), asBuffer(bytes), 0, bytes.length, offset, reply);
    });
    return bytes.subarray(0, count);
  }

  async function write(handle: SftpHandle, offset: number, bytes: Uint8Array): Promise<void> {
    await ask((reply) => {
      channel.write(asBuffer(handle), asBuffer(bytes), 0, bytes.length, offset, reply);
    });
  }

  async function readdir(handle: SftpHandle): Promise<DirectoryEntry[] | null> {
    const entries = await ask<FileEntry[] | undefined>((reply) => {
      channel.readdir(asBuffer(handle), (error: Ssh2Error | undefined, list) => {
        reply(error?.code === STATUS_CODE.EOF ? null : error, list);
      });
    });
    return entries?.map(({ filename, longname, attrs }) => (
      { name: filename, longName: longname, ...toFileAttributes(attrs) }
    )) ?? null;
  }

  /** Looks first: some servers replace any target, and OpenSSH can replace a dangling link. */
  async function rename(from: string, to: string): Promise<void> {
    const isTaken = await ask<boolean>(reply => channel.lstat(to, error => reply(null, !error)));
    if (isTaken) {
      throw new SshFailure('sftp-failure', 'Something with that name already exists.');
    }
    await ask(reply => channel.rename(from, to, reply));
  }

  return {
    limits,
    open: (path, access, mode) =>
      askHandle(reply => channel.open(path, OPEN_FLAGS[access], { mode }, reply)),
    read,
    write,
    fstat: handle => askAttributes(reply => channel.fstat(asBuffer(handle), reply)),
    fsetstat: (handle, changes) =>
      ask(reply => channel.fsetstat(asBuffer(handle), toInputAttributes(changes), reply)),
    close: handle => ask(reply => channel.close(asBuffer(handle), reply)),
    opendir: path => askHandle(reply => channel.opendir(path, reply)),
    readdir,
    stat: path => askAttributes(reply => channel.stat(path, reply)),
    lstat: path => askAttributes(reply => channel.lstat(path, reply)),
    setstat: (path, changes) =>
      ask(reply => channel.setstat(path, toInputAttributes(changes), reply)),
    realpath: path => ask<string>(reply => channel.realpath(path, reply)),
    readlink: path => ask<string>(reply => channel.readlink(path, reply)),
    mkdir: (path, mode) => ask(reply => channel.mkdir(path, { mode }, reply)),
    rmdir: path => ask(reply => channel.rmdir(path, reply)),
    unlink: path => ask(reply => channel.unlink(path, reply)),
    rename,
    posixRename: (from, to) => ask(reply => channel.ext_openssh_rename(from, to, reply)),
    statvfs: path =>
      ask<Statvfs>(reply => channel.ext_openssh_statvfs(path, reply)).then(toDiskSpace),
    fsync: handle => ask(reply => channel.ext_openssh_fsync(asBuffer(handle), reply)),
    end,
  };
}

function explainStatus(cause: Ssh2Error): SshFailure {
  if (cause.code === STATUS_CODE.NO_SUCH_FILE) {
    return new SshFailure('not-found', 'That file or folder does not exist.', { cause });
  }
  if (cause.code === STATUS_CODE.PERMISSION_DENIED) {
    return new SshFailure('permission-denied', 'Permission denied by the server.', { cause });
  }
  // ssh2 itself refuses an extension that the server did not announce.
  if (cause.code === STATUS_CODE.OP_UNSUPPORTED || cause.message.includes('extended request')) {
    return new SshFailure('unsupported', 'This server does not support that.', { cause });
  }
  const detail = cause.message === 'Failure' ? 'and gave no reason' : `and said: ${cause.message}`;
  return new SshFailure('sftp-failure', `The server could not do that, ${detail}.`, { cause });
}

// Between SFTP's flags and attributes, and the filesystem's.
import type { Attributes, FileEntry } from 'ssh2';
import * as fs from 'node:fs';
import { join } from 'node:path';
import process from 'node:process';
import ssh2 from 'ssh2';

const { OPEN_MODE } = ssh2.utils.sftp;
const { O_APPEND, O_CREAT, O_EXCL, O_NONBLOCK, O_RDONLY, O_RDWR, O_TRUNC, O_WRONLY } = fs.constants;

/** The first letter of an `ls -l` line, by the top four bits of the mode. */
const KIND_LETTERS = '?pc?d?b?-?l?s';

export function toOpenFlags(asked: number): number {
  const when = (sftpFlag: number, systemFlag: number): number => asked & sftpFlag ? systemFlag : 0;
  const writing = asked & OPEN_MODE.READ ? O_RDWR : O_WRONLY;
  // Without O_NONBLOCK, opening a FIFO would freeze the whole process.
  return O_NONBLOCK
    | (asked & OPEN_MODE.WRITE ? writing : O_RDONLY)
    | when(OPEN_MODE.APPEND, O_APPEND)
    | when(OPEN_MODE.CREAT, O_CREAT)
    | when(OPEN_MODE.EXCL, O_EXCL)
    | when(OPEN_MODE.TRUNC, O_TRUNC);
}

export function toAttributes({ mode, uid, gid, size, atimeMs, mtimeMs }: fs.Stats): Attributes {
  const toSeconds = (ms: number): number => Math.floor(ms / 1000);
  return { mode, uid, gid, size, atime: toSeconds(atimeMs), mtime: toSeconds(mtimeMs) };
}

/** Nothing, for a file that has gone since its folder was opened. */
export function toEntry(folder: string, name: string): FileEntry[] {
  const stats = fs.lstatSync(join(folder, name), { throwIfNoEntry: false });
  if (!stats) {
    return [];
  }
  const kind = KIND_LETTERS.charAt(stats.mode >> 12);
  const rights = 'rwxrwxrwx'.replace(/./g, (right, at) => stats.mode & (0o400 >> at) ? right : '-');
  const owner = stats.uid === process.getuid?.() ? 'demo demo' : `${stats.uid} ${stats.gid}`;
  const date = stats.mtime.toDateString().slice('Mon '.length);
  const longname = `${kind}${rights} ${stats.nlink} ${owner} ${stats.size} ${date} ${name}`;
  return [{ filename: name, longname, attrs: toAttributes(stats) }];
}

export function change(path: string, changes: Partial<Attributes>): void {
  const { size, uid, gid, mode, atime, mtime } = changes;
  if (size !== undefined) {
    fs.truncateSync(path, size);
  }
  if (uid !== undefined && gid !== undefined) {
    fs.chownSync(path, uid, gid);
  }
  if (mode !== undefined) {
    fs.chmodSync(path, mode);
  }
  if (atime !== undefined && mtime !== undefined) {
    fs.utimesSync(path, atime, mtime);
  }
}

import type { Attributes, InputAttributes } from 'ssh2';
import type { AttributeChanges, DiskSpace, FileAttributes, FileKind } from '../sftp';

const TYPE_BITS = 0o170000;
const PERMISSION_BITS = 0o7777;
const READ_ONLY_FLAG = 1;

const KINDS: Record<number, FileKind> = {
  0o010000: 'fifo',
  0o020000: 'device',
  0o040000: 'folder',
  0o060000: 'device',
  0o120000: 'link',
  0o140000: 'socket',
};

export interface Statvfs {
  f_frsize: number;
  f_blocks: number;
  f_bavail: number;
  f_files: number;
  f_favail: number;
  f_flag: number;
}

/** SFTP lets a server leave any attribute out. */
export function toFileAttributes(attributes: Partial<Attributes>): FileAttributes {
  const { mode = 0, size = 0, uid = 0, gid = 0, mtime = 0 } = attributes;
  return {
    kind: KINDS[mode & TYPE_BITS] ?? 'file',
    size,
    mode: mode & PERMISSION_BITS,
    uid,
    gid,
    modifiedSeconds: mtime,
  };
}

export function toInputAttributes(changes: AttributeChanges): InputAttributes {
  const { size, mode, owner, modifiedSeconds } = changes;
  // SFTP sets the two times together or not at all.
  return { size, mode, ...owner, atime: modifiedSeconds, mtime: modifiedSeconds };
}

export function toDiskSpace(disk: Statvfs): DiskSpace {
  return {
    totalBytes: disk.f_blocks * disk.f_frsize,
    availableBytes: disk.f_bavail * disk.f_frsize,
    // btrfs has no fixed number of inodes, and reports none at all.
    availableInodes: disk.f_files === 0 ? Infinity : disk.f_favail,
    readOnly: (disk.f_flag & READ_ONLY_FLAG) !== 0,
  };
}

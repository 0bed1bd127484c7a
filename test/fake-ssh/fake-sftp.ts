import type { AttributeChanges, DirectoryEntry, FileAttributes, OpenAccess, Sftp, SftpHandle } from '@shellhaul/ssh/sftp';
import type { Lifespan } from '@shellhaul/ssh/ssh2/lifespan';
import type { FakeDisk, Inode } from './fake-disk';
import { SshFailure } from '@shellhaul/ssh/failure';
import { connectionLost } from '@shellhaul/ssh/ssh2/lifespan';
import posix from 'path-browserify';
import { newInode } from './fake-disk';

const CHUNK_BYTES = 32_000;
const UMASK = 0o022;
const OWNER_READS = 0o400;
const OWNER_WRITES = 0o200;

interface OpenFile {
  inode: Inode;
  unlisted: DirectoryEntry[];
}

/** Only the owner's permission bits count: give a file mode 0 to be denied. */
export function openFakeSftp(disk: FakeDisk, life: Lifespan): Sftp {
  const opened = new Map<SftpHandle, OpenFile>();
  const target = (path: string): Inode => disk.get(disk.follow(path));
  const itself = (path: string): Inode => disk.get(disk.locate(path));

  function request<Args extends unknown[], Value>(
    act: (...args: Args) => Value,
  ): (...args: Args) => Promise<Value> {
    return async (...args) => {
      await Promise.resolve();
      if (life.ended) {
        throw connectionLost();
      }
      return act(...args);
    };
  }

  function handleFor(inode: Inode, unlisted: DirectoryEntry[] = []): SftpHandle {
    const handle = new Uint8Array(4);
    opened.set(handle, { inode, unlisted });
    return handle;
  }

  function find(handle: SftpHandle): OpenFile {
    const file = opened.get(handle);
    failUnless(file !== undefined);
    return file;
  }

  /** Where a name is, provided that its folder may be changed. */
  function locateToChange(path: string): string {
    const located = disk.locate(path);
    permit(disk.get(posix.dirname(located)), OWNER_WRITES);
    return located;
  }

  function create(path: string, kind: Inode['kind'], mode: number): Inode {
    const located = locateToChange(path);
    failUnless(!disk.exists(located));
    disk.inodes.set(located, newInode(kind, mode & ~UMASK));
    return disk.get(located);
  }

  function open(path: string, access: OpenAccess, mode = 0o666): SftpHandle {
    if (access === 'create') {
      return handleFor(create(path, 'file', mode));
    }
    return handleFor(permit(target(path), access === 'read' ? OWNER_READS : OWNER_WRITES));
  }

  function opendir(path: string): SftpHandle {
    const folder = permit(target(path), OWNER_READS);
    if (folder.kind !== 'folder') {
      throw new SshFailure('not-found', 'That is not a folder.');
    }
    const entries = disk.list(path).map(name => (
      { ...attributesOf(itself(`${path}/${name}`)), name, longName: name }
    ));
    return handleFor(folder, entries);
  }

  function move(from: string, to: string): void {
    const source = locateToChange(from);
    const destination = locateToChange(to);
    disk.get(source);
    for (const [path, inode] of [...disk.inodes]) {
      if (path === source || path.startsWith(`${source}/`)) {
        disk.inodes.delete(path);
        disk.inodes.set(destination + path.slice(source.length), inode);
      }
    }
  }

  return {
    limits: { maxReadBytes: CHUNK_BYTES, maxWriteBytes: CHUNK_BYTES },
    open: request(open),
    read: request((handle, offset, length) =>
      find(handle).inode.bytes.slice(offset, offset + Math.min(length, CHUNK_BYTES))),
    write: request((handle, offset, bytes) => {
      const { inode } = find(handle);
      const size = Math.max(inode.bytes.length, offset + bytes.length);
      change(inode, { size, modifiedSeconds: Math.floor(Date.now() / 1000) });
      inode.bytes.set(bytes, offset);
    }),
    fstat: request(handle => attributesOf(find(handle).inode)),
    fsetstat: request((handle, changes) => change(find(handle).inode, changes)),
    close: request(handle => failUnless(opened.delete(handle))),
    opendir: request(opendir),
    readdir: request((handle) => {
      const entries = find(handle).unlisted.splice(0);
      return entries.length > 0 ? entries : null;
    }),
    stat: request(path => attributesOf(target(path))),
    lstat: request(path => attributesOf(itself(path))),
    setstat: request((path, changes) => change(target(path), changes)),
    realpath: request(path => disk.follow(path)),
    readlink: request((path) => {
      failUnless(itself(path).kind === 'link');
      return new TextDecoder().decode(itself(path).bytes);
    }),
    mkdir: request((path, mode = 0o777) => void create(path, 'folder', mode)),
    rmdir: request((path) => {
      failUnless(itself(path).kind === 'folder' && disk.list(path).length === 0);
      disk.inodes.delete(locateToChange(path));
    }),
    unlink: request((path) => {
      failUnless(itself(path).kind !== 'folder');
      disk.inodes.delete(locateToChange(path));
    }),
    rename: request((from, to) => {
      failUnless(!disk.exists(disk.locate(to)));
      move(from, to);
    }),
    posixRename: request(move),
    statvfs: request(() => (
      { totalBytes: 40e9, availableBytes: 25e9, availableInodes: 1e6, readOnly: false }
    )),
    fsync: request(handle => void find(handle)),
    end: () => life.end(),
  };
}

function failUnless(condition: boolean): asserts condition {
  if (!condition) {
    throw new SshFailure('sftp-failure', 'The server could not do that, and gave no reason.');
  }
}

function permit(inode: Inode, right: number): Inode {
  if ((inode.mode & right) === 0) {
    throw new SshFailure('permission-denied', 'Permission denied by the server.');
  }
  return inode;
}

function attributesOf({ bytes, ...attributes }: Inode): FileAttributes {
  return { ...attributes, size: bytes.length };
}

function change(inode: Inode, changes: AttributeChanges): void {
  const { size, owner, mode = inode.mode, modifiedSeconds = inode.modifiedSeconds } = changes;
  Object.assign(inode, owner, { mode, modifiedSeconds });
  if (size !== undefined && size !== inode.bytes.length) {
    const resized = new Uint8Array(size);
    resized.set(inode.bytes.subarray(0, size));
    inode.bytes = resized;
  }
}

import type { Attributes, FileEntry, SFTPWrapper } from 'ssh2';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { isAbsolute } from 'node:path';
import ssh2 from 'ssh2';
import { change, toAttributes, toEntry, toOpenFlags } from './sftp-translation';

const { STATUS_CODE } = ssh2.utils.sftp;

const ENTRIES_PER_ANSWER = 100;
const MAX_READ_BYTES = 64 * 1024;

const STATUS_OF_ERROR: Record<string, number> = {
  EACCES: STATUS_CODE.PERMISSION_DENIED,
  ELOOP: STATUS_CODE.NO_SUCH_FILE,
  ENOENT: STATUS_CODE.NO_SUCH_FILE,
  ENOTDIR: STATUS_CODE.NO_SUCH_FILE,
  EPERM: STATUS_CODE.PERMISSION_DENIED,
};

interface OpenFile {
  descriptor: number;
  path: string;
  /** For a folder, the names that are still to be sent. */
  unlisted?: string[];
}

/**
 * SFTP over the real filesystem, so that its paths are the shell's. The calls block, which keeps
 * pipelined requests in order.
 */
export function serveSftp(sftp: SFTPWrapper, home: string): void {
  const opened = new Map<string, OpenFile>();
  const locate = (path: string): string => isAbsolute(path) ? path : `${home}/${path}`;

  /** `respond` sends the answer itself. What it throws becomes a status. */
  function answer<Args extends unknown[]>(
    request: string,
    respond: (id: number, ...args: Args) => void,
  ): void {
    sftp.on(request, (id: number, ...args: Args) => {
      try {
        respond(id, ...args);
      } catch (error) {
        const { code = '' } = error as NodeJS.ErrnoException;
        sftp.status(id, STATUS_OF_ERROR[code] ?? STATUS_CODE.FAILURE);
      }
    });
  }

  function obey<Args extends unknown[]>(request: string, act: (...args: Args) => void): void {
    answer(request, (id, ...args: Args) => {
      act(...args);
      sftp.status(id, STATUS_CODE.OK);
    });
  }

  function sendHandle(id: number, path: string, descriptor: number, unlisted?: string[]): void {
    const handle = randomUUID();
    opened.set(handle, { descriptor, path, unlisted });
    sftp.handle(id, Buffer.from(handle));
  }

  function sendPath(id: number, path: string): void {
    sftp.name(id, [{ filename: path, longname: path } as FileEntry]);
  }

  function find(handle: Buffer): OpenFile {
    const file = opened.get(handle.toString());
    if (!file) {
      throw new Error('No such handle');
    }
    return file;
  }

  answer('OPEN', (id, path: string, flags: number, { mode }: Attributes) => {
    sendHandle(id, locate(path), fs.openSync(locate(path), toOpenFlags(flags), mode));
  });
  answer('READ', (id, handle: Buffer, offset: number, length: number) => {
    const bytes = Buffer.alloc(Math.min(length, MAX_READ_BYTES));
    const count = fs.readSync(find(handle).descriptor, bytes, { position: offset });
    if (count === 0) {
      sftp.status(id, STATUS_CODE.EOF);
    } else {
      sftp.data(id, bytes.subarray(0, count));
    }
  });
  obey('WRITE', (handle: Buffer, offset: number, bytes: Buffer) => {
    if (fs.writeSync(find(handle).descriptor, bytes, 0, bytes.length, offset) < bytes.length) {
      throw new Error('The disk is full');
    }
  });
  obey('CLOSE', (handle: Buffer) => {
    fs.closeSync(find(handle).descriptor);
    opened.delete(handle.toString());
  });

  answer('OPENDIR', (id, path: string) => {
    const names = fs.readdirSync(locate(path));
    sendHandle(id, locate(path), fs.openSync(locate(path), 'r'), names);
  });
  answer('READDIR', (id, handle: Buffer) => {
    const { path, unlisted = [] } = find(handle);
    if (unlisted.length === 0) {
      sftp.status(id, STATUS_CODE.EOF);
    } else {
      sftp.name(id, unlisted.splice(0, ENTRIES_PER_ANSWER).flatMap(name => toEntry(path, name)));
    }
  });

  answer('STAT', (id, path: string) => sftp.attrs(id, toAttributes(fs.statSync(locate(path)))));
  answer('LSTAT', (id, path: string) => sftp.attrs(id, toAttributes(fs.lstatSync(locate(path)))));
  answer('FSTAT', (id, handle: Buffer) => {
    sftp.attrs(id, toAttributes(fs.fstatSync(find(handle).descriptor)));
  });
  obey('SETSTAT', (path: string, changes: Attributes) => change(locate(path), changes));
  obey('FSETSTAT', (handle: Buffer, changes: Attributes) => change(find(handle).path, changes));

  answer('REALPATH', (id, path: string) => sendPath(id, fs.realpathSync.native(locate(path))));
  answer('READLINK', (id, path: string) => sendPath(id, fs.readlinkSync(locate(path))));
  obey('MKDIR', (path: string, { mode }: Attributes) => fs.mkdirSync(locate(path), { mode }));
  obey('RMDIR', (path: string) => fs.rmdirSync(locate(path)));
  obey('REMOVE', (path: string) => fs.unlinkSync(locate(path)));
  obey('RENAME', (from: string, to: string) => {
    if (fs.lstatSync(locate(to), { throwIfNoEntry: false })) {
      throw new Error('The name is taken');
    }
    fs.renameSync(locate(from), locate(to));
  });

  sftp.once('end', () => {
    opened.forEach(({ descriptor }) => fs.closeSync(descriptor));
    opened.clear();
    sftp.end();
  });
}

/** One SFTP channel. Each method is one request, and any number may be in flight. */
export interface Sftp {
  /** The most that one `read` or `write` moves. */
  limits: { maxReadBytes: number; maxWriteBytes: number };

  /** `mode` is the permissions of a file that this call creates, before the server's umask. */
  open: (path: string, access: OpenAccess, mode?: number) => Promise<SftpHandle>;
  /** May answer with fewer bytes than asked for. No bytes means the end of the file. */
  read: (handle: SftpHandle, offset: number, length: number) => Promise<Uint8Array>;
  write: (handle: SftpHandle, offset: number, bytes: Uint8Array) => Promise<void>;
  fstat: (handle: SftpHandle) => Promise<FileAttributes>;
  fsetstat: (handle: SftpHandle, changes: AttributeChanges) => Promise<void>;
  close: (handle: SftpHandle) => Promise<void>;

  opendir: (path: string) => Promise<SftpHandle>;
  /** The next entries, without `.` and `..`, or `null` after the last. */
  readdir: (handle: SftpHandle) => Promise<DirectoryEntry[] | null>;

  stat: (path: string) => Promise<FileAttributes>;
  lstat: (path: string) => Promise<FileAttributes>;
  setstat: (path: string, changes: AttributeChanges) => Promise<void>;
  realpath: (path: string) => Promise<string>;
  readlink: (path: string) => Promise<string>;
  mkdir: (path: string, mode?: number) => Promise<void>;
  rmdir: (path: string) => Promise<void>;
  unlink: (path: string) => Promise<void>;
  /** Refuses a target that exists. It looks first, so it takes two round trips. */
  rename: (from: string, to: string) => Promise<void>;

  // OpenSSH's extensions. A server without one fails it as `unsupported`.
  /** Replaces the target in one step. */
  posixRename: (from: string, to: string) => Promise<void>;
  statvfs: (path: string) => Promise<DiskSpace>;
  fsync: (handle: SftpHandle) => Promise<void>;

  /** Closes the channel. Requests that still wait fail as `connection-lost`. */
  end: () => void;
}

export type SftpHandle = Uint8Array;

/** `create` refuses a name that exists. `write` needs one, and does not truncate it. */
export type OpenAccess = 'read' | 'create' | 'write';

export type FileKind = 'file' | 'folder' | 'link' | 'fifo' | 'socket' | 'device';

export interface FileAttributes {
  kind: FileKind;
  size: number;
  /** Permission bits only, up to 0o7777. */
  mode: number;
  uid: number;
  gid: number;
  /** Whole seconds since 1970: SFTP has nothing finer. */
  modifiedSeconds: number;
}

export interface AttributeChanges {
  size?: number;
  mode?: number;
  owner?: { uid: number; gid: number };
  modifiedSeconds?: number;
}

export interface DirectoryEntry extends FileAttributes {
  /** Bytes that are not UTF-8 arrive as U+FFFD, and such a name cannot be sent back. */
  name: string;
  /** The server's `ls -l` line, the only place where it names the owner and group. */
  longName: string;
}

export interface DiskSpace {
  totalBytes: number;
  availableBytes: number;
  availableInodes: number;
  readOnly: boolean;
}

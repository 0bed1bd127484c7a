import type { FileAttributes } from '@shellhaul/ssh/sftp';
import { SshFailure } from '@shellhaul/ssh/failure';
import posix from 'path-browserify';

const MAX_LINKS = 40;
const ACCOUNT_ID = 1000;

/** A link's `bytes` are its target. */
export interface Inode extends Omit<FileAttributes, 'size'> {
  bytes: Uint8Array;
}

type Overrides = Partial<Omit<Inode, 'bytes'>>;

export function newInode(kind: Inode['kind'], mode: number, text = ''): Inode {
  const modifiedSeconds = Math.floor(Date.now() / 1000);
  const bytes = new TextEncoder().encode(text);
  return { kind, mode, uid: ACCOUNT_ID, gid: ACCOUNT_ID, modifiedSeconds, bytes };
}

function notFound(): SshFailure {
  return new SshFailure('not-found', 'That file or folder does not exist.');
}

/** A fake host's files. Relative paths start at its home. */
export class FakeDisk {
  readonly inodes = new Map([['/', newInode('folder', 0o755)]]);

  constructor(readonly home: string) {
    this.mkdir(home);
  }

  /** Makes missing parents, as `mkdir` and `symlink` do. */
  writeFile(path: string, content: string | Uint8Array, overrides?: Overrides): void {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    this.plant(path, { ...newInode('file', 0o644), bytes, ...overrides });
  }

  mkdir(path: string, overrides?: Overrides): void {
    this.plant(path, { ...newInode('folder', 0o755), ...overrides });
  }

  symlink(target: string, path: string): void {
    this.plant(path, newInode('link', 0o777, target));
  }

  readFile(path: string): string {
    return new TextDecoder().decode(this.get(this.follow(path)).bytes);
  }

  exists(path: string): boolean {
    return this.inodes.has(posix.resolve(this.home, path));
  }

  /** Sorted names. */
  list(path = '.'): string[] {
    const folder = this.follow(path);
    return [...this.inodes.keys()]
      .filter(other => other !== '/' && posix.dirname(other) === folder)
      .map(child => posix.basename(child))
      .sort();
  }

  get(absolutePath: string): Inode {
    const inode = this.inodes.get(absolutePath);
    if (!inode) {
      throw notFound();
    }
    return inode;
  }

  /** The absolute path of a name, which need not exist and may be a link. */
  locate(path: string, linksLeft = MAX_LINKS): string {
    const { dir, base } = posix.parse(posix.resolve(this.home, path));
    return base === '' ? '/' : posix.join(this.follow(dir, linksLeft), base);
  }

  /** The absolute path of what a name leads to. */
  follow(path: string, linksLeft = MAX_LINKS): string {
    const located = this.locate(path, linksLeft);
    const { kind, bytes } = this.get(located);
    if (kind !== 'link') {
      return located;
    }
    if (linksLeft === 0) {
      throw notFound();
    }
    const target = posix.resolve(posix.dirname(located), new TextDecoder().decode(bytes));
    return this.follow(target, linksLeft - 1);
  }

  private plant(path: string, inode: Inode): void {
    const absolutePath = posix.resolve(this.home, path);
    if (!this.exists(posix.dirname(absolutePath))) {
      this.mkdir(posix.dirname(absolutePath));
    }
    this.inodes.set(absolutePath, inode);
  }
}

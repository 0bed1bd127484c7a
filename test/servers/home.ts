import * as fs from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

export interface Owner {
  uid: number;
  gid: number;
}

export const ROOT: Owner = { uid: 0, gid: 0 };

interface EntryOptions {
  mode?: number;
  /** The account that logs in, unless given. */
  owner?: Owner;
}

/** A server's home folder, reached directly and not over SSH. Names are relative to it. */
export interface Home {
  home: string;
  path: (...names: string[]) => string;
  /** Makes missing parents, as `mkdir` and `symlink` do. */
  writeFile: (name: string, content: string | Uint8Array, options?: EntryOptions) => Promise<void>;
  mkdir: (name: string, options?: EntryOptions) => Promise<void>;
  symlink: (target: string, name: string) => Promise<void>;
  readFile: (name: string) => Promise<string>;
  readBytes: (name: string) => Promise<Uint8Array>;
  modeOf: (name: string) => Promise<number>;
  exists: (name: string) => Promise<boolean>;
  /** Sorted names. */
  list: (name?: string) => Promise<string[]>;
  remove: (name: string) => Promise<void>;
}

export function openHome(home: string, account: Owner): Home {
  const path = (...names: string[]): string => resolve(home, ...names);
  const exists = (name: string): Promise<boolean> =>
    fs.lstat(path(name)).then(() => true, () => false);

  async function create(
    name: string,
    make: (fullPath: string) => Promise<unknown>,
    { mode, owner = account }: EntryOptions = {},
  ): Promise<void> {
    const fullPath = path(name);
    if (!await exists(dirname(fullPath))) {
      await mkdir(dirname(fullPath));
    }
    await make(fullPath);
    await fs.lchown(fullPath, owner.uid, owner.gid);
    if (mode !== undefined) {
      await fs.chmod(fullPath, mode);
    }
  }

  function mkdir(name: string, options?: EntryOptions): Promise<void> {
    return create(name, folder => fs.mkdir(folder, { recursive: true }), options);
  }

  return {
    home,
    path,
    exists,
    mkdir,
    writeFile: (name, content, options) => create(name, at => fs.writeFile(at, content), options),
    symlink: (target, name) => create(name, link => fs.symlink(target, link)),
    readFile: name => fs.readFile(path(name), 'utf8'),
    readBytes: async name => new Uint8Array(await fs.readFile(path(name))),
    modeOf: async name => (await fs.stat(path(name))).mode & 0o7777,
    list: async (name = '.') => (await fs.readdir(path(name))).sort(),
    remove: name => fs.rm(path(name), { recursive: true, force: true }),
  };
}

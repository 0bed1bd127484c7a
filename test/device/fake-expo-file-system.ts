import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system over a real folder, with the refusals that its Kotlin and Swift sources show.
// It proves that the phone's adapter keeps to those rules, not that a phone behaves so.

const PROVIDER = /^content:\/\/[^/]+\/document\//;

/** Set by each test. */
export const fakePhone = {
  home: '',
  nextPickedUri: '',
  /** Called when a copy has begun to write, and before a rename. Either fails if this throws. */
  onCopy: (): void => {},
  onRename: (_from: string): void => {},
};

export const FileMode = { ReadOnly: 'r', ReadWrite: 'r+' };

/** Android's own storage has the path in a document's id. A cloud provider's ids say nothing. */
export const uriMakers = {
  file: (path: string) => pathToFileURL(path).href.replace(/[[\]|]/g, encodeURIComponent),
  storage: (path: string) =>
    `content://com.android.externalstorage.documents/document/${encodeURIComponent(path)}`,
  cloud: (path: string) => `content://cloud/document/${Buffer.from(path).toString('hex')}`,
};

class Item {
  constructor(public uri: string) {
    if (/[[\]|]/.test(uri)) {
      throw new Error('Illegal character in path');
    }
  }

  get name(): string {
    return basename(decodeURIComponent(new URL(this.uri).pathname));
  }

  get scheme(): keyof typeof uriMakers {
    if (this.uri.startsWith('file:')) {
      return 'file';
    }
    return this.uri.startsWith('content://cloud/') ? 'cloud' : 'storage';
  }

  get path(): string {
    const uri = this.uri.replace(/\/$/, '');
    if (this.scheme === 'file') {
      return fileURLToPath(uri);
    }
    const id = uri.replace(PROVIDER, '');
    return this.scheme === 'cloud' ? Buffer.from(id, 'hex').toString() : decodeURIComponent(id);
  }

  /** For what cannot be done, or not safely, behind a `content://` URI. */
  get plainPath(): string {
    return fileURLToPath(this.uri);
  }

  delete(): void {
    fs.rmSync(this.path, { recursive: true });
  }

  rename(name: string): void {
    this.uri = uriMakers.file(renameToFreeName(this.plainPath, name));
  }
}

export class File extends Item {
  get exists(): boolean {
    return fs.existsSync(this.path) && fs.statSync(this.path).isFile();
  }

  get size(): number {
    return fs.statSync(this.path).size;
  }

  get lastModified(): number {
    return Math.floor(fs.statSync(this.path).mtimeMs);
  }

  create(): void {
    fs.writeFileSync(this.plainPath, '', { flag: 'wx' });
  }

  open(mode: string): object {
    const descriptor = fs.openSync(this.plainPath, mode);
    const handle = {
      offset: 0,
      readBytes: (length: number) => {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, handle.offset));
      },
      writeBytes: (bytes: Uint8Array) => {
        fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }

  async copy(to: File): Promise<void> {
    to.create();
    await copyContent(this.uri, to.uri);
  }

  async move(to: File, { overwrite = false } = {}): Promise<void> {
    if (overwrite) {
      fs.rmSync(to.plainPath, { recursive: true, force: true });
    }
    await this.copy(to);
    this.delete();
    this.uri = to.uri;
  }
}

export class Directory extends Item {
  constructor(base: string | Directory, ...names: string[]) {
    const uri = typeof base === 'string' ? base : base.uri;
    super(`${[uri.replace(/\/$/, ''), ...names.map(encodeURI)].join('/')}/`);
  }

  static async pickDirectoryAsync(): Promise<Directory> {
    if (fakePhone.nextPickedUri === '') {
      throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    }
    return new Directory(fakePhone.nextPickedUri);
  }

  get exists(): boolean {
    return fs.existsSync(this.path) && fs.statSync(this.path).isDirectory();
  }

  get parentDirectory(): Directory {
    return new Directory(uriMakers.file(dirname(this.plainPath)));
  }

  create(): void {
    fs.mkdirSync(this.plainPath, { recursive: true });
  }

  createFile(name: string): Item {
    fs.writeFileSync(join(this.path, name), '', { flag: 'wx' });
    return this.child(name);
  }

  createDirectory(name: string): Item {
    fs.mkdirSync(join(this.path, name));
    return this.child(name);
  }

  list(): Item[] {
    return fs.readdirSync(this.path).map(name => this.child(name));
  }

  private child(name: string): Item {
    const path = join(this.path, name);
    const uri = uriMakers[this.scheme](path);
    return fs.statSync(path).isDirectory() ? new Directory(uri) : new File(uri);
  }
}

export const Paths = {
  availableDiskSpace: 1e9,
  get document(): Directory {
    return new Directory(uriMakers.file(join(fakePhone.home, 'Documents')));
  },
};

/** Stands for the app's own Android module. */
export const providerDocuments = {
  nameOf: (uri: string): string => basename(new Item(uri).path),
  rename: (uri: string, name: string): string => {
    const { scheme, path } = new Item(uri);
    return uriMakers[scheme](renameToFreeName(path, name));
  },
  copyContent,
};

async function copyContent(fromUri: string, toUri: string): Promise<void> {
  fakePhone.onCopy();
  fs.copyFileSync(new Item(fromUri).path, new Item(toUri).path);
}

function renameToFreeName(path: string, name: string): string {
  const target = join(dirname(path), name);
  fakePhone.onRename(basename(path));
  fs.linkSync(path, target);
  fs.unlinkSync(path);
  return target;
}

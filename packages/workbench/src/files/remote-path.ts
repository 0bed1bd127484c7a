import posix from 'path-browserify';

export const ROOT = '/';

/** The path of `name` inside `folder`. A name that a server sent needs `childPath` instead. */
export function joinPath(folder: string, name: string): string {
  return folder.endsWith('/') ? folder + name : `${folder}/${name}`;
}

/** The root is its own parent. */
export function parentOf(path: string): string {
  return posix.dirname(path);
}

export function nameOf(path: string): string {
  return posix.basename(path) || ROOT;
}

/** SFTP knows no `~`: only a shell expands it. */
function expandHome(path: string, home: string): string {
  if (path === '~') {
    return home;
  }
  return path.startsWith('~/') ? joinPath(home, path.slice(2)) : path;
}

/** Makes a typed path absolute. As with a shell's `cd`, `..` undoes the step before it. */
export function resolvePath(path: string, from: { home: string; folder?: string }): string {
  return posix.resolve(ROOT, from.folder ?? from.home, expandHome(path, from.home));
}

/** Whether `path` is `folder` itself or lies below it. */
export function isWithin(path: string, folder: string): boolean {
  return path === folder || path.startsWith(joinPath(folder, ''));
}

/** Each folder on the way from the root to `path`, both included. */
export function trailTo(path: string): string[] {
  const names = path.split('/').filter(name => name !== '');
  return [ROOT, ...names.map((_name, index) => ROOT + names.slice(0, index + 1).join('/'))];
}

/** Writes a path below the home folder as `~/…`. */
export function abbreviateHome(path: string, home: string | undefined): string {
  if (home === undefined || home === ROOT || !isWithin(path, home)) {
    return path;
  }
  return `~${path.slice(home.length)}`;
}

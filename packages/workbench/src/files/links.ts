import type { FileAttributes, Sftp } from '@shellhaul/ssh/sftp';
import type { LinkEnd } from './entry';
import { isSshFailure } from '@shellhaul/ssh/failure';
import posix from 'path-browserify';
import { isRefusal, unlessRefused } from './refusal';
import { isUtf8 } from './remote-name';
import { isWithin, joinPath, parentOf } from './remote-path';

/** Linux gives up on a path after this many links. */
const MAX_LINK_HOPS = 40;

/** Takes one round trip, in which a circular link cannot be told from a dangling one. */
export async function lookUpLink(sftp: Sftp, path: string): Promise<LinkEnd> {
  const [target = '', end] = await Promise.all([
    unlessRefused(sftp.readlink(path)),
    statEnd(sftp, path),
  ]);
  return typeof end === 'string'
    ? { state: end, target }
    : { state: 'sound', target, attributes: end };
}

/** SFTP calls a circle "no such file", so only following it hop by hop shows it. */
export async function isCircular(sftp: Sftp, path: string, firstTarget: string): Promise<boolean> {
  const passed: string[] = [];
  let link = path;
  let target: string | undefined = firstTarget;
  while (target && isUtf8(target)) {
    passed.push(posix.normalize(link));
    link = posix.isAbsolute(target) ? target : joinPath(parentOf(link), target);
    const next = posix.normalize(link);
    if (passed.length > MAX_LINK_HOPS || passed.some(earlier => isWithin(next, earlier))) {
      return true;
    }
    target = await unlessRefused(sftp.readlink(link));
  }
  return false;
}

async function statEnd(
  sftp: Sftp,
  path: string,
): Promise<FileAttributes | 'dangling' | 'unreadable'> {
  try {
    return await sftp.stat(path);
  } catch (error) {
    if (isRefusal(error)) {
      return isSshFailure(error, 'not-found') ? 'dangling' : 'unreadable';
    }
    throw error;
  }
}

import type { Sftp } from '@shellhaul/ssh/sftp';
import { Failure } from '@shellhaul/model/failure';
import { explainFailure } from '../remote/explain-failure';
import { unlessMissing } from '../remote/regular-file';
import { unlessRefused } from './refusal';
import { isUtf8, requireUtf8, showName } from './remote-name';
import { resolvePath, ROOT } from './remote-path';

/** Linux's PATH_MAX. A far longer request, or one with a NUL, makes OpenSSH end the channel. */
const MAX_PATH_CHARACTERS = 4096;

export interface Located {
  path: string;
  isFolder: boolean;
}

/** The folder that a login starts in, or the root if that cannot be addressed. */
export async function findHome(sftp: Sftp): Promise<string> {
  const home = await unlessRefused(sftp.realpath('.'));
  return home !== undefined && isUtf8(home) ? home : ROOT;
}

export function canBePath(typed: string): boolean {
  return typed.trim() !== '' && typed.length <= MAX_PATH_CHARACTERS && !typed.includes('\0');
}

/** Finds what a typed or pasted path names: taken literally first, then as a shell would. */
export async function locate(
  sftp: Sftp,
  typed: string,
  from: { home: string; folder: string | undefined },
): Promise<Located> {
  if (!canBePath(typed)) {
    throw new Failure('not-a-path', 'Enter a path, such as /var/log or ~/app.');
  }
  const literal = resolvePath(requireUtf8(typed), from);
  const unquoted = resolvePath(unquote(typed.trim()), from);
  for (const path of new Set([literal, unquoted])) {
    const located = await lookAt(sftp, path);
    if (located) {
      return located;
    }
  }
  throw new Failure('not-found', `There is nothing at ${showName(unquoted)}.`);
}

function unquote(text: string): string {
  const quoted = /^['"`‘“](.+)['"`’”]$/s.exec(text);
  return quoted?.[1] ?? text.replace(/\\(\W)/g, '$1');
}

async function lookAt(sftp: Sftp, path: string): Promise<Located | undefined> {
  try {
    const [own, followed] = await Promise.all([
      unlessMissing(sftp.lstat(path)),
      unlessRefused(sftp.stat(path)),
    ]);
    return own ? { path, isFolder: followed?.kind === 'folder' } : undefined;
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'read', path });
  }
}

import type { Entry, LinkEnd } from './entry';
import { Failure } from '@shellhaul/model/failure';
import { KIND_NAMES } from '../remote/regular-file';
import { opensAs, pathOf } from './entry';
import { fileTypeOf } from './file-type';
import { quoteName } from './file-words';
import { showName } from './remote-name';

/** What a tap on an entry should lead to. A `binary` is of no use in the editor. */
export interface Opening {
  as: 'folder' | 'picture' | 'text' | 'binary';
  path: string;
}

/** Throws the reason where there is nothing to open. A link must have been looked up. */
export function chooseOpening(entry: Entry): Opening {
  const path = pathOf(entry);
  const problem = linkProblem(entry);
  if (problem) {
    throw problem;
  }

  const kind = opensAs(entry);
  if (kind === 'folder') {
    return { as: 'folder', path };
  }
  if (kind !== 'file') {
    const message = `${quoteName(entry.name)} is ${KIND_NAMES[kind]}, so there is nothing to open.`;
    throw new Failure('not-a-file', message);
  }
  switch (fileTypeOf(entry.name)) {
    case 'picture':
      return { as: 'picture', path };
    case 'archive':
    case 'binary':
      return { as: 'binary', path };
    default:
      return { as: 'text', path };
  }
}

export function linkProblem({ name, link }: Entry): Failure<'broken-link'> | undefined {
  if (!link || link.state === 'sound') {
    return undefined;
  }
  return new Failure('broken-link', `${quoteName(name)} ${describeBrokenLink(link)}`);
}

function describeBrokenLink({ state, target }: LinkEnd): string {
  if (state === 'circular') {
    return 'is a link that leads round in a circle.';
  }
  const trouble = state === 'dangling' ? 'does not exist' : 'this account may not reach';
  return `is a link to ${showName(target)}, which ${trouble}.`;
}

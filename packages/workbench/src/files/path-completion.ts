import type { Entry } from './entry';
import { A_TO_Z, sortEntries } from './arrange';
import { isHidden, opensAs } from './entry';
import { isUtf8, nameProblem } from './remote-name';
import { resolvePath } from './remote-path';
import { canBePath } from './typed-path';

const MAX_COMPLETIONS = 20;

export interface Completion {
  entry: Entry;
  /** The whole typed path, with this entry as its last part. */
  text: string;
}

/** The folder whose entries could complete `typed`: `/var` for `/var/lo`. */
export function folderBeingTyped(
  typed: string,
  from: { home: string; folder: string | undefined },
): string | undefined {
  return canBePath(typed) && isUtf8(typed) ? resolvePath(split(typed).folder, from) : undefined;
}

/** `entries` are those of `folderBeingTyped`. As in a shell, hidden ones need their dot typed. */
export function completionsOf(typed: string, entries: readonly Entry[]): Completion[] {
  const { folder, start } = split(typed);
  const lowerStart = start.toLowerCase();
  const fitting = entries
    .filter(({ name }) => name.toLowerCase().startsWith(lowerStart) && !nameProblem(name))
    .filter(entry => start !== '' || !isHidden(entry));
  return sortEntries(fitting, A_TO_Z)
    .slice(0, MAX_COMPLETIONS)
    .map(entry => ({ entry, text: folder + lastPart(entry) }));
}

function lastPart(entry: Entry): string {
  return opensAs(entry) === 'folder' ? `${entry.name}/` : entry.name;
}

function split(typed: string): { folder: string; start: string } {
  const cut = typed.lastIndexOf('/') + 1;
  return { folder: typed.slice(0, cut), start: typed.slice(cut) };
}

import type { SavedCommand } from './records';
import { sortByName } from './name-order';
import { filterByWords } from './search';

const MAX_PREVIEW_CHARACTERS = 120;

/** Pinned commands first, then by title. */
export function sortCommands(commands: readonly SavedCommand[]): SavedCommand[] {
  return sortByName(commands, command => command.data.title)
    .sort((left, right) => Number(right.data.pinned) - Number(left.data.pinned));
}

export function searchCommands(commands: readonly SavedCommand[], query: string): SavedCommand[] {
  return filterByWords(commands, query, ({ data }) => [data.title, data.body]);
}

/** The start of a command or a value, on one line, for a row of a list. */
export function previewOf(text: string): string {
  return text.trim().slice(0, MAX_PREVIEW_CHARACTERS).replace(/\n\s*/g, ' ↵ ');
}

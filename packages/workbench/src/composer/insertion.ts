import { escapePlaceholders } from '@shellhaul/model/placeholders';
import { quoteForAnyShell } from '../terminal/pasted-text';

/** The selected part of the draft. At a plain cursor, both ends are the same. */
export interface TextRange {
  start: number;
  end: number;
}

/** Absolute paths as words of a command. Braces in a file's name make no variable. */
export function pathsAsWords(paths: string[]): string {
  return escapePlaceholders(paths.map(quoteForAnyShell).join(' '));
}

/** `words`, with a space at either end where they would run into the text around `range`. */
export function spacedAt(body: string, { start, end }: TextRange, words: string): string {
  const before = /[^\s=(]/.test(body.charAt(start - 1)) ? ' ' : '';
  const after = /[^\s/;)]/.test(body.charAt(end)) ? ' ' : '';
  return before + words + after;
}

/** A terminal's selection. It may be part of a path or a quote, so only words are kept apart. */
export function selectionAt(body: string, { start, end }: TextRange, selection: string): string {
  const gap = (left: string, right: string): string => /\w\w/.test(left + right) ? ' ' : '';
  const before = gap(body.charAt(start - 1), selection.charAt(0));
  const after = gap(selection.slice(-1), body.charAt(end));
  return before + escapePlaceholders(selection) + after;
}

export function endOf(body: string): TextRange {
  return { start: body.length, end: body.length };
}

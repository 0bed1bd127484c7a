import type { RunOptions } from './saved-command';

/**
 * `{{NAME}}`, or its escape `{{\NAME}}`. The backslash goes inside the braces, where it cannot be
 * mistaken for one of the shell's. Anything else between braces, such as `{{.Names}}`, is text.
 */
const PLACEHOLDER = /\{\{(\\*)([A-Z_][A-Z0-9_]{0,63})\}\}/g;

/** A stretch of a command: plain text, or what stands in the place of the variable `name`. */
export interface Piece {
  text: string;
  name?: string;
}

export function placeholderOf(name: string): string {
  return `{{${name}}}`;
}

/** Cuts `template` at its variables, and takes one backslash out of each escape. */
export function splitTemplate(template: string): Piece[] {
  const pieces: Piece[] = [];
  let end = 0;
  for (const match of template.matchAll(PLACEHOLDER)) {
    const [text, backslashes, name] = match;
    pieces.push({ text: template.slice(end, match.index) });
    pieces.push(backslashes === '' ? { text, name } : { text: text.replace('\\', '') });
    end = match.index + text.length;
  }
  pieces.push({ text: template.slice(end) });
  return pieces.filter(piece => piece.text !== '');
}

/** The variables of a command and of its two paths, each once, in order of first use. */
export function findVariables(body: string, options: RunOptions = {}): string[] {
  const pieces = [body, options.workingFolder ?? '', options.artifactPath ?? '']
    .flatMap(splitTemplate);
  return [...new Set(pieces.flatMap(piece => piece.name ?? []))];
}

/** Makes every placeholder in `text` literal, so that it resolves to `text` itself. */
export function escapePlaceholders(text: string): string {
  return text.replace(PLACEHOLDER, '{{\\$1$2}}');
}

/** Makes the placeholders of one variable literal. */
export function escapeVariable(template: string, name: string): string {
  return template.replaceAll(placeholderOf(name), escapePlaceholders);
}

import type { Piece } from './placeholders';
import type { VariableData } from './variable';
import { splitTemplate } from './placeholders';

export type FindVariable = (name: string, hostId?: string) => VariableData | undefined;

/** Indexes `variables`. A host's own variable beats the global one of the same name. */
export function variableFinder(variables: readonly VariableData[]): FindVariable {
  const keyOf = (name: string, hostId: string = ''): string => `${hostId}/${name}`;
  const byKey = new Map(variables.map(each => [keyOf(each.name, each.hostId), each]));
  return (name, hostId) => byKey.get(keyOf(name, hostId)) ?? byKey.get(keyOf(name));
}

/**
 * Puts each value in as it is, and once: a placeholder inside a value stays text. A variable with
 * no value keeps its placeholder.
 */
export function resolve(template: string, valueOf: (name: string) => string | undefined): Piece[] {
  return splitTemplate(template).map(({ text, name }) =>
    name === undefined ? { text } : { text: valueOf(name) ?? text, name });
}

export function textOf(pieces: readonly Piece[]): string {
  return pieces.map(piece => piece.text).join('');
}

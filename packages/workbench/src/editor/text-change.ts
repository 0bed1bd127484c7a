/** Replaces the text from `from` up to `to`, both counted in the text before any change. */
export interface TextChange {
  from: number;
  to: number;
  insert: string;
}

/** `changes` are in order and do not overlap. */
export function applyChanges(text: string, changes: TextChange[]): string {
  const parts: string[] = [];
  let position = 0;
  for (const { from, to, insert } of changes) {
    parts.push(text.slice(position, from), insert);
    position = to;
  }
  parts.push(text.slice(position));
  return parts.join('');
}

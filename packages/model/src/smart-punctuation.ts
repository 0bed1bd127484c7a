const SINGLE_QUOTE = /[‘’‚]/g;
/** A French keyboard puts a space inside each of its quotes. */
const DOUBLE_QUOTE = /[“”„]|«[\xA0\u202F]?|[\xA0\u202F]?»/g;

/**
 * A field's text after a change, with the key that was pressed in place of the curly quote or long
 * dash that iOS made of it. Pasted text, and what was there before, stay as they are.
 */
export function undoSmartPunctuation(before: string, after: string): string {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) {
    head++;
  }
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) {
    tail++;
  }

  const removed = before.slice(head, before.length - tail);
  const plain = after.slice(head, after.length - tail)
    .replace(SINGLE_QUOTE, '\'')
    .replace(DOUBLE_QUOTE, '"')
    .replaceAll('—', '--');
  const isOneKey = plain.length === 1 || plain.slice(0, -1) === removed;
  return isOneKey ? after.slice(0, head) + plain + after.slice(after.length - tail) : after;
}

const MAX_NAMES_SHOWN = 3;

/** "1,200". */
export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

/** "1 host", "1,200 hosts". */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "web-1", "web-1 and web-2", "web-1, web-2, web-3 and 4 more". */
export function listNames(names: readonly string[]): string {
  const parts = names.slice(0, MAX_NAMES_SHOWN);
  if (names.length > parts.length) {
    parts.push(`${names.length - parts.length} more`);
  }
  const last = parts.pop() ?? '';
  return parts.length === 0 ? last : `${parts.join(', ')} and ${last}`;
}

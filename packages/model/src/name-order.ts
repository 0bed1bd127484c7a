const NUMBER_WIDTH_DIGITS = 20;

/** A key under which "web-2" sorts before "Web-10", and "École" beside "ecole". */
export function nameSortKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .toLowerCase()
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH_DIGITS, '0'));
}

export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Sorts as people expect, making each key once: a collator is slow on the phone. */
export function sortByName<Item>(items: Iterable<Item>, nameOf: (item: Item) => string): Item[] {
  return Array.from(items, item => ({ item, key: nameSortKey(nameOf(item)) }))
    .sort((left, right) => compareText(left.key, right.key))
    .map(({ item }) => item);
}

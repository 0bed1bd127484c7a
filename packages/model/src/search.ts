/** Keeps the items whose text holds every word of `query`, in any order and letter case. */
export function filterByWords<Item>(
  items: readonly Item[],
  query: string,
  textsOf: (item: Item) => string[],
): Item[] {
  const words = query.normalize().toLowerCase().match(/\S+/g);
  if (words === null) {
    return [...items];
  }
  return items.filter((item) => {
    const text = textsOf(item).join(' ').normalize().toLowerCase();
    return words.every(word => text.includes(word));
  });
}

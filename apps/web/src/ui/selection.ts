import { useMemo, useState } from 'react';

export interface Selection<Item> {
  /** Only those that are listed now, so that nothing hidden by a search is acted on. */
  items: Item[];
  has: (item: Item) => boolean;
  set: (items: readonly Item[], isSelected: boolean) => void;
  clear: () => void;
}

export function useSelection<Item>(
  listed: readonly Item[],
  keyOf: (item: Item) => string,
): Selection<Item> {
  const [keys, setKeys] = useState<ReadonlySet<string>>(() => new Set());
  const items = useMemo(() => {
    return keys.size === 0 ? [] : listed.filter(item => keys.has(keyOf(item)));
  }, [listed, keys, keyOf]);

  function set(changed: readonly Item[], isSelected: boolean): void {
    const next = new Set(keys);
    changed.map(keyOf).forEach(key => isSelected ? next.add(key) : next.delete(key));
    setKeys(next);
  }

  return { items, set, has: item => keys.has(keyOf(item)), clear: () => setKeys(new Set()) };
}

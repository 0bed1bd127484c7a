import { useMemo, useState } from 'react';

interface Place {
  key: string;
  index: number;
  resetOn: string;
}

/** The row that keys act on. It follows its item as rows come and go, until `resetOn` changes. */
export function useRowCursor<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  resetOn: string,
): [cursor: number, setCursor: (index: number) => void] {
  const [place, setPlace] = useState<Place>();
  if (place && place.resetOn !== resetOn) {
    setPlace(undefined);
  }

  const cursor = useMemo(() => {
    if (!place) {
      return 0;
    }
    const index = items.findIndex(item => keyOf(item) === place.key);
    return index === -1 ? Math.min(place.index, items.length - 1) : index;
  }, [items, keyOf, place]);
  return [cursor, index => setPlace({ key: keyOf(items[index]!), index, resetOn })];
}

import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useRef } from 'react';

interface ReadingPlace {
  remember: () => void;
  restore: () => Promise<void>;
}

/** The top of a list's view, as a row and a share of its height, which both outlast a new layout. */
export function useReadingPlace<Item>(listRef: RefObject<FlashListRef<Item> | null>): ReadingPlace {
  const placeRef = useRef({ index: 0, share: 0 });

  function remember(): void {
    const list = listRef.current;
    const index = list?.getFirstVisibleIndex() ?? 0;
    const row = list?.getLayout(index);
    if (list && row) {
      const intoRow = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() - row.y;
      placeRef.current = { index, share: intoRow / row.height };
    }
  }

  async function restore(): Promise<void> {
    const { index, share } = placeRef.current;
    // A row's height is known only once it has been in view.
    await listRef.current?.scrollToIndex({ index, animated: false });
    const viewOffset = share * (listRef.current?.getLayout(index)?.height ?? 0);
    await listRef.current?.scrollToIndex({ index, viewOffset, animated: false });
  }

  return { remember, restore };
}

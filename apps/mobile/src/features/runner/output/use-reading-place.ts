import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { useRef } from 'react';

interface ReadingPlace {
  remember: () => void;
  restore: () => void;
}

/** The top of a list's view, as a row and a share of its height. Both outlast a new layout. */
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

  function restore(): void {
    const list = listRef.current;
    const { index, share } = placeRef.current;
    // The position lines up the same share of row and view. The offset moves that to the top.
    const viewOffset = share * (list?.getWindowSize().height ?? 0);
    void list?.scrollToIndex({ index, viewPosition: share, viewOffset, animated: false });
  }

  return { remember, restore };
}

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useEffect, useRef, useState } from 'react';

const NEAR_END_POINTS = 12;
const ABOVE_SHOWN_ROW_POINTS = 54;

interface Following {
  isFollowing: boolean;
  follow: () => void;
  listProps: Pick<
    FlashListProps<unknown>,
    'maintainVisibleContentPosition' | 'onContentSizeChange' | 'onLayout' | 'onScroll'
  >;
}

/** Keeps a list at its end as it grows, until the user scrolls up or `shownIndex` names a row. */
export function useFollowing<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  shownIndex: number | undefined,
): Following {
  const [isFollowing, setIsFollowing] = useState(true);
  const lastScrollRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    if (shownIndex !== undefined) {
      const viewOffset = -ABOVE_SHOWN_ROW_POINTS;
      void listRef.current?.scrollToIndex({ index: shownIndex, viewOffset, animated: false });
    }
  }, [listRef, shownIndex]);

  function follow(): void {
    setIsFollowing(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function keepUp(): void {
    if (isFollowing && shownIndex === undefined) {
      follow();
    }
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const { height } = nativeEvent.contentSize;
    const last = lastScrollRef.current;
    lastScrollRef.current = { offset, height };
    if (height - offset - nativeEvent.layoutMeasurement.height < NEAR_END_POINTS) {
      setIsFollowing(true);
    } else if (offset < last.offset && height >= last.height) {
      // When the content shrinks, the offset falls with no finger on the screen.
      setIsFollowing(false);
    }
  }

  return {
    isFollowing,
    follow,
    listProps: {
      onScroll,
      onLayout: keepUp,
      onContentSizeChange: keepUp,
      maintainVisibleContentPosition: { disabled: isFollowing || shownIndex !== undefined },
    },
  };
}

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useRef, useState } from 'react';

const NEAR_END_POINTS = 12;

interface Following {
  isFollowing: boolean;
  follow: () => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  listProps: Pick<
    FlashListProps<unknown>,
    'maintainVisibleContentPosition' | 'onContentSizeChange' | 'onLayout'
  >;
}

/** Keeps a list at its end as it grows, until the user scrolls up or a match is shown. */
export function useFollowing<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  showsMatch: boolean,
): Following {
  const [isFollowing, setIsFollowing] = useState(true);
  const lastScrollRef = useRef({ offset: 0, height: 0 });

  function follow(): void {
    setIsFollowing(true);
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function keepUp(): void {
    if (isFollowing && !showsMatch) {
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
    } else if (showsMatch || (offset < last.offset && height >= last.height)) {
      // When the content shrinks, the offset falls with no finger on the screen.
      setIsFollowing(false);
    }
  }

  return {
    isFollowing,
    follow,
    onScroll,
    listProps: {
      onLayout: keepUp,
      onContentSizeChange: keepUp,
      maintainVisibleContentPosition: { disabled: isFollowing || showsMatch },
    },
  };
}

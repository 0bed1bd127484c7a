import type { Browser } from '@shellhaul/workbench/files/browser';
import type { Entry } from '@shellhaul/workbench/files/entry';
import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { isWithin, ROOT } from '@shellhaul/workbench/files/remote-path';
import { useAtomValue } from 'jotai';
import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';

interface ScrollMemory {
  listRef: RefObject<FlashListRef<Entry> | null>;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Scrolls the list to the marked row, if there is one. Otherwise a folder opens at its top, and
 * the folders above it open where they were left.
 */
export function useScrollMemory({ listing, view }: Browser): ScrollMemory {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const offsetsRef = useRef(new Map<string, number>());
  const { folder = ROOT, status } = useAtomValue(listing.state);
  const rows = useAtomValue(view.rows);
  const marked = useAtomValue(view.marked);
  const scrolledToRef = useRef<string>(undefined);
  const markedIndex = useMemo(() => rows.findIndex(row => row.name === marked), [rows, marked]);

  // Before the list can report where the new rows have pushed it.
  useLayoutEffect(() => {
    const kept = new Map([...offsetsRef.current].filter(([above]) => isWithin(folder, above)));
    const offset = kept.get(folder) ?? 0;
    offsetsRef.current = kept;
    scrolledToRef.current = undefined;
    return afterLayout(() => listRef.current?.scrollToOffset({ offset, animated: false }));
  }, [folder]);

  useEffect(() => {
    // A row's place is settled only once the whole folder is there.
    if (status !== 'ready' || markedIndex === -1 || scrolledToRef.current === marked) {
      return;
    }
    return afterLayout(() => {
      scrolledToRef.current = marked;
      void listRef.current?.scrollToIndex({ index: markedIndex, viewPosition: 0.5 });
    });
  }, [folder, marked, markedIndex, status]);

  return {
    listRef,
    onScroll: event => offsetsRef.current.set(folder, event.nativeEvent.contentOffset.y),
  };
}

/** The list learns the height of its new rows a frame after it gets them. */
function afterLayout(work: () => void): () => void {
  const frame = requestAnimationFrame(work);
  return () => cancelAnimationFrame(frame);
}

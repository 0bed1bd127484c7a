import type { MarkedBlock } from '@shellhaul/workbench/runner/output/output-search';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../ui/button';
import { useIsCramped } from '../../../ui/room';
import { FLOATING, GUTTER_POINTS } from '../../../ui/theme';
import { COLUMN_POINTS, OutputRow } from './output-row';
import { useFollowing } from './use-following';
import { useReadingPlace } from './use-reading-place';

/** A longer line wraps even with wrapping off: a phone cannot draw a wider view. */
const MAX_COLUMNS = 320;
const ABOVE_MATCH_POINTS = 54;

interface OutputListProps {
  blocks: MarkedBlock[];
  /** The block that starts at a search's current match. */
  matchIndex: number | undefined;
  wraps: boolean;
}

export function OutputList({ blocks, matchIndex, wraps }: OutputListProps): ReactNode {
  const listRef = useRef<FlashListRef<MarkedBlock>>(null);
  const following = useFollowing(listRef, matchIndex !== undefined);
  const place = useReadingPlace(listRef);
  const { fontScale, width: screenWidth } = useWindowDimensions();
  const width = wraps ? '100%' : unwrappedWidth(blocks, fontScale);
  // Two matches that are a few lines apart have the same index, but not the same key.
  const matchKey = matchIndex === undefined ? undefined : blocks[matchIndex]?.key;
  const viewOffset = useIsCramped() ? 0 : -ABOVE_MATCH_POINTS;

  useEffect(() => {
    if (matchIndex !== undefined) {
      void listRef.current?.scrollToIndex({ index: matchIndex, viewOffset, animated: false });
    }
  }, [matchIndex, matchKey, viewOffset]);

  return (
    <View className="flex-1">
      <ScrollView
        // Wrapping and rotation change every row's height, so a new list measures them afresh.
        key={`${wraps} ${screenWidth}`}
        horizontal
        scrollEnabled={!wraps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ width, minWidth: '100%' }}
      >
        <FlashList
          {...following.listProps}
          ref={listRef}
          aria-label="Output"
          data={blocks}
          keyExtractor={block => block.key}
          renderItem={renderBlock}
          contentContainerStyle={{ paddingHorizontal: GUTTER_POINTS, paddingVertical: 10 }}
          keyboardShouldPersistTaps="handled"
          onLoad={following.isFollowing ? following.follow : place.restore}
          onScroll={(event) => {
            following.onScroll(event);
            place.remember();
          }}
        />
      </ScrollView>
      {!following.isFollowing && (
        <View className="absolute bottom-3 right-4 rounded-full bg-float" style={FLOATING}>
          <IconButton icon={ArrowDown} label="Jump to the end" onPress={following.follow} />
        </View>
      )}
    </View>
  );
}

function renderBlock({ item }: { item: MarkedBlock }): ReactElement {
  return <OutputRow block={item} />;
}

function unwrappedWidth(blocks: MarkedBlock[], fontScale: number): number {
  const columns = blocks.reduce((widest, block) => Math.max(widest, block.columns), 0);
  return Math.min(columns + 1, MAX_COLUMNS) * COLUMN_POINTS * fontScale + 2 * GUTTER_POINTS;
}

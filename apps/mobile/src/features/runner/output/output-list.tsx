import type { MarkedBlock } from '@shellhaul/workbench/runner/output/output-search';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../../ui/button';
import { FLOATING, GUTTER_POINTS } from '../../../ui/theme';
import { COLUMN_POINTS, OutputRow } from './output-row';
import { useFollowing } from './use-following';

/** A longer line wraps even with wrapping off: a phone cannot draw a wider view. */
const MAX_COLUMNS = 320;

interface OutputListProps {
  blocks: MarkedBlock[];
  /** A block to bring into view. */
  shownIndex: number | undefined;
  wraps: boolean;
}

export function OutputList({ blocks, shownIndex, wraps }: OutputListProps): ReactNode {
  const listRef = useRef<FlashListRef<MarkedBlock>>(null);
  const { isFollowing, follow, listProps } = useFollowing(listRef, shownIndex);
  const { fontScale } = useWindowDimensions();
  const width = wraps ? '100%' : unwrappedWidth(blocks, fontScale);

  return (
    <View className="flex-1">
      <ScrollView
        horizontal
        scrollEnabled={!wraps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ width, minWidth: '100%' }}
      >
        <FlashList
          {...listProps}
          ref={listRef}
          aria-label="Output"
          data={blocks}
          keyExtractor={block => block.key}
          renderItem={renderBlock}
          contentContainerStyle={{ paddingHorizontal: GUTTER_POINTS, paddingVertical: 10 }}
          keyboardShouldPersistTaps="handled"
        />
      </ScrollView>
      {!isFollowing && (
        <View className="absolute bottom-3 right-4 rounded-full bg-float" style={FLOATING}>
          <IconButton icon={ArrowDown} label="Jump to the end" onPress={follow} />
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

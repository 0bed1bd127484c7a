import type { LogViewer } from '@shellhaul/workbench/editor/log-viewer';
import type { LogRow } from '@shellhaul/workbench/editor/log-window';
import type { ReactNode } from 'react';
import { lineText } from '@shellhaul/workbench/editor/log-rows';
import { FlashList } from '@shopify/flash-list';
import { useAtomValue } from 'jotai';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../ui/button';
import { classes } from '../../../ui/classes';
import { EmptyState } from '../../../ui/empty-state';
import { ScrollArea } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { LogText } from './log-text';

/** New lines scroll the list while it is within this share of a screen from its end. */
const STICKY_END_SHARE = 0.2;

export function LogLines({ viewer }: { viewer: LogViewer }): ReactNode {
  const { window, size, jump, follow, search } = useAtomValue(viewer.state);
  const { rows, start, end } = window;
  const marked = search?.text ?? '';
  const target = rowAt(rows, jump.offset);
  const { width } = useWindowDimensions();
  const [top, setTop] = useState<{ jumpCount: number; key: string | undefined }>();

  /** Where a new list starts: where the user was reading, at a match, or else at the end. */
  function firstIndex(): number | undefined {
    const isReading = follow === 'off' && top?.jumpCount === jump.count;
    const topIndex = isReading ? rows.findIndex(row => row.key === top.key) : -1;
    return topIndex >= 0 ? topIndex : target && Math.max(rows.indexOf(target) - 2, 0);
  }

  if (rows.length === 0) {
    return (
      <ScrollArea>
        <EmptyState
          icon={ScrollText}
          title="Nothing to show yet"
          message="The host reports this file as empty. Follow shows lines as they are written."
        />
      </ScrollArea>
    );
  }

  const earlier = start > 0
    ? <Button variant="secondary" label="Load earlier" onPress={() => viewer.loadEarlier()} />
    : <Text variant="detail" tone="faint" className="text-center">No earlier lines</Text>;
  const later = end < size && (
    <View className="p-3">
      <Button variant="secondary" label="Load later" onPress={() => viewer.loadLater()} />
    </View>
  );

  return (
    <FlashList
      // A new list starts at the right row. An old one loses its place when its lines wrap anew.
      key={`${jump.count}:${width}`}
      data={rows}
      extraData={marked}
      keyExtractor={row => row.key}
      getItemType={row => row.kind}
      renderItem={({ item }) => <LogLine row={item} marked={marked} isTarget={item === target} />}
      initialScrollIndex={firstIndex()}
      onViewableItemsChanged={({ viewableItems: [first] }) => {
        setTop({ jumpCount: jump.count, key: first?.key });
      }}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: !target,
        autoscrollToBottomThreshold: follow === 'off' ? undefined : STICKY_END_SHARE,
        animateAutoScrollToBottom: false,
      }}
      ListHeaderComponent={<View className="p-3">{earlier}</View>}
      ListFooterComponent={<View className="pb-2">{later}</View>}
      keyboardDismissMode="on-drag"
    />
  );
}

function rowAt(rows: LogRow[], offset: number | null): LogRow | undefined {
  if (offset === null) {
    return undefined;
  }
  return rows.findLast(row => row.kind === 'line' && row.offset <= offset);
}

function LogLine(props: { row: LogRow; marked: string; isTarget: boolean }): ReactNode {
  const { row, marked, isTarget } = props;
  if (row.kind === 'rotation') {
    return (
      <View className="bg-warn-tint px-4 py-1.5">
        <Text variant="detail" tone="warn" className="text-center font-medium">
          The log was rotated or emptied here
        </Text>
      </View>
    );
  }
  return (
    <View className={classes('border-t border-rule/40 px-4 py-0.5', isTarget && 'bg-tint')}>
      <LogText selectable text={lineText(row.bytes)} marked={marked} />
    </View>
  );
}

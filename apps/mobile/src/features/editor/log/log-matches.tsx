import type { LogSearch } from '@shellhaul/workbench/editor/log-viewer';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { MAX_MATCHES } from '@shellhaul/workbench/editor/log-search';
import { FlashList } from '@shopify/flash-list';
import { Pressable, View } from 'react-native';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { LogText } from './log-text';

interface LogMatchesProps {
  search: LogSearch;
  isSearching: boolean;
  onPick: (offset: number) => void;
}

export function LogMatches({ search, isSearching, onPick }: LogMatchesProps): ReactNode {
  const header = (
    <View className="gap-2 px-4 py-3">
      <Text variant="detail" accessibilityLiveRegion="polite">
        {summaryOf(search, isSearching)}
      </Text>
      {isSearching && <ProgressBar label="Searched so far" fraction={search.share} />}
    </View>
  );
  return (
    <FlashList
      data={search.matches}
      keyExtractor={match => String(match.offset)}
      renderItem={({ item }) => (
        <Pressable
          role="button"
          onPress={() => onPick(item.offset)}
          className="min-h-11 justify-center border-t border-rule px-4 py-2 active:bg-well"
        >
          <LogText text={item.excerpt} marked={search.text} />
        </Pressable>
      )}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

function summaryOf({ matches, share }: LogSearch, isSearching: boolean): string {
  const found = countOf(matches.length, 'match', 'matches');
  if (isSearching) {
    return `Searching from the end: ${found} so far`;
  }
  if (matches.length === MAX_MATCHES) {
    return `The newest ${found}. A longer text finds older ones.`;
  }
  if (share < 1) {
    return `Stopped after the last ${Math.floor(share * 100)}% of the file: ${found}`;
  }
  return matches.length > 0
    ? `${found} in the whole file, newest first`
    : 'No matches in the whole file. Try a shorter text.';
}

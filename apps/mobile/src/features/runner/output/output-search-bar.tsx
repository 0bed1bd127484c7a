import type { ReactNode } from 'react';
import type { OutputSearch } from './use-output-search';
import { MAX_MATCHES } from '@shellhaul/workbench/runner/output/output-search';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { Button, IconButton } from '../../../ui/button';
import { SearchBox } from '../../../ui/search-box';
import { Text } from '../../../ui/text';

export function OutputSearchBar({ search }: { search: OutputSearch }): ReactNode {
  const { query, step } = search;
  const none = search.matchCount === 0;
  return (
    <View className="flex-row flex-wrap items-center">
      <View className="grow basis-72">
        <SearchBox autoFocus label="Find in output" value={query} onChange={search.setQuery} />
      </View>
      <View className="grow basis-72 flex-row items-center pl-4">
        <Text variant="detail" accessibilityLiveRegion="polite" className="flex-1">
          {describeCount(search)}
        </Text>
        <IconButton
          icon={ChevronUp}
          label="Previous match"
          disabled={none}
          onPress={() => step(-1)}
        />
        <IconButton icon={ChevronDown} label="Next match" disabled={none} onPress={() => step(1)} />
        <Button label="Done" variant="plain" onPress={search.close} />
      </View>
    </View>
  );
}

function describeCount({ query, matchCount, position }: OutputSearch): string {
  if (matchCount === 0) {
    return query === '' ? '' : 'No matches';
  }
  return `${position + 1} of ${matchCount}${matchCount === MAX_MATCHES ? '+' : ''}`;
}

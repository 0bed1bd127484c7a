import type { Browser } from '@shellhaul/workbench/files/browser';
import type { ReactNode } from 'react';
import { useAtomValue } from 'jotai';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { SearchBox } from '../../ui/search-box';

export function FilterBar({ browser: { view } }: { browser: Browser }): ReactNode {
  const filter = useAtomValue(view.filter);
  return (
    <View className="flex-row items-center pb-1 pl-4 pr-1">
      <View className="flex-1">
        <SearchBox
          autoFocus
          label="Filter this folder"
          value={filter}
          onChange={text => view.setFilter(text)}
        />
      </View>
      <Button variant="plain" label="Cancel" onPress={() => view.endFilter()} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import { countOf } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { useSingleAttempt } from '../../ui/action';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Notice } from '../../ui/notice';
import { SearchBox } from '../../ui/search-box';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/time';
import { DraftsNotice } from '../editor/drafts-notice';
import { EntryRow } from './entry-row';
import { NoRows } from './no-rows';
import { showSearch } from './routes';
import { useBrowser } from './use-browser';
import { useEntryCommands } from './use-entry-commands';
import { useScrollMemory } from './use-scroll-memory';
import { ViewMenu } from './view-menu';

export function FolderContents({ hostId }: { hostId: string }): ReactNode {
  const browser = useBrowser(hostId);
  const commands = useEntryCommands(hostId);
  const rows = useAtomValue(browser.view.rows);
  const selectedIds = useAtomValue(browser.view.selectedIds);
  const marked = useAtomValue(browser.view.marked);
  const now = useNow();
  const { listRef, onScroll } = useScrollMemory(browser);
  const pull = useSingleAttempt();

  return (
    <CardList
      ref={listRef}
      items={rows}
      keyOf={entry => entry.id}
      renderRow={entry => (
        <EntryRow
          entry={entry}
          commands={commands}
          selected={selectedIds?.has(entry.id)}
          marked={entry.name === marked}
          now={now}
        />
      )}
      header={<AboveRows hostId={hostId} />}
      empty={<NoRows hostId={hostId} />}
      footer={<BelowRows hostId={hostId} />}
      onScroll={onScroll}
      refreshing={pull.busy}
      onRefresh={() => pull.attempt(() => browser.refresh())}
    />
  );
}

function AboveRows({ hostId }: { hostId: string }): ReactNode {
  const browser = useBrowser(hostId);
  const listing = useAtomValue(browser.listing.state);
  const filter = useAtomValue(browser.view.filter);
  // The hub has its own banner for a lost connection.
  const connected = useAtomValue(useWorkbench().connections.state(hostId)).kind === 'connected';
  const hasEntries = listing.entries.length > 0;

  return (
    <>
      <DraftsNotice hostId={hostId} />
      {listing.status === 'failed' && hasEntries && connected && (
        <Notice
          tone="warn"
          title="This list may be incomplete"
          message={describeError(listing.error)}
        >
          <Button variant="secondary" label="Try again" onPress={() => browser.refresh()} />
        </Notice>
      )}
      {(hasEntries || filter !== '') && (
        <View className="-mr-1 flex-row items-center gap-1">
          <View className="flex-1">
            <SearchBox
              label="Filter this folder"
              value={filter}
              onChange={text => browser.view.setFilter(text)}
            />
          </View>
          <ViewMenu />
        </View>
      )}
    </>
  );
}

function BelowRows({ hostId }: { hostId: string }): ReactNode {
  const { lifetime } = useWorkbench();
  const { listing, search, view } = useBrowser(hostId);
  const { folder, entries } = useAtomValue(listing.state);
  const { length } = useAtomValue(view.rows);
  const hiddenCount = useAtomValue(view.hiddenCount);
  const query = useAtomValue(view.filter).trim();

  if (query !== '' && folder !== undefined) {
    return (
      <>
        {length > 0 && (
          <Count>{`${length.toLocaleString('en-US')} of ${countOf(entries.length, 'item')}`}</Count>
        )}
        <Button
          variant="secondary"
          icon={FolderSearch}
          label="Search the folders below"
          onPress={() => {
            lifetime.background(search.start(folder, query));
            showSearch(hostId);
          }}
        />
      </>
    );
  }
  const hidden = hiddenCount > 0 ? `, and ${countOf(hiddenCount, 'hidden', 'hidden')}` : '';
  return length > 0 && <Count>{countOf(length, 'item') + hidden}</Count>;
}

function Count({ children }: { children: string }): ReactNode {
  return <Text variant="detail" tone="faint" className="text-center">{children}</Text>;
}

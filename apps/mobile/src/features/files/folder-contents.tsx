import type { ReactElement, ReactNode } from 'react';
import { describeError } from '@shellhaul/model/failure';
import { countOf, formatCount } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { useWorkbench } from '../../app-context';
import { useSingleAttempt } from '../../ui/action';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/time';
import { DraftsNotice } from '../editor/drafts-notice';
import { EntryRow } from './entry-row';
import { NoRows } from './no-rows';
import { showSearch } from './routes';
import { useBrowser } from './use-browser';
import { useEntryCommands } from './use-entry-commands';
import { useScrollMemory } from './use-scroll-memory';

export function FolderContents({ hostId }: { hostId: string }): ReactNode {
  const browser = useBrowser(hostId);
  const commands = useEntryCommands(hostId);
  const rows = useAtomValue(browser.view.rows);
  const selectedIds = useAtomValue(browser.view.selectedIds);
  const marked = useAtomValue(browser.view.marked);
  const now = useNow();
  const { listRef, onScroll } = useScrollMemory(browser);
  const notices = useNotices(hostId);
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
      header={notices}
      empty={<NoRows hostId={hostId} />}
      footer={<BelowRows hostId={hostId} />}
      onScroll={onScroll}
      refreshing={pull.busy}
      onRefresh={() => pull.attempt(() => browser.refresh())}
    />
  );
}

function IncompleteNotice({ hostId, error }: { hostId: string; error: unknown }): ReactNode {
  const browser = useBrowser(hostId);
  return (
    <Notice tone="warn" title="This list may be incomplete" message={describeError(error)}>
      <Button variant="secondary" label="Try again" onPress={() => browser.refresh()} />
    </Notice>
  );
}

/** `undefined` when there are none, so that the list leaves no gap for them. */
function useNotices(hostId: string): ReactElement | undefined {
  const { connections, editor } = useWorkbench();
  const listing = useAtomValue(useBrowser(hostId).listing.state);
  const hasDrafts = useAtomValue(editor.drafts).some(draft => draft.hostId === hostId);
  // The hub has its own banner for a lost connection.
  const connected = useAtomValue(connections.state(hostId)).kind === 'connected';
  const isIncomplete = listing.status === 'failed' && listing.entries.length > 0 && connected;
  if (!hasDrafts && !isIncomplete) {
    return undefined;
  }
  return (
    <>
      <DraftsNotice hostId={hostId} />
      {isIncomplete && <IncompleteNotice hostId={hostId} error={listing.error} />}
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
          <Count>{`${formatCount(length)} of ${countOf(entries.length, 'item')}`}</Count>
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

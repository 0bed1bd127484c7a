import type { HistoryEntry } from '@shellhaul/sync/replica-store';
import type { ReactElement, ReactNode } from 'react';
import { filterByWords } from '@shellhaul/model/search';
import { recordName, TYPE_NAMES } from '@shellhaul/sync/record-words';
import { HISTORY_DAYS } from '@shellhaul/workbench/library/history-table';
import { useAtomValue } from 'jotai';
import Layers from 'lucide-react-native/icons/layers';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useWorkbench } from '../../app-context';
import { CardList } from '../../ui/card-list';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { NotLoaded } from '../../ui/not-loaded';
import { Screen, Toolbar } from '../../ui/screen';
import { SearchBox } from '../../ui/search-box';
import { useLoaded } from '../../ui/use-loaded';
import { HistoryRow } from './history-row';

export function RecentlyDeletedScreen(): ReactNode {
  const { library } = useWorkbench();
  const load = useCallback(() => library.recentlyDeleted(), [library]);
  const message = `A deleted host, command, variable or template stays here for ${HISTORY_DAYS} `
    + 'days, whichever device deleted it.';
  const empty = <EmptyState icon={Trash} title="Nothing was deleted" message={message} />;
  return <HistoryScreen title="Recently deleted" load={load} empty={empty} />;
}

export function EarlierVersionsScreen(): ReactNode {
  const { library } = useWorkbench();
  const load = useCallback(() => library.earlierVersions(), [library]);
  const message = 'When you, sync or a restore changes something, what it held before stays here '
    + `for ${HISTORY_DAYS} days.`;
  const empty = <EmptyState icon={Layers} title="Nothing was replaced" message={message} />;
  return <HistoryScreen title="Earlier versions" load={load} empty={empty} />;
}

interface HistoryScreenProps {
  title: string;
  load: () => Promise<HistoryEntry[]>;
  empty: ReactElement;
}

function HistoryScreen({ title, load, empty }: HistoryScreenProps): ReactNode {
  const [history, reload] = useLoaded(load, useAtomValue(useWorkbench().library.revision));
  const [query, setQuery] = useState('');
  const entries = history.value ?? [];
  const whenEmpty = entries.length > 0 ? <NoMatches query={query} /> : empty;

  return (
    <Screen title={title}>
      {entries.length > 0 && (
        <Toolbar><SearchBox label="Search" value={query} onChange={setQuery} /></Toolbar>
      )}
      <CardList
        items={filterByWords(entries, query, entry => [recordName(entry), TYPE_NAMES[entry.type]])}
        keyOf={entry => entry.entryId}
        renderRow={entry => <HistoryRow entry={entry} among={entries} />}
        empty={history.kind === 'loaded'
          ? whenEmpty
          : <NotLoaded noun="the history" state={history} onRetry={reload} />}
      />
    </Screen>
  );
}

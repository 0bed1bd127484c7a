import type { LiveRecord } from '@shellhaul/model/records';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { TableProps } from '../ui/table';
import { recordKey } from '@shellhaul/model/records';
import { formatCount } from '@shellhaul/model/wording';
import { recordName } from '@shellhaul/sync/record-words';
import { SearchX } from 'lucide-react';
import { useEffect, useMemo, useRef, useState } from 'react';
import { EmptyState } from '../ui/empty-state';
import { Page } from '../ui/page';
import { SearchBox } from '../ui/search-box';
import { useSelection } from '../ui/selection';
import { SelectionBar } from '../ui/selection-bar';
import { Table } from '../ui/table';
import { RECORD_ICONS } from './icons';
import { usePanel } from './panel-request';

export interface ListPageProps<Item>
  extends Pick<TableProps<Item>, 'items' | 'columns' | 'menuOf' | 'onDelete'> {
  title: string;
  search: (items: readonly Item[], query: string) => Item[];
  iconOf?: (item: Item) => LucideIcon;
  actions?: ReactNode;
  /** Buttons for the ticked rows. Without them, rows cannot be ticked. */
  bulkActions?: (items: Item[]) => ReactNode;
  empty: ReactNode;
  /** The panel, when one is open. */
  children: ReactNode;
}

/** A searchable table of records, with a panel beside it. */
export function ListPage<Item extends LiveRecord>(props: ListPageProps<Item>): ReactNode {
  const { title, items, search, columns, bulkActions, children } = props;
  const panel = usePanel();
  const tableRef = useRef<HTMLDivElement>(null);
  const [query, setQuery] = useState('');
  const found = useMemo(() => search(items, query), [search, items, query]);
  const selection = useSelection<Item>(found, recordKey);
  const isPanelOpen = Boolean(children);
  const hasSelection = selection.items.length > 0;

  // When the panel or the selection's buttons go, the focus that they had goes to the table.
  useEffect(() => {
    if (document.activeElement === document.body) {
      tableRef.current?.focus();
    }
  }, [isPanelOpen, hasSelection]);

  const searchBox = (
    <SearchBox
      label={`Search ${title.toLowerCase()}`}
      value={query}
      onChange={setQuery}
      onLeave={() => tableRef.current?.focus()}
    />
  );
  return (
    <>
      <Page
        title={title}
        detail={describeCount(found.length, items.length)}
        actions={items.length > 0 && <>{searchBox}{props.actions}</>}
      >
        {items.length === 0 && props.empty}
        {items.length > 0 && found.length === 0 && <NoMatches query={query} />}
        {found.length > 0 && (
          <Table
            ref={tableRef}
            label={title}
            items={found}
            columns={columns.filter(column => !(isPanelOpen && column.isMinor))}
            keyOf={recordKey}
            nameOf={recordName}
            iconOf={props.iconOf ?? (item => RECORD_ICONS[item.type])}
            menuOf={props.menuOf}
            selection={bulkActions && selection}
            openKey={panel.panel === 'open' ? panel.record : undefined}
            resetOn={query}
            onOpen={item => panel.show({ panel: 'open', record: recordKey(item) })}
            onDelete={props.onDelete}
          />
        )}
        {hasSelection && (
          <SelectionBar selection={selection}>{bulkActions?.(selection.items)}</SelectionBar>
        )}
      </Page>
      {children}
    </>
  );
}

function NoMatches({ query }: { query: string }): ReactNode {
  const message = `Nothing here matches “${query.trim()}”. Try fewer words.`;
  return <EmptyState icon={SearchX} title="No matches" message={message} />;
}

function describeCount(found: number, all: number): string {
  const counts = found === all ? [all] : [found, all];
  return all === 0 ? '' : counts.map(count => formatCount(count)).join(' of ');
}

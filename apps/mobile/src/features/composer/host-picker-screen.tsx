import type { ReactNode } from 'react';
import { addressOf, groupByTag, searchHosts } from '@shellhaul/model/host-list';
import { recordKey } from '@shellhaul/model/records';
import { countOf } from '@shellhaul/model/wording';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Server from 'lucide-react-native/icons/server';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Chip, ChipRow } from '../../ui/chip';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { goBack } from '../../ui/leaving';
import { useIsCramped } from '../../ui/room';
import { Row } from '../../ui/row';
import { ScrollScreen, Toolbar } from '../../ui/screen';
import { SearchBox } from '../../ui/search-box';
import { SearchableScreen } from '../../ui/searchable-screen';
import { useSortedHosts } from '../hosts/use-hosts';
import { DraftGate } from './draft-gate';

const TITLE = 'Choose hosts';

export function HostPickerScreen(): ReactNode {
  const hasHosts = useSortedHosts().length > 0;
  return <DraftGate title={TITLE}>{hasHosts ? <HostPicker /> : <NoHosts />}</DraftGate>;
}

function HostPicker(): ReactNode {
  const { composer } = useWorkbench();
  const hosts = useSortedHosts();
  const picked = useAtomValue(composer.hosts);
  const pickedIds = new Set(picked.map(host => host.id));
  const [query, setQuery] = useState('');
  const cramped = useIsCramped();
  const title = picked.length > 0 ? countOf(picked.length, 'host') : TITLE;

  const footer = (
    <ButtonRow>
      <Button
        grow
        variant="secondary"
        label="Clear"
        disabled={picked.length === 0}
        onPress={() => composer.drafts.edit({ hostIds: [] })}
      />
      <Button grow label="Done" onPress={goBack} />
    </ButtonRow>
  );
  return (
    <SearchableScreen title={title} footer={footer}>
      <Toolbar>
        <SearchBox label="Search hosts" value={query} onChange={setQuery} />
        {!cramped && (
          <ChipRow>
            {groupByTag(hosts).map(({ title, items }) => (
              <Chip
                key={`${title}/${items[0]!.id}`}
                icon={Tag}
                label={`${title} · ${items.length}`}
                spokenLabel={`${title}, ${countOf(items.length, 'host')}`}
                selected={items.every(host => pickedIds.has(host.id))}
                onPress={() => composer.toggleHosts(items.map(host => host.id))}
              />
            ))}
          </ChipRow>
        )}
      </Toolbar>
      <CardList
        items={searchHosts(hosts, query)}
        keyOf={recordKey}
        extraData={picked}
        empty={<NoMatches query={query} />}
        renderRow={({ id, data }) => (
          <Row
            title={data.label}
            subtitle={addressOf(data)}
            checked={pickedIds.has(id)}
            onPress={() => composer.toggleHosts([id])}
          />
        )}
      />
    </SearchableScreen>
  );
}

function NoHosts(): ReactNode {
  return (
    <ScrollScreen title={TITLE}>
      <EmptyState icon={Server} title="No hosts yet" message="Add one to run your command on.">
        <Button label="Add host" onPress={() => router.navigate('/hosts/new')} />
      </EmptyState>
    </ScrollScreen>
  );
}

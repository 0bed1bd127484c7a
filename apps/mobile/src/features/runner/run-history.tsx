import type { Run } from '@shellhaul/workbench/runner/run';
import type { StateFilter } from '@shellhaul/workbench/runner/run-filter';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { paced } from '@shellhaul/workbench/paced-atom';
import { isLive } from '@shellhaul/workbench/runner/run';
import { filterRuns } from '@shellhaul/workbench/runner/run-filter';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button, IconButton } from '../../ui/button';
import { CardList } from '../../ui/card-list';
import { Chip, ChipRow } from '../../ui/chip';
import { EmptyState, NoMatches } from '../../ui/empty-state';
import { useIsCramped } from '../../ui/room';
import { ScrollArea } from '../../ui/screen';
import { SearchBox } from '../../ui/search-box';
import { HeldRunsNotice } from './held-runs-notice';
import { routeOfNewRun } from './routes';
import { RunRow } from './run-row';
import { useRunActions } from './use-run-actions';

const FILTERS: { value: StateFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'live', label: 'Live' },
  { value: 'succeeded', label: 'Succeeded' },
  { value: 'failed', label: 'Failed' },
  { value: 'cancelled', label: 'Cancelled' },
];

/** The runs of one host, or of all. With all, it also offers "New run". */
export function RunHistory({ hostId }: { hostId?: string }): ReactNode {
  const { runner, store } = useWorkbench();
  const all = useAtomValue(useMemo(() => paced(store, runner.all), [store, runner]));
  const ofAllHosts = hostId === undefined;
  const runs = useMemo(
    () => all.filter(run => hostId === undefined || run.hostId === hostId),
    [all, hostId],
  );

  if (runs.length > 0) {
    return <RunList runs={runs} ofAllHosts={ofAllHosts} />;
  }
  return (
    <ScrollArea>
      <EmptyState
        icon={Play}
        title="No runs yet"
        message="A run carries on when you pocket the phone, and keeps its output for you."
      >
        {ofAllHosts && <Button label="New run" icon={Plus} onPress={composeForAnyHost} />}
      </EmptyState>
    </ScrollArea>
  );
}

function composeForAnyHost(): void {
  router.push(routeOfNewRun(undefined));
}

function RunList({ runs, ofAllHosts }: { runs: Run[]; ofAllHosts: boolean }): ReactNode {
  const { remove } = useRunActions();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<StateFilter>('all');
  const query = useDeferredValue(typed);
  const shown = useMemo(() => filterRuns(runs, filter, query), [runs, filter, query]);
  const cramped = useIsCramped();
  const finished = shown.filter(run => !isLive(run));

  const header = (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <SearchBox label="Search runs" value={typed} onChange={setTyped} />
          </View>
          {ofAllHosts && <IconButton icon={Plus} label="New run" onPress={composeForAnyHost} />}
        </View>
        {!cramped && (
          <ChipRow>
            {FILTERS.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                tone="soft"
                selected={value === filter}
                onPress={() => setFilter(value)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      <HeldRunsNotice runs={shown} />
    </>
  );
  const footer = (
    <Button
      label={`Delete ${countOf(finished.length, 'finished run')}`}
      variant="plain"
      onPress={() => remove(finished)}
    />
  );

  return (
    <CardList
      items={shown}
      keyOf={run => run.id}
      renderRow={run => <RunRow run={run} showsHost={ofAllHosts} />}
      header={header}
      footer={finished.length > 0 ? footer : undefined}
      empty={<NothingShown query={query} filter={filter} />}
    />
  );
}

function NothingShown({ query, filter }: { query: string; filter: StateFilter }): ReactNode {
  if (query.trim() !== '') {
    return <NoMatches query={query} />;
  }
  const message = 'Choose All to see the others.';
  return <EmptyState icon={ListFilter} tone="soft" title={`No ${filter} runs`} message={message} />;
}

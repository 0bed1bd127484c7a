import type { BatchResults } from '@shellhaul/workbench/runner/batch-results';
import type { Run, RunState } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { runsToRetry } from '@shellhaul/workbench/runner/batch-results';
import { isLive } from '@shellhaul/workbench/runner/run';
import { formatMoment } from '@shellhaul/workbench/runner/run-wording';
import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { CardList } from '../../ui/card-list';
import { Badge } from '../../ui/chip';
import { GoneScreen } from '../../ui/gone-screen';
import { Screen } from '../../ui/screen';
import { LoadingState } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { HeldRunsNotice } from './held-runs-notice';
import { ResultGroupRow } from './result-group-row';
import { STATE_LOOKS } from './run-look';
import { useRunActions } from './use-run-actions';

const STATES = Object.keys(STATE_LOOKS) as RunState[];

/** The result table of one command on several hosts. */
export function BatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { runner } = useWorkbench();
  const results = useAtomValue(useMemo(() => runner.results(id), [runner, id]));
  if (!results) {
    return <Screen title="Results"><LoadingState message="Comparing the hosts…" /></Screen>;
  }
  return results.runs.length > 0 ? <ResultTable {...results} /> : <GoneScreen noun="run" />;
}

function ResultTable({ runs, groups }: BatchResults): ReactNode {
  const header = (
    <>
      <Overview runs={runs} />
      <HeldRunsNotice runs={runs} />
    </>
  );
  return (
    <Screen title={`Run on ${countOf(runs.length, 'host')}`} footer={<BatchButtons runs={runs} />}>
      <CardList
        items={groups}
        keyOf={group => group.key}
        renderRow={group => <ResultGroupRow group={group} />}
        header={header}
      />
    </Screen>
  );
}

function Overview({ runs }: { runs: Run[] }): ReactNode {
  const { source, commandText, batch, createdAt } = runs[0]!;
  const command = runs.every(run => run.commandText === commandText) ? commandText : source.body;
  const order = batch?.order === 'together' ? 'all together' : 'one at a time';
  const tally = STATES
    .map(state => ({ state, count: runs.filter(run => run.state === state).length }))
    .filter(({ count }) => count > 0);
  return (
    <Card padded>
      <View className="gap-1">
        {source.title !== undefined && <Text variant="heading">{source.title}</Text>}
        <Text mono variant="detail" tone="ink" numberOfLines={3}>{command}</Text>
        <Text variant="detail" tone="faint">{`${formatMoment(createdAt)} · ${order}`}</Text>
      </View>
      <View aria-live="polite" className="flex-row flex-wrap gap-2">
        {tally.map(({ state, count }) => (
          <Badge key={state} label={`${count} ${state}`} {...STATE_LOOKS[state]} />
        ))}
      </View>
    </Card>
  );
}

function BatchButtons({ runs }: { runs: Run[] }): ReactNode {
  const { cancel, runAgain } = useRunActions();
  const live = runs.filter(isLive);
  const failed = runsToRetry(runs);
  return (
    <ButtonRow>
      {live.length > 0
        ? <Button grow label="Cancel the rest" variant="caution" onPress={() => cancel(live)} />
        : <Button grow label="Run again" variant="secondary" onPress={() => runAgain(runs)} />}
      {failed.length > 0 && <Button grow label="Retry failed" onPress={() => runAgain(failed)} />}
    </ButtonRow>
  );
}

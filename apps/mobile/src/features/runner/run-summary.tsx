import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { durationOf, formatMoment, statusOf } from '@shellhaul/workbench/runner/run-wording';
import { ScrollView, View } from 'react-native';
import { Tile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { GUTTER_POINTS } from '../../ui/theme';
import { useNow } from '../../ui/time';
import { ArtifactCard } from './artifact-card';
import { RunCommand } from './run-command';
import { lookOf } from './run-look';
import { StatusNotice, TerminalHint } from './run-notices';

/** What ran and how it stands. It scrolls by itself, so that the output always has room. */
export function RunSummary(props: { run: Run; wantsTerminal: boolean }): ReactNode {
  const { run, wantsTerminal } = props;
  const { icon, tone } = lookOf(run);
  return (
    <ScrollView
      style={{ flexGrow: 0, maxHeight: '66%' }}
      contentContainerStyle={{ gap: 10, padding: GUTTER_POINTS, paddingTop: 8, paddingBottom: 12 }}
    >
      <View className="flex-row items-center gap-3">
        <Tile icon={icon} tone={tone} size={40} />
        <View className="flex-1">
          <Text role="heading" aria-live="polite" variant="heading">{statusOf(run).label}</Text>
          {run.endedAt === undefined ? <LiveFacts run={run} /> : <Facts run={run} />}
        </View>
      </View>
      <StatusNotice run={run} />
      <RunCommand run={run} />
      {wantsTerminal && <TerminalHint run={run} />}
      <ArtifactCard run={run} />
    </ScrollView>
  );
}

function LiveFacts({ run }: { run: Run }): ReactNode {
  return <Facts run={run} now={useNow(1000)} />;
}

function Facts({ run, now }: { run: Run; now?: number }): ReactNode {
  const facts = [
    formatMoment(run.startedAt ?? run.createdAt),
    durationOf(run, now),
    run.state === 'succeeded' && 'exit code 0',
  ];
  return <Text variant="detail">{facts.filter(Boolean).join(' · ')}</Text>;
}

import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { durationOf, formatMoment, statusOf } from '@shellhaul/workbench/runner/run-wording';
import { ScrollView, View } from 'react-native';
import { Tile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { GUTTER_POINTS } from '../../ui/theme';
import { useNow } from '../../ui/time';
import { TransferCard } from '../transfers/transfer-card';
import { ArtifactCard } from './artifact-card';
import { RunCommand } from './run-command';
import { lookOf } from './run-look';
import { StatusNotice, TerminalHint } from './run-notices';

const ABOVE_OUTPUT = { flexGrow: 0, maxHeight: '66%' } as const;
const BESIDE_OUTPUT = { flexGrow: 0, width: '42%' } as const;

interface RunSummaryProps {
  run: Run;
  wantsTerminal: boolean;
  isBesideOutput: boolean;
}

/** What ran and how it stands, the most pressing first. It scrolls, so that the output has room. */
export function RunSummary({ run, wantsTerminal, isBesideOutput }: RunSummaryProps): ReactNode {
  const transferId = 'transferId' in run.artifact ? run.artifact.transferId : undefined;
  const { icon, tone } = lookOf(run);
  return (
    <ScrollView
      style={isBesideOutput ? BESIDE_OUTPUT : ABOVE_OUTPUT}
      contentContainerStyle={{ gap: 10, padding: GUTTER_POINTS, paddingTop: 8, paddingBottom: 12 }}
    >
      <View className="flex-row items-center gap-3">
        <Tile icon={icon} tone={tone} size={40} />
        <View className="flex-1">
          <Text role="heading" accessibilityLiveRegion="polite" variant="heading">
            {statusOf(run).label}
          </Text>
          {run.endedAt === undefined ? <LiveFacts run={run} /> : <Facts run={run} />}
        </View>
      </View>
      <StatusNotice run={run} />
      {wantsTerminal && <TerminalHint run={run} />}
      {transferId !== undefined && <TransferCard id={transferId} />}
      <RunCommand run={run} />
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

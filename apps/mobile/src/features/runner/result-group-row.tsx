import type { ResultGroup } from '@shellhaul/workbench/runner/batch-results';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { statusOf } from '@shellhaul/workbench/runner/run-wording';
import { View } from 'react-native';
import { CodeBlock } from '../../ui/code-block';
import { Tile } from '../../ui/icon';
import { Text } from '../../ui/text';
import { ArtifactNote } from './artifact-note';
import { HostChips } from './host-chips';
import { lookOf } from './run-look';

/** Hosts that could not connect each have a reason of their own. Many would bury the table. */
const MAX_DETAILS = 3;

export function ResultGroupRow({ group: { runs, excerpt } }: { group: ResultGroup }): ReactNode {
  const { icon, tone } = lookOf(runs[0]);
  const { label } = statusOf(runs[0]);
  const details = [...new Set(runs.flatMap(run => statusOf(run).detail ?? []))];
  const shownDetails = details.length <= MAX_DETAILS ? details : [];
  return (
    <View className="gap-2 border-t border-rule px-4 pb-2 pt-3">
      <View className="flex-row items-center gap-3">
        <Tile icon={icon} tone={tone} size={30} />
        <Text role="heading" className="flex-1 font-semibold">
          {label}
          <ArtifactNote run={runs[0]} />
        </Text>
        <Text variant="detail" tone="faint">{countOf(runs.length, 'host')}</Text>
      </View>
      {shownDetails.map(text => <Text key={text} variant="detail">{text}</Text>)}
      {excerpt !== '' && <CodeBlock>{excerpt}</CodeBlock>}
      <HostChips runs={runs} />
    </View>
  );
}

import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import type { MenuItem } from '../../ui/menu';
import { isLive } from '@shellhaul/workbench/runner/run';
import { durationOf, formatMoment, statusOf, titleOf } from '@shellhaul/workbench/runner/run-wording';
import { router } from 'expo-router';
import { useCopy } from '../../ui/copy';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { ArtifactNote } from './artifact-note';
import { routeOfBatch, routeOfRun } from './routes';
import { lookOf } from './run-look';
import { useRunActions } from './use-run-actions';

export function RunRow({ run, showsHost }: { run: Run; showsHost: boolean }): ReactNode {
  const { icon, tone } = lookOf(run);
  const menu = useRunMenu(run);
  const facts = [formatMoment(run.startedAt ?? run.createdAt), durationOf(run)];

  const subtitle = (
    <>
      <Text variant="detail" tone={tone}>
        {statusOf(run).label}
        <ArtifactNote run={run} />
      </Text>
      <Text variant="detail" tone="faint">
        {[showsHost && run.hostLabel, ...facts].filter(Boolean).join(' · ')}
      </Text>
    </>
  );
  return (
    <Row
      title={titleOf(run)}
      mono={run.source.title === undefined ? 'title' : undefined}
      subtitle={subtitle}
      icon={icon}
      iconTone={tone}
      menu={menu}
      onPress={() => router.push(routeOfRun(run.id))}
    />
  );
}

function useRunMenu(run: Run): MenuItem[] {
  const { runAgain, cancel, remove } = useRunActions();
  const copy = useCopy();
  const results = run.batch && routeOfBatch(run.batch.id);
  return [
    { label: 'Run again', onPress: () => runAgain([run]) },
    { label: 'Copy command', onPress: () => copy('Command', run.commandText) },
    ...results ? [{ label: 'Show all hosts', onPress: () => router.push(results) }] : [],
    isLive(run)
      ? { label: 'Cancel run', destructive: true, onPress: () => cancel([run]) }
      : { label: 'Delete', destructive: true, onPress: () => remove([run]) },
  ];
}

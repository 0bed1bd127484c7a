import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { statusOf } from '@shellhaul/workbench/runner/run-wording';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { lookOf } from './run-look';
import { useFollowRun } from './use-follow-run';
import { useRunActions } from './use-run-actions';

export function StatusNotice({ run }: { run: Run }): ReactNode {
  const { connections } = useWorkbench();
  const follow = useFollowRun(run);
  const { detail } = statusOf(run);
  const { tone } = lookOf(run);
  if (detail === undefined) {
    return null;
  }
  return (
    <Notice tone={tone === 'soft' ? 'accent' : tone} message={detail}>
      {run.wait?.kind === 'contact' && (
        <Button
          grow
          label="Reconnect now"
          onPress={() => follow(() => connections.connectToFinish(run.hostId))}
        />
      )}
    </Notice>
  );
}

export function TerminalHint({ run }: { run: Run }): ReactNode {
  const { runAgain } = useRunActions();
  const source = { ...run.source, options: { ...run.source.options, needsTerminal: true } };
  return (
    <Notice message="This command seems to want an answer, and a run has no terminal to ask in.">
      <Button grow label="Run again in a terminal" onPress={() => runAgain([{ ...run, source }])} />
    </Notice>
  );
}

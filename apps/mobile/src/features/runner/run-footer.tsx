import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { isLive } from '@shellhaul/workbench/runner/run';
import { canRetrieveArtifact, canStopWatching, takesAnswers } from '@shellhaul/workbench/runner/run-abilities';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button, ButtonRow } from '../../ui/button';
import { AnswerBar } from './answer-bar';
import { useFollowRun } from './use-follow-run';
import { useRunActions } from './use-run-actions';

export function RunFooter({ run }: { run: Run }): ReactNode {
  if (!isLive(run)) {
    return <FinishedButtons run={run} />;
  }
  return takesAnswers(run) ? <AnswerBar run={run} /> : <LiveButtons run={run} />;
}

function LiveButtons({ run }: { run: Run }): ReactNode {
  const { runner } = useWorkbench();
  const { cancel, stopWatching } = useRunActions();
  return (
    <ButtonRow>
      {canStopWatching(run) && (
        <Button grow label="Stop watching" variant="secondary" onPress={() => stopWatching(run)} />
      )}
      {!run.cancelRequested && (
        <Button grow label="Cancel run" variant="caution" onPress={() => cancel([run])} />
      )}
      {run.wait?.kind === 'tap' && (
        <Button grow label="Start" onPress={() => runner.resume([run.id])} />
      )}
    </ButtonRow>
  );
}

function FinishedButtons({ run }: { run: Run }): ReactNode {
  const { runner, transfers } = useWorkbench();
  const { runAgain } = useRunActions();
  const canRetrieve = canRetrieveArtifact(run, useAtomValue(transfers.all));
  const follow = useFollowRun(run);
  const retrieve = (): Promise<void> => follow(() => runner.artifacts.retrieve(run.id));
  return (
    <ButtonRow>
      <Button grow label="Run again" variant="secondary" onPress={() => runAgain([run])} />
      {canRetrieve && <Button grow label="Retrieve artifact" onPress={retrieve} />}
    </ButtonRow>
  );
}

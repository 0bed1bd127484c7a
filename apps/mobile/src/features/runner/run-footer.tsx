import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { isLive } from '@shellhaul/workbench/runner/run';
import { MAX_ARTIFACT_BYTES } from '@shellhaul/workbench/runner/run-limits';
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
  const takesAnswers = run.state === 'running' && run.options.needsTerminal && !run.cancelRequested;
  return takesAnswers ? <AnswerBar run={run} /> : <LiveButtons run={run} />;
}

function LiveButtons({ run }: { run: Run }): ReactNode {
  const { runner } = useWorkbench();
  const { cancel, stopWatching } = useRunActions();
  const mayBeStuck = run.state === 'running' && (run.wait !== undefined || run.cancelRequested);
  return (
    <ButtonRow>
      {mayBeStuck && (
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
  const { runner } = useWorkbench();
  const { runAgain } = useRunActions();
  const canRetrieve = useCanRetrieve(run);
  const follow = useFollowRun(run);
  const retrieve = (): Promise<void> => follow(() => runner.artifacts.retrieve(run.id));
  return (
    <ButtonRow>
      <Button grow label="Run again" variant="secondary" onPress={() => runAgain([run])} />
      {canRetrieve && <Button grow label="Retrieve artifact" onPress={retrieve} />}
    </ButtonRow>
  );
}

/** Not while a transfer of the artifact stands, because its own card has Pause and Retry. */
function useCanRetrieve({ artifact }: Run): boolean {
  const transfers = useAtomValue(useWorkbench().transfers.all);
  return artifact.state === 'available'
    && artifact.size <= MAX_ARTIFACT_BYTES
    && !transfers.some(each => each.id === artifact.transferId && each.state !== 'cancelled');
}

import type { Run } from '@shellhaul/workbench/runner/run';
import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useRunActions } from './use-run-actions';

/** Offers one tap for all of `runs` that wait for it. */
export function HeldRunsNotice({ runs }: { runs: Run[] }): ReactNode {
  const { runner } = useWorkbench();
  const { cancel } = useRunActions();
  const held = runs.filter(run => run.wait?.kind === 'tap');
  if (held.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warn"
      title={`${countOf(held.length, 'queued run waits', 'queued runs wait')} for you`}
      message="What was queued before you left starts only if you still want it."
    >
      <Button grow label="Start" onPress={() => runner.resume(held.map(run => run.id))} />
      <Button grow label="Cancel" variant="caution" onPress={() => cancel(held)} />
    </Notice>
  );
}

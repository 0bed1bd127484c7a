import type { Run } from '@shellhaul/workbench/runner/run';
import { useWorkbench } from '../../app-context';
import { useFollowMove } from '../hosts/use-move';

/** `useFollowMove`, for a run. */
export function useFollowRun(run: Run): ReturnType<typeof useFollowMove> {
  const { runner } = useWorkbench();
  return useFollowMove(run, route => runner.redirect(run.id, route));
}

import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';

export function useLiveJobs(): { runs: number; transfers: number } {
  const { runner, transfers } = useWorkbench();
  return { runs: useAtomValue(runner.liveCount), transfers: useAtomValue(transfers.liveCount) };
}

import { describeCounts } from '@shellhaul/sync/record-words';
import { useWorkbench } from '../../app-context';
import { useToast } from '../../ui/toast';
import { useSyncActions } from '../sync/use-sync-actions';

export function useBackUpNow(): () => Promise<void> {
  const { backups } = useWorkbench();
  const { mayUpload } = useSyncActions();
  const toast = useToast();
  return async () => {
    if (await mayUpload()) {
      const { counts } = await backups.create();
      toast(`Backed up: ${describeCounts(counts)}`);
    }
  };
}

import { titleOf } from '@shellhaul/workbench/transfers/describe';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useWorkbench } from '../../app-context';
import { useToast } from '../../ui/toast';

/** Tells how each transfer ended, on whichever screen the user is by then. */
export function useTransferToasts(): void {
  const { transfers } = useWorkbench();
  const toast = useToast();

  useEffect(() => transfers.onEnded((transfer) => {
    const { id, state, direction, keptFile, wasRefused, totals } = transfer;
    const details = { label: 'Details', onPress: () => router.navigate(`/transfers/${id}`) };
    const { downloads } = transfers;
    const share = keptFile && { label: 'Share', onPress: () => downloads.share(keptFile) };
    const noun = direction === 'up' ? 'Upload' : 'Download';
    const done = `${direction === 'up' ? 'Uploaded' : 'Downloaded'} ${titleOf(transfer)}`;

    if (state === 'failed') {
      toast(`${noun} of ${titleOf(transfer)} failed`, { tone: 'danger', action: details });
    } else if (state === 'done' && wasRefused) {
      toast('No storage access. Kept in app storage.', { tone: 'warn', action: details });
    } else if (state === 'done' && totals.skipped > 0) {
      toast(`${done}, with ${totals.skipped} skipped`, { tone: 'warn', action: details });
    } else if (state === 'done') {
      toast(done, { action: share });
    }
  }), [transfers, toast]);
}

import type { LucideIcon } from 'lucide-react';
import { countOf } from '@shellhaul/model/wording';
import { useAtomValue } from 'jotai';
import { CloudAlert, CloudCheck, CloudOff, CloudUpload } from 'lucide-react';
import { useSession } from '../session/context';

interface SyncStatus {
  label: string;
  icon: LucideIcon;
  color: string;
}

export function useSyncStatus(): SyncStatus {
  const { replica, trouble, isLoaded } = useSession();
  const hasTrouble = useAtomValue(trouble) !== undefined;
  const isLoading = !useAtomValue(isLoaded);
  const waitingCount = useAtomValue(replica.waiting).length;
  const reviewCount = useAtomValue(replica.refused).length
    + useAtomValue(replica.conflicts).length
    + useAtomValue(replica.unreadable).length;

  if (hasTrouble) {
    return { label: 'Not syncing', icon: CloudOff, color: 'text-warn' };
  }
  if (isLoading || waitingCount > 0) {
    const label = isLoading ? 'Loading…' : `Sending ${countOf(waitingCount, 'change')}…`;
    return { label, icon: CloudUpload, color: 'text-accent' };
  }
  if (reviewCount > 0) {
    return { label: `${reviewCount} to review`, icon: CloudAlert, color: 'text-warn' };
  }
  return { label: 'All changes synced', icon: CloudCheck, color: 'text-ok' };
}

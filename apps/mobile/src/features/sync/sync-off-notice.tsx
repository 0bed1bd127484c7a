import type { ReactNode } from 'react';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** For a new phone, where signing in alone brings no hosts. */
export function SyncOffNotice(): ReactNode {
  const { kind, title } = useAtomValue(useWorkbench().sync.status);
  return kind === 'off' && (
    <Notice icon={RefreshCw} title={title} message="Turn it on to get your account’s hosts.">
      <Button grow label="Open Sync" onPress={() => router.navigate('/sync')} />
    </Notice>
  );
}

import type { ReactNode } from 'react';
import type { Loading } from './use-teams';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useSyncActions } from '../sync/use-sync-actions';

export function StaleNotice({ state, reload }: Loading): ReactNode {
  return state.kind === 'failed' && (
    <Notice tone="warn" title="This may be out of date" message={state.message}>
      <Button grow variant="secondary" label="Try again" onPress={reload} />
    </Notice>
  );
}

/** Joining a team does not turn sync on, since that also uploads the user's own library. */
export function SyncOffNotice(): ReactNode {
  const { account, sync } = useWorkbench();
  const isSyncing = useAtomValue(sync.isAllowed);
  const hasServices = useAtomValue(account.hasServices);
  const { turnOn } = useSyncActions();
  if (!hasServices) {
    const message = 'The owner’s plan has ended or has no seat for you, so nothing syncs. What is '
      + 'on this phone stays.';
    return <Notice tone="warn" title="No active seat" message={message} />;
  }
  const message = 'The team’s commands, templates and keys travel by sync. Sync also keeps your '
    + 'own library on the server, where the team cannot see it.';
  return !isSyncing && (
    <Notice title="Sync is off" message={message}>
      <Button grow label="Turn on sync" onPress={turnOn} />
    </Notice>
  );
}

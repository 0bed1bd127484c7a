import type { ReactNode } from 'react';
import { Outlet, useBlocker } from '@tanstack/react-router';
import { useAtomValue } from 'jotai';
import { CloudAlert } from 'lucide-react';
import { useEffect } from 'react';
import { SyncBanner } from '../changes/sync-banner';
import { useSession } from '../session/context';
import { undo } from '../session/undoable-writes';
import { Button } from '../ui/button';
import { DialogHost } from '../ui/dialog';
import { EmptyState } from '../ui/empty-state';
import { Loading } from '../ui/loading';
import { Page } from '../ui/page';
import { useShortcut } from '../ui/shortcut';
import { Toasts } from '../ui/toasts';
import { SideRail } from './side-rail';

export function Layout(): ReactNode {
  const session = useSession();
  const isLoaded = useAtomValue(session.isLoaded);
  const unsentCount = useAtomValue(session.unsentCount);
  const conflictCount = useAtomValue(session.replica.conflicts).length;
  // Moving between pages loses nothing, so only closing the window asks.
  useBlocker({ disabled: unsentCount + conflictCount === 0, shouldBlockFn: () => false });
  useShortcut('mod+z', () => undo(session.history, session.history.latest));

  useEffect(() => {
    const syncNow = (): void => void session.syncNow();
    window.addEventListener('online', syncNow);
    return () => window.removeEventListener('online', syncNow);
  }, [session]);

  return (
    <div className="flex h-dvh gap-2 p-2">
      <SideRail />
      <main className="flex min-w-0 flex-1 flex-col gap-2">
        {isLoaded && <SyncBanner />}
        <div className="relative flex min-h-0 flex-1 gap-2">
          {isLoaded ? <Outlet /> : <NotLoaded />}
        </div>
      </main>
      <DialogHost />
      <Toasts />
    </div>
  );
}

function NotLoaded(): ReactNode {
  const session = useSession();
  const trouble = useAtomValue(session.trouble);
  return (
    <Page title="Library">
      {!trouble && <Loading message="Loading your library…" />}
      {trouble && (
        <EmptyState icon={CloudAlert} title="Could not load your library" message={trouble.message}>
          <Button onPress={() => session.syncNow()}>Try again</Button>
        </EmptyState>
      )}
    </Page>
  );
}

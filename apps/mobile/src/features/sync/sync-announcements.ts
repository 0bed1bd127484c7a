import { countOf } from '@shellhaul/model/wording';
import { recordName } from '@shellhaul/sync/record-words';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { useWorkbench } from '../../app-context';
import { useToast } from '../../ui/toast';

/** Tells of a new conflict or an ended session, on whichever screen the user is. */
export function SyncAnnouncements(): null {
  const { account, library } = useWorkbench();
  const conflicts = useAtomValue(library.conflicts);
  const hasEnded = useAtomValue(account.state).kind === 'ended';
  const announcedRef = useRef(0);
  const toast = useToast();

  useEffect(() => {
    const [first, ...more] = conflicts.slice(announcedRef.current);
    announcedRef.current = conflicts.length;
    if (first) {
      const name = recordName(library.get(first.type, first.id, first.workspaceId) ?? first);
      const subject = more.length > 0 ? countOf(more.length + 1, 'item') : name;
      const action = { label: 'Review', onPress: () => router.navigate('/sync/conflicts') };
      toast(`Two devices changed ${subject}`, { tone: 'warn', action });
    }
  }, [conflicts, library, toast]);

  useEffect(() => {
    if (hasEnded) {
      const action = { label: 'Sign in', onPress: () => router.navigate('/account/sign-in') };
      toast('Signed out. Your data is still here.', { tone: 'warn', action });
    }
  }, [hasEnded, toast]);

  return null;
}

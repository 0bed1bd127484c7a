import type { ReactNode } from 'react';
import { countOf } from '@shellhaul/model/wording';
import { useLocation, useNavigate } from '@tanstack/react-router';
import { useAtomValue } from 'jotai';
import { useSession } from '../session/context';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

/** Above every page, for as long as something is not on the server as the user left it. */
export function SyncBanner(): ReactNode {
  const session = useSession();
  const trouble = useAtomValue(session.trouble);
  const unsentCount = useAtomValue(session.unsentCount);
  if (!trouble) {
    return <ReviewBanner />;
  }
  const unsent = `${countOf(unsentCount, 'change has', 'changes have')} not reached the server, `
    + 'so keep this window open. ';
  return (
    <Notice tone="warn" message={(unsentCount > 0 ? unsent : '') + trouble.message}>
      <Button variant="plain" onPress={() => session.syncNow()}>Try again</Button>
    </Notice>
  );
}

function ReviewBanner(): ReactNode {
  const { replica } = useSession();
  const refusedCount = useAtomValue(replica.refused).length;
  const conflictCount = useAtomValue(replica.conflicts).length;
  const isReviewing = useLocation().pathname === '/changes';
  const navigate = useNavigate();
  if (isReviewing || refusedCount + conflictCount === 0) {
    return null;
  }
  const message = refusedCount > 0
    ? `The server refused ${countOf(refusedCount, 'change')}.`
    : `${countOf(conflictCount, 'item was', 'items were')} also changed on another device.`;
  return (
    <Notice tone="warn" message={message}>
      <Button variant="plain" onPress={() => navigate({ to: '/changes' })}>Review</Button>
    </Notice>
  );
}

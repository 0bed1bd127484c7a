import type { ActivityFilter, ActivityPage, AuditEvent } from '@shellhaul/model/api/activity';
import type { Loaded } from '../../ui/use-loaded';
import { useCallback, useMemo, useState } from 'react';
import { useWorkbench } from '../../app-context';
import { useLoaded } from '../../ui/use-loaded';

interface Activity {
  events: AuditEvent[];
  /** Of the page that was asked for last. */
  state: Loaded<ActivityPage>;
  loadOlder: () => void;
  retry: () => Promise<void>;
}

/** Pages through one filter's events. For another filter, give the component another `key`. */
export function useActivity(teamId: string, filter: ActivityFilter): Activity {
  const { teams } = useWorkbench();
  const [earlierPages, setEarlierPages] = useState<ActivityPage[]>([]);
  const before = earlierPages.at(-1)?.next ?? undefined;
  const { actorId, host, action } = filter;
  const [loaded, retry] = useLoaded(useCallback(
    () => teams.activity(teamId, { actorId, host, action, before }),
    [teams, teamId, actorId, host, action, before],
  ));

  // While a page is on its way, `loaded` still holds the one before it.
  const isOnItsWay = loaded.kind === 'loaded' && earlierPages.includes(loaded.value);
  const page = isOnItsWay ? undefined : loaded.value;
  const events = useMemo(
    () => [...earlierPages, page].flatMap(each => each?.events ?? []),
    [earlierPages, page],
  );

  function loadOlder(): void {
    if (page?.next) {
      setEarlierPages([...earlierPages, page]);
    }
  }

  return { events, state: isOnItsWay ? { kind: 'loading' } : loaded, loadOlder, retry };
}

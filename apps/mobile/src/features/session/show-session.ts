import { router } from 'expo-router';

export type SessionTab = 'terminal' | 'files' | 'runner';

/** Shows a tab of a host's Session hub, going back to the hub if it is open under this screen. */
export function showSession(hostId: string, tab: SessionTab = 'terminal'): void {
  const hub = { pathname: '/hosts/[id]', params: { id: hostId, tab } } as const;
  if (router.canDismiss()) {
    router.dismissTo(hub);
  } else {
    router.push(hub);
  }
}

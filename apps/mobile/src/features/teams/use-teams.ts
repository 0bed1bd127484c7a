import type { Workspace } from '@shellhaul/model/api/sync';
import type { ReceivedInvitation, TeamList } from '@shellhaul/model/api/teams';
import type { Loaded } from '../../ui/use-loaded';
import { useAtomValue } from 'jotai';
import { useCallback, useEffect } from 'react';
import { useWorkbench } from '../../app-context';
import { useLoaded } from '../../ui/use-loaded';

export interface Loading {
  state: Loaded<void>;
  reload: () => Promise<void>;
  /** As `reload`, but it throws a failure, since the notice of one may be out of view. */
  refresh: () => Promise<void>;
}

/** Asks the server as the screen opens. What it said before shows meanwhile. */
export function useTeamList(): [TeamList | undefined, Loading] {
  const { teams } = useWorkbench();
  const [state, reload] = useLoaded(useCallback(() => teams.refresh(), [teams]));

  async function refresh(): Promise<void> {
    await teams.refresh();
    if (state.kind === 'failed') {
      await reload();
    }
  }

  return [useAtomValue(teams.list), { state, reload, refresh }];
}

/** It looks for them whenever the account is read. */
export function useInvitations(): ReceivedInvitation[] {
  const { account, teams } = useWorkbench();
  const state = useAtomValue(account.state);
  useEffect(() => {
    if (state.kind === 'signed-in') {
      teams.loadQuietly();
    }
  }, [state, teams]);
  return useAtomValue(teams.list)?.invitations ?? [];
}

export function useSyncedTeams(): Workspace[] {
  return useAtomValue(useWorkbench().teams.synced);
}

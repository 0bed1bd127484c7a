import type { Workspace } from '@shellhaul/model/api/sync';
import type { TeamList } from '@shellhaul/model/api/teams';
import type { Loaded } from '../../ui/use-loaded';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';
import { useWorkbench } from '../../app-context';
import { useLoaded } from '../../ui/use-loaded';

export interface Loading {
  state: Loaded<void>;
  reload: () => Promise<void>;
}

/** Asks the server as the screen opens. What it said before shows meanwhile. */
export function useTeamList(): [TeamList | undefined, Loading] {
  const { teams } = useWorkbench();
  const [state, reload] = useLoaded(useCallback(() => teams.refresh(), [teams]));
  return [useAtomValue(teams.list), { state, reload }];
}

export function useSyncedTeams(): Workspace[] {
  return useAtomValue(useWorkbench().teams.synced);
}

export function useOwnUserId(): string | undefined {
  const state = useAtomValue(useWorkbench().account.state);
  return state.kind === 'signed-in' ? state.profile.userId : undefined;
}

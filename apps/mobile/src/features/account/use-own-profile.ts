import type { Account } from '@shellhaul/model/api/account';
import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';

export function useOwnProfile(): Account | undefined {
  const state = useAtomValue(useWorkbench().account.state);
  return state.kind === 'signed-in' ? state.profile : undefined;
}

export function useIsSignedIn(): boolean {
  return useOwnProfile() !== undefined;
}

import { useAtomValue } from 'jotai';
import { useWorkbench } from '../../app-context';

export function useIsSignedIn(): boolean {
  return useAtomValue(useWorkbench().account.state).kind === 'signed-in';
}

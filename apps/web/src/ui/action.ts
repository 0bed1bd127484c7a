import { describeError } from '@shellhaul/model/failure';
import { toast } from 'sonner';

/** What a control does. It may be async. */
export type Action = () => unknown;

/** Runs an action, and shows what it throws. */
export function attempt(action: Action): void {
  new Promise(resolve => resolve(action())).catch((error: unknown) => {
    toast.error(describeError(error));
  });
}

import { Failure } from '@shellhaul/model/failure';

export function stopIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Failure('cancelled', 'Cancelled.');
  }
}

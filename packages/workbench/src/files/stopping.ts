import { Failure } from '@shellhaul/model/failure';

export function throwIfStopped(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Failure('cancelled', 'Stopped.');
  }
}

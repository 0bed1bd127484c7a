import type { Transfer } from '../transfers/transfer';
import type { Run } from './run';
import { MAX_ARTIFACT_BYTES } from './run-limits';

export function takesAnswers({ state, options, cancelRequested }: Run): boolean {
  return state === 'running' && options.needsTerminal === true && !cancelRequested;
}

/** Only a run that may be stuck: one that waits, or that Cancel has yet to end. */
export function canStopWatching({ state, wait, cancelRequested }: Run): boolean {
  return state === 'running' && (wait !== undefined || cancelRequested);
}

/** Not while a transfer of the artifact stands, because that has its own Pause and Retry. */
export function canRetrieveArtifact({ artifact }: Run, transfers: readonly Transfer[]): boolean {
  return artifact.state === 'available'
    && artifact.size <= MAX_ARTIFACT_BYTES
    && !transfers.some(each => each.id === artifact.transferId && each.state !== 'cancelled');
}

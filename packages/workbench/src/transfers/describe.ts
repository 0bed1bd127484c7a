import type { Activity, Totals, Transfer } from './transfer';
import { countOf, formatCount } from '@shellhaul/model/wording';
import prettyBytes from 'pretty-bytes';
import { showName } from '../files/remote-name';

export const KEPT_IN_APP = 'Storage access was not given, so this is kept in app storage, '
  + 'under Jobs › Downloads.';

const ACTIVITY_WORDS: Record<Exclude<Activity['kind'], 'moving'>, string> = {
  connecting: 'Connecting…',
  waiting: 'Waiting for the host to allow another session…',
  listing: 'Listing…',
  verifying: 'Verifying…',
};

export function titleOf({ firstName, itemCount }: Transfer): string {
  const name = showName(firstName);
  return itemCount === 1 ? name : `${name} and ${countOf(itemCount - 1, 'more', 'more')}`;
}

/** From 0 to 1. */
export function progressOf({ state, totals }: Transfer): number {
  if (state === 'done') {
    return 1;
  }
  return totals.bytes === 0 ? 0 : totals.doneBytes / totals.bytes;
}

/** One line on how far it has come, such as "Paused · 12 MB of 64 MB". */
export function statusOf(transfer: Transfer): string {
  const { activity, state, totals } = transfer;
  if (activity && activity.kind !== 'moving') {
    return ACTIVITY_WORDS[activity.kind];
  }
  switch (state) {
    case 'pending':
      return 'Queued';
    case 'active':
      return joinParts(filesSoFar(totals), bytesSoFar(totals)) || 'Starting…';
    case 'paused':
      return joinParts('Paused', filesSoFar(totals) || bytesSoFar(totals));
    case 'failed':
      return joinParts('Failed', filesSoFar(totals) || bytesSoFar(totals));
    case 'cancelled':
      return joinParts('Cancelled', totals.doneFiles > 0 && filesSoFar(totals));
    case 'done': {
      const files = totals.files !== 1 && countOf(totals.files, 'file');
      const skipped = totals.skipped > 0 && countOf(totals.skipped, 'skipped', 'skipped');
      return joinParts('Done', files, prettyBytes(totals.bytes), skipped);
    }
  }
}

/** The speed and the time left, once they are known. */
export function paceOf({ activity, totals }: Transfer): string | undefined {
  if (activity?.kind !== 'moving' || activity.bytesPerSecond === undefined) {
    return undefined;
  }
  const leftBytes = totals.bytes - totals.doneBytes;
  if (leftBytes === 0) {
    return 'Finishing…';
  }
  if (activity.bytesPerSecond === 0) {
    return 'Stalled';
  }
  const left = describeDuration(leftBytes / activity.bytesPerSecond);
  return `${prettyBytes(activity.bytesPerSecond)}/s · ${left} left`;
}

export function describeVerdicts(verdicts: NonNullable<Transfer['verdicts']>): string {
  const { same, different, unchecked } = verdicts;
  if (different === 0 && unchecked === 0) {
    return same === 1 ? 'SHA-256 matches.' : `SHA-256 matches for all ${countOf(same, 'file')}.`;
  }
  const sentences = [
    different > 0 && `${countOf(different, 'file differs', 'files differ')} from the host’s.`,
    unchecked > 0 && `${countOf(unchecked, 'file')} could not be checked.`,
    same > 0 && `${countOf(same, 'matches', 'match')}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

function describeDuration(seconds: number): string {
  if (seconds <= 59) {
    return `${Math.ceil(seconds)} s`;
  }
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function filesSoFar({ files, doneFiles }: Totals): string | false {
  return files > 1 && `${formatCount(doneFiles)} of ${countOf(files, 'file')}`;
}

function bytesSoFar({ bytes, doneBytes }: Totals): string | false {
  return bytes > 0 && `${prettyBytes(doneBytes)} of ${prettyBytes(bytes)}`;
}

function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

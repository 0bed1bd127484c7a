import type { Snapshot } from './snapshot';

export interface SaveRequest {
  /** Names this save's temporary file. */
  id: string;
  path: string;
  bytes: Uint8Array;
  digest: string;
  /** The version that the edits were made to. A save replaces no other. */
  base: Snapshot;
  /** Saves that a lost link cut off. Their temporary files may still be there. */
  abandonedIds: string[];
  mayChangeOwner?: boolean;
}

/** The host no longer holds the version that was edited, so nothing was written. */
export type Conflict
  = | { kind: 'changed'; theirs: Snapshot }
    /** It has changed, and is now too large to compare or to keep for an undo. */
    | { kind: 'outgrown' }
    | { kind: 'vanished' };

/** Why an account that cannot run commands wrote nothing. */
type SftpObstacle = { kind: 'owner-would-change' } | { kind: 'cannot-replace' };

export type SaveResult = { kind: 'saved' } | Conflict | SftpObstacle;

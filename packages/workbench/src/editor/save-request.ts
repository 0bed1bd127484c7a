import type { Snapshot } from './snapshot';

/** What the user may agree to where an account cannot run commands. */
export type Consent = 'change-owner' | 'write-in-place';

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
  consent?: Consent;
}

/** The host no longer holds the version that was edited, so nothing was written. */
export type Conflict
  = | { kind: 'changed'; theirs: Snapshot }
    /** It has changed, and is now too large to compare or to keep for an undo. */
    | { kind: 'outgrown' }
    | { kind: 'vanished' };

/** No way to save is both safe and harmless, so the user picks. Nothing was written. */
export interface NeedsConsent {
  kind: 'needs-consent';
  choices: Consent[];
}

export type SaveResult = { kind: 'saved' } | Conflict | NeedsConsent;

import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { Drafts } from './drafts';
import type { LastSaves } from './last-saves';

export interface EditorLimits {
  /** While typing goes on, the draft is stored this often. */
  draftIntervalMs: number;
  followIntervalMs: number;
  /** How long Follow waits before it tries a lost connection again. */
  reconnectMs: number;
}

export const EDITOR_LIMITS: EditorLimits = {
  draftIntervalMs: 1000,
  followIntervalMs: 1000,
  reconnectMs: 5000,
};

/** What every open file stands on. */
export interface EditorParts {
  core: Core;
  connections: Connections;
  drafts: Drafts;
  lastSaves: LastSaves;
  limits: EditorLimits;
}

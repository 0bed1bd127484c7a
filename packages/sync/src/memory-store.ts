import type { ReplicaStore } from './replica-store';
import { FIRST_CHECKPOINT } from './replica-store';

/**
 * For the web editor, which leaves nothing behind in the browser. A replica holds its whole state
 * in memory already, so there is nothing more to keep.
 */
export const memoryStore: ReplicaStore = {
  load: async () => ({
    records: [],
    queue: [],
    unreadable: [],
    conflicts: [],
    checkpoint: FIRST_CHECKPOINT,
  }),
  commit: async () => {},
};

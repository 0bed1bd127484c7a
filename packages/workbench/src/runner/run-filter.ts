import type { Run } from './run';
import { filterByWords } from '@shellhaul/model/search';
import { isLive } from './run';

export type StateFilter = 'all' | 'live' | 'succeeded' | 'failed' | 'cancelled';

/** History as it is listed: live runs first, and the newest first within each kind. */
export function filterRuns(oldestFirst: Run[], state: StateFilter, query: string): Run[] {
  const inState = oldestFirst.filter(run =>
    state === 'all' || state === (isLive(run) ? 'live' : run.state));
  const textsOf = (run: Run): string[] => [run.source.title ?? '', run.commandText, run.hostLabel];
  const found = filterByWords(inState, query, textsOf).reverse();
  return [...found.filter(isLive), ...found.filter(run => !isLive(run))];
}

import type { MarkedBlock } from '@shellhaul/workbench/runner/output/output-search';
import type { OutputBlock } from '@shellhaul/workbench/runner/output/output-text';
import { findMatches, markMatches } from '@shellhaul/workbench/runner/output/output-search';
import { useDeferredValue, useMemo, useState } from 'react';

export interface OutputSearch {
  isOpen: boolean;
  query: string;
  matchCount: number;
  /** Which match is the current one, from 0. */
  position: number;
  /** The output with its matches marked, and which of these blocks starts at the current one. */
  blocks: MarkedBlock[];
  currentIndex: number | undefined;
  open: () => void;
  close: () => void;
  setQuery: (query: string) => void;
  step: (by: 1 | -1) => void;
}

const CLOSED = { isOpen: false, query: '', position: 0 };

export function useOutputSearch(blocks: OutputBlock[]): OutputSearch {
  const [state, setState] = useState(CLOSED);
  const query = useDeferredValue(state.query);
  const matches = useMemo(() => findMatches(blocks, query), [blocks, query]);
  const position = Math.min(state.position, matches.length - 1);
  const marked = useMemo(
    () => markMatches(blocks, matches, matches[position]),
    [blocks, matches, position],
  );

  return {
    ...state,
    ...marked,
    position,
    matchCount: matches.length,
    open: () => setState({ ...CLOSED, isOpen: true }),
    close: () => setState(CLOSED),
    setQuery: typed => setState({ isOpen: true, query: typed, position: 0 }),
    step: by => setState({ ...state, position: (position + by + matches.length) % matches.length }),
  };
}

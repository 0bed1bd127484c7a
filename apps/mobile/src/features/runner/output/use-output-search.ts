import type { MarkedBlock, OutputMatch } from '@shellhaul/workbench/runner/output/output-search';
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

interface SearchState extends Pick<OutputSearch, 'isOpen' | 'query' | 'position'> {
  /** Its line still starts a block after the search is closed, so that the list does not move. */
  lastMatch?: OutputMatch;
}

const CLOSED: SearchState = { isOpen: false, query: '', position: 0 };

export function useOutputSearch(blocks: OutputBlock[]): OutputSearch {
  const [state, setState] = useState(CLOSED);
  const query = useDeferredValue(state.query);
  const matches = useMemo(() => findMatches(blocks, query), [blocks, query]);
  const position = Math.min(state.position, matches.length - 1);
  const current = state.lastMatch ?? matches[position];
  const marked = useMemo(() => markMatches(blocks, matches, current), [blocks, matches, current]);

  return {
    isOpen: state.isOpen,
    query: state.query,
    blocks: marked.blocks,
    currentIndex: state.lastMatch ? undefined : marked.currentIndex,
    position,
    matchCount: matches.length,
    open: () => setState({ ...state, isOpen: true }),
    close: () => setState({ ...CLOSED, lastMatch: current }),
    setQuery: typed => setState({ isOpen: true, query: typed, position: 0 }),
    step: by => setState({ ...state, position: (position + by + matches.length) % matches.length }),
  };
}

import type { EditorState, Extension } from '@codemirror/state';
import type { FindQuery, MatchCount } from './bridge';
import {
  closeSearchPanel,
  getSearchQuery,
  openSearchPanel,
  search,
  searchPanelOpen,
  SearchQuery,
  setSearchQuery,
} from '@codemirror/search';
import { EditorView } from '@codemirror/view';

const MAX_COUNTED_MATCHES = 1000;

/** The find bar is native. CodeMirror marks matches only with a panel, so it gets an empty one. */
export function finding(): Extension {
  return search({
    createPanel: () => ({ dom: document.createElement('div') }),
    scrollToMatch: range => EditorView.scrollIntoView(range, { y: 'center' }),
  });
}

/** Marks the matches and selects the nearest one. An empty query ends the search. */
export function find(view: EditorView, { text, replacement, matchCase, isRegex }: FindQuery): void {
  if (text === '') {
    closeSearchPanel(view);
    return;
  }
  const query = new SearchQuery({
    search: text,
    replace: replacement,
    caseSensitive: matchCase,
    regexp: isRegex,
    literal: !isRegex,
  });
  openSearchPanel(view);
  view.dispatch({ effects: setSearchQuery.of(query) });
  if (query.valid) {
    selectNearest(view, query);
  }
}

function selectNearest(view: EditorView, query: SearchQuery): void {
  const ahead = query.getCursor(view.state, view.state.selection.main.from).next();
  const nearest = ahead.done ? query.getCursor(view.state).next() : ahead;
  if (!nearest.done) {
    const { from, to } = nearest.value;
    view.dispatch({
      selection: { anchor: from, head: to },
      effects: EditorView.scrollIntoView(from, { y: 'center' }),
    });
  }
}

export function countMatches(state: EditorState): MatchCount | null {
  if (!searchPanelOpen(state)) {
    return null;
  }
  const query = getSearchQuery(state);
  if (!query.valid) {
    return { kind: 'bad-pattern' };
  }
  const selected = state.selection.main;
  const cursor = query.getCursor(state);
  let total = 0;
  let current: number | null = null;
  let step = cursor.next();
  while (!step.done && total < MAX_COUNTED_MATCHES) {
    total++;
    if (step.value.from === selected.from && step.value.to === selected.to) {
      current = total;
    }
    step = cursor.next();
  }
  return { kind: 'counted', current, total, hasMore: !step.done };
}

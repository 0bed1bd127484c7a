import type { StructuredPatchHunk } from 'diff';
import type { Content } from './text-format';
import { structuredPatch } from 'diff';
import { describeFormat } from './text-format';

const CONTEXT_LINES = 2;
/** The time to compare grows with the square of this, and the screen stands still meanwhile. */
const MAX_CHANGED_LINES = 500;

export type DifferenceRow
  /** `line` counts in the host's text, except on a line that only the user's text has. */
  = | { kind: 'both' | 'host' | 'mine'; line: number; text: string }
    | { kind: 'gap' }
    | { kind: 'note'; text: string };

/** What saving `mine` over `host` would change. */
export function differenceOf(host: Content, mine: Content): DifferenceRow[] {
  const rows = formatNotes(host, mine);
  const patch = structuredPatch('', '', host.text, mine.text, undefined, undefined, {
    context: CONTEXT_LINES,
    maxEditLength: MAX_CHANGED_LINES,
  });
  if (!patch) {
    const text = `More than ${MAX_CHANGED_LINES} lines differ, which is too many to show.`;
    return [...rows, { kind: 'note', text }];
  }
  for (const [index, hunk] of patch.hunks.entries()) {
    if (index > 0) {
      rows.push({ kind: 'gap' });
    }
    rows.push(...rowsOf(hunk));
  }
  return rows;
}

function formatNotes(host: Content, mine: Content): DifferenceRow[] {
  const theirs = describeFormat(host.format);
  const ours = describeFormat(mine.format);
  return theirs === ours ? [] : [{ kind: 'note', text: `On the host: ${theirs}. Yours: ${ours}.` }];
}

function rowsOf(hunk: StructuredPatchHunk): DifferenceRow[] {
  let hostLine = hunk.oldStart;
  let myLine = hunk.newStart;
  return hunk.lines.map((marked): DifferenceRow => {
    const text = marked.slice(1);
    switch (marked[0]) {
      case '-':
        return { kind: 'host', line: hostLine++, text };
      case '+':
        return { kind: 'mine', line: myLine++, text };
      case ' ':
        myLine++;
        return { kind: 'both', line: hostLine++, text };
      default:
        return { kind: 'note', text: 'No line break follows the line above.' };
    }
  });
}

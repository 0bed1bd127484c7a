import type { OutputBlock, Span } from './output-text';

export const MAX_MATCHES = 999;

export interface OutputMatch {
  blockKey: string;
  start: number;
  end: number;
}

export interface MarkedSpan extends Span {
  mark?: 'match' | 'current';
}

export interface MarkedBlock extends OutputBlock {
  spans: MarkedSpan[];
}

/** Where `query` stands in the output, in any letter case. */
export function findMatches(blocks: OutputBlock[], query: string): OutputMatch[] {
  if (query === '') {
    return [];
  }
  const pattern = new RegExp(query.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'), 'gi');
  const matches: OutputMatch[] = [];
  for (const block of blocks) {
    for (const { index, 0: found } of block.text.matchAll(pattern)) {
      matches.push({ blockKey: block.key, start: index, end: index + found.length });
      if (matches.length === MAX_MATCHES) {
        return matches;
      }
    }
  }
  return matches;
}

/**
 * Marks the matches. The current one's line is made to start a block, at `currentIndex`, because
 * a list can scroll to a row but not to a place inside one.
 */
export function markMatches(
  blocks: OutputBlock[],
  matches: OutputMatch[],
  current: OutputMatch | undefined,
): { blocks: MarkedBlock[]; currentIndex: number | undefined } {
  const matchedKeys = new Set(matches.map(each => each.blockKey));
  const marked: MarkedBlock[] = [];
  let currentIndex: number | undefined;

  for (const plain of blocks) {
    const block = matchedKeys.has(plain.key) ? markBlock(plain, matches, current) : plain;
    if (block.key !== current?.blockKey) {
      marked.push(block);
      continue;
    }
    const lineStart = block.text.lastIndexOf('\n', current.start) + 1;
    if (lineStart > 0) {
      marked.push(sliceBlock(block, 0, lineStart));
    }
    currentIndex = marked.length;
    marked.push(sliceBlock(block, lineStart, block.text.length));
  }
  return { blocks: marked, currentIndex };
}

function markBlock(block: OutputBlock, matches: OutputMatch[], current?: OutputMatch): MarkedBlock {
  const spans: MarkedSpan[] = [];
  let done = 0;
  for (const match of matches.filter(each => each.blockKey === block.key)) {
    const mark = match === current ? 'current' : 'match';
    spans.push(...sliceSpans(block.spans, done, match.start));
    for (const span of sliceSpans(block.spans, match.start, match.end)) {
      spans.push({ ...span, mark });
    }
    done = match.end;
  }
  return { ...block, spans: [...spans, ...sliceSpans(block.spans, done, block.text.length)] };
}

function sliceBlock(block: MarkedBlock, start: number, end: number): MarkedBlock {
  return {
    ...block,
    key: start === 0 ? block.key : `${block.key}+${start}`,
    text: block.text.slice(start, end),
    spans: sliceSpans(block.spans, start, end),
  };
}

function sliceSpans(spans: MarkedSpan[], start: number, end: number): MarkedSpan[] {
  const sliced: MarkedSpan[] = [];
  let position = 0;
  for (const span of spans) {
    const text = span.text.slice(Math.max(start - position, 0), Math.max(end - position, 0));
    if (text !== '') {
      sliced.push({ ...span, text });
    }
    position += span.text.length;
  }
  return sliced;
}

import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { TAIL_BYTES } from '../run-limits';
import { findMatches, markMatches } from './output-search';
import { OutputText, readableText, textOf } from './output-text';

function blocksOf(output: string, chunkBytes: number = Infinity) {
  const bytes = new TextEncoder().encode(output);
  const text = new OutputText();
  for (let start = 0; start < bytes.length; start += chunkBytes) {
    text.append(bytes.subarray(start, start + chunkBytes));
  }
  return text.blocks;
}

describe('output as it is shown', () => {
  const cases = [
    ['a progress line', 'start\n10%\r50%\r100%\ndone', 'start\n100%\ndone'],
    ['a progress line that ends in a return', '10%\r50%\r', '50%'],
    ['a terminal\'s line endings', 'one\r\ntwo\r\r\n', 'one\ntwo\n'],
    ['an erased line', 'working\x1B[2K\x1B[Gready\n', 'ready\n'],
    ['a spinner', 'wait |\b/\b-\bok', 'wait ok'],
    ['a title and a link', '\x1B]0;title\x07\x1B]8;;file:///a\x1B\\a\x1B]8;;\x1B\\', 'a'],
    ['other escapes', '\x1B[?25l\x1B(Bplain\x1B7\x07\0', 'plain'],
    ['wide characters', 'é 日本 🙂\n', 'é 日本 🙂\n'],
  ];

  it.each(cases)('reads %s', (_name, output, shown) => {
    expect(textOf(blocksOf(output))).toBe(shown);
  });

  it.each(cases)('reads %s that arrives a byte at a time', (_name, output, shown) => {
    expect(textOf(blocksOf(output, 1))).toBe(shown);
  });

  it('keeps a colour across lines until it is reset', () => {
    expect(blocksOf('\x1B[1;31mone\ntwo\x1B[0m three\n')[0]!.spans).toEqual([
      { text: 'one\ntwo', hue: 'red', emphasis: 'bold' },
      { text: ' three\n' },
    ]);
  });

  it('gives any other colour its nearest hue', () => {
    const [block] = blocksOf('\x1B[38;5;40ma\x1B[38;2;250;200;10mb\x1B[90mc\x1B[97md');

    expect(block!.spans.map(span => span.hue)).toEqual(['green', 'yellow', 'grey', undefined]);
  });

  it('shows binary output with no control characters', () => {
    expect(readableText(randomBytes(100_000)).replace(/[\n\t]/g, '')).not.toMatch(/\p{Cc}/u);
  });

  it('divides one endless line into small blocks, and loses none of it', () => {
    const line = 'x🙂'.repeat(20_000);

    const blocks = blocksOf(line);

    expect(textOf(blocks)).toBe(line);
    expect(Math.max(...blocks.map(block => block.text.length))).toBeLessThan(10_000);
  });

  it('holds little more than the tail of a long run', () => {
    const { length } = textOf(blocksOf('a line\n'.repeat(200_000), 50_000));

    expect(length / TAIL_BYTES).toBeCloseTo(1);
  });
});

describe('searching output', () => {
  it('finds the typed characters in any case, and not as a pattern', () => {
    const matches = findMatches(blocksOf('a.c[ abc[ A.C['), 'a.c[');

    expect(matches.map(each => each.start)).toEqual([0, 10]);
  });

  it('starts a block at the line of the current match, and marks it', () => {
    const blocks = blocksOf('error one\nfine\nan \x1B[31merr\x1B[0mor\n');
    const matches = findMatches(blocks, 'error');

    const marked = markMatches(blocks, matches, matches[1]);

    expect(marked.blocks[marked.currentIndex!]!.spans).toEqual([
      { text: 'an ' },
      { text: 'err', hue: 'red', mark: 'current' },
      { text: 'or', mark: 'current' },
      { text: '\n' },
    ]);
  });
});

import { expect, it } from 'vitest';
import { differenceOf } from './difference';
import { decodeContent } from './text-format';

const content = (text: string) => decodeContent(new TextEncoder().encode(text), 'utf-8')!;

it('shows the changed lines with their numbers and the lines around them', () => {
  expect(differenceOf(content('a\nb\nc\nd\n'), content('a\nb\nc\nx\n'))).toEqual([
    { kind: 'both', line: 2, text: 'b' },
    { kind: 'both', line: 3, text: 'c' },
    { kind: 'host', line: 4, text: 'd' },
    { kind: 'mine', line: 4, text: 'x' },
  ]);
});

it('says so when only the line ends differ', () => {
  expect(differenceOf(content('a\r\n'), content('a\n'))).toEqual([
    { kind: 'note', text: 'On the host: UTF-8 · CRLF. Yours: UTF-8 · LF.' },
  ]);
});

it('gives up on texts that have little in common', () => {
  expect(differenceOf(content('a\n'.repeat(5000)), content('b\n'.repeat(5000)))).toEqual([
    { kind: 'note', text: expect.stringContaining('too many to show') },
  ]);
});

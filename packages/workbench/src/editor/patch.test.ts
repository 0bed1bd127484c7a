import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { forAll } from '../../../../test/fuzz/fuzz';
import { patchBetween } from './patch';

const LINES = Array.from({ length: 5000 }, (_, index) => `setting_${index} = on\n`).join('');

function rebuilt(old, { head, tail, gaps, sent }) {
  const parts = [old.subarray(0, head)];
  let taken = 0;
  for (const { sentBefore, start, end } of gaps) {
    parts.push(sent.subarray(taken, taken + sentBefore), old.subarray(start, end));
    taken += sentBefore;
  }
  return Buffer.concat([...parts, sent.subarray(taken), old.subarray(old.length - tail)]);
}

it.each([
  ['lines that all differ', LINES],
  ['one line over and over', 'same\n'.repeat(10_000)],
  ['an empty file', ''],
])('gives the edited text back after any edits to %s', (_name, text) => {
  const edit = fc.record({
    at: fc.nat(text.length),
    removed: fc.oneof(fc.nat(20), fc.nat(30_000)),
    added: fc.tuple(fc.string(), fc.nat(600)).map(([word, times]) => word.repeat(times)),
  });
  forAll(fc.array(edit, { maxLength: 30, size: 'max' }), (edits) => {
    const edited = edits.reduce((before, { at, removed, added }) => {
      return before.slice(0, at) + added + before.slice(at + removed);
    }, text);
    const old = Buffer.from(text);

    expect(rebuilt(old, patchBetween(old, Buffer.from(edited))).toString()).toBe(edited);
  });
});

it('sends little for a change, an addition and a removal that lie far apart', () => {
  const edited = LINES
    .replace('setting_3 = on', 'setting_3 = off')
    .replace('setting_2000 =', '# Needed by the proxy.\nsetting_2000 =')
    .replace('setting_4990 = on\n', '');

  expect(patchBetween(Buffer.from(LINES), Buffer.from(edited)).sent.length).toBeLessThan(100);
});

import { expect, it } from 'vitest';
import { undoSmartPunctuation } from './smart-punctuation';

it.each([
  ['an opening quote', 'grep ', 'grep “', 'grep "'],
  ['a quote in the middle', 'echo its late', 'echo it’s late', 'echo it\'s late'],
  ['a quote over a selection', 'echo word', 'echo ‘', 'echo \''],
  ['a Russian quote', 'grep "ошибка', 'grep "ошибка»', 'grep "ошибка"'],
  ['a French quote and its space', 'echo ', 'echo «\xA0', 'echo "'],
  ['a second hyphen', 'ls - /tmp', 'ls — /tmp', 'ls -- /tmp'],
  ['a third hyphen', '--', '-—', '---'],
  ['a dash that the field still held at the next key', 'ls --', 'ls —a', 'ls --a'],
])('takes back %s', (_what, before, after, expected) => {
  expect(undoSmartPunctuation(before, after)).toBe(expected);
});

it.each([
  ['pasted text', 'cat ', 'cat “Sam’s — notes”'],
  ['text pasted over a longer selection', 'a long old name', 'Sam’s'],
  ['quotes that were there', 'Sam’s note', 'Sam’s notes'],
  ['the rest after a deletion', '“a”', '“”'],
  ['a long dash that was picked', 'a ', 'a —'],
  ['other scripts', 'grep ', 'grep 错'],
])('leaves %s alone', (_what, before, after) => {
  expect(undoSmartPunctuation(before, after)).toBe(after);
});

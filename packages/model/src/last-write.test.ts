import { expect, it } from 'vitest';
import { beats, hasSameContent } from './last-write';

const EARLIER = '2030-01-01T00:00:00.000Z';
const LATER = '2030-01-01T00:00:00.001Z';

it.each([
  ['the later stamp', { updatedAt: LATER }, { updatedAt: EARLIER, data: { label: 'z' } }],
  ['an edit over a delete in a tie', { updatedAt: LATER, data: {} }, { updatedAt: LATER }],
  [
    'the greater content in a tie',
    { updatedAt: LATER, data: { label: 'b' } },
    { updatedAt: LATER, data: { label: 'a' } },
  ],
])('picks %s, from either side', (_what, winner, loser) => {
  expect([beats(winner, loser), beats(loser, winner)]).toEqual([true, false]);
});

it('sees the same content in fields of another order', () => {
  const left = { data: { port: 22, tags: ['a'], keyId: undefined } };

  expect(hasSameContent(left, { data: { tags: ['a'], port: 22 } })).toBe(true);
});

it('sees a difference inside a list', () => {
  expect(hasSameContent({ data: { tags: ['a'] } }, { data: { tags: ['b'] } })).toBe(false);
});

it('sees a difference inside the logins of a published key', () => {
  const keyOn = hostname => ({ data: { provisionedOn: [{ hostname }] } });

  expect(hasSameContent(keyOn('web.test'), keyOn('db.test'))).toBe(false);
});

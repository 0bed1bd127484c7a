import { expect, it } from 'vitest';
import { ownerNames } from './entry';

it.each([
  ['-rw-r--r--    1 deploy   www-data       12 Jan  7 10:00 a', 'deploy', 'www-data'],
  ['-rw-r--r--    ? ada      domain users   12 Jan 12 10:00 a', 'ada', 'domain users'],
  ['-rw-r--r--    1 12       12             12 Jan  7 10:00 a', '12', '12'],
  ['a', undefined, undefined],
])('finds the owner and group in %j', (longName, owner, group) => {
  expect(ownerNames({ longName, size: 12 })).toEqual({ owner, group });
});

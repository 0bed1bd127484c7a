import { describe, expect, it } from 'vitest';
import { hostData } from '../../../test/samples';
import { jumpChain } from './jump-chain';

function chainOf(id, jumps) {
  const findHost = each => each in jumps
    ? { id: each, data: hostData({ label: each, jumpHostId: jumps[each] }) }
    : undefined;
  return jumpChain(findHost(id), findHost).map(hop => hop.id);
}

describe('a jump chain', () => {
  it('runs from the outermost host to the target', () => {
    const jumps = { db: 'inner', inner: 'outer', outer: undefined };

    expect(chainOf('db', jumps)).toEqual(['outer', 'inner', 'db']);
  });

  it('refuses a circle and names its hosts', () => {
    expect(() => chainOf('a', { a: 'b', b: 'a' })).toThrow('lead in a circle: a → b');
  });

  it('refuses a jump host that is gone', () => {
    expect(() => chainOf('db', { db: 'gone' })).toThrow('The jump host of db was deleted');
  });
});

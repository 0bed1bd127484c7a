import { describe, expect, it } from 'vitest';
import { hostData } from '../../../test/samples';
import { addressOf, groupByTag, searchHosts, sortHosts } from './host-list';

const host = (label, fields = {}) => ({ id: label, data: hostData({ label, ...fields }) });
const ids = hosts => hosts.map(each => each.id);

describe('the host list', () => {
  it('lists a host under each of its tags, and untagged ones last', () => {
    const groups = groupByTag([host('nas'), host('web', { tags: ['prod', 'eu'] })]);

    expect(groups.map(group => [group.title, ids(group.items)]))
      .toEqual([['eu', ['web']], ['prod', ['web']], ['No tag', ['nas']]]);
  });

  it('takes tags that differ only in letter case for one', () => {
    const groups = groupByTag([host('a', { tags: ['Web', 'web'] }), host('b', { tags: ['web'] })]);

    expect(groups.map(group => ids(group.items))).toEqual([['a', 'b']]);
  });

  it('sorts numbers by their value, whatever the letter case', () => {
    expect(ids(sortHosts([host('Web-10'), host('web-2')]))).toEqual(['web-2', 'Web-10']);
  });

  it('finds a host by words from its address and its tags', () => {
    const hosts = [host('a', { username: 'root', tags: ['EU'] }), host('b', { username: 'root' })];

    expect(ids(searchHosts(hosts, ' eu  ROOT'))).toEqual(['a']);
  });

  it('brackets an IPv6 address that has a port', () => {
    expect(addressOf({ hostname: '::1', port: 2222, username: 'ana' })).toBe('ana@[::1]:2222');
  });
});

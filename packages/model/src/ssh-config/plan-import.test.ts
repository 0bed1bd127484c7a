import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hostData } from '../../../../test/samples';
import { hostSchema } from '../host';
import { chosenHosts } from './choice';
import { NO_ANSWERS, planImport } from './plan-import';

function plan(text, options = {}) {
  return planImport(text, { ...NO_ANSWERS, savedHosts: [], defaultUsername: 'ada', ...options });
}

const labelsOf = hosts => hosts.map(host => host.data.label);
const imported = (text, options) => chosenHosts(plan(text, options), new Set());

const BEHIND_BASTION = 'Host db\n ProxyJump bastion\nHost bastion\n HostName gate.example.org';

describe('a host that needs a proxy is never a direct one', () => {
  it.each([
    ['its own ProxyCommand', 'Host db\n ProxyCommand nc %h %p', 'ProxyCommand, on line 2'],
    ['a pattern’s ProxyCommand', 'Host db\nHost d*\n ProxyCommand nc %h %p', 'on line 3'],
    ['a ProxyCommand after ProxyJump none', 'Host db\n ProxyJump none\n ProxyCommand nc', 'line 3'],
    ['a Match that runs a command', 'Match exec away\n ProxyJump gate\nHost db', 'may need'],
    [
      'one of two such Matches',
      'Match exec home\n ProxyJump none\nMatch exec away\n ProxyJump gate\nHost db',
      'may need the ProxyJump on line 4',
    ],
    ['a Match on the computer’s user', 'Match user root\n ProxyJump gate\nHost db', 'may need'],
    ['an Include of its own', 'Host db\n Include via-gate.conf', 'Include on line 2'],
    ['an Include at the top', 'Include work/*\nHost db', 'Include on line 1'],
    ['an Include under Host *', 'Host db\nHost *\n Include work/*', 'Include on line 3'],
    ['an Include under Match all', 'Host db\nMatch all\n Include work/*', 'Include on line 3'],
    ['a circle of jump hosts', 'Host db\nHost *\n ProxyJump gate', 'circle'],
    [
      'a jump host with a ProxyCommand',
      'Host db\n ProxyJump gate\nHost gat?\n ProxyCommand nc %h %p',
      'Its jump host gate cannot be imported',
    ],
    [
      'a name that DNS completes',
      'CanonicalizeHostname yes\nCanonicalDomains lan\nHost db\nHost *.lan\n ProxyJump gate',
      'CanonicalDomains',
    ],
  ])('with %s', (_name, text, reason) => {
    const { hosts, skipped } = plan(text);

    expect(hosts).toEqual([]);
    expect(skipped[0]).toMatchObject({ subject: 'Host db', reason: expect.stringMatching(reason) });
  });

  it('when its jump host is left out of the choice', () => {
    const chosen = chosenHosts(plan(`${BEHIND_BASTION}\nHost web`), new Set(['bastion', 'web']));

    expect(labelsOf(chosen)).toEqual(['db', 'bastion']);
  });
});

describe('an Include that the user ignores', () => {
  const ignoringColima = text => labelsOf(imported(text, { ignoredIncludes: ['colima'] }));

  it('holds no host back', () => {
    expect(ignoringColima('Include colima\nHost db')).toEqual(['db']);
  });

  it('does not stand for another Include', () => {
    expect(ignoringColima('Include colima\nInclude work\nHost db')).toEqual([]);
  });

  it('still holds back a host that it was written under', () => {
    expect(ignoringColima('Host web db\nHost d*\n Include colima')).toEqual(['web']);
  });
});

describe('what is skipped', () => {
  it('names each Include and Match, with its line', () => {
    const text = 'Include work/*\nMatch exec "on-vpn"\n Port 2\nMatch all\nHost web';

    const { skipped } = plan(text, { ignoredIncludes: ['work/*'] });

    expect(skipped).toMatchObject([
      { line: 1, subject: 'Include work/*' },
      { line: 2, subject: 'Match exec "on-vpn"', reason: expect.stringMatching('left out') },
      { line: 4, subject: 'Match all' },
    ]);
  });

  it('names the other options once each, and keeps none of their values', () => {
    const planned = plan('Host web\n IdentityFile ~/.ssh/secret\n identityfile b\n Prot 2222');

    expect(planned.skipped).toMatchObject([{ subject: 'identityfile, Prot' }]);
    expect(JSON.stringify(planned)).not.toContain('secret');
  });

  it('cautions where a Match that was left out may change a host', () => {
    const { hosts } = plan('Match host nas exec at-home\n HostName 192.0.2.1\nHost nas web');

    expect(hosts.map(host => host.cautions)).toEqual([
      ['Line 2, under a Match, may change its hostname.'],
      [],
    ]);
  });

  it('skips only the host whose value is wrong', () => {
    const { hosts, skipped } = plan('Host web\n Port 99999\nHost db');

    expect(labelsOf(hosts)).toEqual(['db']);
    expect(skipped).toEqual([{ line: 1, subject: 'Host web', reason: 'Port must be 1–65535.' }]);
  });

  it('guesses no username', () => {
    const planned = plan('Host web', { defaultUsername: '' });

    expect(planned).toMatchObject({ hosts: [], usesDefaultUsername: true });
  });
});

describe('importing again', () => {
  it('adds nothing', () => {
    const savedHosts = imported(BEHIND_BASTION);

    expect(imported(BEHIND_BASTION, { savedHosts })).toEqual([]);
  });

  it('leaves a host alone that was edited since', () => {
    const [{ id, data }] = imported('Host web');
    const savedHosts = [{ id, data: { ...data, label: 'Shop', port: 2222 } }];

    expect(imported('Host web', { savedHosts })).toEqual([]);
  });

  it('jumps through a host that was added by hand', () => {
    const data = hostData({ hostname: 'Gate.example.org', port: 22, username: 'ada' });
    const gate = { id: crypto.randomUUID(), data };

    expect(imported(BEHIND_BASTION, { savedHosts: [gate] }))
      .toMatchObject([{ data: { label: 'db', jumpHostId: gate.id } }]);
  });

  it('tells apart one private address behind two jump hosts', () => {
    const savedHosts = imported('Host db\n HostName 10.0.0.5\n ProxyJump east');

    const added = imported('Host db\n HostName 10.0.0.5\n ProxyJump west', { savedHosts });

    expect(labelsOf(added)).toEqual(['west', 'db']);
  });
});

it('logs in with a password where the config prefers one', () => {
  const hosts = imported('Host a\n PubkeyAuthentication no\nHost b\n'
    + ' PreferredAuthentications password\nHost c');

  expect(hosts.map(host => host.data.authMethod)).toEqual(['password', 'password', 'key']);
});

it.each([
  ['a BOM', text => `\uFEFF${text}`],
  ['bare carriage returns', text => text.replaceAll('\n', '\r')],
  ['a web page’s no-break spaces', text => text.replaceAll(' ', '\u00A0')],
  ['a phone’s curly quotes', text => text.replace('gate.example.org', '“gate.example.org”')],
])('reads a config with %s as a clean one', (_name, change) => {
  expect(plan(change(BEHIND_BASTION))).toEqual(plan(BEHIND_BASTION));
});

it.each([
  ['nothing in it', '', 'This names no host.'],
  ['an open quote', 'Host web\n User "ada', 'Line 2 has a quote that is not closed.'],
  ['no value', 'Host web\n\n Port # later', 'Line 3 gives Port no value.'],
  ['two values', 'Host web\n HostName a b', 'Line 2 gives HostName more than one value.'],
  ['a private key', '-----BEGIN OPENSSH PRIVATE KEY-----', 'Line 1 is not an SSH config’s option'],
  ['too much text', '#'.repeat(1_000_001), 'more than 1,000,000 characters'],
  ['too many hosts', `Host ${Array.from({ length: 5001 }, (_, n) => n).join(' ')}`, '5,000 hosts'],
  ['too many patterns', 'Host a*\n'.repeat(1001), 'more than 1,000 patterns'],
])('refuses a file with %s', (_name, text, message) => {
  expect(plan(text)).toMatchObject({ hosts: [], problem: expect.stringContaining(message) });
});

it('gives only valid hosts, and those once, whatever the text', () => {
  const keyword = fc.constantFrom(
    ...'Host Host Match HostName User Port ProxyJump Include constructor #'.split(' '),
  );
  const piece = fc.oneof(
    fc.constantFrom(...'a,b,a,b,*,!,",\\,%h,%,@,:,[,],22,none,host ,final , ,=,\uD800'.split(',')),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const line = fc.tuple(keyword, fc.array(piece, { minLength: 1, maxLength: 3 }))
    .map(([word, pieces]) => `${word} ${pieces.join('')}`);

  fc.assert(fc.property(fc.array(line, { maxLength: 6 }), (lines) => {
    const hosts = imported(lines.join('\n'));

    const ids = [undefined, ...hosts.map(host => host.id)];
    hosts.forEach(({ data }) => expect(ids).toContain(hostSchema.parse(data).jumpHostId));
    expect(imported(lines.join('\n'), { savedHosts: hosts })).toEqual([]);
  }), { seed: 6, numRuns: 3000 });
});

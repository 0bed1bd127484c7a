import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import process from 'node:process';
import { jumpChain } from '@shellhaul/model/jump-chain';
import { readConfig } from '@shellhaul/model/ssh-config/config';
import { planImport } from '@shellhaul/model/ssh-config/plan-import';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { describeWith } from '../servers/describe-with';
import { ConfigOracle } from './ask-ssh';
import { randomConfig } from './random-config';

const RANDOM_CONFIGS = Number(process.env.RANDOM_CONFIGS ?? 60);

const folder = mkdtempSync(join(tmpdir(), 'shellhaul-config-'));
afterAll(() => rmSync(folder, { recursive: true }));

function ourRoutes(text, names) {
  const defaultUsername = userInfo().username;
  const { hosts } = planImport(text, { savedHosts: [], ignoredIncludes: [], defaultUsername });
  return names.map((name) => {
    const host = hosts.find(each => each.data.label === name);
    return host && jumpChain(host, id => hosts.find(each => each.id === id))
      .map(({ data: { hostname, port, username } }) => ({ hostname, port, username }));
  });
}

function sshRoutes(text, names) {
  const oracle = new ConfigOracle(join(folder, 'config'), text);
  return names.map(name => oracle.routeTo(name));
}

describeWith(['openssh'], 'the import and ssh -G', () => {
  it.each([
    ['the first value winning', 'Host web\n Port 1\n Port 2\nHost web\n Port 3\n User a'],
    ['Host * at the top', 'Host *\n User a\nHost web\n User b'],
    ['Host * at the end', 'Host web\n User b\nHost *\n User a\n Port 2'],
    ['settings before any Host', 'User a\nHost web\n User b'],
    ['patterns and exceptions', 'Host web\nHost w?b !db\n Port 2\nHost * !web\n User a'],
    ['several names on a line', 'Host db web cache\n HostName %h.example.org'],
    ['equals signs', 'Host=web\n Port=2\n User = a\n HostName= b.example.org'],
    ['quotes', 'Host "web"\n User "Ada L"\n HostName \'b.example.org\''],
    ['a backslash', 'Host web\n User CORP\\ada'],
    ['comments', '# Host db\nHost web # shop\n Port 2 # moved\n User a#b\n ProxyJump gate # east'],
    ['letter case', 'HOST web\n hostNAME Shop.Example.ORG\nhost WEB\n port 2'],
    ['CRLF', 'Host web\r\n  User a\r\n  ProxyJump gate\r\n'],
    ['a jump host defined later', 'Host web\n ProxyJump gate\nHost gate\n HostName a.lan\n Port 2'],
    ['a jump host only inline', 'Host web\n ProxyJump ops@gate.example.org:2200'],
    ['an inline user and port', 'Host gate\n User a\n Port 2\nHost web\n ProxyJump b@gate:3'],
    ['a jump host as a URL', 'Host web\n ProxyJump ssh://ops@gate:2200'],
    ['a jump host on IPv6', 'Host web\n HostName 2001:db8::2\n ProxyJump [2001:db8::1]:2200'],
    ['a list of jump hosts', 'Host web\n ProxyJump a,b\nHost a b\n ProxyJump c'],
    ['ProxyJump none', 'Host web\n ProxyJump none\nHost *\n ProxyJump gate'],
    ['a ProxyJump before a ProxyCommand', 'Host web\n ProxyJump gate\n ProxyCommand unused'],
    ['a Match on the hostname', 'Host web\n HostName a.lan\nMatch host *.lan\n ProxyJump gate'],
    ['a Match on the user', 'Host web\n User root\nMatch user root\n Port 2'],
    ['a final pass', 'Host web\n HostName a.lan\nHost *.lan\n ProxyJump gate\nMatch final all'],
  ])('agree on %s', (_name, text) => {
    const [expected] = sshRoutes(text, ['web']);

    expect(expected).toBeDefined();
    expect(ourRoutes(text, ['web'])).toEqual([expected]);
  });

  it('agree on random configs', { timeout: RANDOM_CONFIGS * 2000 }, () => {
    fc.assert(fc.property(randomConfig, (text) => {
      const names = [...readConfig(text).named.keys()];

      expect(ourRoutes(text, names)).toEqual(sshRoutes(text, names));
    }), { seed: 6, numRuns: RANDOM_CONFIGS });
  });
});

import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MemoryServer } from '../../../../test/api/memory-server';
import { addHosts, hostLabels } from '../../../../test/sync/hosts';
import { emailOf, newPhone, restart, syncingPhone, twoPhones } from '../../../../test/sync/phones';
import { signIn, subscribe } from '../../../../test/sync/sign-in';
import { FIXED_SECRETS } from '../storage/secure-store';
import { serverAddressField } from './server-address';
import { storeToken } from './session-token';

let server;
beforeAll(async () => server = await new MemoryServer().listen());
afterAll(() => server.stop());

function stateOf({ store, account }) {
  return store.get(account.state).kind;
}

describe('a typed server address', () => {
  it.each([
    ['sync.example.org', 'https://sync.example.org'],
    [' HTTPS://Sync.Example.org/ ', 'https://sync.example.org'],
    ['nas.lan:8443/shellhaul/', 'https://nas.lan:8443/shellhaul'],
  ])('reads %j as %s', (typed, expected) => {
    expect(serverAddressField.parse(typed)).toBe(expected);
  });

  it.each([
    '',
    'ftp://example.org',
    'https://example.org@elsewhere.example',
    'https://example.org/?to=',
    'two words',
  ])('refuses %j', (typed) => {
    expect(serverAddressField.safeParse(typed).success).toBe(false);
  });

  it('is never contacted over plain HTTP', async () => {
    const { account, wire } = await newPhone(server);

    const requesting = account.requestCode('ada@shellhaul.test', wire.url);

    await expect(requesting).rejects.toThrow('must start with https://');
    expect(wire.exchanges).toEqual([]);
  });
});

describe('signing in', () => {
  it('takes the email and the code as people type them', async () => {
    const phone = await newPhone(server);

    const address = await phone.account.requestCode(' Ada@Shellhaul.TEST ');
    const code = await server.readCode('ada@shellhaul.test');
    await phone.account.signIn(address, `${code.slice(0, 4)} ${code.slice(4)}\n`);

    expect(stateOf(await restart(phone))).toBe('signed-in');
  });

  it('uses the same identity key each time', async () => {
    const phone = await syncingPhone(server);

    await signIn(phone, server, emailOf(phone));

    const [first, second] = phone.wire.bodiesOf('POST /auth/verify').map(body => JSON.parse(body));
    expect(second.device.publicIdentityKey).toBe(first.device.publicIdentityKey);
  });

  it('leaves sync off', async () => {
    const phone = await newPhone(server);
    await addHosts(phone, 1);
    phone.device.foreground.set(true);

    await signIn(phone, server, await subscribe(server));

    await expect(phone.sync.now()).rejects.toMatchObject({ kind: 'sync-off' });
    expect(phone.wire.transcript()).not.toContain('host-1');
  });
});

describe('the token', () => {
  it('is not sent if another server issued it', async () => {
    const { account, device, wire } = await syncingPhone(server);
    const otherSession = { ...account.session(), serverUrl: 'https://other.shellhaul.test' };
    await storeToken(device.secureStore, otherSession, 'token-of-another');

    await expect(account.refresh()).rejects.toMatchObject({ kind: 'signed-out' });

    expect(wire.transcript()).not.toContain('token-of-another');
  });

  it('is asked for again on a phone that was restored without its secrets', async () => {
    const phone = await syncingPhone(server);
    phone.device.secureStore.items.clear();

    await expect(phone.sync.now()).rejects.toThrow('Sign in again');

    expect(stateOf(phone)).toBe('ended');
  });
});

describe('a session that ends', () => {
  it('by revocation is noticed at once, and keeps the library', async () => {
    const [phone, other] = await twoPhones(server);
    await addHosts(phone, 1);
    phone.device.foreground.set(true);
    await expect.poll(() => phone.store.get(phone.sync.status).kind).toBe('synced');

    await other.account.api().revokeDevice(phone.account.session().profile.deviceId);

    await expect.poll(() => stateOf(phone)).toBe('ended');
    expect(hostLabels(phone)).toEqual(['host-1']);
  });

  it('by signing out turns sync off, and keeps the library', async () => {
    const phone = await syncingPhone(server);
    await addHosts(phone, 1);

    expect(await phone.account.signOut()).toBe(true);

    const restarted = await restart(phone);
    expect(restarted.store.get(restarted.sync.isOn)).toBe(false);
    expect(hostLabels(restarted)).toEqual(['host-1']);
  });

  it('by signing out offline still deletes the token', async () => {
    const { account, device, wire } = await syncingPhone(server);
    wire.stop();

    expect(await account.signOut()).toBe(false);

    expect(await device.secureStore.get(FIXED_SECRETS.sessionToken)).toBeNull();
  });

  it('by deleting the account empties the server, and keeps the library', async () => {
    const phone = await syncingPhone(server);
    const [id] = await addHosts(phone, 1);
    await phone.sync.now();

    await phone.account.delete();

    expect(await server.dump()).not.toContain(id);
    expect(stateOf(phone)).toBe('signed-out');
    expect(hostLabels(phone)).toEqual(['host-1']);
  });
});

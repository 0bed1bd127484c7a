import { DAY_MS } from '@shellhaul/model/access';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { MemoryServer } from '../../../../test/api/memory-server';
import { moveHost, nextPrompt, saveHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { hostData } from '../../../../test/samples';
import { relayForTest, serverForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { startDropbear } from '../../../../test/servers/dropbear';
import { forThisTest } from '../../../../test/servers/for-this-test';
import { startOpenSsh } from '../../../../test/servers/openssh';
import { syncInTurn, twoPhones } from '../../../../test/sync/phones';
import { HISTORY_DAYS } from '../library/history-table';
import { findRoute } from './route';

afterEach(() => vi.useRealTimers());

describeWith(['openssh', 'accounts'], 'passwords on OpenSSH', () => testPasswords(startOpenSsh));
describeWith(['dropbear', 'accounts'], 'passwords on Dropbear', () => testPasswords(startDropbear));

function testPasswords(startServer) {
  const server = serverForSuite(() => startServer({ login: 'password' }));

  async function addTrustedHost({ saved } = {}) {
    const { device, workbench } = await launchOnNewDevice();
    const hostId = await saveHost(workbench, server);
    await workbench.connections.trustHostKey(hostId, server.hostKeys()[0]);
    if (saved) {
      await workbench.connections.passwords.remember(hostId, saved);
    }
    const type = async (password, remember) =>
      (await nextPrompt(workbench, 'password')).answer({ password, remember });
    return { ...workbench, device, hostId, type };
  }

  it('keeps no password unless asked to', async () => {
    const { connections, device, hostId, type } = await addTrustedHost();

    await Promise.all([connections.connect(hostId), type(server.password, false)]);

    expect(device.secureStore.values()).toEqual([]);
  });

  it('logs in with a remembered password after a restart', async () => {
    const { connections, device, hostId, type } = await addTrustedHost();
    await Promise.all([connections.connect(hostId), type(server.password, true)]);

    const restarted = await device.launch();

    await expect(restarted.connections.connectQuietly(hostId)).resolves.toBeDefined();
  });

  it('remembers only the password that worked', async () => {
    const { connections, device, hostId, type } = await addTrustedHost({ saved: 'outdated' });
    const connecting = connections.connect(hostId);

    await type('mistyped', true);
    await type(server.password, true);
    await connecting;

    expect(device.secureStore.values()).toEqual([server.password]);
  });

  it('does not try a rejected password again by itself', async () => {
    const { connections, hostId } = await addTrustedHost({ saved: 'outdated' });
    await expect(connections.connectQuietly(hostId)).rejects.toMatchObject({ kind: 'needs-user' });

    await expect(connections.connectQuietly(hostId)).rejects.toThrow('Connect to web-1 to go on.');
  });

  it('does not send a saved password to a changed address', async () => {
    const { connections, library, hostId } = await addTrustedHost({ saved: server.password });
    const { port } = await relayForTest(server);

    await library.save('host', { ...library.get('host', hostId).data, port }, { id: hostId });
    await connections.trustHostKey(hostId, server.hostKeys()[0]);

    await expect(connections.connectQuietly(hostId)).rejects.toMatchObject({ kind: 'needs-user' });
  });

  it('forgets the password of an earlier address after a login at the new one', async () => {
    const phone = await addTrustedHost({ saved: 'for the old machine' });
    const { connections, device, hostId, type } = phone;
    await moveHost(phone, hostId, (await relayForTest(server)).port);
    await connections.trustHostKey(hostId, server.hostKeys()[0]);

    await Promise.all([connections.connect(hostId), type(server.password, false)]);

    expect(device.secureStore.values()).toEqual([]);
  });
}

describe('a saved password', () => {
  async function saveOne() {
    const { device, workbench } = await launchOnNewDevice();
    const { connections, library, store } = workbench;
    const jumpHostId = await library.save('host', hostData({ label: 'bastion' }));
    const hostId = await library.save('host', hostData({ jumpHostId }));
    await connections.passwords.remember(hostId, 'hunter2');
    const edit = (id, changes) =>
      library.save('host', { ...library.get('host', id).data, ...changes }, { id });
    const isNeeded = () =>
      store.get(connections.hostsNeedingCredentials).some(host => host.id === hostId);
    return { connections, library, device, hostId, jumpHostId, edit, isNeeded };
  }

  it.each([
    { hostname: 'localhost' },
    { port: 2 },
    { username: 'root' },
    { jumpHostId: undefined },
  ])('is needed anew after the change %o', async (change) => {
    const { hostId, edit, isNeeded } = await saveOne();

    await edit(hostId, change);

    expect(isNeeded()).toBe(true);
  });

  it('is needed anew when its jump host moves', async () => {
    const { jumpHostId, edit, isNeeded } = await saveOne();

    await edit(jumpHostId, { hostname: 'localhost' });

    expect(isNeeded()).toBe(true);
  });

  it('outlasts a new label', async () => {
    const { hostId, edit, isNeeded } = await saveOne();

    await edit(hostId, { label: 'renamed' });

    expect(isNeeded()).toBe(false);
  });

  async function sweepAfterDays({ passwords }, days) {
    await passwords.sweep();
    vi.setSystemTime(Date.now() + days * DAY_MS);
    await passwords.sweep();
  }

  it('serves again when an edit of the address is undone', async () => {
    const { connections, library, hostId, edit } = await saveOne();
    await edit(hostId, { username: 'mistake' });
    await sweepAfterDays(connections, HISTORY_DAYS - 1);

    await edit(hostId, { username: 'deploy' });
    await sweepAfterDays(connections, HISTORY_DAYS);

    expect(await connections.passwords.read(findRoute(library, hostId))).toBe('hunter2');
  });

  it('goes when an edit of the address can no longer be undone', async () => {
    const { connections, device, hostId, edit } = await saveOne();
    await edit(hostId, { username: 'root' });

    await sweepAfterDays(connections, HISTORY_DAYS);

    expect(device.secureStore.values()).toEqual([]);
  });

  describe('whose host another device deletes', () => {
    async function deletedElsewhere() {
      const [phone, other] = await twoPhones(await forThisTest(new MemoryServer().listen()));
      const hostId = await phone.library.save('host', hostData());
      await phone.connections.passwords.remember(hostId, 'hunter2');
      await syncInTurn(phone, other);
      await other.library.delete(other.library.get('host', hostId));
      await syncInTurn(other, phone);
      return { ...phone, hostId };
    }

    it('serves again when the host is brought back', async () => {
      const { connections, library, hostId } = await deletedElsewhere();
      await sweepAfterDays(connections, 1);

      await library.write(await library.recentlyDeleted());

      expect(await connections.passwords.read(findRoute(library, hostId))).toBe('hunter2');
    });

    it('goes when the host can no longer be brought back', async () => {
      const { connections, device } = await deletedElsewhere();

      await sweepAfterDays(connections, HISTORY_DAYS);

      expect(device.secureStore.values()).not.toContain('hunter2');
    });
  });

  it('can be forgotten', async () => {
    const { connections, device, hostId } = await saveOne();

    await connections.passwords.forget(hostId);

    expect(device.secureStore.values()).toEqual([]);
  });

  it('goes with its host', async () => {
    const { device, library, hostId } = await saveOne();

    await library.delete(library.get('host', hostId));

    await expect.poll(() => device.secureStore.values()).toEqual([]);
  });

  it('goes at the next launch if its host went in the background', async () => {
    const { device, library, hostId } = await saveOne();
    device.foreground.set(false);
    await library.delete(library.get('host', hostId));
    await device.quit();

    device.foreground.set(true);
    await device.launch();

    await expect.poll(() => device.secureStore.values()).toEqual([]);
  });
});

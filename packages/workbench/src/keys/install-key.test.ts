import { expect, it } from 'vitest';
import { addHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { openSshForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { destinationOf } from '../connections/destination';
import { installKey, publicKeyLine } from './install-key';
import { logInWithKey } from './key-use';

const FILE = '.ssh/authorized_keys';

async function hostAndNewKey(label = 'My phone') {
  const server = await openSshForTest({ unprivileged: true });
  const { workbench } = await launchOnNewDevice();
  const hostId = await addHost(workbench, server);
  const key = await workbench.keys.generate(label);
  const install = () => installKey(workbench, key, destinationOf(workbench.library, hostId));
  return { server, workbench, hostId, key, install };
}

describeWith(['openssh', 'accounts'], 'installing a key', () => {
  it('lets that key log in', async () => {
    const { server, workbench, hostId, key, install } = await hostAndNewKey();

    await install();
    await logInWithKey(workbench, workbench.library.get('host', hostId), key.id);
    workbench.connections.disconnect(hostId);
    await workbench.connections.connect(hostId);

    await expect.poll(() => server.log().match(/Accepted publickey.*/g).at(-1))
      .toContain(key.fingerprint);
  });

  it('adds it only once', async () => {
    const { server, key, install } = await hostAndNewKey();

    await install();
    await install();

    expect(await server.readFile(FILE)).toBe(`${publicKeyLine(key)}\n`);
  });

  it('keeps a last line that has no newline', async () => {
    const { server, key, install } = await hostAndNewKey();
    await server.writeFile(FILE, 'ssh-ed25519 AAAA laptop');

    await install();

    expect(await server.readFile(FILE)).toBe(`ssh-ed25519 AAAA laptop\n${publicKeyLine(key)}\n`);
  });

  it('does not count a line that is commented out', async () => {
    const { server, key, install } = await hostAndNewKey();
    await server.writeFile(FILE, `# ${publicKeyLine(key)}\n`);

    expect(await install()).toBe('added');
  });

  it('makes a file that only its owner reads', async () => {
    const { server, install } = await hostAndNewKey();

    await install();

    expect(await server.modeOf(FILE)).toBe(0o600);
  });

  it('writes a label as text', async () => {
    const { server, install } = await hostAndNewKey('Ana\'s $(id) "phone"');

    await install();

    expect(await server.readFile(FILE)).toContain('Ana\'s $(id) "phone"');
  });

  it('passes on the host’s reason when it cannot write', async () => {
    const { server, install } = await hostAndNewKey();
    await server.writeFile(FILE, '', { mode: 0o400 });

    await expect(install()).rejects.toThrow('Permission denied');
  });
});

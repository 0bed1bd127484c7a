import { expect, it } from 'vitest';
import { captureCommand } from '../../../../test/capture-command';
import { addHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { onOpenSshAndDropbear, relayForTest } from '../../../../test/server-fixtures';

onOpenSshAndDropbear('jump hosts', (bastion, serverForTest) => {
  async function addChain(outer = bastion, inner = bastion) {
    const { workbench } = await launchOnNewDevice();
    const jumpHostId = await addHost(workbench, outer, { label: 'bastion' });
    const hostId = await addHost(workbench, inner, { label: 'db', jumpHostId });
    const stateOf = id => workbench.store.get(workbench.connections.state(id));
    return { ...workbench, jumpHostId, hostId, stateOf };
  }

  async function refusing(server) {
    const relay = await relayForTest(server);
    relay.refuse();
    return relay;
  }

  it('runs commands on the host behind', async () => {
    const target = await serverForTest();
    const { connections, hostId } = await addChain(bastion, target);

    const { stdout } = await captureCommand(await connections.connect(hostId), 'printf %s "$HOME"');

    expect(new TextDecoder().decode(stdout)).toBe(target.home);
  });

  it('checks the key of each hop', async () => {
    const target = await serverForTest();
    const { connections, hostId } = await addChain(bastion, target);

    await connections.connect(hostId);

    const via = `127.0.0.1:${bastion.port}`;
    const { knownHosts } = connections;
    expect(knownHosts.find({ address: via, via: '' })).toMatchObject(bastion.hostKeys()[0]);
    expect(knownHosts.find({ address: `127.0.0.1:${target.port}`, via }))
      .toMatchObject(target.hostKeys()[0]);
  });

  it('names the jump host when that fails', async () => {
    const { connections, hostId } = await addChain(await refusing(bastion));

    await expect(connections.connect(hostId)).rejects.toThrow(/^db, through bastion: .*refused/);
  });

  it('names the host behind when that fails', async () => {
    const { connections, hostId } = await addChain(bastion, await refusing(bastion));

    await expect(connections.connect(hostId)).rejects.toThrow(/^db: .*refused/);
  });

  it('never connects directly when the jump host is gone', async () => {
    const relay = await relayForTest(bastion);
    const { connections, library, hostId, jumpHostId } = await addChain(bastion, relay);

    await library.delete(library.get('host', jumpHostId));

    await expect(connections.connect(hostId)).rejects.toMatchObject({ kind: 'jump-host-missing' });
    expect(relay.traffic().connections).toBe(0);
  });

  it('refuses jump hosts that lead in a circle', async () => {
    const { connections, library, hostId, jumpHostId } = await addChain();
    const { data } = library.get('host', jumpHostId);

    await library.save('host', { ...data, jumpHostId: hostId }, { id: jumpHostId });

    await expect(connections.connect(hostId)).rejects.toMatchObject({ kind: 'jump-circle' });
  });

  it('logs in once to a jump host that is also used itself', async () => {
    const relay = await relayForTest(bastion);
    const { connections, hostId, jumpHostId } = await addChain(relay);

    await Promise.all([connections.connect(hostId), connections.connect(jumpHostId)]);

    expect(relay.traffic().connections).toBe(1);
  });

  it('leaves a jump host with the last host behind it', async () => {
    const { connections, hostId, jumpHostId, stateOf } = await addChain();
    await connections.connect(hostId);

    connections.disconnect(hostId);

    expect(stateOf(jumpHostId).kind).toBe('disconnected');
  });

  it('stays on a jump host that is used itself', async () => {
    const { connections, hostId, jumpHostId, stateOf } = await addChain();
    await connections.connect(hostId);
    await connections.connect(jumpHostId);

    connections.disconnect(hostId);

    expect(stateOf(jumpHostId).kind).toBe('connected');
  });

  it('loses the host behind when the jump host drops', async () => {
    const relay = await relayForTest(bastion);
    const { connections, hostId, stateOf } = await addChain(relay);
    await connections.connect(hostId);

    relay.cut();

    await expect.poll(() => stateOf(hostId).kind).toBe('lost');
  });
});

import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { openText, typeOver } from '../../../../test/editor';
import { endTrial } from '../../../../test/plans';
import { RunnerPhone, runRequest, waitForFile } from '../../../../test/runner';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { digestOf, MB, startRig } from '../../../../test/transfers/rig';

const NEW_WORK = {
  'a command in the terminal': rig => rig.workbench.terminals.sendText(rig.hostId, 'true'),
  'a run': rig => rig.workbench.runner.start(runRequest([rig.hostId], 'true')),
  'a download': rig => rig.download(['notes.txt']),
  'opening a file': rig => openText(rig.workbench, rig.hostId, rig.host.path('notes.txt')),
};

describeWith(['openssh'], 'when everything has lapsed', () => {
  const server = openSshForSuite();

  it.each(Object.keys(NEW_WORK))('refuses %s, even on a connected host', async (work) => {
    const rig = await startRig(server);
    const { gate, store } = rig.workbench;
    await rig.host.writeFile('notes.txt', 'old');

    await endTrial(rig.workbench);

    await expect(NEW_WORK[work](rig)).rejects.toThrow('Your trial has ended');
    expect(store.get(gate.refusal)).toMatchObject({ kind: 'core-required' });
  });

  it('exports the library', async () => {
    const { device, workbench } = await startRig(server);
    await endTrial(workbench);

    await workbench.backups.exportFile();

    expect(device.documents.shared[0].text).toContain('web-1');
  });

  it('reattaches to a live run after a restart, shows it and cancels it', async (context) => {
    const phone = await RunnerPhone.launch(context, server);
    const command = `${waitForFile('go')}; echo $((6 * 7)); ${waitForFile('never')}`;
    const runId = await phone.startOnHost(command);
    await endTrial(phone.workbench);

    await phone.restart();
    await Promise.all([phone.untilShown(runId, '42'), server.writeFile('go', '')]);
    await phone.runner.cancel([runId]);

    expect((await phone.ended(runId)).ending).toMatchObject({ kind: 'cancelled', confirmed: true });
  });

  it('finishes a transfer that a lost connection had cut', async () => {
    const rig = await startRig(server);
    const content = randomBytes(2 * MB);
    await rig.host.writeFile('site.tar', content);
    rig.relay.cutAfter(MB, 'down');
    const { id, state } = await rig.download(['site.tar']);
    expect(state).toBe('failed');
    await endTrial(rig.workbench);

    await rig.retry(id);

    expect(digestOf(await rig.downloads.readBytes('site.tar'))).toBe(digestOf(content));
  });

  it('opens unsaved edits after a restart, and saves them', async () => {
    const rig = await startRig(server);
    const open = () => openText(rig.workbench, rig.hostId, rig.host.path('notes.txt'));
    await rig.host.writeFile('notes.txt', 'old');
    typeOver(await open(), 'old', 'new');
    await endTrial(rig.workbench);
    await rig.restartApp();

    await (await open()).save({});

    expect(await rig.host.readFile('notes.txt')).toBe('new');
  });
});

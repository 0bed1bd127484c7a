import { expect, it } from 'vitest';
import { captureCommand } from '../../../../test/capture-command';
import { launchBrowser } from '../../../../test/files/browsing';
import { fillFolder } from '../../../../test/files/fill-folder';
import { openSshForTest, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { describeOutcome } from './file-words';

async function browseThroughRelay(server) {
  const relay = await relayForTest(server);
  return { relay, ...await launchBrowser(relay) };
}

async function runsCommands({ connections }, hostId) {
  const { end } = await captureCommand(await connections.connectQuietly(hostId), 'true');
  return end.code === 0;
}

describeWith(['openssh'], 'browsing over a link that drops', () => {
  async function refreshWithNoLink() {
    const server = await openSshForTest();
    await server.writeFile('before', '');
    const { relay, browser, names } = await browseThroughRelay(server);
    await browser.refresh();
    relay.refuse();
    relay.cut();
    await browser.refresh();
    return { server, relay, browser, names };
  }

  it('keeps the rows when a refresh fails', async () => {
    const { browser, names } = await refreshWithNoLink();

    expect(browser.listing.get().status).toBe('failed');
    expect(names()).toEqual(['before']);
  });

  it('reads the rows again once the link is back', async () => {
    const { server, relay, browser, names } = await refreshWithNoLink();
    await server.writeFile('since', '');

    await relay.restore();
    await browser.catchUp();

    expect(names()).toEqual(['before', 'since']);
  });

  it('never passes off part of a folder as the whole', async () => {
    const server = await openSshForTest();
    fillFolder(server.path('many'), 900);
    const { relay, browser } = await browseThroughRelay(server);
    await browser.refresh();

    relay.cutAfter(50_000, 'down');
    await browser.open(server.path('many'));

    expect(browser.listing.get().error.kind).toBe('connection-lost');
  });

  it('is free for the next action after a check of many names was cut', async () => {
    const server = await openSshForTest();
    fillFolder(server.path('many'), 400);
    const { relay, workbench, browser, rows } = await browseThroughRelay(server);
    await browser.open(server.path('many'));

    relay.cutAfter(1000, 'up');
    await expect(browser.actions.findTaken(rows(), server.home)).rejects.toThrow();
    await relay.restore();
    await browser.refresh();

    expect(workbench.store.get(browser.actions.activity)).toBeNull();
  });

  it('stops a count though the link has gone silent', async () => {
    const server = await openSshForTest();
    await server.mkdir('site');
    const { relay, workbench, hostId, browser, row } = await browseThroughRelay(server);
    await browser.refresh();
    relay.goSilent();
    const counting = browser.actions.count([row('site')]);
    const activity = () => workbench.store.get(browser.actions.activity);
    await expect.poll(activity).toMatchObject({ done: 1 });

    activity().stop();

    await expect(counting).rejects.toMatchObject({ kind: 'cancelled' });
    expect(workbench.store.get(workbench.connections.state(hostId)).kind).toBe('connected');
  });

  it('says that a delete was cut short', async () => {
    const server = await openSshForTest();
    fillFolder(server.path('many'), 400);
    const { relay, browser, row } = await browseThroughRelay(server);
    await browser.refresh();
    const inventory = await browser.actions.count([row('many')]);

    relay.cutAfter(5000, 'up');
    const outcome = await browser.actions.delete(inventory);

    expect(outcome).toMatchObject({ refused: [], cutShortBy: 'lost-connection' });
  });

  it('does not claim that nothing was deleted when only the answer was lost', async () => {
    const server = await openSshForTest();
    await server.writeFile('dump', '');
    const { relay, browser, row } = await browseThroughRelay(server);
    await browser.refresh();
    const inventory = await browser.actions.count([row('dump')]);

    relay.cutAfter(1, 'down');
    const outcome = await browser.actions.delete(inventory);

    expect(describeOutcome('deleted', outcome)).toContain('may have been deleted');
  });
});

describeWith(['openssh', 'accounts'], 'browsing on an unusual host', () => {
  it('names a server without SFTP, and keeps the connection', async () => {
    const server = await openSshForTest({ sftp: 'none' });
    const { workbench, hostId, browser } = await launchBrowser(server);

    await browser.refresh();

    expect(browser.listing.get().error.kind).toBe('no-sftp');
    expect(workbench.store.get(workbench.connections.state(hostId)).kind).toBe('connected');
  });

  it('names a login script that prints into SFTP, and keeps the connection', async () => {
    const server = await openSshForTest({ unprivileged: true, shell: 'bash' });
    await server.writeFile('.bashrc', 'echo Welcome to web-1');
    const { workbench, hostId, browser } = await launchBrowser(server);

    await browser.refresh();

    expect(browser.listing.get().error.kind).toBe('sftp-garbled');
    expect(workbench.store.get(workbench.connections.state(hostId)).kind).toBe('connected');
    expect(await runsCommands(workbench, hostId)).toBe(true);
  });

  it('needs no shell to delete a tree', async () => {
    const server = await openSshForTest({ sftp: 'only' });
    await server.writeFile('app/logs/app.log', '');
    const { browser, row } = await launchBrowser(server);
    await browser.refresh();

    await browser.actions.delete(await browser.actions.count([row('app')]));

    expect(await server.exists('app')).toBe(false);
  });

  it('deletes from a disk that is full', async () => {
    const server = await openSshForTest({ unprivileged: true, diskBytes: 65_536 });
    await server.writeFile('core', new Uint8Array(65_536));
    const { browser, row } = await launchBrowser(server);
    await browser.refresh();
    expect(await browser.diskSpaceAt(row('core'))).toMatchObject({ availableBytes: 0 });

    await browser.actions.delete(await browser.actions.count([row('core')]));

    expect(await server.list()).toEqual([]);
  });
});

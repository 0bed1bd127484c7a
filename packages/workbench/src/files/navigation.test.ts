import { beforeAll, expect, it } from 'vitest';
import { addHost } from '../../../../test/connect';
import { launchBrowser } from '../../../../test/files/browsing';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';

describeWith(['openssh'], 'moving between folders', () => {
  const server = openSshForSuite();
  beforeAll(async () => {
    await server.writeFile('app/logs/app.log', '');
    await server.writeFile('app/.env', '');
    await server.mkdir('my site');
  });

  it('starts at home', async () => {
    const { browser, names } = await launchBrowser(server);

    await browser.refresh();

    expect(browser.folder).toBe(server.home);
    expect(names()).toEqual(['app', 'my site']);
  });

  it('starts in the last folder after a restart', async () => {
    const { device, hostId, browser } = await launchBrowser(server);
    await browser.open(server.path('app/logs'));

    const restarted = (await device.launch()).files.browser(hostId);
    await restarted.refresh();

    expect(restarted.folder).toBe(server.path('app/logs'));
  });

  it('starts at home if the last folder is gone', async () => {
    const { device, hostId, browser } = await launchBrowser(server);
    await server.mkdir('.brief');
    await browser.open(server.path('.brief'));
    await server.remove('.brief');

    const restarted = (await device.launch()).files.browser(hostId);
    await restarted.refresh();

    expect(restarted.listing.get()).toMatchObject({ status: 'ready', folder: server.home });
  });

  it('keeps each host’s bookmarks apart, across a restart', async () => {
    const { device, workbench, hostId, browser } = await launchBrowser(server);
    const otherId = await addHost(workbench, server, { label: 'web-2' });
    await browser.places.toggleBookmark('/var/log');

    const { files, store } = await device.launch();

    expect(store.get(files.browser(hostId).places.all).bookmarks).toEqual(['/var/log']);
    expect(store.get(files.browser(otherId).places.all).bookmarks).toEqual([]);
  });

  it('still has the bookmarks of a deleted host that is brought back', async () => {
    const { device, workbench, hostId, browser } = await launchBrowser(server);
    await browser.places.toggleBookmark('/var/log');
    await workbench.library.delete(workbench.library.get('host', hostId));
    const { files, library, store } = await device.launch();

    await library.write(await library.recentlyDeleted());

    expect(store.get(files.browser(hostId).places.all).bookmarks).toEqual(['/var/log']);
  });

  it('goes back to where it went up from', async () => {
    const { workbench, hostId, browser } = await launchBrowser(server);
    await browser.open(server.path('app/logs'));

    await browser.up();
    expect(workbench.files.currentFolder(hostId)).toBe(server.path('app'));
    await browser.back();
    expect(workbench.files.currentFolder(hostId)).toBe(server.path('app/logs'));
  });

  it('shows a folder seen before without waiting for the host', async () => {
    const { browser, names } = await launchBrowser(server);
    await browser.open(server.path('app/logs'));
    await browser.up();

    const listed = browser.back();

    expect(names()).toEqual(['app.log']);
    await listed;
  });

  it('ends in the folder that was asked for last', async () => {
    const { browser, names } = await launchBrowser(server);

    await Promise.all([browser.refresh(), browser.open('/'), browser.open(server.path('app'))]);

    expect(names()).toEqual(['logs']);
  });

  it('leaves the filter and the selection behind', async () => {
    const { workbench, browser, rows, names } = await launchBrowser(server);
    await browser.refresh();
    browser.view.setFilter('site');
    browser.view.select(rows());

    await browser.open(server.path('app'));

    expect(names()).toEqual(['logs']);
    expect(workbench.store.get(browser.view.selectedIds)).toBeNull();
  });

  it.each([
    ['~', ''],
    ['~/app/logs/', 'app/logs'],
    ['logs', 'app/logs'],
    ['../my site', 'my site'],
    ['  ~/app//logs\n', 'app/logs'],
    ['"~/my site"', 'my site'],
    ['~/my\\ site', 'my site'],
  ])('goes to the typed path %j', async (typed, expected) => {
    const { browser } = await launchBrowser(server);
    await browser.open(server.path('app'));

    await browser.goTo(typed);

    expect(browser.folder).toBe(server.path(expected));
  });

  it('reveals a typed file in its folder, even a hidden one', async () => {
    const { browser, names } = await launchBrowser(server);

    await browser.goTo('~/app/.env');

    await expect.poll(names).toEqual(['logs', '.env']);
  });

  it.each([
    ['~/nowhere', 'There is nothing at'],
    ['', 'Enter a path'],
    ['a\0b', 'Enter a path'],
    ['x'.repeat(300), /nothing at|could not read/],
  ])('stays where it is when given %j', async (typed, message) => {
    const { browser } = await launchBrowser(server);
    await browser.refresh();

    await expect(browser.goTo(typed)).rejects.toThrow(message);

    expect(browser.folder).toBe(server.home);
  });

  it('acts on no row after the host is edited to be another machine', async () => {
    const { workbench, hostId, browser, row } = await launchBrowser(server);
    await browser.refresh();
    const { data } = workbench.library.get('host', hostId);
    await workbench.library.save('host', { ...data, hostname: 'localhost' }, { id: hostId });

    const renaming = browser.actions.rename(row('app'), 'other');

    await expect(renaming).rejects.toMatchObject({ kind: 'host-changed' });
    expect(workbench.files.browser(hostId)).not.toBe(browser);
  });
});

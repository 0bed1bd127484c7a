import { appendFileSync } from 'node:fs';
import { readlink } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { launchBrowser, ODD_NAMES } from '../../../../test/files/browsing';
import { openSshForTest, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { startDropbear } from '../../../../test/servers/dropbear';
import { forThisTest } from '../../../../test/servers/for-this-test';
import { openHome, ROOT } from '../../../../test/servers/home';

const diskBytes = 1_000_000;

/** The server's home is a disk of its own. `moveAll` moves all of `source` there. */
async function twoDisks(starting = openSshForTest({ unprivileged: true, diskBytes })) {
  const server = await starting;
  const source = openHome(server.path('../source'), server);
  await source.mkdir('.');
  const relay = await relayForTest(server);
  const { workbench, browser, rows } = await launchBrowser(relay);

  async function moveAll(ifTaken = 'refuse') {
    await browser.open(source.home);
    return browser.actions.move(rows(), server.home, { taken: rows(), ifTaken });
  }
  const stop = () => workbench.store.get(browser.actions.activity).stop();
  return { server, source, relay, moveAll, stop };
}

/** As `twoDisks`, where cp waits after its work until `finishCopy` is called. */
async function withSlowCopy(start = openSshForTest) {
  const disks = await twoDisks(start({ shell: 'busybox', diskBytes }));
  const { server } = disks;
  const script = `#!/bin/sh
    PATH=/usr/bin:/bin
    cp "$@" && touch ~/held
    while [ -e ~/held ]; do sleep 0.02; done`;
  await server.remove('../busybox/cp');
  await server.writeFile('../busybox/cp', script, { mode: 0o755 });
  return {
    ...disks,
    untilCopied: () => expect.poll(() => server.exists('held')).toBe(true),
    finishCopy: () => server.remove('held'),
  };
}

const kindsOf = outcome => outcome.refused.map(({ failure }) => failure.kind);

describeWith(['openssh', 'dropbear', 'accounts'], 'moving to another disk', () => {
  it.each([
    ['OpenSSH', () => undefined],
    ['Dropbear with BusyBox', () => forThisTest(startDropbear({ shell: 'busybox', diskBytes }))],
  ])('takes a folder with its modes and links, on %s', async (_name, start) => {
    const { server, source, moveAll } = await twoDisks(start());
    await source.writeFile('site/run.sh', 'run', { mode: 0o750 });
    await source.symlink('run.sh', 'site/start');

    expect(await moveAll()).toEqual({ done: 1, refused: [] });

    expect(await server.modeOf('site/run.sh')).toBe(0o750);
    expect(await readlink(server.path('site/start'))).toBe('run.sh');
    expect(await source.list()).toEqual([]);
  });

  it('takes every name', async () => {
    const { server, source, moveAll } = await twoDisks();
    await Promise.all(ODD_NAMES.map(name => source.writeFile(name, name)));

    await moveAll();

    expect(await server.list()).toEqual([...ODD_NAMES].sort());
  });

  it.each([
    ['refuse', 'old'],
    ['overwrite', 'new'],
  ])('can %s a taken name', async (ifTaken, text) => {
    const { server, source, moveAll } = await twoDisks();
    await server.writeFile('page', 'old');
    await source.writeFile('page', 'new');

    await moveAll(ifTaken);

    expect(await server.readFile('page')).toBe(text);
  });

  it('keeps both files when the disk has no room to overwrite', async () => {
    const { server, source, moveAll } = await twoDisks();
    await server.writeFile('dump', 'old');
    await source.writeFile('dump', 'x'.repeat(2 * diskBytes));

    expect(kindsOf(await moveAll('overwrite'))).toEqual(['disk-full']);

    expect(await server.list()).toEqual(['dump']);
    expect(await server.readFile('dump')).toBe('old');
    expect(await source.exists('dump')).toBe(true);
  });

  it('says so when the original cannot be removed', async () => {
    const { server, source, moveAll } = await twoDisks();
    await source.mkdir('site/locked', { owner: ROOT, mode: 0o755 });
    await source.writeFile('site/locked/page', 'text');

    expect(kindsOf(await moveAll())).toEqual(['original-stays']);
    expect(await server.readFile('site/locked/page')).toBe('text');
  });

  it('leaves a file that is written to meanwhile', async () => {
    const { server, source, moveAll, untilCopied, finishCopy } = await withSlowCopy();
    await source.writeFile('app.log', 'one\n');
    const moving = moveAll();
    await untilCopied();

    appendFileSync(source.path('app.log'), 'two\n');
    await finishCopy();

    expect(kindsOf(await moving)).toEqual(['changed']);
    expect(await source.readFile('app.log')).toBe('one\ntwo\n');
    expect(await server.list()).toEqual([]);
  });

  it.each([
    ['OpenSSH', options => openSshForTest({ ...options, config: ['MaxSessions 1'] })],
    ['Dropbear', options => forThisTest(startDropbear(options))],
  ])('stops during the copy, and leaves both sides as they were, on %s', async (_name, start) => {
    const { server, source, moveAll, untilCopied, stop } = await withSlowCopy(start);
    await server.writeFile('dump', 'old');
    await source.writeFile('dump', 'new');
    const moving = moveAll('overwrite');
    await untilCopied();

    stop();

    expect(await moving).toEqual({ done: 0, refused: [], cutShortBy: 'user' });
    expect(await server.list()).not.toContainEqual(expect.stringContaining('.part'));
    expect([await source.readFile('dump'), await server.readFile('dump')]).toEqual(['new', 'old']);
  });

  it('finishes on the host when the link drops', async () => {
    const { server, source, relay, moveAll, untilCopied, finishCopy } = await withSlowCopy();
    await source.writeFile('dump', 'text');
    const moving = moveAll();
    await untilCopied();

    relay.cut();
    expect(await moving).toMatchObject({ cutShortBy: 'lost-connection' });
    await finishCopy();

    await expect.poll(() => server.list()).toEqual(['dump']);
    expect(await source.list()).toEqual([]);
  });

  it('says why an SFTP-only account cannot', async () => {
    const { source, moveAll } = await twoDisks(openSshForTest({ sftp: 'only', diskBytes }));
    await source.writeFile('page', 'text');

    expect(kindsOf(await moveAll())).toEqual(['other-disk']);
    expect(await source.exists('page')).toBe(true);
  });
});

import { expect, it, vi } from 'vitest';
import { launchBrowser } from '../../../../test/files/browsing';
import { openSshForTest, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';

const LOST = { kind: 'connection-lost' };
const CUT_SHORT = { done: 0, refused: [], cutShortBy: 'lost-connection' };
const DONE = { done: 1, refused: [] };

/** The host handles the next SFTP call of that name, and the app hears only of a cut link. */
async function losingAnswerTo(call) {
  const server = await openSshForTest();
  await server.writeFile('page', 'text');
  await server.mkdir('site');
  const relay = await relayForTest(server);
  const { workbench, hostId, browser, row } = await launchBrowser(relay);
  await browser.refresh();

  const connection = await workbench.connections.connectQuietly(hostId);
  await connection.withSftp('browse', async (sftp) => {
    const send = sftp[call];
    vi.spyOn(sftp, call).mockImplementationOnce(async (...request) => {
      await Promise.allSettled([send(...request)]);
      relay.cut();
      return send(...request);
    });
  });
  return { server, actions: browser.actions, page: row('page'), site: server.path('site') };
}

describeWith(['openssh'], 'after its answer was lost, the retry of', () => {
  it.each([
    ['createFolder', 'mkdir'],
    ['createFile', 'open'],
  ])('%s succeeds', async (action, call) => {
    const { server, actions } = await losingAnswerTo(call);
    await expect(actions[action](server.home, 'new')).rejects.toMatchObject(LOST);

    expect(await actions[action](server.home, 'new')).toBe(server.path('new'));
  });

  it('a new file does not take an older one for its own', async () => {
    const { server, actions } = await losingAnswerTo('open');
    await expect(actions.createFile(server.home, 'page')).rejects.toMatchObject(LOST);

    const retrying = actions.createFile(server.home, 'page');

    await expect(retrying).rejects.toMatchObject({ kind: 'name-taken' });
  });

  it('a rename succeeds', async () => {
    const { server, actions, page } = await losingAnswerTo('rename');
    await expect(actions.rename(page, 'index')).rejects.toMatchObject(LOST);

    expect(await actions.rename(page, 'index')).toBe(server.path('index'));
  });

  it('a rename does not take an older file for its own', async () => {
    const { server, actions, page } = await losingAnswerTo('rename');
    await server.writeFile('index', 'an older file');
    await expect(actions.rename(page, 'index')).rejects.toMatchObject(LOST);
    await server.remove('page');

    await expect(actions.rename(page, 'index')).rejects.toMatchObject({ kind: 'name-taken' });
  });

  it('a move does not find the name taken by the file itself', async () => {
    const { actions, page, site } = await losingAnswerTo('rename');
    expect(await actions.move([page], site)).toEqual(CUT_SHORT);

    expect(await actions.findTaken([page], site)).toEqual([]);
    expect(await actions.move([page], site)).toEqual(DONE);
  });

  it('a move that overwrites succeeds', async () => {
    const { server, actions, page, site } = await losingAnswerTo('posixRename');
    await server.writeFile('site/page', 'old');
    const overwrite = () => actions.move([page], site, { taken: [page], ifTaken: 'overwrite' });
    expect(await overwrite()).toEqual(CUT_SHORT);

    expect(await overwrite()).toEqual(DONE);
    expect(await server.readFile('site/page')).toBe('text');
  });

  it('a delete succeeds', async () => {
    const { actions, page } = await losingAnswerTo('unlink');
    expect(await actions.delete(await actions.count([page]))).toEqual(CUT_SHORT);

    expect(await actions.delete(await actions.count([page]))).toEqual(DONE);
  });

  it('a change of permissions succeeds', async () => {
    const { server, actions, page } = await losingAnswerTo('setstat');
    const change = { set: 0o600, clear: 0o7177 };
    expect(await actions.changeMode([page], change)).toEqual(CUT_SHORT);

    expect(await actions.changeMode([page], change)).toEqual(DONE);
    expect(await server.modeOf('page')).toBe(0o600);
  });
});

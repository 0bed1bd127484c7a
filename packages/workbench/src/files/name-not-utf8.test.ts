import { Buffer } from 'node:buffer';
import { writeFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { describeOnEachServer, refusalKinds } from '../../../../test/files/browsing';
import { warningOf } from './file-words';
import { commonBits } from './mode';

function writeLatin1Name(folder, name) {
  return writeFile(Buffer.concat([Buffer.from(`${folder}/`), Buffer.from(name, 'latin1')]), '');
}

describeOnEachServer('a name that is not UTF-8', (start) => {
  it('is listed and marked, apart from others like it', async () => {
    const { here, show, rows } = await start();
    await writeLatin1Name(here.home, 'café');
    await writeLatin1Name(here.home, 'cafè');

    await show();

    expect(rows().map(warningOf)).toEqual(['Name is not UTF-8', 'Name is not UTF-8']);
    expect(rows()[0].id).not.toBe(rows()[1].id);
  });

  async function startWithLookAlike() {
    const { browser, here, show, rows } = await start();
    await writeLatin1Name(here.home, 'café');
    await show();
    const [entry] = rows();
    await here.writeFile('caf\uFFFD', 'look-alike', { mode: 0o600 });
    return { browser, here, entry };
  }

  it.each([
    ['opened', (browser, entry) => browser.openingFor(entry)],
    ['renamed', (browser, entry) => browser.actions.rename(entry, 'other')],
    ['counted', (browser, entry) => browser.actions.count([entry])],
  ])('is not %s by way of its look-alike', async (_, act) => {
    const { browser, entry } = await startWithLookAlike();

    await expect(act(browser, entry)).rejects.toThrow('is not UTF-8');
  });

  it('is not moved by way of its look-alike', async () => {
    const { browser, here, entry } = await startWithLookAlike();
    await here.mkdir('there');

    const outcome = await browser.actions.move([entry], here.path('there'));

    expect(refusalKinds(outcome)).toEqual(['name-not-utf8']);
  });

  it('leaves the mode of its look-alike alone', async () => {
    const { browser, here, entry } = await startWithLookAlike();

    await browser.actions.changeMode([entry], commonBits([0o777]));

    expect(await here.modeOf('caf\uFFFD')).toBe(0o600);
  });

  it('keeps the folder that holds it from being deleted, and says why', async () => {
    const { browser: { actions }, here, show, rows } = await start();
    await here.mkdir('app');
    await writeLatin1Name(here.path('app'), 'café');
    await show();

    const outcome = await actions.delete(await actions.count(rows()));

    expect(refusalKinds(outcome)).toEqual(['name-not-utf8']);
  });
});

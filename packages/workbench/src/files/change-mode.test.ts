import { expect, it } from 'vitest';
import { describeOnEachServer } from '../../../../test/files/browsing';
import { ROOT } from '../../../../test/servers/home';
import { commonBits, toggleBit } from './mode';

describeOnEachServer('changing permissions', (start) => {
  it('changes only the chosen bit of files whose modes differ', async () => {
    const { browser, here, show, rows } = await start();
    await here.writeFile('notes.txt', '', { mode: 0o644 });
    await here.writeFile('deploy.sh', '', { mode: 0o755 });
    await show();

    await browser.actions.changeMode(rows(), toggleBit(commonBits([0o644, 0o755]), 0o020));

    expect(await here.modeOf('notes.txt')).toBe(0o664);
    expect(await here.modeOf('deploy.sh')).toBe(0o775);
  });

  it('does not reach through a link', async () => {
    const { browser, here, show, row } = await start();
    await here.writeFile('secret', '', { mode: 0o600 });
    await here.symlink('secret', 'link');
    await show();

    await browser.actions.changeMode([row('link')], commonBits([0o777]));

    expect(await here.modeOf('secret')).toBe(0o600);
  });

  it('says that only the owner may', async () => {
    const { browser, here, show, rows } = await start();
    await here.writeFile('theirs', '', { owner: ROOT });
    await show();

    const { refused } = await browser.actions.changeMode(rows(), commonBits([0o777]));

    expect(refused[0].failure.message).toContain('only the owner');
  });
});

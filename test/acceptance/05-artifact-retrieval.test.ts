import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { startRun } from '../browser/runner-steps';
import { button, openHub, shownText, tap } from '../browser/steps';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

describeWith(['openssh'], 'a run that creates its artifact', () => {
  it('succeeds with it available, and Retrieve saves it to the phone', async () => {
    const server = await openSshForTest();
    const artifact = server.path('out.tgz');
    const { page } = await openPhone();
    await openHub(page, server);

    await startRun(page, 'seq 50000 >data; tar -czf out.tgz data', { 'Artifact path': artifact });
    await expect.poll(() => shownText(page)).toMatch(/Succeeded.*Artifact available/s);
    await tap(page, 'Retrieve artifact');
    await expect.poll(() => shownText(page)).toContain('Artifact retrieved');

    const sharing = page.waitForEvent('download');
    await button(page, /^Share/).first().click();
    expect(await readFile(await (await sharing).path())).toEqual(await readFile(artifact));
  });
});

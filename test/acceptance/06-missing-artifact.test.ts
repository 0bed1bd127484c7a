import { expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { startRun } from '../browser/runner-steps';
import { button, openHub, shownText } from '../browser/steps';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

describeWith(['openssh'], 'a run that does not create its artifact', () => {
  it('succeeds with it missing, and offers no Retrieve', async () => {
    const server = await openSshForTest();
    const { page } = await openPhone();
    await openHub(page, server);

    await startRun(page, 'seq 50000 >data', { 'Artifact path': server.path('out.tgz') });

    await expect.poll(() => shownText(page)).toMatch(/Succeeded.*Artifact missing/s);
    expect(await button(page, 'Retrieve artifact').count()).toBe(0);
  });
});

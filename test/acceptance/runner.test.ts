import { expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { startRun } from '../browser/runner-steps';
import { addHost, button, importKey, openHub, shownText, tap, tapTab } from '../browser/steps';
import { runRequest, waitForFile } from '../runner';
import { openSshForSuite } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

describeWith(['openssh'], 'the Runner', () => {
  const server = openSshForSuite();

  it('has the right result after the app was closed in mid-run', async () => {
    const phone = await openPhone();
    await openHub(phone.page, server);
    await server.writeFile('job', `echo packing; ${waitForFile('closed')}; echo packed; exit 7`);
    await startRun(phone.page, 'sh job');
    await expect.poll(() => shownText(phone.page)).toContain('packing');

    await phone.kill();
    await server.writeFile('closed', '');
    await phone.launch();
    await tapTab(phone.page, 'Jobs');
    await tap(phone.page, /^sh job/);

    await expect.poll(() => shownText(phone.page)).toMatch(/exit code 7.*packing packed/s);
  });

  it('follows the output until the user scrolls up', async () => {
    const { page } = await openPhone();
    await openHub(page, server);
    await server.writeFile('log', `seq 2000; ${waitForFile('scrolled')}; seq 2001 4000`);
    await startRun(page, 'sh log');
    await expect.poll(() => shownText(page)).toContain('1999 2000');

    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, -2000);
    await button(page, 'Jump to the end').waitFor();
    await server.writeFile('scrolled', '');
    await button(page, 'Run again').waitFor();

    expect(await shownText(page)).not.toContain('3999 4000');
    await tap(page, 'Jump to the end');
    await expect.poll(() => shownText(page)).toContain('3999 4000');
  });

  it('stays at a match when the search is closed and wrapping is turned off', async () => {
    const { page } = await openPhone();
    await openHub(page, server);
    await startRun(page, `seq -f 'entry %g of a log whose lines are too long for a phone' 2000`);
    await button(page, 'Run again').waitFor();
    await tap(page, 'Search output');
    await page.getByRole('searchbox', { name: 'Find in output' }).fill('entry 700 ');
    await expect.poll(() => shownText(page)).toContain('entry 701 ');

    await tap(page, 'Done');
    await tap(page, 'Run menu');
    await page.getByText('Wrap lines').click();

    await expect.poll(() => page.getByLabel('Output', { exact: true }).boundingBox())
      .toSatisfy(box => box.width > page.viewportSize().width);
    await expect.poll(() => shownText(page)).toContain('entry 701 ');
  });

  it('takes only the failed host of a batch back through review', async () => {
    const { page } = await openPhone();
    await importKey(page, server.privateKey);
    await addHost(page, server, 'web-1');
    await addHost(page, server, 'web-2');
    const hostIds = await page.evaluate(
      `workbench.store.get(workbench.library.all('host')).map(host => host.id)`,
    );
    const request = runRequest(hostIds, 'mkdir only-once', {}, 'one-at-a-time');
    await page.evaluate(`workbench.runner.start(${JSON.stringify(request)})`);
    await tap(page, 'Accept');
    await tap(page, 'Show');
    await expect.poll(() => shownText(page)).toMatch(/exit code 1.*web-2.*Succeeded.*web-1/s);

    await server.remove('only-once');
    await tap(page, 'Retry failed');
    await tap(page, 'Run in Runner');

    await expect.poll(() => shownText(page)).toMatch(/heading "web-2".*heading "Succeeded"/s);
  });
});

import { expect, it } from 'vitest';
import { fileText, openFromFiles, typeAtEndOfLine } from '../browser/editor-steps';
import { openPhone } from '../browser/open-phone';
import { shownText, tap } from '../browser/steps';
import { openSshForTest } from '../server-fixtures';
import { describeWith } from '../servers/describe-with';

async function saveOverRemoteChange() {
  const server = await openSshForTest();
  await server.writeFile('app.conf', 'workers = 2\n');
  const { page } = await openPhone();
  await openFromFiles(page, server, 'app.conf');
  await typeAtEndOfLine(page, 1, '0');
  await server.writeFile('app.conf', 'workers = 8\n');
  await tap(page, 'Save');
  return { page, server };
}

describeWith(['openssh'], 'saving a file that was changed on the host', () => {
  it('shows the difference, and overwrites nothing until told to', async () => {
    const { page, server } = await saveOverRemoteChange();

    await expect.poll(() => shownText(page)).toContain('“app.conf” changed on web-1');
    expect(await shownText(page)).toContain('On the host, line 1: workers = 8');
    expect(await shownText(page)).toContain('Yours, line 1: workers = 20');
    expect(await server.readFile('app.conf')).toBe('workers = 8\n');

    await tap(page, 'Overwrite');

    await expect.poll(() => server.readFile('app.conf')).toBe('workers = 20\n');
  });

  it('takes the host\'s text on Reload, and Undo brings the edits back', async () => {
    const { page } = await saveOverRemoteChange();

    await tap(page, 'Reload');
    await tap(page, 'Discard edits and reload');
    await expect.poll(() => fileText(page).textContent()).toBe('workers = 8');

    await tap(page, 'Undo');

    await expect.poll(() => fileText(page).textContent()).toBe('workers = 20');
  });
});

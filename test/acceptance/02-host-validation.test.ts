import { describe, expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { fill, shownText, tap, tapBack } from '../browser/steps';

async function saveHostWithPort(port) {
  const { page } = await openPhone();
  await tap(page, 'Add');
  await fill(page, { Hostname: 'example.org', Username: 'deploy', Port: port });
  await tap(page, 'Save');
  return page;
}

describe('a host with port 70000', () => {
  it('gets an error', async () => {
    const page = await saveHostWithPort('70000');

    expect(await page.getByRole('alert').textContent()).toBe('Port must be 1–65535');
  });

  it('is not saved', async () => {
    const page = await saveHostWithPort('70000');

    await tapBack(page);
    await tap(page, 'Discard');

    await expect.poll(() => shownText(page)).toContain('Add your first host');
  });
});

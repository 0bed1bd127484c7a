import { describe, expect, it } from 'vitest';
import { openPhone } from '../browser/open-phone';
import { fill, shownText, tap } from '../browser/steps';

describe('a fresh installation with no sign-in', () => {
  it('shows the empty state', async () => {
    const { page } = await openPhone();

    await expect.poll(() => shownText(page)).toContain('Add your first host');
  });

  it('adds a host that is still there after a restart', async () => {
    const phone = await openPhone();

    await tap(phone.page, 'Add');
    await fill(phone.page, { Hostname: 'example.org', Username: 'deploy' });
    await tap(phone.page, 'Save');
    await expect.poll(() => shownText(phone.page)).toContain('Never connected');
    await phone.kill();
    await phone.launch();

    await expect.poll(() => shownText(phone.page)).toContain('deploy@example.org');
  });
});

import { describe, expect, it } from 'vitest';
import { createDevApp } from '../../dev/server/dev-app';
import { newEmail } from '../api/client';
import { startRealServer } from '../api/real-server';
import { openPhone } from '../browser/open-phone';
import { fill, shownText, tap } from '../browser/steps';
import { signInWithCode } from '../browser/sync-steps';
import { forThisTest } from '../servers/for-this-test';

describe('a fresh installation with no sign-in', () => {
  it('shows the trial, and then the empty state', async () => {
    const { page } = await openPhone({ skipsOnboarding: false });
    await expect.poll(() => shownText(page)).toContain('Trial: 14 days left');

    await tap(page, 'Start without an account');

    await expect.poll(() => shownText(page)).toContain('Add your first host');
  });

  it('adds a host that is still there after a restart', async () => {
    const phone = await openPhone({ skipsOnboarding: false });
    await tap(phone.page, 'Start without an account');

    await tap(phone.page, 'Add');
    await fill(phone.page, { Hostname: 'example.org', Username: 'deploy' });
    await tap(phone.page, 'Save');
    await expect.poll(() => shownText(phone.page)).toContain('Never connected');
    await phone.kill();
    await phone.launch();

    await expect.poll(() => shownText(phone.page)).toContain('deploy@example.org');
  });
});

it('lands on Hosts after signing in from onboarding', async () => {
  const server = await forThisTest(startRealServer({ buildApp: createDevApp }));
  const { page } = await openPhone({ skipsOnboarding: false, serverUrl: server.url });

  await tap(page, 'Sign in');
  await signInWithCode(page, server, newEmail());

  await expect.poll(() => shownText(page)).toContain('Add your first host');
});

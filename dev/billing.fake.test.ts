import { expect, it, onTestFinished, vi } from 'vitest';
import { newEmail } from '../test/api/client';
import { startRealServer } from '../test/api/real-server';
import { launchOnNewDevice } from '../test/device/launch';
import { planOf } from '../test/plans';
import { forThisTest } from '../test/servers/for-this-test';
import { signIn } from '../test/sync/sign-in';
import { BILLING_PRESETS, setBilling } from './billing-controls';
import { createFakeBilling } from './billing.fake';
import { createDevApp } from './server/dev-app';

async function launch(defaultServerUrl) {
  const launched = await launchOnNewDevice({ createBilling: createFakeBilling, defaultServerUrl });
  return launched.workbench;
}

it('tells the server of a subscription that was bought before signing in', async () => {
  const server = await forThisTest(startRealServer({ buildApp: createDevApp }));
  const workbench = await launch(server.url);
  await workbench.plans.subscribe();

  await signIn(workbench, server, newEmail());

  await expect.poll(() => workbench.store.get(workbench.account.hasServices)).toBe(true);
});

it('can be set to a lesser plan than the phone has seen', async () => {
  const workbench = await launch();
  await workbench.plans.buyCore();

  await setBilling(workbench, BILLING_PRESETS['trial ended']);
  await workbench.plans.refresh();

  expect(planOf(workbench)).toBe('expired');
});

it('sells nothing while it is set to fail', async () => {
  const workbench = await launch();

  await setBilling(workbench, { isFailing: true });

  await expect(workbench.plans.buyCore()).rejects.toMatchObject({ kind: 'billing-failed' });
  expect(planOf(workbench)).toBe('trial');
});

it('answers only after the delay that it is set to', async () => {
  const workbench = await launch();
  await setBilling(workbench, { delayMs: 5000 });
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());

  const buying = workbench.plans.buyCore();
  await vi.advanceTimersByTimeAsync(4999);
  expect(planOf(workbench)).toBe('trial');

  await Promise.all([vi.advanceTimersByTimeAsync(1), buying]);
  expect(planOf(workbench)).toBe('core');
});

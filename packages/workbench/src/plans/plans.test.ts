import { DAY_MS } from '@shellhaul/model/access';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { inDays } from '../../../../dev/billing.fake';
import { newEmail } from '../../../../test/api/client';
import { MemoryServer } from '../../../../test/api/memory-server';
import { startRealServer } from '../../../../test/api/real-server';
import { addMember, memberPath, newTeam } from '../../../../test/api/teams';
import { LAPSED, SUBSCRIBED } from '../../../../test/api/test-server';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { endTrial, planOf } from '../../../../test/plans';
import { forThisTest } from '../../../../test/servers/for-this-test';
import { restart, syncingPhone } from '../../../../test/sync/phones';
import { signIn } from '../../../../test/sync/sign-in';
import { describePlan } from './plan-words';

afterEach(() => vi.useRealTimers());

function letDaysPass(days) {
  vi.setSystemTime(Date.now() + days * DAY_MS);
}

/** A phone whose trial has ended, signed in to an account with this entitlement. */
async function signedInWith(entitlement) {
  const server = await forThisTest(new MemoryServer().listen());
  const { device, workbench } = await launchOnNewDevice({ defaultServerUrl: server.url });
  const email = newEmail();
  await endTrial(workbench);
  await server.grant(email, entitlement);
  await signIn(workbench, server, email);
  return { server, device, workbench, email };
}

describe('the trial', () => {
  it('counts from the first launch, with no account', async () => {
    const { device } = await launchOnNewDevice();

    letDaysPass(13.5);
    const { gate } = await device.launch();

    expect(describePlan(gate.standing.get(), Date.now()).title).toBe('Trial: 1 day left');
  });

  it('ends after 14 days, also while the app stays open', async () => {
    const { workbench } = await launchOnNewDevice();

    letDaysPass(14);

    expect(() => workbench.gate.requireCore()).toThrow('Your trial has ended');
  });

  it('does not start again for an account that has had one', async () => {
    const server = await forThisTest(new MemoryServer().listen());
    const email = newEmail();
    await server.addPhone(email);
    letDaysPass(20);
    const { workbench } = await launchOnNewDevice({ defaultServerUrl: server.url });

    await signIn(workbench, server, email);

    expect(planOf(workbench)).toBe('expired');
  });
});

describe('core, once seen', () => {
  it('lasts through a restart with no server', async () => {
    const { server, device } = await signedInWith({ core: true });

    await server.stop();
    letDaysPass(3650);

    expect(planOf(await device.launch())).toBe('core');
  });

  it('lasts after signing out', async () => {
    const { device, workbench } = await signedInWith({ core: true });

    await workbench.account.signOut();

    expect(planOf(await device.launch())).toBe('core');
  });

  it('lasts after a 401', async () => {
    const { server, device, workbench } = await signedInWith({ core: true });

    await server.empty();
    await expect(workbench.plans.restore()).rejects.toMatchObject({ kind: 'signed-out' });

    expect(planOf(await device.launch())).toBe('core');
  });

  it('lasts in another account', async () => {
    const { server, workbench } = await signedInWith({ core: true });

    await workbench.account.signOut();
    await signIn(workbench, server, newEmail());

    expect(planOf(workbench)).toBe('core');
  });
});

describe('a subscription', () => {
  it('gives Core with no server until its last day, and no longer', async () => {
    const { server, workbench } = await signedInWith({ subscriptionActiveUntil: inDays(30) });
    await server.stop();

    letDaysPass(29);
    expect(planOf(workbench)).toBe('subscribed');

    letDaysPass(1);
    expect(() => workbench.gate.requireCore()).toThrow('Your subscription has ended');
  });

  it('is renewed on the phone when the app returns to the screen', async () => {
    const { server, device, workbench, email } = await signedInWith(LAPSED);
    device.foreground.set(false);

    await server.grant(email, SUBSCRIBED);
    device.foreground.set(true);

    await expect.poll(() => planOf(workbench)).toBe('subscribed');
  });
});

describe('a seat in a team', () => {
  async function seatedPhone() {
    const server = await forThisTest(startRealServer());
    const team = await newTeam(server);
    const member = await addMember(server, team);
    const phone = await syncingPhone(server, member.account.email);
    await endTrial(phone);
    const remove = () => team.owner.ask(`DELETE ${memberPath(team, member)}`);
    async function revoke() {
      await member.ask(`DELETE /devices/${phone.account.session().profile.deviceId}`);
      await expect(phone.sync.now()).rejects.toMatchObject({ kind: 'signed-out' });
    }
    return { server, phone, email: member.account.email, remove, revoke };
  }

  it('lends the subscription', async () => {
    const { phone } = await seatedPhone();

    expect(planOf(phone)).toBe('subscribed');
  });

  it('ends when the member is removed', async () => {
    const { phone, remove } = await seatedPhone();

    await remove();
    await phone.plans.restore();

    expect(planOf(phone)).toBe('expired');
  });

  it('lasts through a restart with no server', async () => {
    const { phone } = await seatedPhone();
    phone.wire.stop();

    const restarted = await restart(phone);
    await expect(restarted.account.refresh()).rejects.toThrow();

    expect(planOf(restarted)).toBe('subscribed');
  });

  it('ends on a phone that has learnt that it was revoked', async () => {
    const { phone, revoke } = await seatedPhone();

    await revoke();

    expect(planOf(await restart(phone))).toBe('expired');
  });

  it('ends there also while billing does not answer', async () => {
    const { phone, revoke } = await seatedPhone();
    vi.spyOn(phone.plans.billing, 'getEntitlement').mockRejectedValue(new Error('No store'));

    await revoke();

    expect(planOf(phone)).toBe('expired');
  });

  it('leaves a revoked phone the Core that its user owns', async () => {
    const { server, phone, email, revoke } = await seatedPhone();
    await server.grant(email, { core: true });
    await phone.plans.restore();

    await revoke();

    expect(planOf(await restart(phone))).toBe('core');
  });

  it('ends when sync is refused, though the account then cannot be read', async () => {
    const { phone, remove } = await seatedPhone();
    vi.spyOn(phone.account, 'refresh').mockRejectedValue(new Error('No signal'));
    await remove();

    await expect(phone.sync.now()).rejects.toMatchObject({ kind: 'subscription-required' });

    expect(planOf(phone)).toBe('expired');
  });

  it('ends when the list of teams comes back without it', async () => {
    const { phone, remove } = await seatedPhone();
    await remove();

    await phone.teams.load();

    expect(planOf(phone)).toBe('expired');
  });
});

describe('the production billing', () => {
  it('restores what the operator has granted since sign-in', async () => {
    const { server, workbench, email } = await signedInWith({});

    await server.grant(email, { core: true });

    expect(await workbench.plans.restore()).toBe(true);
    expect(planOf(workbench)).toBe('core');
  });

  it('finds nothing to restore in a subscription that has ended', async () => {
    const { workbench } = await signedInWith(LAPSED);

    expect(await workbench.plans.restore()).toBe(false);
  });

  it.each(['buyCore', 'subscribe'])('refuses to %s', async (purchase) => {
    const { workbench } = await signedInWith({});

    await expect(workbench.plans[purchase]()).rejects.toThrow('not available in this build');
    expect(planOf(workbench)).toBe('expired');
  });
});

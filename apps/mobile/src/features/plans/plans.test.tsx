import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../../../dev/billing.fake';
import { addHost } from '../../../../../test/connect';
import { endTrial } from '../../../../../test/plans';
import { launchApp, press } from '../../../../../test/screens/render-app';

describe('onboarding', () => {
  async function showWelcome() {
    const { workbench, show } = await launchApp();
    await workbench.welcomed.set(false);
    await show('/');
  }

  it('shows the trial', async () => {
    await showWelcome();

    expect(await screen.findByText('Trial: 14 days left')).toBeOnTheScreen();
  });

  it('leads to Hosts with no account', async () => {
    await showWelcome();

    await press('Start without an account');

    expect(await screen.findByText('Add your first host')).toBeOnTheScreen();
  });
});

describe('the paywall', () => {
  it('sells nothing in a production build, and names the way that works', async () => {
    const { show } = await launchApp();

    await show('/plan');

    expect(await screen.findByText(/^Sign in, have the operator.*Restore/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Buy|Subscribe/ })).toBeNull();
  });

  it('is offered when a host is tapped after the trial, and unlocks Core', async () => {
    const { device, workbench, show } = await launchApp({ createBilling: createFakeBilling });
    await addHost(workbench, device.ssh.addHost());
    await endTrial(workbench);
    await show('/');

    await press(/^web-1/);
    await press('See plans');
    await press('Buy Core');

    expect(await screen.findByText('Owned')).toBeOnTheScreen();
  });
});

import { describe, expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp, pickFromMenu, press, type } from '../../../../../test/screens/render-app';

const ADDRESS = { email: 'ada@shellhaul.test', serverUrl: 'https://127.0.0.1:1' };

/** Resolves to the function that lets the server's answer arrive. */
async function startSigningIn() {
  const { workbench, show } = await launchApp({ defaultServerUrl: ADDRESS.serverUrl });
  let answer;
  jest.spyOn(workbench.account, 'requestCode').mockResolvedValue(ADDRESS);
  jest.spyOn(workbench.account, 'signIn').mockReturnValue(new Promise((resolve) => {
    answer = resolve;
  }));
  await show('/account/sign-in');
  await type('Email', ADDRESS.email);
  await press('Send code');
  await type('Code', '12345678');
  await press('Sign in');
  return async () => {
    await act(async () => answer());
    await screen.findByText('Signed in');
  };
}

describe('a slow answer from the server', () => {
  it('leads on when the user has waited for it', async () => {
    const letAnswerArrive = await startSigningIn();

    await letAnswerArrive();

    expect(await screen.findByText('What leaves this phone')).toBeOnTheScreen();
  });

  it('leaves alone the screen that the user has gone to since', async () => {
    const letAnswerArrive = await startSigningIn();
    await act(async () => router.back());
    await act(async () => router.push('/keys'));

    await letAnswerArrive();

    expect(screen.getByText('No keys yet')).toBeOnTheScreen();
  });
});

/** Resolves to the function that lets the save end. */
async function goBackDuringSave() {
  const { workbench, show } = await launchApp();
  await show('/variables');
  await act(async () => router.push('/variables/new'));
  await type('Name', 'LINES');
  await type('Value', '200');
  let finish;
  jest.spyOn(workbench.library, 'write').mockReturnValue(new Promise((resolve) => {
    finish = resolve;
  }));
  await press('Save');
  await act(async () => router.back());
  await screen.findByText('Discard your changes?');
  return async () => {
    await act(async () => finish());
    await screen.findByText('Variable saved');
  };
}

describe('a save that ends after Back was tapped', () => {
  it('withdraws the question about discarding', async () => {
    const letSaveEnd = await goBackDuringSave();

    await letSaveEnd();

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  it('does not go back a second time', async () => {
    const letSaveEnd = await goBackDuringSave();
    await press('Discard');

    await letSaveEnd();

    expect(screen.getByText(/^No variables/)).toBeOnTheScreen();
  });
});

describe('a key whose deletion ends after Back was tapped', () => {
  it('does not go back a second time', async () => {
    const { workbench, show } = await launchApp();
    const key = await workbench.keys.generate('Laptop');
    await show('/');
    await act(async () => router.push('/keys'));
    await act(async () => router.push(`/keys/${key.id}`));
    let finish;
    jest.spyOn(workbench.keys, 'delete').mockReturnValue(new Promise((resolve) => {
      finish = resolve;
    }));
    await pickFromMenu(/^More/, 'Delete');
    await press('Delete');
    await act(async () => router.back());

    await act(async () => finish());

    await screen.findByText('Key deleted');
    expect(screen.getByRole('button', { name: 'Generate' })).toBeOnTheScreen();
  });
});

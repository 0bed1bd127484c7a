import { variableEdits } from '@shellhaul/model/variable-form';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addHost } from '../../../../../test/connect';
import { commandData, hostData } from '../../../../../test/samples';
import { launchApp, pickFromMenu, press, type } from '../../../../../test/screens/render-app';

async function launchWithHost(fields) {
  const app = await launchApp();
  const host = app.device.ssh.addHost();
  return { ...app, host, hostId: await addHost(app.workbench, host, fields) };
}

function saveVariable({ library }, fields) {
  return library.write(variableEdits({ name: 'N', scope: 'global', ...fields }, 'personal'));
}

describe('the Composer', () => {
  async function typeBesidePinnedWorkflow() {
    const { hostId, show, workbench } = await launchWithHost();
    await workbench.library.save('savedCommand', commandData({ pinned: true }));
    await show(`/composer?hostId=${hostId}`);
    await type('Command', 'my own work');
  }

  it('takes a pinned workflow to review in one tap', async () => {
    await typeBesidePinnedWorkflow();

    await press('Review Disk usage');

    expect(await screen.findByText('df -h')).toBeOnTheScreen();
  });

  it('gives back the draft that a pinned workflow replaced', async () => {
    await typeBesidePinnedWorkflow();
    await press('Review Disk usage');
    await screen.findByText('df -h');

    await press('Undo');

    expect(await screen.findByDisplayValue('my own work')).toBeOnTheScreen();
  });

  it('inserts the terminal’s selection at the cursor', async () => {
    const { hostId, show, workbench } = await launchWithHost();
    workbench.store.set(workbench.terminals.of(hostId).selection, '4242');
    await show(`/composer?hostId=${hostId}`);
    await type('Command', 'kill  && ps');
    const nativeEvent = { selection: { start: 5, end: 5 } };
    fireEvent(screen.getByLabelText('Command'), 'selectionChange', { nativeEvent });

    await press('Insert context');
    await press(/^Terminal selection/);

    expect(await screen.findByDisplayValue('kill 4242 && ps')).toBeOnTheScreen();
  });

  it('picks hosts by tag, and shows each its own text', async () => {
    const { host, hostId, show, workbench } = await launchWithHost({ tags: ['web'] });
    await addHost(workbench, host, { label: 'web-2', tags: ['web'] });
    await saveVariable(workbench, { value: '50' });
    await saveVariable(workbench, { value: '5', scope: 'host', hostId });
    await show('/composer');
    await type('Command', 'head -{{N}} log');

    await press(/^Choose hosts/);
    await press('web, 2 hosts');
    await press('Done');
    await press('Review');

    expect(await screen.findByLabelText('Text for web-1')).toHaveTextContent(/head -5 log/);
    expect(screen.getByLabelText('Text for web-2')).toHaveTextContent(/head -50 log/);
  });

  it('draws only the first cards of a review on very many hosts', async () => {
    const { show, workbench } = await launchApp();
    for (let number = 1; number <= 100; number++) {
      const data = hostData({ label: `web-${number}`, tags: ['web'] });
      const hostId = await workbench.library.save('host', data);
      await saveVariable(workbench, { value: String(number), scope: 'host', hostId });
    }
    await show('/composer');
    await type('Command', 'head -{{N}} log');

    await press(/^Choose hosts/);
    await press('web, 100 hosts');
    await press('Done');
    await press('Review');

    expect(await screen.findByLabelText('Text for web-1')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Text for web-100')).toBeNull();
  });

  it('runs the text on the screen when a variable syncs during review', async () => {
    const { hostId, show, workbench } = await launchWithHost();
    await saveVariable(workbench, { value: '50' });
    await show(`/composer?hostId=${hostId}`);
    await type('Command', 'head -{{N}}');
    await press('Review');

    await act(() => saveVariable(workbench, { value: '9' }));
    expect(screen.getByText('A variable or host has changed')).toBeOnTheScreen();
    await press('Run in Runner');

    await screen.findByRole('button', { name: 'Run again' });
    expect(workbench.store.get(workbench.runner.all)).toMatchObject([{ commandText: 'head -50' }]);
  });

  it('hides a secret value in review until asked', async () => {
    const { hostId, show } = await launchWithHost();
    await show(`/composer?hostId=${hostId}`);
    await type('Command', 'login {{TOKEN}}');
    await press('TOKEN needs a value');
    await type('Value', 'hunter2');
    fireEvent(screen.getByLabelText('Secret'), 'valueChange', true);
    await press('Use once');

    await press('Review');
    expect(screen.queryByText(/hunter2/)).toBeNull();
    await press('Show secret values');

    expect(screen.getByText('login hunter2')).toBeOnTheScreen();
  });
});

describe('the Library', () => {
  it('saves a command once its faulty option is put right', async () => {
    const { show } = await launchApp();
    await show('/commands');
    await press('New command');
    await type('Title', 'Build');
    await type('Command', 'make');
    await type('Timeout in minutes', '0');
    await press('Save');
    expect(screen.getByText('Timeout must be 1–1440 minutes')).toBeOnTheScreen();

    await type('Timeout in minutes', '5');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'More for Build' })).toBeOnTheScreen();
  });

  it('finds a command by its text, and pins it', async () => {
    const { show, workbench } = await launchApp();
    await workbench.library.save('savedCommand', commandData());
    await workbench.library.save('savedCommand', commandData({ title: 'Load', body: 'uptime' }));
    await show('/commands');

    await type('Search commands', 'uptime');
    await pickFromMenu(/^More for/, 'Pin');

    expect(await screen.findByText('Pinned workflows')).toBeOnTheScreen();
  });

  it('renames a variable without leaving the old one', async () => {
    const { show, workbench } = await launchApp();
    await saveVariable(workbench, { value: '50' });
    await show('/variables');

    await pickFromMenu('More for N', 'Edit');
    await type('Name', 'LINES');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'More for LINES' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'More for N' })).toBeNull();
  });
});

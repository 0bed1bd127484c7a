import { describe, expect, it } from 'vitest';
import { addHost } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { onOpenSshAndDropbear, openSshForTest, relayForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { attachScreen } from '../../../../test/terminal-screen';

async function addTerminal(server) {
  const { workbench } = await launchOnNewDevice();
  const hostId = await addHost(workbench, server);
  const terminal = workbench.terminals.of(hostId);
  return { ...workbench, hostId, terminal, state: () => workbench.store.get(terminal.state) };
}

onOpenSshAndDropbear('a terminal', (server) => {
  it('keeps the output that comes while no view is mounted', async () => {
    const { terminal, state } = await addTerminal(server);
    await terminal.sendCommand('echo $((6 * 7)); exit');
    await expect.poll(state).toMatchObject({ kind: 'ended' });

    const screen = attachScreen(terminal);

    await expect.poll(screen.text).toMatch(/^42$/m);
  });

  it('tells the server a size that changes while the shell opens', async () => {
    const { terminal, store } = await addTerminal(server);
    const screen = attachScreen(terminal);
    const stop = store.sub(terminal.state, () => {
      stop();
      queueMicrotask(() => terminal.resize({ columns: 61, rows: 17 }));
    });

    await terminal.sendCommand('stty size');

    await expect.poll(screen.text).toMatch(/^17 61$/m);
  });

  it('sends long text with tabs and several lines whole', async () => {
    const { terminal } = await addTerminal(server);
    const content = `\tindented\n${'é'.repeat(6000)}\n`;

    await terminal.sendCommand(`cat > part <<'END'\n${content}END\nmv part whole`);

    await expect.poll(() => server.readFile('whole')).toBe(content);
  });

  it('does not join a command to half a line that was left at the prompt', async () => {
    const { terminal } = await addTerminal(server);
    const screen = attachScreen(terminal);
    await terminal.open();
    terminal.input.type('echo left over ');

    await terminal.sendCommand('echo $((6 * 7))');

    await expect.poll(screen.text).toMatch(/^42$/m);
  });

  it('says how the shell ended', async () => {
    const { terminal, state } = await addTerminal(server);

    await terminal.sendCommand('exit 3');

    await expect.poll(state).toMatchObject({ message: 'The shell ended with exit code 3.' });
  });

  it('shows the end of output that outran the view', async () => {
    const { terminal } = await addTerminal(server);
    const screen = attachScreen(terminal);

    await terminal.sendCommand('seq 200000');

    await expect.poll(screen.text, { interval: 200 }).toContain('199999\n200000\n');
  });

  describe('after its connection drops', () => {
    async function dropAfter(command, shown) {
      const relay = await relayForTest(server);
      const { terminal, state } = await addTerminal(relay);
      const screen = attachScreen(terminal);
      await terminal.sendCommand(command);
      await expect.poll(screen.text).toContain(shown);
      relay.cut();
      await expect.poll(state).toEqual({ kind: 'idle' });
      return { terminal, screen };
    }

    it('keeps the scrollback, even if a program had the screen', async () => {
      const fullScreen = 'echo old-$((1 + 1)); tput smcup; echo full-$((1 + 1)); cat';
      const { terminal, screen } = await dropAfter(fullScreen, 'full-2');

      await terminal.sendCommand('echo new-$((1 + 1))');

      await expect.poll(screen.text).toMatch(/old-2.*\[new shell\].*new-2/s);
    });

    it('never replays what was typed meanwhile', async () => {
      const { terminal, screen } = await dropAfter('echo old-$((1 + 1))', 'old-2');
      terminal.input.type('touch replayed\r');

      await terminal.sendCommand('echo new-$((1 + 1))');

      await expect.poll(screen.text).toContain('new-2');
      expect(await server.exists('replayed')).toBe(false);
    });
  });
});

describeWith(['openssh', 'accounts'], 'a terminal in any shell', () => {
  it.each(['bash', 'dash', 'fish', 'tcsh'])('changes to an odd folder in %s', async (shell) => {
    const server = await openSshForTest({ shell });
    const folder = 'it\'s $HOME\\\\ !x "*"';
    await server.mkdir(folder);
    const { terminals, hostId } = await addTerminal(server);

    await terminals.changeFolder(hostId, server.path(folder));
    await terminals.sendText(hostId, 'touch here');

    await expect.poll(() => server.exists(`${folder}/here`)).toBe(true);
  });
});

describeWith(['openssh', 'accounts'], 'an account that has only SFTP', () => {
  it('still gets its files after its shell was turned away', async () => {
    const server = await openSshForTest({ sftp: 'only' });
    const { connections, terminals, hostId, state } = await addTerminal(server);
    const connection = await connections.connect(hostId);

    terminals.openIfConnected(hostId);
    await expect.poll(state).toMatchObject({ kind: 'ended' });

    expect(await connection.withSftp('browse', sftp => sftp.realpath('.'))).toBe(server.home);
  });
});

describe('the font size', () => {
  it('survives a restart', async () => {
    const { device, workbench } = await launchOnNewDevice();
    workbench.terminals.setFontSize(17);

    const { store, terminals } = await device.launch();

    expect(store.get(terminals.fontSize)).toBe(17);
  });
});

import { spawnSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { connectTo } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { onOpenSshAndDropbear, openSshForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { Connections } from './connections';
import { CONNECTION_LIMITS } from './limits';
import { wrapScript } from './posix-script';

async function capture(server, script, options) {
  const { workbench } = await launchOnNewDevice();
  const { connection } = await connectTo(workbench, server);
  const { end, stdout, stderr } = await connection.captureScript(script, options);
  const decoder = new TextDecoder();
  return { code: end.code, stdout: decoder.decode(stdout), stderr: decoder.decode(stderr) };
}

describeWith(['openssh', 'accounts'], 'a script under any login shell', () => {
  it.each([
    ['bash', '.bashrc'],
    ['fish', '.config/fish/config.fish'],
    ['tcsh', '.cshrc'],
  ])('gives only its own output under a chatty %s', async (shell, loginScript) => {
    const server = await openSshForTest({ shell });
    await server.writeFile(loginScript, 'printf Welcome; ls /missing; touch greeted\n');

    const result = await capture(server, 'echo $((6 * 7)); echo oops >&2; exit 7');

    expect(await server.exists('greeted')).toBe(true);
    expect(result).toEqual({ code: 7, stdout: '42\n', stderr: 'oops\n' });
  });

  it('fails on an account that has only SFTP, with what the server said', async () => {
    const server = await openSshForTest({ sftp: 'only' });

    await expect(capture(server, 'true')).rejects.toThrow(/cannot run commands.*sftp connections/);
  });
});

onOpenSshAndDropbear('a script', (server) => {
  it('gets its arguments as they are', async () => {
    const args = ['it\'s', '$(echo no) `x` \\ !', 'two\nlines', '', '-n', '~', '日本'];

    const { stdout } = await capture(server, 'printf "%s|" "$@"', { args });

    expect(stdout).toBe(`${args.join('|')}|`);
  });

  it('reads its input', async () => {
    const input = new TextEncoder().encode('secret\n');

    expect(await capture(server, 'cat', { input })).toMatchObject({ stdout: 'secret\n' });
  });

  it('never runs input that it left unread', async () => {
    const input = new TextEncoder().encode('echo ran\n');

    expect(await capture(server, 'false', { input })).toEqual({ code: 1, stdout: '', stderr: '' });
  });

  it('is stopped when it prints too much', async () => {
    const flooding = capture(server, 'yes | head -c 5000000', { maxBytes: 1000 });

    await expect(flooding).rejects.toMatchObject({ kind: 'too-much-output' });
  });
});

describeWith(['openssh'], 'a script that never begins', () => {
  it('does not wait for ever on a login that swallows it', async () => {
    const stuck = await openSshForTest({ config: ['ForceCommand cat'] });
    const { workbench } = await launchOnNewDevice();
    const limits = { ...CONNECTION_LIMITS, scriptStartMs: 100 };
    workbench.connections = await Connections.open(workbench, workbench.keys, limits);
    const { connection } = await connectTo(workbench, stuck);

    const capturing = connection.captureScript('cat', { input: new Uint8Array(1) });

    await expect(capturing).rejects.toThrow('web-1 did not begin the command');
  });

  it('runs nothing when it is cut short', () => {
    const whole = wrapScript('echo one\necho two', [], 'token').trimEnd();

    const outputs = Array.from(whole, (_, length) =>
      spawnSync('sh', ['-s'], { input: whole.slice(0, length), encoding: 'utf8' }).stdout);

    expect(outputs.join('')).toBe('');
  });
});

import type { ConnectOptions } from '@shellhaul/ssh/client';
import { generateEd25519Key } from '@shellhaul/ssh/generate-key';
import { beforeAll, expect, it, vi } from 'vitest';
import { echoInput, reply } from '../fake-ssh/fake-process';
import { logIn, record, runCommand } from './client-calls';
import { onEveryHost } from './contract-hosts';

const SIZE = { columns: 80, rows: 24 };
const bytesOf = (text: string) => new TextEncoder().encode(text);

onEveryHost((host) => {
  const connect = (options?: Partial<ConnectOptions>) => logIn(host.client, host, options);

  async function startCat(options?: Partial<ConnectOptions>) {
    const connection = await connect(options);
    const output = record();
    return { connection, output, channel: await connection.exec('cat', output) };
  }

  beforeAll(() => host.fake?.onCommand('cat', echoInput));

  it('shows the host key', async () => {
    const verifyHostKey = vi.fn(async () => true);

    await connect({ verifyHostKey });

    expect(verifyHostKey).toHaveBeenCalledExactlyOnceWith(host.hostKey);
  });

  it('asks for no credential when the host key is not trusted', async () => {
    const ask = vi.fn();

    const login = connect({ verifyHostKey: async () => false, getKey: ask, getPassword: ask });

    await expect(login).rejects.toMatchObject({ kind: 'host-key-rejected' });
    expect(ask).not.toHaveBeenCalled();
  });

  it('fails a login with a key that the host does not know', async () => {
    const login = logIn(host.client, { ...host, privateKey: generateEd25519Key('') });

    await expect(login).rejects.toMatchObject({ kind: 'login-rejected' });
  });

  it('tells that a key was rejected', async () => {
    const onKeyRejected = vi.fn();
    const stranger = { ...host, privateKey: generateEd25519Key('') };

    await Promise.allSettled([logIn(host.client, stranger, { onKeyRejected })]);

    expect(onKeyRejected).toHaveBeenCalledOnce();
  });

  it('cancels the login when the user declines to unlock the key', async () => {
    const login = connect({ getKey: async () => null });

    await expect(login).rejects.toMatchObject({ kind: 'cancelled' });
  });

  it('cancels the login when it is aborted during a prompt', async () => {
    const controller = new AbortController();
    const verifyHostKey = () => new Promise<boolean>(() => controller.abort());

    const login = connect({ signal: controller.signal, verifyHostKey });

    await expect(login).rejects.toMatchObject({ kind: 'cancelled' });
  });

  it('keeps an open connection when its login signal is aborted', async () => {
    const controller = new AbortController();
    const connection = await connect({ signal: controller.signal });

    controller.abort();

    await expect(connection.probe(30_000)).resolves.toBeUndefined();
  });

  it('gives a command\'s output, errors and exit code apart', async () => {
    host.fake?.onCommand('exit 7', reply({ stdout: 'é\n', stderr: 'bad\n', code: 7 }));

    const result = await runCommand(await connect(), 'echo é; echo bad >&2; exit 7');

    expect(result).toEqual({ stdout: 'é\n', stderr: 'bad\n', end: { kind: 'exit', code: 7 } });
  });

  it('carries more than a window of input and output, whole and in order', async () => {
    const { channel, output } = await startCat();
    const text = Array.from({ length: 400_000 }, (_, line) => line).join('\n');

    channel.write(bytesOf(text));
    channel.endInput();

    expect(await output.ended).toEqual({ kind: 'exit', code: 0 });
    expect(output.text() === text).toBe(true);
  });

  it('gives a command the terminal that it asks for', async () => {
    host.fake?.onCommand('stty size', (stty) => {
      stty.print(`${stty.terminal?.rows} ${stty.terminal?.columns}`);
    });
    const output = record();

    await (await connect()).exec('stty size', output, { columns: 91, rows: 33 });

    await expect.poll(() => output.text()).toContain('33 91');
  });

  it('tells a shell its new size', async () => {
    host.fake?.onShell(async (shell) => {
      await shell.read();
      shell.print(`${shell.terminal?.rows} ${shell.terminal?.columns}`);
    });
    const output = record();
    const shell = await (await connect()).shell(SIZE, output);

    shell.resize({ columns: 120, rows: 41 });
    shell.write(bytesOf('stty size\n'));

    await expect.poll(() => output.text()).toContain('41 120');
  });

  it('holds output back while paused, and loses none', async () => {
    const { connection, channel, output } = await startCat();

    channel.pause();
    channel.write(bytesOf('held'));
    channel.endInput();
    await runCommand(connection, 'true');
    expect(output.text()).toBe('');

    channel.resume();
    await output.ended;
    expect(output.text()).toBe('held');
  });

  it('closes a channel that is paused', async () => {
    const { connection, channel, output } = await startCat();
    channel.pause();
    channel.write(bytesOf('unwanted'));
    await runCommand(connection, 'true');

    channel.close();

    await output.ended;
    expect(output.text()).toBe('');
  });

  it('ignores calls on a channel that has closed', async () => {
    const { connection, channel, output } = await startCat();
    channel.endInput();
    await output.ended;

    channel.write(bytesOf('late'));
    channel.resize(SIZE);
    channel.signal('TERM');
    channel.close();

    await expect(connection.probe(30_000)).resolves.toBeUndefined();
  });

  it('tells its channels first when it closes, and reports once', async () => {
    const onClose = vi.fn();
    const connection = await connect({ onClose });
    await connection.exec('cat', { onData: () => {}, onClose });

    await connection.close();
    await connection.close();

    expect(onClose.mock.calls).toEqual([[{ kind: 'connection-lost' }], ['closed-by-us']]);
  });

  it('refuses new work after it has closed', async () => {
    const connection = await connect();

    connection.close();

    await expect(runCommand(connection, 'cat')).rejects.toMatchObject({ kind: 'connection-lost' });
  });

  it('runs a command through a jump host', async () => {
    host.fake?.onCommand('echo far', reply({ stdout: 'far\n' }));
    const outer = await connect();

    const inner = await logIn({ ...host.client, connect: outer.jump }, host);

    expect(await runCommand(inner, 'echo far')).toMatchObject({ stdout: 'far\n' });
  });

  it('drops a connection when its jump host closes', async () => {
    const outer = await connect();
    const onClose = vi.fn();
    await logIn({ ...host.client, connect: outer.jump }, host, { onClose });

    outer.close();

    await expect.poll(() => onClose.mock.calls).toEqual([['dropped']]);
  });

  it('keeps the jump host when a connection through it closes', async () => {
    const outer = await connect();
    const inner = await logIn({ ...host.client, connect: outer.jump }, host);

    inner.close();

    await expect(outer.probe(30_000)).resolves.toBeUndefined();
  });
});

import type { TestServer } from './test-server';
import { expect, it, onTestFinished } from 'vitest';
import { createNodeSshClient } from '../../dev/node-ssh';
import { logIn, runCommand } from '../ssh/client-calls';
import { describeWith } from './describe-with';
import { startDropbear } from './dropbear';
import { startOpenSsh } from './openssh';
import { run } from './processes';
import { startRelayProcess } from './relay-process';

async function outputOf(server: TestServer, command: string) {
  onTestFinished(server.stop);
  const { stdout, stderr } = await runCommand(await logIn(createNodeSshClient(), server), command);
  return (stdout + stderr).trim();
}

describeWith(['openssh'], 'a test server', () => {
  it('starts commands in its temporary home', async () => {
    const server = await startOpenSsh();

    expect(await outputOf(server, 'echo $PWD ~')).toBe(`${server.home} ${server.home}`);
  });

  it('lets OpenSSH\'s client in through a relay process', async () => {
    const server = await startOpenSsh();
    const relay = await startRelayProcess(server, { roundTripMs: 10 });
    onTestFinished(server.stop);
    onTestFinished(relay.stop);

    expect(await run(...server.argv('ssh', { port: relay.port }), 'echo hello')).toBe('hello');
    expect(await relay.traffic()).toMatchObject({ connections: 1 });
  });
});

describeWith(['openssh', 'dropbear', 'accounts'], 'the test account', () => {
  it.each(['dash', 'fish', 'tcsh'] as const)('can have %s as its login shell', async (shell) => {
    expect(await outputOf(await startOpenSsh({ shell }), 'basename $SHELL')).toBe(shell);
  });

  it('can have BusyBox for every command', async () => {
    const server = await startDropbear({ shell: 'busybox' });

    expect(await outputOf(server, 'dd --help')).toContain('BusyBox');
  });

  it('can have sudo without a password', async () => {
    const server = await startOpenSsh({ sudo: 'without-password' });

    expect(await outputOf(server, 'sudo -n id -u')).toBe('0');
  });

  it('can have sudo that needs its password', async () => {
    const server = await startOpenSsh({ sudo: 'with-password' });
    const command = `sudo -n true; echo ${server.password} | sudo -S -p '' id -u`;

    expect(await outputOf(server, command)).toBe('0\nsudo: a password is required');
  });

  it('has no password or sudo outside the server that grants them', async () => {
    const server = await startOpenSsh({ sudo: 'without-password' });
    onTestFinished(server.stop);

    expect(await run('sudo', '-l', '-U', server.username)).toContain('not allowed');
    expect(await run('passwd', '--status', server.username)).toContain(' L ');
  });

  it('can have a disk that fills up', async () => {
    const server = await startOpenSsh({ unprivileged: true, diskBytes: 65_536 });

    expect(await outputOf(server, 'head -c 100000 /dev/zero > big')).toContain('No space left');
  });
});

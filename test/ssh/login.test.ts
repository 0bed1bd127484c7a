import type { TestServer } from '../servers/test-server';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createNodeSshClient } from '../../dev/node-ssh';
import { describeWith } from '../servers/describe-with';
import { startDropbear } from '../servers/dropbear';
import { forThisTest } from '../servers/for-this-test';
import { makeKeyFile } from '../servers/key-files';
import { startOpenSsh } from '../servers/openssh';
import { logIn, runCommand } from './client-calls';

const client = createNodeSshClient();

describeWith(['openssh'], 'host keys', () => {
  it.each(['rsa', 'ecdsa'] as const)('prefers a known %s key to a new one', async (type) => {
    const server = await forThisTest(startOpenSsh({ hostKeyTypes: [type] }));
    const [known] = server.hostKeys();
    await server.addHostKey('ed25519');
    const verifyHostKey = vi.fn(async () => true);

    await logIn(client, server, { knownHostKeyAlgorithms: [known.algorithm], verifyHostKey });

    expect(verifyHostKey).toHaveBeenCalledWith(known);
  });

  it('shows another key when the known kind has gone', async () => {
    const server = await forThisTest(startOpenSsh());
    const verifyHostKey = vi.fn(async () => true);

    await logIn(client, server, { knownHostKeyAlgorithms: ['ssh-rsa'], verifyHostKey });

    expect(verifyHostKey).toHaveBeenCalledWith(server.hostKeys()[0]);
  });

  it('does not even send the username to a host that is not trusted', async () => {
    const server = await forThisTest(startOpenSsh({ config: ['LogLevel DEBUG'] }));

    await logIn(client, server, { verifyHostKey: async () => false }).catch(() => {});

    await expect.poll(server.log).toMatch(/Connection (closed|reset) by/);
    expect(server.log()).not.toContain('userauth-request');
  });

  it('does not ask again when the server rekeys', async () => {
    const server = await forThisTest(startOpenSsh({ config: ['RekeyLimit 64K'] }));
    const verifyHostKey = vi.fn(async () => true);
    const connection = await logIn(client, server, { verifyHostKey });

    const { stdout } = await runCommand(connection, 'head -c 500000 /dev/zero');

    expect(stdout).toHaveLength(500_000);
    expect(verifyHostKey).toHaveBeenCalledOnce();
  });

  it('gives a person longer to decide than it gives the server', async () => {
    const server = await forThisTest(startOpenSsh());
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const verifyHostKey = () => vi.advanceTimersByTimeAsync(60_000).then(() => true);

    const login = logIn(client, server, { timeoutMs: 1000, verifyHostKey });

    await expect(login).resolves.toBeDefined();
  });
});

for (const [name, start] of [['OpenSSH', startOpenSsh], ['Dropbear', startDropbear]] as const) {
  describeWith([name === 'OpenSSH' ? 'openssh' : 'dropbear'], `a key on ${name}`, () => {
    it.each(['rsa', 'ecdsa'] as const)('can be %s', async (type) => {
      const server = await forThisTest(start());
      const { privateKey, description } = await makeKeyFile(server.path('key'), type);
      await server.writeFile('.ssh/authorized_keys', `${description.publicKey}\n`);

      await expect(logIn(client, { ...server, privateKey })).resolves.toBeDefined();
    });
  });
}

const PASSWORD_SERVERS = {
  'OpenSSH': () => startOpenSsh({ login: 'password' }),
  'OpenSSH, which only prompts for it': () => startOpenSsh({ login: 'password-prompt' }),
  'Dropbear': () => startDropbear({ login: 'password' }),
};

for (const [name, start] of Object.entries(PASSWORD_SERVERS)) {
  describeWith(['openssh', 'dropbear', 'accounts'], `a password on ${name}`, () => {
    let server: TestServer;

    beforeAll(async () => {
      server = await start();
    });
    afterAll(() => server.stop());

    it('is asked for again after a wrong one', async () => {
      const getPassword = vi.fn(async attempt => attempt === 1 ? 'wrong' : server.password);

      await logIn(client, server, { getPassword, answerChallenge: async () => null });

      expect(getPassword.mock.calls).toEqual([[1], [2]]);
    });

    it('is given up after three wrong ones', async () => {
      const getPassword = vi.fn(async () => 'wrong');

      await expect(logIn(client, server, { getPassword })).rejects.toMatchObject({
        kind: 'login-rejected',
        message: expect.stringContaining('rejected the password'),
      });
      expect(getPassword).toHaveBeenCalledTimes(3);
    });

    it('can be declined', async () => {
      const login = logIn(client, server, { getPassword: async () => null });

      await expect(login).rejects.toMatchObject({ kind: 'cancelled' });
    });
  });
}

describeWith(['openssh', 'accounts'], 'a login of several steps', () => {
  it('asks for a one-time code after the key', async () => {
    const server = await forThisTest(startOpenSsh({ login: 'key-and-code' }));
    const code = await server.issueCode();
    const answerChallenge = vi.fn(async () => [code]);

    await logIn(client, server, { answerChallenge, getPassword: async () => null });

    expect(answerChallenge.mock.calls).toEqual([
      [{ name: '', instructions: '', prompts: [{ text: 'Verification code: ', echo: false }] }],
    ]);
  });

  it('asks again after a wrong code', async () => {
    const server = await forThisTest(startOpenSsh({ login: 'key-and-code' }));
    const codes = ['00000000', await server.issueCode()];

    await logIn(client, server, { answerChallenge: async () => codes.splice(0, 1) });

    expect(codes).toEqual([]);
  });

  it('answers a password prompt itself, and passes on the code prompt after it', async () => {
    const server = await forThisTest(startOpenSsh({ login: 'password-and-code' }));
    const code = await server.issueCode();
    const answerChallenge = vi.fn(async () => [code]);

    await logIn(client, server, { answerChallenge, getPassword: async () => server.password });

    expect(answerChallenge).toHaveBeenCalledOnce();
  });

  it.each(['publickey,password', 'password,publickey'])('can be %s', async (methods) => {
    const config = [`AuthenticationMethods ${methods}`];
    const server = await forThisTest(startOpenSsh({ unprivileged: true, config }));

    const login = logIn(client, server, { getPassword: async () => server.password });

    await expect(login).resolves.toBeDefined();
  });

  it('says what the server wants when there is nothing to offer it', async () => {
    const server = await forThisTest(startOpenSsh({ login: 'password' }));

    await expect(logIn(client, server)).rejects.toThrow('It asks for a password.');
  });

  it('counts a hang-up after too many tries as a rejection', async () => {
    const config = ['MaxAuthTries 1'];
    const server = await forThisTest(startOpenSsh({ login: 'password', config }));

    const login = logIn(client, server, { getPassword: async () => 'wrong' });

    await expect(login).rejects.toMatchObject({
      kind: 'login-rejected',
      message: expect.stringContaining('rejected the password'),
    });
  });
});

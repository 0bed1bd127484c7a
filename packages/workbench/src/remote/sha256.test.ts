import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { expect, it } from 'vitest';
import { connectTo } from '../../../../test/connect';
import { launchOnNewDevice } from '../../../../test/device/launch';
import { openSshForTest } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { sha256Together } from './sha256';

/** Each file holds its own name. */
async function hostWith(names, options) {
  const server = await openSshForTest(options);
  await Promise.all(names.map(name => server.writeFile(name, name)));
  const { connection } = await connectTo((await launchOnNewDevice()).workbench, server);
  const hashAll = some => sha256Together(connection, some.map(name => server.path(name)));
  return { server, hashAll };
}

describeWith(['openssh', 'accounts'], 'hashing files together', () => {
  it.each(['bash', 'busybox'])('gives each path its own hash, with %s', async (shell) => {
    const names = ['-rf', 'two  spaces ', '🫖'];
    const { server, hashAll } = await hostWith(['two\nlines', ...names], { shell });

    const hashes = await hashAll(['two\nlines', ...names]);

    expect([...hashes]).toEqual(names.map(name => [server.path(name), hash('sha256', name)]));
  });

  it('does not wait on a named pipe', async () => {
    const { server, hashAll } = await hostWith([]);
    execFileSync('mkfifo', [server.path('pipe')]);

    expect((await hashAll(['pipe'])).size).toBe(0);
  });
});

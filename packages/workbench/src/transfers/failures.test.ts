import { randomBytes } from 'node:crypto';
import { chmodSync, statSync } from 'node:fs';
import { SshFailure } from '@shellhaul/ssh/failure';
import { expect, it } from 'vitest';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { ROOT } from '../../../../test/servers/home';
import { answering, digestOf, MB, neverAsked, startRig } from '../../../../test/transfers/rig';

describeWith(['openssh', 'accounts'], 'when a transfer goes wrong', () => {
  const server = openSshForSuite({ unprivileged: true, diskBytes: 4 * MB });

  it('names a file that has vanished', async () => {
    const rig = await startRig(server);

    expect((await rig.download(['gone.txt'])).failure).toContain('gone.txt does not exist');
  });

  it('brings the rest of a folder, and lists what it may not read', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('etc/hosts', 'public');
    await rig.host.writeFile('etc/shadow', 'secret', { mode: 0o600, owner: ROOT });

    const transfer = await rig.download(['etc']);

    expect(transfer.failure).toMatch(/Permission denied.*etc\/shadow/);
    expect(await rig.downloads.list('etc')).toEqual(['hosts']);
  });

  it('retries one failure alone', async () => {
    const rig = await startRig(server);
    const { id } = await rig.download(['a', 'b']);
    await rig.host.writeFile('a', 'a');
    await rig.host.writeFile('b', 'b');

    const transfer = await rig.retry(id, neverAsked, 1);

    expect(transfer).toMatchObject({ state: 'failed', totals: { doneFiles: 1, failed: 1 } });
    expect(await rig.downloads.list()).toEqual(['b']);
  });

  it('lists a folder on Retry that it could not enter before', async () => {
    const rig = await startRig(server);
    await rig.host.mkdir('etc/ssl', { mode: 0o700, owner: ROOT });
    await rig.host.writeFile('etc/ssl/cert.pem', 'cert');
    const { id } = await rig.download(['etc']);
    chmodSync(rig.host.path('etc/ssl'), 0o755);

    await rig.retry(id);

    expect(await rig.downloads.readFile('etc/ssl/cert.pem')).toBe('cert');
  });

  it('gives one reason for a whole folder that it may not create', async () => {
    const rig = await startRig(server);
    await rig.phone.writeFile('site/css/main.css', 'body {}');
    chmodSync(rig.host.home, 0o555);

    expect((await rig.uploadFolder('site')).failure).toMatch(/^Permission denied.*create.*site\.$/);
  });

  it('names a full disk on the host, keeps the old file, and gives the space back', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('dump.bin', 'old');
    await rig.phone.writeFile('dump.bin', randomBytes(6 * MB));

    const transfer = await rig.upload(['dump.bin'], answering('overwrite'));

    expect(transfer.failure).toContain('disk is full');
    expect(await rig.host.readFile('dump.bin')).toBe('old');
    expect(await rig.host.list()).toEqual(['dump.bin']);
  });

  it('refuses a download that the phone has no room for, before fetching any of it', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('dump.bin', randomBytes(2 * MB));
    rig.device.deviceFiles.roomBytes = MB;

    const transfer = await rig.download(['dump.bin']);

    expect(transfer.failure).toBe('This phone’s storage is too full. Free 21 MB, then retry.');
    expect(transfer.totals.doneBytes).toBe(0);
  });

  it('names a phone that fills up part-way, and continues once it has room', async () => {
    let fillUp = () => {};
    const quirk = real => ({ open: (...request) => real.open(...request).finally(fillUp) });
    const rig = await startRig(server, { quirk });
    const bytes = randomBytes(2 * MB);
    await rig.host.writeFile('dump.bin', bytes);
    fillUp = () => Object.assign(rig.device.deviceFiles, { roomBytes: MB });
    const { id, failure } = await rig.download(['dump.bin']);
    fillUp = () => {};
    rig.device.deviceFiles.roomBytes = Infinity;

    await rig.retry(id);

    expect(failure).toContain('storage is full');
    expect(digestOf(await rig.downloads.readBytes('dump.bin'))).toBe(digestOf(bytes));
  });

  it('keeps the owner of a file that belongs to someone else', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('shared.conf', 'a longer old text', { mode: 0o666, owner: ROOT });
    await rig.phone.writeFile('shared.conf', 'new');

    await rig.upload(['shared.conf'], answering('overwrite'));

    expect(await rig.host.readFile('shared.conf')).toBe('new');
    expect(statSync(rig.host.path('shared.conf'))).toMatchObject(ROOT);
    expect(await rig.host.list()).toEqual(['shared.conf']);
  });

  it('steps down on a server that allows few open files', async () => {
    let openFiles = 0;
    const quirk = real => ({
      open: async (...request) => {
        if (openFiles >= 3) {
          throw new SshFailure('sftp-failure', 'Failure');
        }
        openFiles += 1;
        return real.open(...request);
      },
      close: (handle) => {
        openFiles -= 1;
        return real.close(handle);
      },
    });
    const rig = await startRig(server, { quirk });
    const names = Array.from({ length: 80 }, (_, index) => `${index}.txt`);
    await Promise.all(names.map(name => rig.phone.writeFile(name, name)));

    expect(await rig.upload(names)).toMatchObject({ state: 'done', totals: { doneFiles: 80 } });
  });
});

describeWith(['openssh', 'accounts'], 'a server that allows one session at a time', () => {
  const server = openSshForSuite({ unprivileged: true, config: ['MaxSessions 1'] });

  it('still replaces a file that needs a command', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('shared.conf', 'old', { mode: 0o666, owner: ROOT });
    await rig.phone.writeFile('shared.conf', 'newer');

    await rig.upload(['shared.conf'], answering('overwrite'));

    expect(await rig.host.readFile('shared.conf')).toBe('newer');
  });
});

describeWith(['openssh', 'accounts'], 'an SFTP-only account', () => {
  const server = openSshForSuite({ sftp: 'only' });

  it('replaces its own file', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('index.html', 'old');
    await rig.phone.writeFile('index.html', 'new');

    await rig.upload(['index.html'], answering('overwrite'));

    expect(await rig.host.readFile('index.html')).toBe('new');
  });

  it('leaves a file alone whose owner it would change', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('shared.conf', 'old', { mode: 0o666, owner: ROOT });
    await rig.phone.writeFile('shared.conf', 'new');

    const transfer = await rig.upload(['shared.conf'], answering('overwrite'));

    expect(transfer.failure).toContain('would change its owner');
    expect(await rig.host.readFile('shared.conf')).toBe('old');
    expect(await rig.host.list()).toEqual(['shared.conf']);
  });

  it('says that it cannot verify', async () => {
    const rig = await startRig(server);
    await rig.host.writeFile('index.html', 'hello');
    const { id } = await rig.download(['index.html']);

    await expect(rig.transfers.verify(id)).rejects.toMatchObject({ kind: 'cannot-verify' });
  });
});

describeWith(['openssh'], 'a server without SFTP', () => {
  const server = openSshForSuite({ sftp: 'none' });

  it('is named as the cause, and stays connected for the terminal', async () => {
    const rig = await startRig(server);
    const { store, connections } = rig.workbench;

    expect((await rig.download(['notes.txt'])).failure).toContain('SFTP');
    expect(store.get(connections.state(rig.hostId)).kind).toBe('connected');
  });
});

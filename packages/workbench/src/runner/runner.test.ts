import { spawnSync } from 'node:child_process';
import { beforeAll, describe, it } from 'vitest';
import { captureCommand } from '../../../../test/capture-command';
import { RunnerPhone, runRequest, RUNS_FOLDER, waitForFile } from '../../../../test/runner';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { newsBetween } from './run-news';
import { statusOf } from './run-wording';

describeWith(['openssh'], 'the Runner', () => {
  const server = openSshForSuite();

  beforeAll(() => server.writeFile('.profile', 'export FROM_PROFILE=yes; cd /\n'));

  describe.concurrent('a command', () => {
    it('succeeds with both of its streams, in order', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      const run = await phone.runToEnd('echo one; echo two >&2; echo three');

      t.expect(run).toMatchObject({ state: 'succeeded', output: 'one\ntwo\nthree\n' });
    });

    it('reaches the host exactly as it was reviewed', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const awkward = 'it\'s "$HOME" `id` \\n %s !! } \t é 🙂\n#\n';

      const { output } = await phone.runToEnd(`cat <<'END'\n${awkward}END`);

      t.expect(output).toBe(awkward);
    });

    it('names the signal that its exit code points to', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      const { ending } = await phone.runToEnd('kill -KILL $$');

      t.expect(ending).toEqual({ kind: 'exit', code: 137, likelySignal: 'KILL' });
    });

    it('is not said to have been killed when it exits with 137', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      t.expect(statusOf(await phone.runToEnd('exit 137')).label).toBe('Failed: exit code 137');
    });

    it.for(['HUP', 'INT', 'TERM'])('can send %s to its own process group', async (name, t) => {
      const phone = await RunnerPhone.launch(t, server);

      const { ending } = await phone.runToEnd(`trap "" ${name}; kill -${name} 0; exit 4`);

      t.expect(ending).toMatchObject({ kind: 'exit', code: 4 });
    });

    it('finds its input at an end, so it never waits for any', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      const { ending } = await phone.runToEnd('read answer');

      t.expect(ending).toMatchObject({ kind: 'exit', code: 1 });
    });

    it('has the account\'s umask, though its folder is private', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const connection = await phone.workbench.connections.connect(phone.hostId);
      const usual = new TextDecoder().decode((await captureCommand(connection, 'umask')).stdout);

      const { id, output } = await phone.runToEnd('umask', { loginShell: false });

      t.expect(output).toBe(usual);
      t.expect(await server.modeOf(`${RUNS_FOLDER}/${id}`)).toBe(0o700);
    });

    it('fails as not connected when the host refuses', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      phone.relay.refuse();

      const run = await phone.runToEnd('true');

      t.expect(run).toMatchObject({ state: 'failed', ending: { kind: 'not-connected' } });
    });

    it('keeps a secret out of the database, the host\'s files and its process list', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const secret = crypto.randomUUID();
      const request = runRequest(
        [phone.hostId],
        `token={{TOKEN}}; echo "\${#token} long"; ${waitForFile('searched')}`,
      );
      request.targets[0]!.text = request.source.body.replace('{{TOKEN}}', secret);
      await phone.runner.start(request);
      const runId = phone.runs[0]!.id;
      await phone.untilShown(runId, '36 long');

      const processes = String(spawnSync('ps', ['-Aww', '-o', 'args']).stdout);
      const folders = [server.path(RUNS_FOLDER, runId), phone.device.folder];
      const search = spawnSync('grep', ['-r', '-D', 'skip', secret, ...folders]);
      await server.writeFile('searched', '');

      t.expect(processes.includes(secret)).toBe(false);
      t.expect(search.status).toBe(1);
    });
  });

  describe.concurrent('options', () => {
    it('reads the login scripts by default', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      t.expect((await phone.runToEnd('echo "[$FROM_PROFILE]"')).output).toBe('[yes]\n');
    });

    it('leaves the login scripts out when told to', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      const { output } = await phone.runToEnd('echo "[$FROM_PROFILE]"', { loginShell: false });

      t.expect(output).toBe('[]\n');
    });

    it('runs in the working folder, though a login script goes elsewhere', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      await server.mkdir('it\'s $here');

      const { output } = await phone.runToEnd('pwd', { workingFolder: '~/it\'s $here' });

      t.expect(output).toBe(`${server.path('it\'s $here')}\n`);
    });

    it('runs nothing when the working folder is missing', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      const run = await phone.runToEnd('echo ran', { workingFolder: 'nowhere' });

      t.expect(run).toMatchObject({
        ending: { kind: 'not-started', message: t.expect.stringContaining('folder nowhere') },
        output: '',
      });
    });
  });

  describe.concurrent('a run in a terminal', () => {
    it('says what it asks, and keeps no trace of the answer', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const text = `printf 'Passphrase: '; read -r answer; echo "\${#answer} long"`;
      const runId = await phone.start(text, { needsTerminal: true });
      const { wait } = await phone.until(runId, run => run.wait?.kind === 'answer');

      phone.runner.type(runId, 'open sesame\r');

      t.expect(wait).toEqual({ kind: 'answer', prompt: 'Passphrase:' });
      t.expect((await phone.ended(runId)).output).toBe('Passphrase: \r\n11 long\r\n');
    });

    it('says that it may be waiting when it asks without a prompt', async (t) => {
      const phone = await RunnerPhone.launch(t, server, { quietMs: 50 });

      const runId = await phone.start('read answer', { needsTerminal: true });

      await t.expect.poll(() => phone.run(runId)?.wait).toEqual({ kind: 'answer', prompt: '' });
    });

    it('is news to a user on another screen when it asks', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const runId = await phone.start('printf "Sure? "; read answer', { needsTerminal: true });
      const before = phone.workbench.store.get(phone.runner.byId);

      await phone.until(runId, run => run.wait?.kind === 'answer');

      const news = newsBetween(before, phone.workbench.store.get(phone.runner.byId));
      t.expect(news?.text).toBe('web-1 · Waiting for an answer');
    });

    it('is cancelled with its background jobs', async (t) => {
      const phone = await RunnerPhone.launch(t, server, { graceSeconds: 20 });
      const runId = await phone.start('sleep 60 & echo ready; wait', { needsTerminal: true });
      await phone.untilShown(runId, 'ready');

      await phone.runner.cancel([runId]);

      const { ending } = await phone.ended(runId);
      t.expect(ending).toEqual({ kind: 'cancelled', confirmed: true });
    });

    it('may still be running after a timeout that it ignores', async (t) => {
      const phone = await RunnerPhone.launch(t, server, { secondsPerMinute: 3 });
      const options = { needsTerminal: true, loginShell: false, timeoutMinutes: 1 };

      const { ending } = await phone.runToEnd('trap "" INT TERM; sleep 60', options);

      t.expect(ending).toEqual({ kind: 'timeout', confirmed: false });
    });

    it('has an unknown outcome once its connection drops', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const runId = await phone.startOnHost('sleep 60', { needsTerminal: true });

      phone.relay.cut();

      t.expect((await phone.ended(runId)).ending).toMatchObject({ kind: 'unknown' });
    });
  });

  describe.concurrent('review', () => {
    it('is told of the folder on the host before its first run only', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const request = runRequest([phone.hostId], 'true');

      const before = phone.runner.notesBefore(request);
      await phone.runToEnd('true');

      t.expect(before).toMatchObject([{ kind: 'first-run' }]);
      t.expect(phone.runner.notesBefore(request)).toEqual([]);
    });
  });
});

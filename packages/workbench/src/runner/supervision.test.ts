import type { TestServer } from '../../../../test/servers/test-server';
import { readFileSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import process from 'node:process';
import { retryIfClosedEarly } from '@shellhaul/ssh/closed-early';
import pLimit from 'p-limit';
import { afterAll, beforeAll, describe, it, vi } from 'vitest';
import { captureCommand } from '../../../../test/capture-command';
import { QUICK_TIMING, RunnerPhone, RUNS_FOLDER, waitForFile } from '../../../../test/runner';
import { describeWith } from '../../../../test/servers/describe-with';
import { startDropbear } from '../../../../test/servers/dropbear';
import { startOpenSsh } from '../../../../test/servers/openssh';
import { pathOfProgram } from '../../../../test/servers/prerequisites';
import { START_SH } from '../connections/posix-script';
import { TAIL_BYTES } from './run-limits';
import { attachScript } from './scripts/attach';

const POSIX_TOOLS = 'awk cat date dd find id mkdir mkfifo ps rm sleep wc'.split(' ');
const SERVERS = { OpenSSH: startOpenSsh, Dropbear: startDropbear };
const SHELLS = ['dash', 'bash', 'busybox'] as const;
const HOSTS = Object.entries(SERVERS)
  .flatMap(([name, startServer]) => SHELLS.map(shell => ({ name, startServer, shell })));

/** As on macOS: sh is bash, and there is no setsid. */
async function makeBashTheOnlyShell(server: TestServer) {
  await server.symlink(pathOfProgram('bash'), 'bin/sh');
  for (const tool of POSIX_TOOLS) {
    await server.symlink(pathOfProgram(tool), `bin/${tool}`);
  }
  await server.writeFile('.bashrc', 'PATH=$HOME/bin\n');
}

// Dropbear turns away a sixth login that is under way from one address.
const fewAtOnce = pLimit(4);

async function connectPhone(...settings: Parameters<typeof RunnerPhone.launch>) {
  const phone = await RunnerPhone.launch(...settings);
  await fewAtOnce(() => phone.workbench.connections.connect(phone.hostId));
  return phone;
}

/** As the Runner sends one: Dropbear closes a new session if another ends at that moment. */
function sendScript(connection, script: Uint8Array) {
  return retryIfClosedEarly(() => captureCommand(connection, START_SH, { input: script }));
}

function isAlive(pid: string) {
  try {
    return !readFileSync(`/proc/${pid.trim()}/stat`, 'utf8').includes(') Z ');
  } catch {
    return false;
  }
}

function startScript(runId: string, text: string) {
  const command = { text, workingFolder: undefined, loginShell: false, timeoutSeconds: 60 };
  const script = attachScript('marker', { runId, offset: 0, command, timing: QUICK_TIMING });
  return new TextEncoder().encode(script);
}

// These checks mostly wait on the host's one-second beat.
vi.setConfig({ maxConcurrency: 16 });

describeWith(['openssh', 'dropbear', 'accounts'], 'a supervised run', () => {
  describe.concurrent.each(HOSTS)('on $name with $shell', ({ startServer, shell }) => {
    let server: TestServer;

    beforeAll(async () => {
      server = await startServer({ shell });
      if (shell === 'bash') {
        await makeBashTheOnlyShell(server);
      }
    });
    afterAll(() => server.stop());

    it('keeps its exact output and exit code through several drops', async (t) => {
      const phone = await connectPhone(t, server);
      const runId = await phone.start(`echo ran >>drops-count
        for step in 1 2 3; do seq 5000; echo "é$step"; ${waitForFile('drop-$step')}; done; exit 7`);

      for (const step of [1, 2, 3]) {
        await phone.untilShown(runId, `é${step}`);
        phone.relay.cut();
        await server.writeFile(`drop-${step}`, '');
      }

      const numbers = Array.from({ length: 5000 }, (_, index) => `${index + 1}\n`).join('');
      t.expect(await phone.ended(runId)).toMatchObject({
        ending: { kind: 'exit', code: 7 },
        output: `${numbers}é1\n${numbers}é2\n${numbers}é3\n`,
      });
      t.expect(await server.readFile('drops-count')).toBe('ran\n');
    });

    it('can be interrupted, as in a terminal', async (t) => {
      const phone = await connectPhone(t, server);

      const { output } = await phone.runToEnd(
        `trap 'echo INT' INT; trap 'echo QUIT' QUIT; kill -INT $$; kill -QUIT $$`,
      );

      t.expect(output).toBe('INT\nQUIT\n');
    });

    it('is not run again by a start that arrives after clean-up', async (t) => {
      const phone = await connectPhone(t, server);
      const { id } = await phone.runToEnd('echo ran >>late-count');
      await t.expect.poll(() => server.exists(`${RUNS_FOLDER}/${id}/supervisor`)).toBe(false);
      const connection = await phone.workbench.connections.connect(phone.hostId);

      await sendScript(connection, startScript(id, 'echo ran >>late-count'));

      t.expect(await server.exists(`${RUNS_FOLDER}/${id}/supervisor`)).toBe(false);
      t.expect(await server.readFile('late-count')).toBe('ran\n');
    });

    it('is cancelled though it ignores TERM, sparing the run beside it', async (t) => {
      const phone = await connectPhone(t, server);
      const beside = await phone.startOnHost(waitForFile('spared'));
      const stubborn = await phone.start(
        `trap '' TERM; sh -c 'echo $$ >stubborn-pid; echo ready; exec sleep 60' | cat`,
      );
      await phone.untilShown(stubborn, 'ready');

      await phone.runner.cancel([stubborn]);

      const { ending } = await phone.ended(stubborn);
      t.expect(ending).toEqual({ kind: 'cancelled', confirmed: true });
      t.expect(isAlive(await server.readFile('stubborn-pid'))).toBe(false);
      await server.writeFile('spared', '');
      t.expect((await phone.ended(beside)).state).toBe('succeeded');
    });

    it('times out with no phone connected', async (t) => {
      const phone = await connectPhone(t, server, { secondsPerMinute: 2 });
      const text = 'echo $$ >slow-pid; exec sleep 60';
      const runId = await phone.startOnHost(text, { timeoutMinutes: 1, loginShell: false });

      await phone.device.quit();
      await t.expect.poll(async () => isAlive(await server.readFile('slow-pid'))).toBe(false);

      await phone.restart();
      t.expect((await phone.ended(runId)).ending).toEqual({ kind: 'timeout', confirmed: true });
    });

    it('reads as lost when its group is killed from outside', async (t) => {
      const phone = await connectPhone(t, server, { lostAfterSeconds: 3 });
      const runId = await phone.start('cut -d" " -f5 /proc/$$/stat >group; echo ready; sleep 60');
      await phone.untilShown(runId, 'ready');
      const group = Number(await server.readFile('group'));
      t.expect(readFileSync(`/proc/${group}/cmdline`, 'utf8')).toContain(`${runId}/supervisor`);

      process.kill(-group, 'SIGKILL');

      t.expect((await phone.ended(runId)).ending).toEqual({ kind: 'lost' });
    });

    it('stays bounded on the host, the link and the phone in a flood', async (t) => {
      const phone = await connectPhone(t, server);
      const runId = await phone.start(
        `yes 'a line of a flood' | head -c 50000000; echo flooded; ${waitForFile('measured')}`,
      );
      await phone.untilShown(runId, 'flooded');

      const folder = `${RUNS_FOLDER}/${runId}`;
      const names = await server.list(folder);
      const files = await Promise.all(names.map(name => stat(server.path(folder, name))));
      await server.writeFile('measured', '');
      const { output, droppedBytes } = await phone.ended(runId);

      t.expect(files.reduce((sum, file) => sum + file.size, 0)).toBeLessThan(9_000_000);
      t.expect(phone.relay.traffic().down).toBeLessThan(8_000_000);
      t.expect([output.length, droppedBytes]).toEqual([TAIL_BYTES, 50_000_008 - TAIL_BYTES]);
    });

    it('leaves a daemon that it started running, and able to print', async (t) => {
      const phone = await connectPhone(t, server);

      const { id, state } = await phone.runToEnd(
        `(${waitForFile('wake-daemon')}; seq 100000 && touch daemon-lived) &`,
      );
      await t.expect.poll(() => server.exists(`${RUNS_FOLDER}/${id}/supervisor`)).toBe(false);
      await server.writeFile('wake-daemon', '');

      t.expect(state).toBe('succeeded');
      await t.expect.poll(() => server.exists('daemon-lived')).toBe(true);
    });

    it('runs nothing when its script is cut short', async (t) => {
      const phone = await connectPhone(t, server);
      const connection = await phone.workbench.connections.connect(phone.hostId);
      const script = startScript('cut-short', 'touch cut-ran');

      for (let length = script.length - 2; length > 0; length -= 499) {
        await sendScript(connection, script.subarray(0, length));
      }

      t.expect(await server.exists(`${RUNS_FOLDER}/cut-short`)).toBe(false);
      t.expect(await server.exists('cut-ran')).toBe(false);
    });
  });
});

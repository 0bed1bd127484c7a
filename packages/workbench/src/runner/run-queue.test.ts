import type { RunOrder } from './run-request';
import { describe, it } from 'vitest';
import { addHost, nextPrompt, saveHost } from '../../../../test/connect';
import { RunnerPhone, runRequest, waitForFile } from '../../../../test/runner';
import { openSshForSuite } from '../../../../test/server-fixtures';
import { describeWith } from '../../../../test/servers/describe-with';
import { runsToRetry } from './batch-results';

describeWith(['openssh'], 'runs that wait their turn', () => {
  const server = openSshForSuite();

  /** Takes the host's three slots. Resolves to a function that frees the first. */
  async function fillSlots(phone: RunnerPhone) {
    const name = crypto.randomUUID();
    const first = await phone.startOnHost(waitForFile(name));
    await phone.startOnHost(waitForFile('never'));
    await phone.startOnHost(waitForFile('never'));
    return async () => {
      await server.writeFile(name, '');
      await phone.ended(first);
    };
  }

  describe.concurrent('on a host with three runs under way', () => {
    it('start in order as slots come free', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const freeSlot = await fillSlots(phone);
      const fourth = await phone.start(waitForFile('never'));
      await phone.start('true');

      await freeSlot();
      await phone.until(fourth, run => run.state === 'running');

      t.expect(phone.runs.map(run => run.state))
        .toEqual(['succeeded', 'running', 'running', 'running', 'queued']);
    });

    it('are announced in review', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      await fillSlots(phone);

      const notes = phone.runner.notesBefore(runRequest([phone.hostId], 'true'));

      t.expect(notes).toMatchObject([{ kind: 'queued' }]);
    });

    it('never start once cancelled', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const freeSlot = await fillSlots(phone);
      const runId = await phone.start('true');

      await phone.runner.cancel([runId]);
      await freeSlot();

      t.expect(phone.run(runId)?.state).toBe('cancelled');
      t.expect(phone.run(runId)?.startedAt).toBeUndefined();
    });

    it('advance only while the app is open', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const freeSlot = await fillSlots(phone);
      const runId = await phone.start('true');

      phone.device.foreground.set(false);
      await freeSlot();

      t.expect(phone.run(runId)?.state).toBe('queued');
      phone.device.foreground.set(true);
      t.expect((await phone.ended(runId)).state).toBe('succeeded');
    });

    it('wait for a tap after a long absence', async (t) => {
      const phone = await RunnerPhone.launch(t, server, { awayMs: 1 });
      const freeSlot = await fillSlots(phone);
      const runId = await phone.start('true');

      phone.device.foreground.set(false);
      await freeSlot();
      phone.device.foreground.set(true);

      t.expect(phone.run(runId)).toMatchObject({ state: 'queued', wait: { kind: 'tap' } });
    });

    it('wait for a tap after a restart, and start on it', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const freeSlot = await fillSlots(phone);
      const runId = await phone.start('true');

      await phone.restart();
      await freeSlot();

      t.expect(phone.run(runId)).toMatchObject({ state: 'queued', wait: { kind: 'tap' } });
      phone.runner.resume([runId]);
      t.expect((await phone.ended(runId)).state).toBe('succeeded');
    });

    it('never send a placeholder for a secret that a restart forgot', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const request = runRequest([phone.hostId], 'login {{TOKEN}}');
      request.targets[0]!.text = 'login hunter2';
      phone.device.foreground.set(false);
      await phone.runner.start(request);
      const runId = phone.runs[0]!.id;

      await phone.restart();
      phone.device.foreground.set(true);
      phone.runner.resume([runId]);

      t.expect((await phone.ended(runId)).ending).toMatchObject({ kind: 'not-started' });
      t.expect(phone.relay.traffic().connections).toBe(0);
    });

    it('do not follow their host to another address', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const { library } = phone.workbench;
      phone.device.foreground.set(false);
      const runId = await phone.start('echo ran');

      const moved = { ...library.get('host', phone.hostId)!.data, port: server.port };
      await library.save('host', moved, { id: phone.hostId });
      phone.device.foreground.set(true);

      t.expect(await phone.ended(runId))
        .toMatchObject({ ending: { kind: 'not-started' }, output: '' });
    });
  });

  describe.concurrent('on several hosts', () => {
    /** Starts each text on a host of its own. The hosts are labelled a, b, c and so on. */
    async function runEach(phone: RunnerPhone, order: RunOrder, texts: string[]) {
      const request = runRequest([], 'a draft', {}, order);
      for (const [index, text] of texts.entries()) {
        const hostId = await addHost(phone.workbench, server, { label: 'abcd'[index] });
        request.targets.push({ hostId, text, keptText: text, options: {} });
      }
      await phone.runner.start(request);
      return Promise.all(phone.runs.map(run => phone.ended(run.id)));
    }

    it('are grouped by outcome and output, the failures first', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const { store } = phone.workbench;
      const texts = ['echo 1', 'echo 2', 'echo 1', 'echo 1; false'];

      const runs = await runEach(phone, 'together', texts);

      const results = phone.runner.results(runs[0]!.batch!.id);
      const rows = () => store.get(results)?.groups.map(group =>
        [group.runs[0].state, group.excerpt, ...group.runs.map(run => run.hostLabel)]);
      await t.expect.poll(rows).toEqual([
        ['failed', '1', 'd'],
        ['succeeded', '2', 'b'],
        ['succeeded', '1', 'a', 'c'],
      ]);
    });

    it('ask for their host keys in turn, and a refusal fails only its own host', async (t) => {
      const phone = await RunnerPhone.launch(t, server);
      const { workbench } = phone;
      const hostIds = [
        await saveHost(workbench, server, { label: 'a' }),
        await saveHost(workbench, { ...server, port: phone.relay.port }, { label: 'b' }),
      ];
      await phone.runner.start(runRequest(hostIds, 'true'));

      for (const _ of hostIds) {
        const prompt = await nextPrompt(workbench, 'host-key');
        await (prompt.host.data.label === 'a' ? prompt.answer(true) : prompt.decline());
      }

      const runs = await Promise.all(phone.runs.map(run => phone.ended(run.id)));
      t.expect(runs.map(run => run.ending?.kind)).toEqual(['exit', 'not-connected']);
    });

    it('stop at the first failure when they go one at a time', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      const runs = await runEach(phone, 'one-at-a-time', ['true', 'false', 'touch third-ran']);

      t.expect(runs.map(run => run.state)).toEqual(['succeeded', 'failed', 'cancelled']);
      t.expect(await server.exists('third-ran')).toBe(false);
    });

    it('are retried on the hosts that failed or were skipped', async (t) => {
      const phone = await RunnerPhone.launch(t, server);

      const runs = await runEach(phone, 'one-at-a-time', ['true', 'false', 'true']);

      t.expect(runsToRetry(runs).map(run => run.hostLabel)).toEqual(['b', 'c']);
    });
  });
});

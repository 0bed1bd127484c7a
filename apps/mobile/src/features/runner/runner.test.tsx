import { OutputTail } from '@shellhaul/workbench/runner/output/output-tail';
import { RunOutputs } from '@shellhaul/workbench/runner/output/run-outputs';
import { screen } from '@testing-library/react-native';
import { hostData } from '../../../../../test/samples';
import { launchApp, pickFromMenu, press, type } from '../../../../../test/screens/render-app';

/** History holds a cancelled `df -h` and a queued `uptime`. In the background, nothing starts. */
async function launchWithRuns() {
  const app = await launchApp();
  const { library, runner, store } = app.workbench;
  app.device.foreground.set(false);
  const hostId = await library.save('host', hostData());
  for (const text of ['df -h', 'uptime']) {
    const targets = [{ hostId, text, keptText: text, options: {} }];
    await runner.start({ source: { body: text, options: {} }, targets, order: 'together' });
  }
  const runId = store.get(runner.all)[0].id;
  await runner.cancel([runId]);
  return { ...app, runId };
}

async function showOutput(output, droppedBytes = 0) {
  const app = await launchWithRuns();
  const tail = new OutputTail();
  tail.append(new TextEncoder().encode(output), droppedBytes);
  await new RunOutputs(app.workbench).save(app.runId, tail);
  await app.show(`/runs/${app.runId}`);
  await screen.findByLabelText('Output');
  return app;
}

describe('run history', () => {
  it('shows only the runs in the chosen state', async () => {
    await (await launchWithRuns()).show('/jobs');

    await press('Live');

    expect(screen.getByText('uptime')).toBeOnTheScreen();
    expect(screen.queryByText('df -h')).toBeNull();
  });

  it('deletes a run once that is confirmed', async () => {
    await (await launchWithRuns()).show('/jobs');

    await pickFromMenu('More for df -h', 'Delete');
    await press('Delete');

    await screen.findByText('1 run deleted');
    expect(screen.queryByRole('button', { name: 'More for df -h' })).toBeNull();
  });
});

describe('a run\'s screen', () => {
  it('steps through the matches of a search', async () => {
    await showOutput('error one\nfine\nERROR two\n');

    await press('Search output');
    await type('Find in output', 'error');
    await press('Next match');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('says how much earlier output was dropped', async () => {
    await showOutput('cut\nthe end\n', 5_000_000);

    expect(screen.getByText('5 MB of earlier output was dropped.')).toBeOnTheScreen();
  });

  it('shares the output as plain text', async () => {
    const { device } = await showOutput('10%\r\x1B[32mdone\x1B[0m\n');

    await pickFromMenu('Run menu', 'Share output');

    expect(device.documents.shared).toMatchObject([{ text: 'done\n' }]);
  });
});

describe('the result table', () => {
  it('leads to the last hosts of a large group through a list', async () => {
    const { device, show, workbench: { library, runner } } = await launchApp();
    device.foreground.set(false);
    const targets = [];
    for (let number = 1; number <= 13; number++) {
      const hostId = await library.save('host', hostData({ label: `web-${number}` }));
      const text = `echo ${number}`;
      targets.push({ hostId, text, keptText: text, options: {} });
    }
    const source = { body: 'echo {{N}}', options: {} };
    const { batchId } = await runner.start({ source, targets, order: 'together' });
    await show(`/batches/${batchId}`);

    await press('All 13 hosts');
    await press('web-13');

    expect(await screen.findByText('echo 13')).toBeOnTheScreen();
  });
});

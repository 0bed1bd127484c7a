import type { RunOptions } from '@shellhaul/model/saved-command';
import type { Run } from '@shellhaul/workbench/runner/run';
import type { RunTiming } from '@shellhaul/workbench/runner/run-limits';
import type { RunOrder, RunRequest } from '@shellhaul/workbench/runner/run-request';
import type { Workbench } from '@shellhaul/workbench/workbench';
import type { TestContext } from 'vitest';
import type { ServerLogin } from './connect';
import type { Relay } from './servers/relay';
import { RunOutputs } from '@shellhaul/workbench/runner/output/run-outputs';
import { RUN_TIMING } from '@shellhaul/workbench/runner/run-limits';
import { Runner } from '@shellhaul/workbench/runner/runner';
import { addHost } from './connect';
import { TestDevice } from './device/test-device';
import { startRelay } from './servers/relay';

export const RUNS_FOLDER = '.local/state/shellhaul/runs';

export const QUICK_TIMING: RunTiming = {
  ...RUN_TIMING,
  graceSeconds: 1,
  promptMs: 50,
  firstRetryMs: 20,
  longestRetryMs: 200,
};

/** A command that goes on until the test creates the file `name` in its working folder. */
export function waitForFile(name: string): string {
  return `while [ -d "$HOME" ] && [ ! -e ${name} ]; do sleep 0.2; done`;
}

/** What review hands over for `text`, the same on each host. */
export function runRequest(
  hostIds: string[],
  text: string,
  options: RunOptions = {},
  order: RunOrder = 'together',
): RunRequest {
  const targets = hostIds.map(hostId => ({ hostId, text, keptText: text, options }));
  return { source: { body: text, options }, targets, order };
}

/** Resolves to a run as soon as `condition` holds for it. */
export function untilRun(
  { runner, store }: Pick<Workbench, 'runner' | 'store'>,
  runId: string,
  condition: (run: Run) => unknown,
): Promise<Run> {
  return new Promise((resolve) => {
    const stop = store.sub(runner.byId, check);
    function check(): void {
      const run = store.get(runner.byId).get(runId);
      if (run && condition(run)) {
        stop();
        resolve(run);
      }
    }
    check();
  });
}

/** A phone with one host, which it reaches through a relay that the test can cut. */
export class RunnerPhone {
  private constructor(
    readonly device: TestDevice,
    readonly relay: Relay,
    readonly hostId: string,
    public workbench: Workbench,
  ) {}

  /** Until its first restart, the phone's Runner has short waits. */
  static async launch(
    { onTestFinished }: TestContext,
    server: ServerLogin,
    timing: Partial<RunTiming> = {},
  ): Promise<RunnerPhone> {
    const device = new TestDevice();
    const relay = await startRelay(server);
    onTestFinished(async () => {
      await device.discard();
      await relay.stop();
    });
    const workbench = await device.launch();
    const { connections, transfers } = workbench;
    const hostId = await addHost(workbench, { ...server, port: relay.port });
    const waits = { ...QUICK_TIMING, ...timing };
    const runner = await Runner.open(workbench, connections, transfers, waits);
    return new RunnerPhone(device, relay, hostId, { ...workbench, runner });
  }

  get runner(): Runner {
    return this.workbench.runner;
  }

  /** Oldest first. */
  get runs(): Run[] {
    return this.workbench.store.get(this.runner.all);
  }

  run(runId: string): Run | undefined {
    return this.workbench.store.get(this.runner.byId).get(runId);
  }

  async restart(): Promise<void> {
    this.workbench = await this.device.launch();
  }

  loseSignal(): void {
    this.relay.refuse();
    this.relay.cut();
  }

  /** Resolves to the run's id. */
  async start(text: string, options?: RunOptions): Promise<string> {
    await this.runner.start(runRequest([this.hostId], text, options));
    return this.runs.at(-1)!.id;
  }

  /** Starts a run, and waits until the host has confirmed that. */
  async startOnHost(text: string, options?: RunOptions): Promise<string> {
    const runId = await this.start(text, options);
    await this.until(runId, run => run.hostStartedSeconds ?? run.ending);
    return runId;
  }

  until(runId: string, condition: (run: Run) => unknown): Promise<Run> {
    return untilRun(this.workbench, runId, condition);
  }

  /** Waits for the run's end, and adds its stored output. */
  async ended(runId: string): Promise<Run & { output: string; droppedBytes: number }> {
    const run = await this.until(runId, each => each.ending);
    const tail = await new RunOutputs(this.workbench).read(runId);
    return { ...run, output: new TextDecoder().decode(tail.since(0)), droppedBytes: tail.start };
  }

  async runToEnd(text: string, options?: RunOptions): ReturnType<RunnerPhone['ended']> {
    return this.ended(await this.start(text, options));
  }

  /** Resolves once the run's screen would show `text`. */
  untilShown(runId: string, text: string): Promise<void> {
    const { store } = this.workbench;
    const output = this.runner.output(runId);
    return new Promise((resolve) => {
      const stop = store.sub(output, () => {
        const view = store.get(output);
        if (view.kind === 'ready' && view.blocks.some(block => block.text.includes(text))) {
          stop();
          resolve();
        }
      });
    });
  }
}

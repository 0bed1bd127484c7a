import type { ActiveRun } from './active-run';
import { readableText } from './output/output-text';

const PROMPT_BYTES = 400;

/** Notices when a run in a terminal seems to wait for an answer, so that it never waits unseen. */
export class PromptWatch {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly active: ActiveRun) {}

  /** Call it whenever the run prints or is answered. */
  restart(): void {
    this.stop();
    this.active.waitFor(undefined);
    this.timer = setTimeout(() => this.look(), this.active.parts.timing.promptMs);
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  private look(): void {
    const { tail, parts } = this.active;
    const prompt = readableText(tail.since(tail.end - PROMPT_BYTES)).split('\n').at(-1)!.trim();
    const delayMs = prompt === '' ? parts.timing.quietMs : 0;
    this.timer = setTimeout(() => this.active.waitFor({ kind: 'answer', prompt }), delayMs);
  }
}

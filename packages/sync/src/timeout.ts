/** Like `AbortSignal.timeout`, but its time can be started again. */
export class Timeout {
  private readonly controller = new AbortController();
  private timer: ReturnType<typeof setTimeout> | undefined;

  readonly signal: AbortSignal = this.controller.signal;

  constructor(milliseconds: number) {
    this.restart(milliseconds);
  }

  restart(milliseconds: number): void {
    this.stop();
    this.timer = setTimeout(() => this.controller.abort(), milliseconds);
  }

  stop(): void {
    clearTimeout(this.timer);
  }
}

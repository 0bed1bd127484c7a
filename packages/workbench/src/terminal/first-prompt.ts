const LINE_FEED = 0x0A;
const QUIET_AT_PROMPT_MS = 700;
const LONGEST_WAIT_MS = 8000;

/**
 * Tells when a new shell is ready for a command. Text that is sent sooner can be swallowed by a
 * login script, and misses the shell's bracketed paste.
 */
export class FirstPrompt {
  readonly shown: Promise<void>;

  private resolve: (() => void) | undefined;
  private quietTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly limitTimer = setTimeout(() => this.stopWaiting(), LONGEST_WAIT_MS);

  constructor() {
    this.shown = new Promise((resolve) => {
      this.resolve = resolve;
    });
  }

  /** A line editor turns bracketed paste on. Any other prompt is an unfinished line, then quiet. */
  hear(bytes: Uint8Array, bracketedPaste: boolean): void {
    clearTimeout(this.quietTimer);
    if (bracketedPaste) {
      this.stopWaiting();
    } else if (this.resolve && bytes.at(-1) !== LINE_FEED) {
      this.quietTimer = setTimeout(() => this.stopWaiting(), QUIET_AT_PROMPT_MS);
    }
  }

  stopWaiting(): void {
    clearTimeout(this.quietTimer);
    clearTimeout(this.limitTimer);
    this.resolve?.();
    this.resolve = undefined;
  }
}

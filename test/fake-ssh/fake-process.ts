import type { Channel, ChannelEnd, ChannelListener, TerminalSize } from '@shellhaul/ssh/client';
import type { Lifespan } from '@shellhaul/ssh/ssh2/lifespan';

/** The server's side of a shell or a command, for a test's script to drive. */
export class FakeProcess {
  /** All that the client has sent. */
  input = '';
  private inputRead = 0;
  private hasInputEnded = false;
  private wakeReader?: () => void;
  private isPaused = false;
  private readonly undelivered: (() => void)[] = [];

  constructor(
    private readonly life: Lifespan<ChannelEnd>,
    private readonly listener: ChannelListener,
    public terminal?: TerminalSize,
  ) {
    life.onEnd(() => this.channel.endInput());
  }

  /** The client's side. */
  readonly channel: Channel = {
    write: (bytes) => {
      if (!this.hasInputEnded) {
        this.input += new TextDecoder().decode(bytes);
        this.wakeReader?.();
      }
    },
    endInput: () => {
      this.hasInputEnded = true;
      this.wakeReader?.();
    },
    resize: (size) => {
      this.terminal = size;
    },
    signal: signal => this.send(() => this.life.end({ kind: 'signal', signal })),
    pause: () => {
      this.isPaused = true;
    },
    resume: () => {
      this.isPaused = false;
      void this.deliver();
    },
    close: () => {
      this.undelivered.length = 0;
      this.isPaused = false;
      this.send(() => this.life.end({ kind: 'closed' }));
    },
  };

  print(text: string, stream: 'stdout' | 'stderr' = 'stdout'): void {
    this.send(() => this.listener.onData(new TextEncoder().encode(text), stream));
  }

  exit(code = 0): void {
    this.send(() => this.life.end({ kind: 'exit', code }));
  }

  /** What has been sent since the last read. Empty at the end of input. */
  async read(): Promise<string> {
    if (this.inputRead === this.input.length && !this.hasInputEnded) {
      await new Promise<void>((resolve) => {
        this.wakeReader = resolve;
      });
    }
    const text = this.input.slice(this.inputRead);
    this.inputRead = this.input.length;
    return text;
  }

  private send(event: () => void): void {
    this.undelivered.push(event);
    void this.deliver();
  }

  private async deliver(): Promise<void> {
    await Promise.resolve();
    while (!this.isPaused && !this.life.ended && this.undelivered.length > 0) {
      this.undelivered.shift()?.();
    }
  }
}

/** It runs until it calls `exit`. `command` is the whole script, for one sent to `sh -s`. */
export type FakeProgram = (process: FakeProcess, command: string) => unknown;

/** A program that prints and exits. */
export function reply({ stdout = '', stderr = '', code = 0 }): FakeProgram {
  return (process) => {
    if (stdout) {
      process.print(stdout);
    }
    if (stderr) {
      process.print(stderr, 'stderr');
    }
    process.exit(code);
  };
}

/** Prints its input, as `cat` does. */
export async function echoInput(process: FakeProcess): Promise<void> {
  for (let text = await process.read(); text !== ''; text = await process.read()) {
    process.print(text);
  }
  process.exit();
}

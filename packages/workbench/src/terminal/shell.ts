import type { Channel, ChannelEnd, TerminalSize } from '@shellhaul/ssh/client';
import type { HostConnection } from '../connections/host-connection';
import { Failure } from '@shellhaul/model/failure';

interface ShellListener {
  onOutput: (bytes: Uint8Array) => void;
  onEnd: (end: ChannelEnd) => void;
}

/** One shell channel. What is written before it opens or after it ends goes nowhere, ever. */
export class Shell {
  private readonly closing = new AbortController();
  private channel: Channel | undefined;
  private paused = false;

  constructor(private size: TerminalSize, private readonly listener: ShellListener) {}

  get isOpen(): boolean {
    return this.channel !== undefined && !this.closing.signal.aborted;
  }

  async open(connection: HostConnection): Promise<void> {
    const { listener, size: sizeAtStart, closing: { signal } } = this;
    const channel = await connection.shell(sizeAtStart, {
      onData: (bytes) => {
        if (!signal.aborted) {
          listener.onOutput(bytes);
        }
      },
      onClose: (end) => {
        if (!signal.aborted) {
          this.closing.abort();
          listener.onEnd(end);
        }
      },
    }, { signal });

    if (signal.aborted) {
      channel.close();
      throw shellEnded();
    }
    this.channel = channel;
    if (this.size !== sizeAtStart) {
      channel.resize(this.size);
    }
  }

  write(bytes: Uint8Array): void {
    this.channel?.write(bytes);
  }

  resize(size: TerminalSize): void {
    this.size = size;
    this.channel?.resize(size);
  }

  setPaused(paused: boolean): void {
    if (!this.channel || paused === this.paused) {
      return;
    }
    this.paused = paused;
    if (paused) {
      this.channel.pause();
    } else {
      this.channel.resume();
    }
  }

  /** The listener hears nothing more. */
  close(): void {
    this.closing.abort();
    this.setPaused(false);
    this.channel?.close();
  }
}

export function shellEnded(): Failure {
  return new Failure('shell-ended', 'The shell ended before anything was sent to it.');
}

import type { Channel, ChannelEnd, TerminalSize } from '@shellhaul/ssh/client';
import type { HostConnection, WaitOptions } from '../connections/host-connection';
import type { HostReport } from './host-report';
import { retryIfClosedEarly } from '@shellhaul/ssh/closed-early';
import { v4 as randomId } from 'uuid';
import { deferred } from './deferred';
import { MessageReader } from './message-reader';
import { OutputTail } from './output/output-tail';

export interface RunChannelListener {
  /** The script has been read, so what is sent from now on is no longer taken for part of it. */
  onGreeting?: () => void;
  onStarted?: (hostSeconds: number) => void;
  onPing?: () => void;
  onOutput?: (bytes: Uint8Array, offset: number) => void;
  /** Whatever else arrives after the greeting. */
  onText?: (bytes: Uint8Array) => void;
}

/** One exec channel with one of the Runner's scripts at its far end. */
export class RunChannel {
  readonly marker = `@shellhaul-${randomId()}`;
  readonly report: HostReport = { greeted: false, survivors: false, diskFilled: false };
  /** What came before the greeting: a login script's words, or a forced command's. */
  readonly chatter = new OutputTail();
  readonly greeting = deferred();
  readonly start = deferred();
  /** The script has reported an end, or has given up. */
  readonly lastWord = deferred();
  readonly closed = deferred<ChannelEnd>();

  private channel: Channel | undefined;
  private isOpen = true;
  private greetingTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly reader = new MessageReader(this.marker, {
    onMessage: words => this.hear(words),
    onOutput: (bytes, offset) => this.listener.onOutput?.(bytes, offset),
    onText: bytes => this.hearText(bytes),
  });

  constructor(private readonly listener: RunChannelListener) {}

  async open(
    connection: HostConnection,
    command: string,
    options: WaitOptions & { terminal?: TerminalSize },
  ): Promise<void> {
    this.channel = await retryIfClosedEarly(() => connection.exec(command, {
      onData: (bytes, stream) => this.receive(bytes, stream),
      onClose: end => this.end(end),
    }, options));
    if (!this.isOpen) {
      this.channel.close();
    }
  }

  /** A forced command or a login script may sit waiting for input, and never start the script. */
  unlessGreeted(withinMs: number, giveUp: () => void): void {
    if (this.isOpen && !this.report.greeted) {
      this.greetingTimer = setTimeout(giveUp, withinMs);
    }
  }

  send(text: string): void {
    this.channel?.write(new TextEncoder().encode(text));
  }

  endInput(): void {
    this.channel?.endInput();
  }

  signal(name: 'TERM' | 'KILL'): void {
    this.channel?.signal(name);
  }

  /** Does not wait for the server, which answers only once the channel's process has gone. */
  close(): void {
    this.end({ kind: 'closed' });
    this.channel?.close();
  }

  private end(end: ChannelEnd): void {
    if (this.isOpen) {
      this.isOpen = false;
      clearTimeout(this.greetingTimer);
      this.reader.end();
      this.closed.resolve(end);
    }
  }

  private receive(bytes: Uint8Array, stream: 'stdout' | 'stderr'): void {
    if (this.isOpen && stream === 'stdout') {
      this.reader.read(bytes);
    } else if (this.isOpen) {
      this.chatter.append(bytes);
    }
  }

  private hearText(bytes: Uint8Array): void {
    if (this.report.greeted) {
      this.listener.onText?.(bytes);
    } else {
      this.chatter.append(bytes);
    }
  }

  private hear([word, first = '', second, third]: string[]): void {
    switch (word) {
      case 'hello':
        clearTimeout(this.greetingTimer);
        this.report.greeted = true;
        this.listener.onGreeting?.();
        this.greeting.resolve();
        break;
      case 'started':
        this.listener.onStarted?.(Number(first) || 0);
        this.start.resolve();
        break;
      case 'ping':
        this.send('pong\n');
        this.listener.onPing?.();
        break;
      case 'signal':
        this.report.likelySignal = /^[A-Z]\w+$/.test(first) ? first : undefined;
        break;
      case 'survivors':
        this.report.survivors = true;
        break;
      case 'disk-full':
        this.report.diskFilled = true;
        break;
      case 'end':
        this.report.end = { kind: first, code: Number(second), secondsAgo: Number(third) || 0 };
        this.lastWord.resolve();
        break;
      default:
        this.lastWord.resolve();
    }
  }
}

import type { Channel, ChannelEnd, ChannelListener } from '@shellhaul/ssh/client';
import type { CommandResult, HostConnection } from '../connections/host-connection';
import { Buffer } from 'buffer';
import { Failure } from '@shellhaul/model/failure';
import { retryIfClosedEarly } from '@shellhaul/ssh/closed-early';
import pLimit from 'p-limit';
import { v4 as randomId } from 'uuid';
import { withSpelledInput } from './spelled-input';

/** `attempt` counts from 1, and rises each time that sudo rejects a password. `null` declines. */
export type AskPassword = (attempt: number) => Promise<string | null>;

type Stream = 'stdout' | 'stderr';

const STATUS_DIGITS = 3;

/**
 * A shell under sudo, so that one password covers all the commands of a save or of following a log.
 * The password is asked for only when sudo prompts, and goes straight to it. It is kept nowhere,
 * and it cannot reach a command when sudo wants none.
 */
export class SudoShell {
  /** Ends each answer. It is random, so no file can hold it. */
  private readonly mark = randomId();
  private readonly inTurn = pLimit(1);
  /** One character for each byte. */
  private readonly unread: Record<Stream, string> = { stdout: '', stderr: '' };
  private channel: Channel | undefined;
  private end: ChannelEnd | undefined;
  private wake: (() => void) | undefined;

  static async start(connection: HostConnection, askPassword: AskPassword): Promise<SudoShell> {
    const shell = new SudoShell();
    try {
      await shell.logIn(connection, askPassword);
      return shell;
    } catch (error) {
      shell.close();
      throw error;
    }
  }

  /** Scripts are sent at once and answered in order. */
  run(script: string, input?: Uint8Array): Promise<CommandResult> {
    // One compound command, so that a link that drops half-way through it runs nothing.
    this.send(`{
      ${withSpelledInput(script, input)}
      printf '%0${STATUS_DIGITS}d${this.mark}' $?
      printf ${this.mark} >&2
    }`);
    return this.inTurn(async () => {
      const stdout = await this.readAnswer('stdout');
      const stderr = await this.readAnswer('stderr');
      return {
        end: { kind: 'exit', code: Number(stdout.slice(-STATUS_DIGITS)) },
        stdout: new Uint8Array(Buffer.from(stdout.slice(0, -STATUS_DIGITS), 'latin1')),
        stderr: new Uint8Array(Buffer.from(stderr, 'latin1')),
      };
    });
  }

  close(): void {
    this.channel?.endInput();
    this.channel?.close();
  }

  private async logIn(connection: HostConnection, askPassword: AskPassword): Promise<void> {
    const prompt = randomId();
    // This means the same in sh, csh and fish.
    const command = `exec env LC_ALL=C sudo -S -p ${prompt} sh -c 'printf ${this.mark}; exec sh'`;
    const listener: ChannelListener = {
      onData: (bytes, stream) => {
        this.unread[stream] += Buffer.from(bytes).toString('latin1');
        this.wake?.();
      },
      onClose: (end) => {
        this.end = end;
        this.wake?.();
      },
    };
    this.channel = await retryIfClosedEarly(() => connection.exec(command, listener));

    let attempt = 0;
    while (this.take('stdout', this.mark) === null) {
      if (this.end) {
        throw this.explainEnd();
      }
      if (this.take('stderr', prompt) === null) {
        await this.nextEvent();
        continue;
      }
      const password = await askPassword(++attempt);
      if (password === null) {
        throw new Failure('cancelled', 'sudo needs your password to go on.');
      }
      if (/[\r\n]/.test(password)) {
        throw new Failure('sudo-refused', 'A password cannot have a line break in it.');
      }
      this.send(password);
    }
    this.unread.stderr = '';
  }

  private send(line: string): void {
    this.channel?.write(new TextEncoder().encode(`${line}\n`));
  }

  private async readAnswer(stream: Stream): Promise<string> {
    let searched = 0;
    while (!this.unread[stream].includes(this.mark, searched - this.mark.length)) {
      if (this.end) {
        throw this.explainEnd();
      }
      searched = this.unread[stream].length;
      await this.nextEvent();
    }
    return this.take(stream, this.mark)!;
  }

  /** What came before `mark`, or `null` if that has not arrived. */
  private take(stream: Stream, mark: string): string | null {
    const unread = this.unread[stream];
    const index = unread.indexOf(mark);
    if (index < 0) {
      return null;
    }
    this.unread[stream] = unread.slice(index + mark.length);
    return unread.slice(0, index);
  }

  private nextEvent(): Promise<void> {
    return new Promise((resolve) => {
      this.wake = resolve;
    });
  }

  private explainEnd(): Failure {
    if (this.end?.kind === 'connection-lost') {
      return new Failure('connection-lost', 'The connection was lost.');
    }
    const said = Buffer.from(this.unread.stderr, 'latin1').toString().trim();
    return new Failure('sudo-refused', explainRefusal(said));
  }
}

function explainRefusal(said: string): string {
  if (/not in the sudoers|not allowed to|may not run/.test(said)) {
    return 'This account is not allowed to run a shell with sudo.';
  }
  if (said.includes('incorrect password')) {
    return 'sudo did not accept the password.';
  }
  if (/^env: .*No such file/m.test(said)) {
    return 'sudo is not installed on this host.';
  }
  if (said.includes('must have a tty')) {
    return 'This host allows sudo only in a terminal. Use sudoedit in the Terminal tab.';
  }
  return `sudo stopped. ${said || 'It gave no reason.'}`;
}

import type { ChannelEnd, TerminalSize } from '@shellhaul/ssh/client';
import type { Atom } from 'jotai/vanilla';
import type { HostConnection } from '../connections/host-connection';
import type { Store } from '../core';
import type { Screen } from './screen-feed';
import { describeError, isFailure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { FirstPrompt } from './first-prompt';
import { switchModes } from './modes';
import { OutputLog } from './output-log';
import { ScreenFeed } from './screen-feed';
import { Shell, shellEnded } from './shell';
import { TerminalInput } from './terminal-input';

const CANCEL_SEQUENCE = '\x18';
const SOFT_RESET = '\x1B[!p';
const NEW_SHELL_NOTICE = '\r\n\x1B[J\x1B[2m[new shell]\x1B[0m\r\n';

export type TerminalState
  /** There is no shell, and one may be opened without asking: none yet, or the link was lost. */
  = | { kind: 'idle' }
    | { kind: 'opening' }
    | { kind: 'open' }
    | { kind: 'ended'; message: string };

/** A host's terminal. Its output outlives each shell and each view. */
export class HostTerminal {
  private readonly current = atom<TerminalState>({ kind: 'idle' });
  private readonly log = new OutputLog();
  private readonly feed = new ScreenFeed(this.log);
  private size: TerminalSize = { columns: 80, rows: 24 };
  private live: { shell: Shell; opening: Promise<void>; prompt: FirstPrompt } | undefined;

  readonly state: Atom<TerminalState> = this.current;
  /** The text that the user has selected in the view. */
  readonly selection = atom('');
  readonly input: TerminalInput;

  constructor(
    private readonly store: Store,
    private readonly connect: () => Promise<HostConnection>,
  ) {
    this.input = new TerminalInput(store, this.log.tracker, text => this.write(text));
  }

  /** Whether a program such as vim or tmux has the screen. */
  get isFullScreen(): boolean {
    return this.live !== undefined && this.log.tracker.fullScreen;
  }

  /**
   * Opens a shell unless there is one. It waits only briefly for a free channel, or a reviewed
   * command could run long after the user had given up on it.
   */
  async open(): Promise<void> {
    const connection = await this.connect();
    if (!this.live) {
      const prompt = new FirstPrompt();
      const shell = this.createShell(prompt);
      this.live = { shell, prompt, opening: this.start(shell, connection) };
    }
    await this.live.opening;
  }

  close(): void {
    this.end({ kind: 'ended', message: 'You closed the shell.' });
  }

  /** Drops the notice of a shell that ended, so that the next visit opens a new one unasked. */
  forgetEndedShell(): void {
    if (this.store.get(this.current).kind === 'ended') {
      this.store.set(this.current, { kind: 'idle' });
    }
  }

  /** For mouse reports in xterm's oldest encoding, which is not UTF-8. */
  sendBytes(bytes: Uint8Array): void {
    this.live?.shell.write(bytes);
  }

  /** Pastes `text` whole and presses Enter, once. If this rejects, nothing was sent. */
  async sendCommand(text: string): Promise<void> {
    await this.open();
    const { live } = this;
    await live?.prompt.shown;
    if (!live?.shell.isOpen) {
      throw shellEnded();
    }
    this.input.enterCommand(text);
  }

  /** Shows the output on `screen`, from as far back as it is kept. Returns what detaches it. */
  attach(screen: Screen): () => void {
    this.feed.attach(screen);
    this.regulate();
    return () => {
      this.feed.detach(screen);
      this.regulate();
      this.store.set(this.selection, '');
    };
  }

  acknowledge(writeId: number): void {
    this.feed.acknowledge(writeId);
    this.regulate();
  }

  resize(size: TerminalSize): void {
    this.size = size;
    this.live?.shell.resize(size);
  }

  private createShell(prompt: FirstPrompt): Shell {
    return new Shell(this.size, {
      onOutput: (bytes) => {
        this.show(bytes);
        prompt.hear(bytes, this.log.tracker.bracketedPaste);
      },
      onEnd: end => this.end(stateAfter(end)),
    });
  }

  private async start(shell: Shell, connection: HostConnection): Promise<void> {
    this.store.set(this.current, { kind: 'opening' });
    if (this.log.end > 0) {
      // The last shell may have been cut off in vim, with the mouse on and in mid-sequence.
      const reset = CANCEL_SEQUENCE + switchModes(this.log.tracker.modes, []) + SOFT_RESET;
      this.show(new TextEncoder().encode(reset + NEW_SHELL_NOTICE));
    }
    try {
      await shell.open(connection);
    } catch (error) {
      if (this.live?.shell === shell) {
        const lost = isFailure(error, 'connection-lost');
        this.end(lost ? { kind: 'idle' } : { kind: 'ended', message: describeError(error) });
      }
      throw error;
    }
    if (shell.isOpen) {
      this.store.set(this.current, { kind: 'open' });
    }
  }

  private end(state: TerminalState): void {
    this.live?.shell.close();
    this.live?.prompt.stopWaiting();
    this.live = undefined;
    this.input.reset();
    this.store.set(this.current, state);
  }

  private show(bytes: Uint8Array): void {
    this.log.append(bytes);
    this.feed.flush();
    this.regulate();
  }

  private write(text: string): void {
    this.live?.shell.write(new TextEncoder().encode(text));
    if (text === '\x03') {
      this.feed.noteInterrupt();
    } else if (text.endsWith('\r')) {
      this.feed.noteCommand();
    }
    this.regulate();
  }

  private regulate(): void {
    this.live?.shell.setPaused(this.feed.congested);
  }
}

function stateAfter(end: ChannelEnd): TerminalState {
  if (end.kind === 'connection-lost') {
    return { kind: 'idle' };
  }
  if (end.kind === 'signal') {
    return { kind: 'ended', message: `The shell was ended by SIG${end.signal}.` };
  }
  if (end.kind === 'exit' && end.code !== 0) {
    return { kind: 'ended', message: `The shell ended with exit code ${end.code}.` };
  }
  return { kind: 'ended', message: 'The shell ended.' };
}

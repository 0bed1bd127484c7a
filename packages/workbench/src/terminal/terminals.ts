import type { Atom } from 'jotai/vanilla';
import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';
import { HostTerminal } from './host-terminal';
import { quoteForAnyShell } from './pasted-text';

export const FONT_POINTS = { smallest: 8, initial: 13, largest: 24 };

/** Every host's terminal. A shell opens only when it is shown or sent something. */
export class Terminals {
  readonly fontSize: Atom<number>;

  private readonly byHost = new Map<string, HostTerminal>();

  private constructor(
    private readonly core: Core,
    private readonly connections: Connections,
    private readonly fontSetting: LocalValue<number>,
  ) {
    this.fontSize = fontSetting.atom;
  }

  static async open(core: Core, connections: Connections): Promise<Terminals> {
    const font = await openLocalValue(core, 'terminal-font-size', z.int(), FONT_POINTS.initial);
    const terminals = new Terminals(core, connections, font);
    const stop = core.store.sub(core.library.all('host'), () => terminals.dropDeletedHosts());
    core.lifetime.onClose(() => {
      stop();
      terminals.byHost.forEach(terminal => terminal.close());
    });
    return terminals;
  }

  of(hostId: string): HostTerminal {
    const terminal = this.byHost.get(hostId)
      ?? new HostTerminal(this.core.store, () => this.connections.connect(hostId));
    this.byHost.set(hostId, terminal);
    return terminal;
  }

  /** Opens a shell, but never starts a login. A failure shows in the terminal's state. */
  openIfConnected(hostId: string): void {
    if (this.connections.isConnected(hostId)) {
      void Promise.allSettled([this.of(hostId).open()]);
    }
  }

  /** Sends reviewed text and Enter, opening a shell if need be. If it rejects, nothing was sent. */
  sendText(hostId: string, text: string): Promise<void> {
    return this.of(hostId).sendCommand(text);
  }

  /** `path` is absolute. */
  changeFolder(hostId: string, path: string): Promise<void> {
    return this.sendText(hostId, `cd ${quoteForAnyShell(path)}`);
  }

  selection(hostId: string): Atom<string> {
    return this.of(hostId).selection;
  }

  isFullScreen(hostId: string): boolean {
    return this.of(hostId).isFullScreen;
  }

  setFontSize(points: number): void {
    const within = Math.min(Math.max(points, FONT_POINTS.smallest), FONT_POINTS.largest);
    this.core.lifetime.background(this.fontSetting.set(Math.round(within)));
  }

  private dropDeletedHosts(): void {
    for (const [hostId, terminal] of this.byHost) {
      if (!this.core.library.get('host', hostId)) {
        terminal.close();
        this.byHost.delete(hostId);
      }
    }
  }
}

import type { HostTerminal } from '@shellhaul/workbench/terminal/host-terminal';
import { Buffer } from 'node:buffer';
import xterm from '@xterm/xterm';

export interface TerminalScreen {
  /** The scrollback and the screen. */
  text: () => string;
  /** Resolves when the cursor's line matches, as at a prompt. */
  cursorLineMatches: (pattern: RegExp) => Promise<void>;
  detach: () => void;
}

/** Shows `terminal` on a real xterm that parses and acknowledges, but has no page to paint. */
export function attachScreen(terminal: HostTerminal): TerminalScreen {
  const emulator = new xterm.Terminal({ scrollback: 5000 });
  const detach = terminal.attach(({ id, base64 }) => {
    emulator.write(Buffer.from(base64, 'base64'), () => terminal.acknowledge(id));
  });
  return { ...readScreen(emulator), detach };
}

export function readScreen(emulator: xterm.Terminal): Omit<TerminalScreen, 'detach'> {
  const { buffer } = emulator;
  const lineAt = (row: number): string => buffer.active.getLine(row)!.translateToString(true);
  return {
    text: () => Array.from({ length: buffer.active.length }, (_, row) => lineAt(row)).join('\n'),
    cursorLineMatches: pattern => new Promise((resolve) => {
      const watch = emulator.onWriteParsed(check);
      function check(): void {
        if (pattern.test(lineAt(buffer.active.baseY + buffer.active.cursorY))) {
          watch.dispose();
          resolve();
        }
      }
      check();
    }),
  };
}

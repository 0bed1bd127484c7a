import type { ColorScheme } from '@shellhaul/model/palette';
import type { TerminalSize } from '@shellhaul/ssh/client';
import type { ScreenWrite } from '@shellhaul/workbench/terminal/screen-feed';
import { FitAddon } from '@xterm/addon-fit';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal } from '@xterm/xterm';
import { toByteArray } from 'base64-js';
import { takeOverSoftKeyboard } from './soft-keyboard';
import { terminalTheme } from './terminal-theme';
import { addTouchGestures } from './touch-gestures';

const SCROLLBACK_LINES = 5000;
const SCROLLBAR_PIXELS = 6;
/** The keyboard slides in over many frames, and a program redraws for each size that it hears. */
const RESIZE_SETTLE_MS = 60;

export interface Appearance {
  scheme: ColorScheme;
  fontSize: number;
  screenReader: boolean;
}

/** All that the page tells the app. */
export type PageEvent
  /** The page is empty and takes writes: at first, and again whenever it has been reloaded. */
  = | { kind: 'ready'; size: TerminalSize }
    | { kind: 'resized'; size: TerminalSize }
    | { kind: 'drawn'; writeId: number }
    | { kind: 'typed'; text: string }
    /** A mouse report in the oldest encoding, which is bytes and not text. */
    | { kind: 'mouse-bytes'; base64: string }
    | { kind: 'pasted'; text: string }
    | { kind: 'selected'; text: string }
    | { kind: 'link-tapped'; url: string };

/** xterm, made fit for a touch screen. It runs inside the web view. */
export class TerminalPage {
  private readonly terminal: Terminal;
  private readonly fitter = new FitAddon();
  private readonly sizeWatcher = new ResizeObserver(() => this.fitOnceSettled());
  private readonly forgetWord: () => void;
  private readonly stopGliding: () => void;
  private resizeTimer: ReturnType<typeof setTimeout> | undefined;
  private replaysPending = 0;
  private reportedSelection = '';

  constructor(
    container: HTMLElement,
    appearance: Appearance,
    private readonly report: (event: PageEvent) => void,
  ) {
    this.terminal = new Terminal({
      // Choosing a Unicode version is a proposed API.
      allowProposedApi: true,
      fontFamily: 'ui-monospace, Menlo, monospace',
      linkHandler: { activate: (_event, url) => report({ kind: 'link-tapped', url }) },
      minimumContrastRatio: 4.5,
      overviewRuler: { width: SCROLLBAR_PIXELS },
      scrollback: SCROLLBACK_LINES,
    });
    this.terminal.loadAddon(this.fitter);
    this.terminal.loadAddon(new Unicode11Addon());
    this.terminal.unicode.activeVersion = '11';
    this.terminal.open(container);
    this.setAppearance(appearance);

    this.forgetWord = takeOverSoftKeyboard(this.terminal);
    this.stopGliding = addTouchGestures(this.terminal);
    this.sizeWatcher.observe(container);
    this.listen();
  }

  get size(): TerminalSize {
    return { columns: this.terminal.cols, rows: this.terminal.rows };
  }

  write({ id, base64, replayed }: ScreenWrite): void {
    this.replaysPending += Number(replayed);
    this.terminal.write(toByteArray(base64), () => {
      this.replaysPending -= Number(replayed);
      this.report({ kind: 'drawn', writeId: id });
    });
  }

  setAppearance({ scheme, fontSize, screenReader }: Appearance): void {
    const theme = terminalTheme(scheme);
    this.terminal.options = { theme, fontSize, screenReaderMode: screenReader };
    this.fit();
  }

  /** Does what a key press does to the view, for input that the app sent by itself. */
  followInput(): void {
    this.forgetWord();
    this.stopGliding();
    this.terminal.clearSelection();
    this.terminal.scrollToBottom();
  }

  setFocus(focused: boolean): void {
    if (focused) {
      this.terminal.focus();
    } else {
      this.terminal.blur();
    }
  }

  select(extent: 'all' | 'nothing'): void {
    if (extent === 'all') {
      this.terminal.selectAll();
    } else {
      this.terminal.clearSelection();
    }
  }

  dispose(): void {
    clearTimeout(this.resizeTimer);
    this.stopGliding();
    this.sizeWatcher.disconnect();
    this.terminal.dispose();
  }

  private fitOnceSettled(): void {
    clearTimeout(this.resizeTimer);
    this.resizeTimer = setTimeout(() => this.fit(), RESIZE_SETTLE_MS);
  }

  /** xterm drops its selection on a new height, which the keyboard causes by merely closing. */
  private fit(): void {
    const { terminal } = this;
    const columns = terminal.cols;
    const selected = terminal.getSelectionPosition();
    this.fitter.fit();
    if (selected && terminal.cols === columns) {
      const { start, end } = selected;
      terminal.select(start.x, start.y, (end.y - start.y) * columns + end.x - start.x);
    }
  }

  private reportSelection(): void {
    const text = this.terminal.getSelection().trimEnd();
    if (text !== this.reportedSelection) {
      this.reportedSelection = text;
      this.report({ kind: 'selected', text });
    }
  }

  private listen(): void {
    const { report, terminal } = this;
    terminal.onResize(() => report({ kind: 'resized', size: this.size }));
    terminal.onSelectionChange(() => queueMicrotask(() => this.reportSelection()));
    // xterm says nothing when a selection that was cleared is made again.
    terminal.element!.addEventListener('pointerup', () => this.reportSelection());
    terminal.onData((text) => {
      // xterm answers the questions in old output too, and the shell would take that for typing.
      const isStaleAnswer = this.replaysPending > 0 && text.startsWith('\x1B');
      if (!isStaleAnswer) {
        report({ kind: 'typed', text });
      }
    });
    terminal.onBinary(bytes => report({ kind: 'mouse-bytes', base64: btoa(bytes) }));
    terminal.element!.addEventListener('paste', (event) => {
      event.preventDefault();
      event.stopPropagation();
      report({ kind: 'pasted', text: event.clipboardData?.getData('text/plain') ?? '' });
    }, true);
  }
}

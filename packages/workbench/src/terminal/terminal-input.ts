import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import type { Modifiers, NamedKey } from './keystrokes';
import type { ModeTracker } from './modes';
import { atom } from 'jotai/vanilla';
import { encodeKey, encodeTyped, NO_MODIFIERS } from './keystrokes';
import { encodeCommand, encodePaste } from './pasted-text';

/** Ctrl-E and Ctrl-U: to the end of the line, and erase it. Ctrl-Y brings it back. */
const CLEAR_LINE = '\x05\x15';

/** Turns keys, pastes and commands into what the program in the terminal expects. */
export class TerminalInput {
  private readonly held = atom(NO_MODIFIERS);
  private readonly entered = atom(0);
  private lineMayHoldText = false;

  /** Ctrl and Alt of the key row, which hold for the next key. */
  readonly modifiers: Atom<Modifiers> = this.held;
  /** Rises with each command from outside the view, which then scrolls to it. */
  readonly commandsEntered: Atom<number> = this.entered;

  constructor(
    private readonly store: Store,
    private readonly modes: ModeTracker,
    private readonly write: (text: string) => void,
  ) {}

  toggle(modifier: keyof Modifiers): void {
    this.store.set(this.held, held => ({ ...held, [modifier]: !held[modifier] }));
  }

  type(text: string): void {
    // A whole sequence is a mouse report, an answer to a program, or a hardware keyboard's key.
    const isSequence = text.length > 1 && text.startsWith('\x1B');
    this.send(isSequence ? text : encodeTyped(text, this.takeModifiers()));
  }

  press(key: NamedKey): void {
    this.send(encodeKey(key, this.takeModifiers(), this.modes.applicationCursorKeys));
  }

  /** Whether pasting `text` would run some of it, with no chance to look first. */
  wouldRunOnPaste(text: string): boolean {
    return !this.modes.bracketedPaste && /[\r\n]/.test(text);
  }

  paste(text: string): void {
    this.send(encodePaste(text, this.modes.bracketedPaste));
  }

  /** Half a line left at the prompt is cleared first, so that only `text` runs. */
  enterCommand(text: string): void {
    const command = encodeCommand(text, this.modes.bracketedPaste);
    const clearing = this.lineMayHoldText && !this.modes.fullScreen ? CLEAR_LINE : '';
    this.send(clearing + command);
    this.store.set(this.entered, count => count + 1);
  }

  reset(): void {
    this.lineMayHoldText = false;
    this.store.set(this.held, NO_MODIFIERS);
  }

  private takeModifiers(): Modifiers {
    const modifiers = this.store.get(this.held);
    this.store.set(this.held, NO_MODIFIERS);
    return modifiers;
  }

  private send(text: string): void {
    this.lineMayHoldText = !text.endsWith('\r') && text !== '\x03';
    this.write(text);
  }
}

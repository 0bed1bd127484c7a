/* eslint-disable no-control-regex, regexp/no-obscure-range -- Ranges are as ECMA-48 gives them. */
import type { TextStyle } from './text-style';
import { TAIL_BYTES } from '../run-limits';
import { createStyleReader } from './text-style';

export interface Span extends TextStyle {
  text: string;
}

/** A few lines. The list on the screen has one row for each, and a full one never changes. */
export interface OutputBlock {
  key: string;
  text: string;
  spans: Span[];
  /** About how wide its widest line is. */
  columns: number;
}

const BLOCK_LINES = 32;
const BLOCK_CHARACTERS = 2000;
const TAB_STOP = ' '.repeat(8);
const MAYBE_WIDE = /[\u2E80-\uD7FF]/g;

/** Whole short lines in bulk, or else as much of one line as a block holds. */
const PIECES = /(?:[^\n]{0,200}\n){1,32}|[^\n]{1,2000}\n?/gu;
/** A control sequence with its parameters and letter, another escape, a return or a backspace. */
const CONTROLS = /\x1B\[([0-?]*)[ -/]*([@-~])|\x1B[ -/]*[0-~]?|[\r\x08]/g;
const TITLES_AND_LINKS = /\x1B\][^\x07\x1B\n]*(?:\x07|\x1B\\)/g;
const UNFINISHED_ESCAPE = /\x1B(?:\[[ -?]{0,64}|\][^\x07\x1B\n]{0,2000}\x1B?|[ -/])?$/;
const UNPRINTABLE = /[\0-\x07\v\f\x0E-\x1A\x1C-\x1F\x7F-\x9F]/g;

/** Turns a run's bytes into what a person reads, a little at a time. */
export class OutputText {
  private readonly decoder = new TextDecoder();
  private readonly readStyle = createStyleReader();
  private readonly fullBlocks: OutputBlock[] = [];
  private fullCharacters = 0;
  private blocksMade = 0;
  /** The finished lines of the block being filled, and then the line being written. */
  private lines: Span[] = [];
  private line: Span[] = [];
  private lineCharacters = 0;
  private style: TextStyle = {};
  private heldBack = '';
  /** After a return, the next text replaces the line: that is how progress is shown. */
  private returned = false;

  get blocks(): OutputBlock[] {
    const last = this.blockOf([...this.lines, ...this.line]);
    return last.text === '' ? [...this.fullBlocks] : [...this.fullBlocks, last];
  }

  append(bytes: Uint8Array): void {
    const decoded = this.heldBack + this.decoder.decode(bytes, { stream: true });
    this.heldBack = UNFINISHED_ESCAPE.exec(decoded)?.[0] ?? '';
    const text = decoded
      .slice(0, decoded.length - this.heldBack.length)
      .replace(TITLES_AND_LINKS, '')
      .replace(UNPRINTABLE, '')
      .replaceAll('\r\n', '\n');

    let written = 0;
    for (const control of text.matchAll(CONTROLS)) {
      this.write(text.slice(written, control.index));
      this.obey(control[2] ?? control[0], control[1] ?? '');
      written = control.index + control[0].length;
    }
    this.write(text.slice(written));
  }

  private obey(control: string, parameters: string): void {
    const toLineStart = control === '\r' || (control === 'G' && Number(parameters) <= 1);
    const erasesLine = control === 'K' && (this.returned || parameters === '2');
    if (control === 'm') {
      this.style = this.readStyle(parameters);
    } else if (toLineStart) {
      this.returned = true;
    } else if (erasesLine) {
      this.clearLine();
    } else if (control === '\b') {
      this.eraseCharacter();
    }
  }

  private write(text: string): void {
    for (const piece of text.match(PIECES) ?? []) {
      if (this.returned && !piece.startsWith('\n')) {
        this.clearLine();
      }
      this.returned = false;
      addSpan(this.line, { ...this.style, text: piece });
      this.lineCharacters += piece.length;
      if (piece.endsWith('\n') || this.lineCharacters >= BLOCK_CHARACTERS) {
        this.finishLine();
      }
    }
  }

  private clearLine(): void {
    this.line = [];
    this.lineCharacters = 0;
  }

  private eraseCharacter(): void {
    const last = this.line.pop();
    if (last) {
      const text = last.text.replace(/.$/su, '');
      this.lineCharacters -= last.text.length - text.length;
      addSpan(this.line, { ...last, text });
    }
  }

  private finishLine(): void {
    this.line.forEach(span => addSpan(this.lines, span));
    this.clearLine();
    const text = textOf(this.lines);
    if (text.length < BLOCK_CHARACTERS && text.split('\n').length <= BLOCK_LINES) {
      return;
    }
    const block = this.blockOf(this.lines);
    this.lines = [];
    this.blocksMade++;
    this.fullBlocks.push(block);
    this.fullCharacters += block.text.length;
    while (this.fullCharacters - this.fullBlocks[0]!.text.length >= TAIL_BYTES) {
      this.fullCharacters -= this.fullBlocks.shift()!.text.length;
    }
  }

  private blockOf(spans: Span[]): OutputBlock {
    const text = textOf(spans);
    const lines = text.replaceAll('\t', TAB_STOP).replace(MAYBE_WIDE, '..').split('\n');
    const columns = Math.max(...lines.map(line => line.length));
    return { key: String(this.blocksMade), text, spans, columns };
  }
}

function addSpan(spans: Span[], span: Span): void {
  const last = spans.at(-1);
  if (last && last.hue === span.hue && last.emphasis === span.emphasis) {
    spans[spans.length - 1] = { ...last, text: last.text + span.text };
  } else if (span.text !== '') {
    spans.push(span);
  }
}

export function textOf(parts: readonly { text: string }[]): string {
  return parts.map(part => part.text).join('');
}

/** `bytes` as they would be shown, without colours. */
export function readableText(bytes: Uint8Array): string {
  const text = new OutputText();
  text.append(bytes);
  return textOf(text.blocks);
}

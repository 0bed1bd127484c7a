import type { Terminal } from '@xterm/xterm';

const WORD_SEPARATORS = ' ()[]{}<>\'"`,;|│';

/** From its first cell to its last. Cells are numbered from the start of the scrollback. */
interface Span {
  first: number;
  last: number;
}

/** Selects by a finger: a long press takes a word, and a drag moves the nearer end. */
export class TouchSelection {
  private anchor: Span = { first: 0, last: 0 };

  constructor(private readonly terminal: Terminal, private readonly screen: Element) {}

  selectWord(event: PointerEvent): void {
    const cell = this.cellAt(event);
    const word = { first: cell, last: cell };
    while (this.joinsNext(word.first - 1)) {
      word.first -= 1;
    }
    while (this.joinsNext(word.last)) {
      word.last += 1;
    }
    this.anchor = word;
    this.extendTo(event);
  }

  grabNearerEnd(event: PointerEvent): void {
    const { cols } = this.terminal;
    const { start, end } = this.terminal.getSelectionPosition()!;
    const first = start.y * cols + start.x;
    const last = end.y * cols + end.x - 1;
    const fixed = this.cellAt(event) < (first + last) / 2 ? last : first;
    this.anchor = { first: fixed, last: fixed };
  }

  extendTo(event: PointerEvent): void {
    const { top, bottom } = this.screen.getBoundingClientRect();
    if (event.clientY < top || event.clientY > bottom) {
      this.terminal.scrollLines(event.clientY < top ? -1 : 1);
    }
    const { cols } = this.terminal;
    const cell = this.cellAt(event);
    const first = Math.min(this.anchor.first, cell);
    const last = Math.max(this.anchor.last, cell);
    this.terminal.select(first % cols, Math.floor(first / cols), last - first + 1);
  }

  private cellAt({ clientX, clientY }: PointerEvent): number {
    const { buffer, cols, rows } = this.terminal;
    const { left, top, width, height } = this.screen.getBoundingClientRect();
    const column = indexAt((clientX - left) / width, cols);
    const row = indexAt((clientY - top) / height, rows);
    return (buffer.active.viewportY + row) * cols + column;
  }

  /** Whether this cell and the next belong to one word, which may wrap to the next row. */
  private joinsNext(cell: number): boolean {
    const { buffer, cols } = this.terminal;
    const next = cell + 1;
    const startsLine = next % cols === 0 && !buffer.active.getLine(next / cols)?.isWrapped;
    return !startsLine && this.isInWord(cell) && this.isInWord(next);
  }

  private isInWord(cell: number): boolean {
    const { buffer, cols } = this.terminal;
    const content = buffer.active.getLine(Math.floor(cell / cols))?.getCell(cell % cols);
    // The second half of a wide character has no width and no text of its own.
    return content?.getWidth() === 0 || !WORD_SEPARATORS.includes(content?.getChars() ?? '');
  }
}

function indexAt(fraction: number, count: number): number {
  return Math.min(Math.max(Math.floor(fraction * count), 0), count - 1);
}

import type { Modes } from './modes';
import { ModeTracker } from './modes';

const PAGE_BYTES = 32 * 1024;
const MAX_PAGES = 32;
const LINE_FEED = 0x0A;
const ESCAPE = 0x1B;

interface Page {
  /** The offset of its first byte. */
  start: number;
  bytes: Uint8Array;
  modesBefore: Modes;
}

/** A place from which a view can draw without having seen what came before. */
export interface EntryPoint {
  offset: number;
  modes: Modes;
}

/** The last megabyte of a terminal's output. Offsets count from its first byte ever. */
export class OutputLog {
  readonly tracker = new ModeTracker();
  end = 0;

  private readonly pages: Page[] = [];

  get start(): number {
    return this.pages[0]?.start ?? 0;
  }

  append(bytes: Uint8Array): void {
    let rest = bytes;
    while (rest.length > 0) {
      const used = this.end % PAGE_BYTES;
      if (used === 0) {
        this.addPage();
      }
      const part = rest.subarray(0, PAGE_BYTES - used);
      this.pages.at(-1)!.bytes.set(part, used);
      this.tracker.read(part);
      this.end += part.length;
      rest = rest.subarray(part.length);
    }
  }

  /** The bytes from `offset` on, at most a page of them. */
  read(offset: number): Uint8Array {
    const page = this.pageAt(offset);
    return page.bytes.subarray(offset - page.start, this.end - page.start);
  }

  /** An entry point within a page of `offset`, which cuts no character or sequence in two. */
  entryNear(offset: number): EntryPoint {
    const page = this.pageAt(offset);
    const boundary = this.read(page.start).findIndex(byte => byte === LINE_FEED || byte === ESCAPE);
    return { offset: page.start + Math.max(boundary, 0), modes: page.modesBefore };
  }

  private pageAt(offset: number): Page {
    return this.pages[Math.floor((offset - this.start) / PAGE_BYTES)]!;
  }

  private addPage(): void {
    const oldest = this.pages.length === MAX_PAGES ? this.pages.shift() : undefined;
    const bytes = oldest?.bytes ?? new Uint8Array(PAGE_BYTES);
    this.pages.push({ start: this.end, bytes, modesBefore: this.tracker.modes });
  }
}

import type { OutputLog } from './output-log';
import { fromByteArray } from 'base64-js';
import { ModeTracker, switchModes } from './modes';

const MAX_WRITES_IN_FLIGHT = 2;
const MAX_BACKLOG_BYTES = 128 * 1024;
const KEPT_WHEN_SKIPPING_BYTES = 16 * 1024;
/** Long enough for all that the server sent before it heard of the interrupt to arrive. */
const SKIP_AFTER_INTERRUPT_MS = 3000;
/** CAN ends a sequence that was cut short. */
const RESET_SCREEN = '\x18\x1Bc';
const SKIP_NOTICE = '\x18\x1B[0m\r\n\x1B[2m[earlier output skipped]\x1B[0m\r\n';

/** Plain JSON, since it crosses the bridge to a web view. */
export interface ScreenWrite {
  /** The screen acknowledges this once it has drawn the bytes. */
  id: number;
  base64: string;
  /** Older than the screen. Whoever asked the terminal a question in it no longer waits. */
  replayed: boolean;
}

export type Screen = (write: ScreenWrite) => void;

/** Feeds a terminal's output to its view, no faster than the view draws it. */
export class ScreenFeed {
  private screen: Screen | undefined;
  private shown = new ModeTracker();
  private offset = 0;
  private liveFrom = 0;
  private skipUntil = 0;
  private nextId = 1;
  private readonly inFlight = new Set<number>();

  constructor(private readonly log: OutputLog) {}

  /** Whether the server should be held back. With no view, output just runs into the log. */
  get congested(): boolean {
    return this.screen !== undefined && this.farBehind && !this.skipping;
  }

  /** Draws all that the log holds on `screen`, from a clean slate, and then follows it. */
  attach(screen: Screen): void {
    this.screen = screen;
    this.shown = new ModeTracker();
    this.offset = 0;
    this.liveFrom = this.log.end;
    this.inFlight.clear();
    this.write(new TextEncoder().encode(RESET_SCREEN), true);
    this.flush();
  }

  detach(screen: Screen): void {
    if (this.screen === screen) {
      this.screen = undefined;
    }
  }

  acknowledge(id: number): void {
    this.inFlight.delete(id);
    this.flush();
  }

  /**
   * Megabytes can be on their way when the user interrupts a flood. A local terminal throws its
   * pending output away then, and so does this, or the prompt would wait behind it.
   */
  noteInterrupt(): void {
    this.skipUntil = Date.now() + SKIP_AFTER_INTERRUPT_MS;
  }

  /** What follows a new command is wanted whole, however soon after an interrupt. */
  noteCommand(): void {
    this.skipUntil = 0;
  }

  flush(): void {
    while (this.screen && this.offset < this.log.end && this.inFlight.size < MAX_WRITES_IN_FLIGHT) {
      if (this.farBehind && this.skipping) {
        this.skipTo(this.log.end - KEPT_WHEN_SKIPPING_BYTES);
      } else if (this.offset < this.log.start) {
        this.skipTo(this.log.start);
      }
      const replayed = this.offset < this.liveFrom;
      const available = this.log.read(this.offset);
      const bytes = replayed ? available.subarray(0, this.liveFrom - this.offset) : available;
      this.offset += bytes.length;
      this.write(bytes, replayed);
    }
  }

  private get farBehind(): boolean {
    return this.log.end - this.offset > MAX_BACKLOG_BYTES;
  }

  private get skipping(): boolean {
    return Date.now() < this.skipUntil;
  }

  private skipTo(offset: number): void {
    const entry = this.log.entryNear(offset);
    this.offset = entry.offset;
    const catchUp = SKIP_NOTICE + switchModes(this.shown.modes, entry.modes);
    this.write(new TextEncoder().encode(catchUp), true);
  }

  private write(bytes: Uint8Array, replayed: boolean): void {
    const id = this.nextId++;
    this.inFlight.add(id);
    this.shown.read(bytes);
    this.screen?.({ id, base64: fromByteArray(bytes), replayed });
  }
}

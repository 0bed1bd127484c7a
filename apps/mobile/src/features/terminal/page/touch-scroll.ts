import type { Terminal } from '@xterm/xterm';

/** What is left of a flick's speed after a millisecond, as in iOS's scroll views. */
const DECELERATION = 0.998;
const SLOWEST_PIXELS_PER_MS = 0.05;
const FRAME_MS = 8;
/** A finger that rested this long before it lifted did not flick. */
const FLICK_WITHIN_MS = 80;

/** Scrolls by a finger, which xterm does not do by itself. */
export class TouchScroll {
  private last: PointerEvent | undefined;
  private sparePixels = 0;
  private pixelsPerMs = 0;
  private frame = 0;

  constructor(private readonly terminal: Terminal, private readonly screen: Element) {}

  begin(event: PointerEvent): void {
    this.stop();
    this.last = event;
  }

  move(event: PointerEvent): void {
    const last = this.last ?? event;
    const pixels = last.clientY - event.clientY;
    this.pixelsPerMs = pixels / Math.max(event.timeStamp - last.timeStamp, FRAME_MS);
    this.last = event;
    this.scrollBy(pixels);
  }

  release(event: PointerEvent): void {
    const flicked = this.last && event.timeStamp - this.last.timeStamp < FLICK_WITHIN_MS;
    if (flicked && !this.programScrolls) {
      this.glide(performance.now());
    }
  }

  stop(): void {
    cancelAnimationFrame(this.frame);
    this.pixelsPerMs = 0;
    this.sparePixels = 0;
  }

  private get programScrolls(): boolean {
    const { buffer, modes } = this.terminal;
    return buffer.active.type === 'alternate' || modes.mouseTrackingMode !== 'none';
  }

  private glide(since: number): void {
    this.frame = requestAnimationFrame(() => {
      const now = performance.now();
      this.scrollBy(this.pixelsPerMs * (now - since));
      this.pixelsPerMs *= DECELERATION ** (now - since);
      if (Math.abs(this.pixelsPerMs) > SLOWEST_PIXELS_PER_MS) {
        this.glide(now);
      }
    });
  }

  private scrollBy(pixels: number): void {
    const rowPixels = this.screen.clientHeight / this.terminal.rows;
    const lines = Math.trunc((this.sparePixels + pixels) / rowPixels);
    this.sparePixels += pixels - lines * rowPixels;
    if (!this.programScrolls) {
      this.terminal.scrollLines(lines);
      return;
    }
    // xterm turns each notch of a wheel into what the program asked for: a report or an arrow key.
    for (let notch = 0; notch < Math.abs(lines); notch++) {
      this.terminal.element!.dispatchEvent(new WheelEvent('wheel', {
        clientX: this.last?.clientX,
        clientY: this.last?.clientY,
        deltaMode: WheelEvent.DOM_DELTA_LINE,
        deltaY: Math.sign(lines),
      }));
    }
  }
}

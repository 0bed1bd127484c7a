import { TAIL_BYTES } from '../run-limits';

/** The last 256 KB of a run's output. Offsets count from the first byte that the run printed. */
export class OutputTail {
  private buffer = new Uint8Array(0);
  private used = 0;
  private nextOffset = 0;

  get start(): number {
    return this.nextOffset - Math.min(this.used, TAIL_BYTES);
  }

  get end(): number {
    return this.nextOffset;
  }

  /** An `offset` past the end means that the host skipped ahead, so what came before is dropped. */
  append(bytes: Uint8Array, offset: number = this.nextOffset): void {
    if (offset !== this.nextOffset) {
      this.used = 0;
    }
    const kept = bytes.subarray(-TAIL_BYTES);
    this.makeRoom(kept.length);
    this.buffer.set(kept, this.used);
    this.used += kept.length;
    this.nextOffset = offset + bytes.length;
  }

  /** A copy of what is kept from `offset` on. */
  since(offset: number): Uint8Array {
    const length = this.end - Math.max(offset, this.start);
    return this.buffer.slice(this.used - length, this.used);
  }

  // The buffer grows to twice the tail, so that a flood moves each byte only once more.
  private makeRoom(length: number): void {
    if (this.used + length > 2 * TAIL_BYTES) {
      this.buffer.copyWithin(0, this.used - TAIL_BYTES, this.used);
      this.used = TAIL_BYTES;
    }
    if (this.used + length > this.buffer.length) {
      const larger = new Uint8Array(2 * Math.min(this.used + length, TAIL_BYTES));
      larger.set(this.buffer.subarray(0, this.used));
      this.buffer = larger;
    }
  }
}

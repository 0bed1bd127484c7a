import type { Socket } from 'node:net';

/** A capped link delivers in pieces of about this long, and never smaller than a packet. */
const PIECE_MS = 4;
const PACKET_BYTES = 1400;
/** What a silent link takes in before the sender's own buffers start to fill. */
const HELD_BYTES = 4 * 1024 * 1024;

export interface LinkShape {
  roundTripMs?: number;
  /** In each direction, shared by every connection. */
  bytesPerSecond?: number;
  /** How much the capped link buffers before it holds senders back. Mobile links buffer a lot. */
  queueMs?: number;
}

interface Parcel {
  dueAt: number;
  to: Socket;
  /** `null` is the end of the stream. */
  bytes: Uint8Array | null;
}

/** One direction of the relay's link: a single queue that all connections share. */
export class Lane {
  deliveredBytes = 0;
  private parcels: Parcel[] = [];
  private queuedBytes = 0;
  private busyUntil = 0;
  private isHeld = false;
  private timer?: ReturnType<typeof setTimeout>;
  private tripwire?: { atBytes: number; trip: (receiver: Socket) => void };
  private readonly pausedSenders = new Set<Socket>();

  constructor(private readonly shape: LinkShape) {}

  carry(from: Socket, to: Socket): void {
    const { bytesPerSecond = Infinity } = this.shape;
    const pieceBytes = Math.max(PACKET_BYTES, Math.ceil(bytesPerSecond * PIECE_MS / 1000));
    from.on('data', (bytes: Uint8Array) => {
      for (let start = 0; start < bytes.length; start += pieceBytes) {
        this.enqueue(to, bytes.subarray(start, start + pieceBytes));
      }
      if (this.isFull()) {
        this.pausedSenders.add(from.pause());
      }
    });
    from.on('end', () => this.enqueue(to, null));
    from.on('error', () => this.enqueue(to, null));
  }

  /** Calls `trip` when exactly `bytes` more have been delivered. */
  tripAfter(bytes: number, trip: (receiver: Socket) => void): void {
    this.tripwire = { atBytes: this.deliveredBytes + bytes, trip };
  }

  hold(): void {
    this.isHeld = true;
  }

  restore(): void {
    this.isHeld = false;
    this.tripwire = undefined;
    this.deliver();
  }

  discard(): void {
    clearTimeout(this.timer);
    this.parcels = [];
    this.queuedBytes = 0;
    this.busyUntil = 0;
    this.pausedSenders.clear();
  }

  private isFull(): boolean {
    const { queueMs = 1000 } = this.shape;
    const isBacklogged = this.busyUntil - performance.now() > queueMs;
    return isBacklogged || (this.isHeld && this.queuedBytes > HELD_BYTES);
  }

  private enqueue(to: Socket, bytes: Uint8Array | null): void {
    const { roundTripMs = 0, bytesPerSecond = Infinity } = this.shape;
    const size = bytes?.length ?? 0;
    this.busyUntil = Math.max(this.busyUntil, performance.now()) + size / bytesPerSecond * 1000;
    this.queuedBytes += size;
    this.parcels.push({ dueAt: this.busyUntil + roundTripMs / 2, to, bytes });
    if (this.parcels.length === 1) {
      this.deliver();
    }
  }

  private deliver(): void {
    clearTimeout(this.timer);
    while (!this.isHeld && this.parcels[0]) {
      const parcel = this.parcels[0];
      const waitMs = parcel.dueAt - performance.now();
      if (waitMs > 0) {
        this.timer = setTimeout(() => this.deliver(), waitMs);
        break;
      }
      this.parcels.shift();
      this.handOver(parcel);
    }
    if (!this.isFull()) {
      this.pausedSenders.forEach(sender => sender.resume());
      this.pausedSenders.clear();
    }
  }

  private handOver({ to, bytes }: Parcel): void {
    if (bytes === null) {
      to.end();
      return;
    }
    const { tripwire } = this;
    const allowed = bytes.subarray(0, (tripwire?.atBytes ?? Infinity) - this.deliveredBytes);
    to.write(allowed);
    this.queuedBytes -= bytes.length;
    this.deliveredBytes += allowed.length;
    if (this.deliveredBytes === tripwire?.atBytes) {
      this.tripwire = undefined;
      tripwire.trip(to);
    }
  }
}

import type { Sending } from './flight-window';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { FlightWindow } from './flight-window';

const MAX_REQUESTS = 512;
const REQUESTS_PER_WINDOW = 16;
const REQUEST_STEP_BYTES = 8 * 1024;

interface Turn {
  /** How many requests are in flight, this one included. */
  crowd: number;
  sending: Sending;
}

interface Waiter {
  bytes: number;
  admit: (turn: Turn) => void;
}

/** Bounds the reads or writes in flight. Files that move together share one. */
export class Pacer {
  private readonly window = new FlightWindow();
  private readonly waiters: Waiter[] = [];
  private maxRequests = MAX_REQUESTS;
  private requestsInFlight = 0;
  private bytesInFlight = 0;

  get windowBytes(): number {
    return this.window.bytes;
  }

  /** Small on a slow link, where one large answer would hold up the terminal. */
  get requestBytes(): number {
    const steps = Math.floor(this.window.bytes / REQUESTS_PER_WINDOW / REQUEST_STEP_BYTES);
    return Math.max(steps, 1) * REQUEST_STEP_BYTES;
  }

  /**
   * Sends `request` once there is room. A server that dislikes many requests at once answers with
   * a bare failure, so such a request is repeated among half as many, until it fails alone.
   */
  async send<Answer>(bytes: number, request: () => Promise<Answer>): Promise<Answer> {
    for (let tries = 1; ; tries++) {
      const { crowd, sending } = await this.takeTurn(bytes, tries === 1 ? 'last' : 'first');
      try {
        const answer = await request();
        this.window.noteAnswer(sending, performance.now());
        return answer;
      } catch (error) {
        if (!isSshFailure(error, 'sftp-failure')) {
          throw error;
        }
        if (crowd === 1) {
          this.maxRequests = MAX_REQUESTS;
          throw error;
        }
        this.maxRequests = Math.min(this.maxRequests, Math.floor(crowd / 2));
      } finally {
        this.requestsInFlight -= 1;
        this.bytesInFlight -= bytes;
        this.admitWaiters();
      }
    }
  }

  /** Sends a small request at once and times it: it shows the link's delay better than data. */
  async time<Answer>(request: () => Promise<Answer>): Promise<Answer> {
    const sentAt = performance.now();
    const answer = await request();
    this.window.noteRoundTrip(performance.now() - sentAt);
    return answer;
  }

  private takeTurn(bytes: number, place: 'first' | 'last'): Promise<Turn> {
    return new Promise((admit) => {
      this.waiters.splice(place === 'first' ? 0 : this.waiters.length, 0, { bytes, admit });
      this.admitWaiters();
    });
  }

  private admitWaiters(): void {
    while (this.waiters[0] && this.hasRoomFor(this.waiters[0].bytes)) {
      const { bytes, admit } = this.waiters.shift()!;
      this.requestsInFlight += 1;
      this.bytesInFlight += bytes;
      const sending = this.window.noteSending(this.bytesInFlight, performance.now());
      admit({ crowd: this.requestsInFlight, sending });
    }
  }

  private hasRoomFor(bytes: number): boolean {
    const fits = this.bytesInFlight + bytes <= this.window.bytes;
    return this.requestsInFlight === 0 || (fits && this.requestsInFlight < this.maxRequests);
  }
}

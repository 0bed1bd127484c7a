const FIRST_WINDOW_BYTES = 256 * 1024;
const MIN_WINDOW_BYTES = 32 * 1024;
const MAX_WINDOW_BYTES = 12 * 1024 * 1024;
/** Requests come in whole pieces, which on a slow link would leave much of the window unused. */
const SLACK_BYTES = 16 * 1024;

/** How long requests may queue on the link: this share of a round trip, or `MIN_QUEUE_MS`. */
const QUEUE_SHARE = 0.25;
const MIN_QUEUE_MS = 20;

/** A rate this far above the recent best shows that the link has more to give. */
const RISING_FACTOR = 1.15;
const RISING_GAIN = 4;
const ROUNDS_REMEMBERED = 6;

/** What held when a request was sent. */
export interface Sending {
  at: number;
  /** Its own included. */
  bytesInFlight: number;
  latestRoundTripMs: number;
}

/**
 * How many bytes to keep in flight. Fewer than the link holds waste it. More only queue, and a
 * keystroke's echo waits behind them. So, as in TCP's BBR, the window is a little more than the
 * best recent rate times the lowest round trip, and several times that while the rate still rises.
 */
export class FlightWindow {
  bytes = FIRST_WINDOW_BYTES;

  private lowestMs = Infinity;
  private latestMs = 0;
  /** A round lasts until the first answer to a request that was sent within it. */
  private round = { startedAt: 0, bestRate: 0, fastestMs: Infinity };
  /** The best of each recent round, in bytes a millisecond. */
  private recentRates: number[] = [];
  private wasRising = true;
  private lateRounds = 0;

  noteSending(bytesInFlight: number, at: number): Sending {
    return { at, bytesInFlight, latestRoundTripMs: this.latestMs };
  }

  noteRoundTrip(roundTripMs: number): void {
    this.lowestMs = Math.min(this.lowestMs, roundTripMs);
  }

  noteAnswer(sending: Sending, at: number): void {
    const { round } = this;
    this.latestMs = at - sending.at;
    this.noteRoundTrip(this.latestMs);
    // Answers that waited for a busy thread arrive all at once. The longer time discounts that.
    const rate = sending.bytesInFlight / Math.max(this.latestMs, sending.latestRoundTripMs, 1);
    round.bestRate = Math.max(round.bestRate, rate);
    round.fastestMs = Math.min(round.fastestMs, this.latestMs);

    const recentRate = Math.max(0, ...this.recentRates);
    const bestRate = Math.max(recentRate, round.bestRate);
    if (sending.at >= round.startedAt) {
      this.wasRising = round.bestRate > recentRate * RISING_FACTOR;
      this.followRoute(bestRate);
      this.recentRates = [...this.recentRates, round.bestRate].slice(-ROUNDS_REMEMBERED);
      this.round = { startedAt: at, bestRate: 0, fastestMs: Infinity };
    }
    this.resize(bestRate);
  }

  /** A delay that the window does not explain, and that outlasts old rates, is a longer route. */
  private followRoute(bestRate: number): void {
    const isLate = this.round.fastestMs > this.bytes / bestRate;
    this.lateRounds = isLate ? this.lateRounds + 1 : 0;
    if (this.lateRounds > 2 * ROUNDS_REMEMBERED) {
      this.lowestMs = this.round.fastestMs;
      this.lateRounds = 0;
    }
  }

  private resize(bestRate: number): void {
    const queueMs = Math.max(this.lowestMs * QUEUE_SHARE, MIN_QUEUE_MS);
    const steady = bestRate * (this.lowestMs + queueMs) + SLACK_BYTES;
    const wanted = this.wasRising ? Math.max(steady * RISING_GAIN, this.bytes) : steady;
    this.bytes = Math.min(Math.max(wanted, MIN_WINDOW_BYTES), MAX_WINDOW_BYTES);
  }
}

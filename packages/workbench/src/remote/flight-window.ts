const FIRST_WINDOW_BYTES = 256 * 1024;
const MIN_WINDOW_BYTES = 32 * 1024;
const MAX_WINDOW_BYTES = 12 * 1024 * 1024;

/** How long requests may queue on the link: this share of a round trip, or `MIN_QUEUE_MS`. */
const QUEUE_SHARE = 0.25;
const MIN_QUEUE_MS = 15;

/** A delay that outlasts this many rounds of shrinking is not our queue: the route has changed. */
const MAX_LATE_ROUNDS = 6;

/** A round lasts until the first answer to a request that was sent within it. */
interface Round {
  startedAt: number;
  bytes: number;
  fastestMs: number;
  slowestMs: number;
}

/**
 * How many bytes to keep in flight. Fewer than the link holds waste it. More only queue, and a
 * keystroke's echo waits behind them. So the window grows while answers stay prompt, and otherwise
 * settles a little above the measured rate times the lowest round trip.
 */
export class FlightWindow {
  bytes = FIRST_WINDOW_BYTES;

  private lowestMs = Infinity;
  private lateRounds = 0;
  private round: Round | undefined;

  noteAnswer(bytes: number, sentAt: number, answeredAt: number): void {
    const round = this.round ??= startRound(sentAt);
    round.bytes += bytes;
    round.fastestMs = Math.min(round.fastestMs, answeredAt - sentAt);
    round.slowestMs = Math.max(round.slowestMs, answeredAt - sentAt);

    if (sentAt >= round.startedAt && answeredAt > round.startedAt) {
      this.noteRoundTrip(round.fastestMs);
      this.resize(round, round.bytes / (answeredAt - round.startedAt));
      this.round = startRound(answeredAt);
    }
  }

  private get queueMs(): number {
    return Math.max(this.lowestMs * QUEUE_SHARE, MIN_QUEUE_MS);
  }

  private noteRoundTrip(fastestMs: number): void {
    const isLate = fastestMs > this.lowestMs + this.queueMs;
    this.lateRounds = isLate ? this.lateRounds + 1 : 0;
    if (fastestMs < this.lowestMs || this.lateRounds > MAX_LATE_ROUNDS) {
      this.lowestMs = fastestMs;
      this.lateRounds = 0;
    }
  }

  private resize(round: Round, bytesPerMs: number): void {
    let wanted = bytesPerMs * (this.lowestMs + this.queueMs);
    const queueRanEmpty = round.fastestMs < this.lowestMs + this.queueMs / 3;
    if (queueRanEmpty) {
      const nothingQueued = round.slowestMs < this.lowestMs + this.queueMs;
      wanted = Math.max(this.bytes, wanted * (nothingQueued ? 4 : 2));
    }
    this.bytes = Math.min(Math.max(wanted, MIN_WINDOW_BYTES), MAX_WINDOW_BYTES);
  }
}

function startRound(startedAt: number): Round {
  return { startedAt, bytes: 0, fastestMs: Infinity, slowestMs: 0 };
}

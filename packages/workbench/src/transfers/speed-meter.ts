const SPAN_MS = 4000;
const MIN_SPAN_MS = 500;

/** The speed over the last few seconds, so that it is steady to read and still shows a stall. */
export class SpeedMeter {
  private readonly samples: { at: number; bytes: number }[] = [];

  /** Takes the bytes done so far, and gives bytes a second once there is enough to go on. */
  measure(bytes: number, at: number): number | undefined {
    this.samples.push({ at, bytes });
    while (this.samples[1] && at - this.samples[1].at >= SPAN_MS) {
      this.samples.shift();
    }
    const first = this.samples[0]!;
    // The first bytes take a few round trips, which is no stall.
    const neededMs = bytes > first.bytes ? MIN_SPAN_MS : SPAN_MS;
    if (at - first.at < neededMs) {
      return undefined;
    }
    return Math.max(bytes - first.bytes, 0) * 1000 / (at - first.at);
  }
}

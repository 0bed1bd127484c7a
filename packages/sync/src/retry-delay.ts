const FIRST_RETRY_MS = 1000;
/** Short enough that an edit arrives within 30 seconds of the server coming back. */
const LONGEST_RETRY_MS = 20_000;

/** Doubles with each failure. The jitter keeps devices from all returning at the same moment. */
export function retryDelayMs(earlierFailures: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LONGEST_RETRY_MS);
  return ceilingMs * (1 + Math.random()) / 2;
}

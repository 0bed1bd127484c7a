const FIRST_RETRY_MS = 1000;
/** Short enough that an edit arrives within 30 seconds of the server coming back. */
const LONGEST_RETRY_MS = 20_000;

/** Doubles with each failure. The jitter keeps devices from all returning at the same moment. */
export function retryDelayMs(earlierFailures: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_MS * 2 ** earlierFailures, LONGEST_RETRY_MS);
  return ceilingMs * (1 + Math.random()) / 2;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export async function pause(delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted || delayMs <= 0) {
    return;
  }
  await new Promise<void>((resolve) => {
    const timer = setTimeout(end, delayMs);
    function end(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    }
    signal.addEventListener('abort', end);
  });
}

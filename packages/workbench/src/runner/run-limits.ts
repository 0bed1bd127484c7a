export const MAX_RUNS_PER_HOST = 3;
export const MAX_HISTORY_RUNS = 1000;
export const TAIL_BYTES = 256 * 1024;
export const MAX_ARTIFACT_BYTES = 500 * 1000 * 1000;

/** How long the Runner waits for things. Tests hand in shorter times. */
export const RUN_TIMING = {
  /** The length of a minute of a run's timeout. */
  secondsPerMinute: 60,
  /** Between TERM and KILL. */
  graceSeconds: 5,
  /** With no sign of life from its supervisor for this long, a run is lost. */
  lostAfterSeconds: 15,
  /** For the host to answer the script, before its input is closed. */
  greetingMs: 20_000,
  /** Of silence in the middle of a line, before a run in a terminal counts as asking. */
  promptMs: 700,
  /** The same after a whole line. */
  quietMs: 10_000,
  /** Between saves of a live run's output. */
  checkpointMs: 15_000,
  /** The first pause before reattaching. It doubles up to `longestRetryMs`. */
  firstRetryMs: 500,
  longestRetryMs: 30_000,
  /** Away from the app for this long, the user is asked before anything more starts. */
  awayMs: 5 * 60_000,
};

export type RunTiming = typeof RUN_TIMING;

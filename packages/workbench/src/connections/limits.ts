export const CONNECTION_LIMITS = {
  /** How long a server may take over a login, not counting the time that a person takes. */
  loginMs: 20_000,
  /** How long an open connection may stay silent, keepalives included. */
  silenceMs: 25_000,
  /** How long a server may take to answer when the app returns or the network changes. */
  probeMs: 6000,
  /** How long work that shows no waiting state may wait for a channel. */
  channelWaitMs: 10_000,
  /** How long a script may take to begin. A dead link is noticed, and named, sooner than this. */
  scriptStartMs: 40_000,
};

export type ConnectionLimits = typeof CONNECTION_LIMITS;

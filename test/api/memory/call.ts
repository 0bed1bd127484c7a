import type { Caller, MemoryStore } from './store';

/** One request, as a handler of the stand-in sees it. */
export interface Call {
  store: MemoryStore;
  params: { id?: string };
  query: Record<string, string>;
  body: unknown;
  /** The token in a browser's cookie. */
  cookie?: string;
  userAgent?: string;
  signal: AbortSignal | undefined;
  /** Finds who is asking, and refuses them unless they may call this route now. */
  admit: () => Caller;
}

export interface Answer {
  status: number;
  body?: unknown;
  cookie?: string;
}

export const NO_CONTENT: Answer = { status: 204 };

import type { Caller, MemoryStore } from './store';

/** One request, as a handler of the stand-in sees it. */
export interface Call {
  store: MemoryStore;
  params: { id?: string };
  query: Record<string, string>;
  body: unknown;
  signal: AbortSignal | undefined;
  /** Finds who is asking, and refuses them unless they may call this route now. */
  admit: () => Caller;
}

export interface Answer {
  status: number;
  body?: unknown;
}

export const NO_CONTENT: Answer = { status: 204 };

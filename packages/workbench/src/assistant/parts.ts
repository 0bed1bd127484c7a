import type { Atom, createStore } from 'jotai/vanilla';
import type { Database } from '../storage/database';
import type { SecureStore } from '../storage/secure-store';
import type { AiEndpoint } from './setup-form';

/** The Composer's draft, as far as the assistant may touch it. */
export interface DraftText {
  /** With its `{{VARIABLES}}` unresolved. */
  body: Atom<string>;
  /** Puts each variable in the place of its secret value. */
  conceal: Atom<(text: string) => string>;
  rewrite: (body: string) => void;
}

/** All that the assistant is handed. None of it leads to a host. */
export interface AssistantParts {
  database: Database;
  store: ReturnType<typeof createStore>;
  secureStore: SecureStore;
  draft: DraftText;
  requireCore: () => void;
  defaultEndpoint: AiEndpoint | undefined;
}

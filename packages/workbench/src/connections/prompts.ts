import type { Host } from '@shellhaul/model/records';
import type { Challenge, PublicKey } from '@shellhaul/ssh/client';
import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import type { KeyRecord } from '../keys/key-table';
import type { KnownHost } from './known-hosts';
import { atom } from 'jotai/vanilla';

/** The credential that the server was last offered, and that did not get us in. */
export type Offered = 'nothing' | 'key' | 'rejected-key' | 'typed-password' | 'saved-password';

/** What a login may ask: the details that each question shows, and the answer that it takes. */
interface Questions {
  'host-key': { details: { key: PublicKey }; answer: true };
  'changed-host-key': { details: { key: PublicKey; known: KnownHost }; answer: true };
  'key': { details: { keys: KeyRecord[] }; answer: KeyRecord };
  'passphrase': { details: { key: KeyRecord }; answer: string };
  'password': {
    /** `remember` is what the user chose before, on a second try. */
    details: { after: Offered; remember: boolean };
    answer: { password: string; remember: boolean };
  };
  'challenge': { details: { challenge: Challenge }; answer: string[] };
}

export type PromptKind = keyof Questions;
export type Answer<Kind extends PromptKind> = Questions[Kind]['answer'];
export type Question<Kind extends PromptKind> = { kind: Kind } & Questions[Kind]['details'];

export type Prompt<Kind extends PromptKind = PromptKind> = {
  [Each in Kind]: Question<Each> & {
    id: number;
    /** The hop that asks, which may be a jump host. */
    host: Host;
    /** Rejects, and leaves the prompt up, if the answer will not do: a wrong passphrase. */
    answer: (answer: Answer<Each>) => Promise<void>;
    decline: () => void;
  }
}[Kind];

interface AskOptions<Kind extends PromptKind> {
  host: Host;
  /** Withdraws the question. */
  signal: AbortSignal;
  check?: (answer: Answer<Kind>) => Promise<unknown>;
}

/** The questions of all logins, put to the user one at a time. */
export class Prompts {
  private readonly queue = atom<Prompt[]>([]);
  private nextId = 1;

  readonly current: Atom<Prompt | undefined> = atom(get => get(this.queue)[0]);

  constructor(private readonly store: Store) {}

  /** Resolves to `null` if the user declines or the question is withdrawn. */
  ask<Kind extends PromptKind>(
    question: Question<Kind>,
    { host, signal, check }: AskOptions<Kind>,
  ): Promise<Answer<Kind> | null> {
    if (signal.aborted) {
      return Promise.resolve(null);
    }
    const { store, queue } = this;
    const id = this.nextId++;

    return new Promise((resolve) => {
      function settle(result: Answer<Kind> | null): void {
        signal.removeEventListener('abort', decline);
        resolve(result);
        store.set(queue, prompts => prompts.filter(each => each.id !== id));
      }
      function decline(): void {
        settle(null);
      }
      async function answer(given: Answer<Kind>): Promise<void> {
        await check?.(given);
        settle(given);
      }

      const prompt = { ...question, id, host, answer, decline } as unknown as Prompt;
      signal.addEventListener('abort', decline);
      store.set(queue, prompts => [...prompts, prompt]);
    });
  }
}

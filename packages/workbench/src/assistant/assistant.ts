import type { Atom } from 'jotai/vanilla';
import type { Answer } from './answer';
import type { AssistantParts } from './parts';
import type { Attachment, Outgoing, Question } from './question';
import { describeError, Failure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { readAnswer } from './answer';
import { complete } from './chat-client';
import { MAX_SENT_BYTES, prepare } from './question';
import { AiSetup } from './setup';

export type Exchange
  = | { kind: 'idle' }
    | { kind: 'asking' }
    /** `draft` is the one that was asked about. */
    | { kind: 'answered'; answer: Answer; draft: string }
    | { kind: 'failed'; message: string };

/** Asks the user's model about the draft. Questions and answers are kept in memory only. */
export class Assistant {
  private readonly entered = atom<Partial<Question>>({});
  private readonly current = atom<Exchange>({ kind: 'idle' });
  private asking: AbortController | undefined;

  readonly exchange: Atom<Exchange> = this.current;

  readonly question: Atom<Question> = atom((get) => {
    const task = get(this.parts.draft.body).trim() === '' ? 'draft' : 'explain';
    return { task, request: '', attachments: [], ...get(this.entered) };
  });

  readonly outgoing: Atom<Outgoing> = atom((get) => {
    const { body, conceal } = this.parts.draft;
    return prepare(get(this.question), get(body), get(conceal));
  });

  private constructor(private readonly parts: AssistantParts, readonly setup: AiSetup) {}

  static async open(parts: AssistantParts): Promise<Assistant> {
    return new Assistant(parts, await AiSetup.open(parts));
  }

  edit(changes: Partial<Question>): void {
    this.parts.store.set(this.entered, entered => ({ ...entered, ...changes }));
  }

  attach(attachment: Attachment): void {
    if (new TextEncoder().encode(attachment.text).length > MAX_SENT_BYTES) {
      throw new Failure('too-large', 'This alone is over the 16 KB limit. Attach a smaller part.');
    }
    const others = this.attachments().filter(({ text }) => text !== attachment.text);
    this.edit({ attachments: [...others, attachment] });
  }

  detach(attachment: Attachment): void {
    this.edit({ attachments: this.attachments().filter(each => each !== attachment) });
  }

  /** Sends what the panel showed. The answer, or why there is none, goes into `exchange`. */
  async ask(outgoing: Outgoing): Promise<void> {
    this.parts.requireCore();
    if (outgoing.problem !== undefined) {
      throw new Failure('not-ready', outgoing.problem);
    }
    this.asking?.abort();
    this.asking = new AbortController();
    const { signal } = this.asking;

    this.parts.store.set(this.current, { kind: 'asking' });
    const outcome = await this.send(outgoing, signal);
    if (!signal.aborted) {
      this.parts.store.set(this.current, outcome);
    }
  }

  /** Drops the answer, or gives up waiting for it. The question stays, to be asked another way. */
  discard(): void {
    this.asking?.abort();
    this.parts.store.set(this.current, { kind: 'idle' });
  }

  /** Makes `suggestion` the draft's text. It still has to pass review before it is sent. */
  apply(suggestion: string): void {
    this.parts.draft.rewrite(suggestion);
    this.parts.store.set(this.entered, {});
    this.discard();
  }

  private async send({ messages, draft }: Outgoing, signal: AbortSignal): Promise<Exchange> {
    try {
      const completion = await complete({ ...await this.setup.readWithKey(), messages, signal });
      return { kind: 'answered', answer: readAnswer(completion, draft), draft };
    } catch (error) {
      return { kind: 'failed', message: describeError(error) };
    }
  }

  private attachments(): Attachment[] {
    return this.parts.store.get(this.question).attachments;
  }
}

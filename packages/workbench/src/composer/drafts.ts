import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Draft } from './draft';
import { atom } from 'jotai/vanilla';
import { aimedAt, EMPTY_DRAFT, holdsOwnWork, isSameCommand, withoutSecrets } from './draft';
import { DraftStore } from './draft-store';

export const MAX_EARLIER_DRAFTS = 30;

interface Shelf {
  current: Draft;
  earlier: Draft[];
  /** The one of `earlier` that the current draft pushed aside. */
  displaced?: Draft;
}

/** The Composer's draft, and those that it replaced. They survive a restart. */
export class Drafts {
  private readonly shelf = atom<Shelf>({ current: EMPTY_DRAFT, earlier: [] });
  private readonly loaded = atom(false);

  readonly isLoaded: Atom<boolean> = this.loaded;
  readonly current: Atom<Draft> = atom(get => get(this.shelf).current);
  /** What was replaced, cleared or sent, newest first. */
  readonly earlier: Atom<Draft[]> = atom(get => get(this.shelf).earlier);
  /** What Undo would bring back. It is offered until the user changes the text or the hosts. */
  readonly displaced: Atom<Draft | undefined> = atom(get => get(this.shelf).displaced);

  private constructor(private readonly core: Core, private readonly storage: DraftStore) {}

  static async open(core: Core): Promise<Drafts> {
    return new Drafts(core, await DraftStore.open(core));
  }

  /** Comes before any change. Opening cannot do it, since a locked phone cannot unseal. */
  async load(): Promise<void> {
    const { store } = this.core;
    const stored = store.get(this.loaded) ? undefined : await this.storage.read();
    // Another call may have finished meanwhile, and the user may have typed since.
    if (stored && !store.get(this.loaded)) {
      store.set(this.shelf, stored);
    }
    store.set(this.loaded, true);
  }

  get(): Draft {
    return this.core.store.get(this.current);
  }

  edit(changes: Partial<Draft>): void {
    const { current, earlier, displaced } = this.core.store.get(this.shelf);
    const next = { ...current, ...changes };
    const hasMovedOn = next.body !== current.body || next.hostIds.join() !== current.hostIds.join();
    this.keep({ current: next, earlier, displaced: hasMovedOn ? undefined : displaced });
  }

  /** Starts another draft, by default for the same hosts. The user's own work is set aside. */
  replace(next: Partial<Draft>): void {
    const { current, earlier, displaced } = this.core.store.get(this.shelf);
    const shelved = withDraft(earlier, current);
    this.keep({
      current: { ...blankLike(current), ...next },
      earlier: shelved,
      displaced: holdsOwnWork(current) ? shelved[0] : displaced,
    });
  }

  /** Changes the text alone, in a way that Undo takes back. */
  rewrite(body: string): void {
    const { current, earlier } = this.core.store.get(this.shelf);
    if (body !== current.body) {
      const shelved = withDraft(earlier, current);
      const displaced = holdsOwnWork(current) ? shelved[0] : withoutSecrets(current);
      this.keep({ current: { ...current, body }, earlier: shelved, displaced });
    }
  }

  /** Swaps the draft for one of `earlier`, by default with the hosts that it had. */
  bringBack(draft: Draft, hostIds: string[] = draft.hostIds): void {
    const { current, earlier } = this.core.store.get(this.shelf);
    this.keep({
      current: aimedAt(draft, hostIds),
      earlier: withDraft(earlier.filter(each => each !== draft), current),
    });
  }

  /** Ends a draft that was sent. Its one-time values are forgotten. */
  finish(): void {
    const { current, earlier, displaced } = this.core.store.get(this.shelf);
    const sent = { ...current, oneTimeValues: [] };
    this.keep({ current: blankLike(current), earlier: withDraft(earlier, sent), displaced });
  }

  forgetEarlier(): void {
    this.keep({ current: this.get(), earlier: [] });
  }

  private keep(shelf: Shelf): void {
    const { lifetime, store } = this.core;
    if (!store.get(this.loaded)) {
      throw new Error('The draft was changed before it was loaded.');
    }
    store.set(this.shelf, shelf);
    lifetime.background(this.storage.write(shelf));
  }
}

function blankLike({ hostIds, order }: Draft): Draft {
  return { ...EMPTY_DRAFT, hostIds, order };
}

function withDraft(earlier: Draft[], draft: Draft): Draft[] {
  if (!holdsOwnWork(draft)) {
    return earlier;
  }
  const others = earlier.filter(each => !isSameCommand(each, draft));
  return [withoutSecrets(draft), ...others].slice(0, MAX_EARLIER_DRAFTS);
}

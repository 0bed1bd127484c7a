import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import type { Entry } from './entry';
import type { WithSftp } from './host-access';
import { isFailure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { readEntries } from './read-entries';

const MAX_FOLDERS_KEPT = 20;
const MAX_ENTRIES_KEPT_PER_FOLDER = 20_000;

interface Contents {
  /** Unknown only until the host has said where its home folder is. */
  folder: string | undefined;
  /** Unless `ready`, these are the rows so far, or those of an earlier visit. */
  entries: Entry[];
}

export type Listing = Contents & (
  | { status: 'loading' | 'ready' }
  | { status: 'failed'; error: unknown }
);

/** The contents of one folder at a time. A folder seen lately shows at once, and is read again. */
export class FolderListing {
  private readonly current = atom<Listing>({ status: 'loading', folder: undefined, entries: [] });
  private readonly seenLately = new Map<string, Entry[]>();
  private reading = new AbortController();

  readonly state: Atom<Listing> = this.current;

  constructor(private readonly store: Store, private readonly withSftp: WithSftp) {}

  get(): Listing {
    return this.store.get(this.current);
  }

  /** Replaces any listing that is under way. It never rejects: a failure becomes the state. */
  async show(folder: string): Promise<void> {
    this.stop();
    const { signal } = this.reading;
    const publish = (listing: Listing): void => {
      if (!signal.aborted) {
        this.store.set(this.current, listing);
      }
    };

    const earlier = this.earlierEntries(folder);
    const onProgress = (entries: Entry[]): void => {
      if (entries.length > earlier.length) {
        publish({ status: 'loading', folder, entries });
      }
    };
    publish({ status: 'loading', folder, entries: earlier });

    try {
      const entries = await this.withSftp(
        sftp => readEntries(sftp, folder, { onProgress, signal }),
        signal,
      );
      publish({ status: 'ready', folder, entries });
      this.keep(folder, entries);
    } catch (error) {
      const isGone = isFailure(error, 'not-found', 'permission-denied');
      if (isGone) {
        this.seenLately.delete(folder);
      }
      publish({ status: 'failed', folder, entries: isGone ? [] : this.get().entries, error });
    }
  }

  /** Like `show`, for a folder that the host must first be asked for. */
  async showFound(findFolder: () => Promise<string>): Promise<void> {
    this.stop();
    const { signal } = this.reading;
    this.store.set(this.current, { status: 'loading', folder: undefined, entries: [] });
    try {
      const folder = await findFolder();
      if (!signal.aborted) {
        await this.show(folder);
      }
    } catch (error) {
      if (!signal.aborted) {
        this.store.set(this.current, { status: 'failed', folder: undefined, entries: [], error });
      }
    }
  }

  /** After a change on the host, any folder seen before it may be out of date. */
  forgetOthers(): void {
    this.seenLately.clear();
  }

  stop(): void {
    this.reading.abort();
    this.reading = new AbortController();
  }

  private earlierEntries(folder: string): Entry[] {
    const shown = this.get();
    return shown.folder === folder ? shown.entries : this.seenLately.get(folder) ?? [];
  }

  private keep(folder: string, entries: Entry[]): void {
    this.seenLately.delete(folder);
    if (entries.length <= MAX_ENTRIES_KEPT_PER_FOLDER) {
      this.seenLately.set(folder, entries);
    }
    for (const oldest of [...this.seenLately.keys()].slice(0, -MAX_FOLDERS_KEPT)) {
      this.seenLately.delete(oldest);
    }
  }
}

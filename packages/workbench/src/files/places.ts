import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import { sortByName } from '@shellhaul/model/name-order';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';

const MAX_RECENT_FOLDERS = 8;

const placesSchema = z.object({
  bookmarks: z.array(z.string()),
  /** The latest first. */
  recent: z.array(z.string()),
});

type Places = z.infer<typeof placesSchema>;

/** By host id. */
export type StoredPlaces = LocalValue<Record<string, Places>>;

const NO_PLACES: Places = { bookmarks: [], recent: [] };

export async function openStoredPlaces(core: Core): Promise<StoredPlaces> {
  const stored = await openLocalValue(core, 'file-places', z.record(z.string(), placesSchema), {});
  const gone = new Set(await core.library.hostsGoneForGood(Object.keys(stored.get())));
  if (gone.size > 0) {
    const kept = Object.entries(stored.get()).filter(([hostId]) => !gone.has(hostId));
    await stored.set(Object.fromEntries(kept));
  }
  return stored;
}

/** One host's bookmarks and recent folders. They stay on this phone. */
export class HostPlaces {
  readonly all: Atom<Places> = atom(get => get(this.stored.atom)[this.hostId] ?? NO_PLACES);

  constructor(private readonly stored: StoredPlaces, private readonly hostId: string) {}

  lastFolder(): string | undefined {
    return this.get().recent[0];
  }

  async noteVisit(folder: string): Promise<void> {
    if (folder !== this.lastFolder()) {
      const others = this.get().recent.filter(each => each !== folder);
      await this.change({ recent: [folder, ...others].slice(0, MAX_RECENT_FOLDERS) });
    }
  }

  toggleBookmark(folder: string): Promise<void> {
    const { bookmarks } = this.get();
    return this.change({
      bookmarks: bookmarks.includes(folder)
        ? bookmarks.filter(each => each !== folder)
        : sortByName([...bookmarks, folder], path => path),
    });
  }

  private get(): Places {
    return this.stored.get()[this.hostId] ?? NO_PLACES;
  }

  private change(changes: Partial<Places>): Promise<void> {
    return this.stored.set({ ...this.stored.get(), [this.hostId]: { ...this.get(), ...changes } });
  }
}

import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Entry } from './entry';
import type { Listing } from './folder-listing';
import { atom } from 'jotai/vanilla';
import { matchNames, sortEntries } from './arrange';
import { isHidden, requireAddressable } from './entry';
import { nameProblem } from './remote-name';

/** What is shown of a listing: its order, its filter and its selection. */
export class FolderView {
  // Each step has its own atom, so that a keystroke in the filter sorts nothing again.
  private readonly entries = atom(get => get(this.listing).entries);
  private readonly sortBy = atom(get => get(this.core.library.preferences).fileSort);
  private readonly descending = atom(get => get(this.core.library.preferences).fileSortDescending);
  private readonly showHidden = atom(get => get(this.core.library.preferences).showHiddenFiles);
  /** `null` while the filter is closed. */
  private readonly filterText = atom<string | null>(null);
  private readonly markedName = atom<string | undefined>(undefined);
  /** `null` outside selection mode. */
  private readonly chosenIds = atom<ReadonlySet<string> | null>(null);

  private readonly sorted = atom(get => sortEntries(get(this.entries), {
    fileSort: get(this.sortBy),
    fileSortDescending: get(this.descending),
  }));

  private readonly unhidden = atom((get) => {
    const marked = get(this.markedName);
    return get(this.showHidden)
      ? get(this.sorted)
      : get(this.sorted).filter(entry => !isHidden(entry) || entry.name === marked);
  });

  readonly filter: Atom<string> = atom(get => get(this.filterText) ?? '');
  readonly isFiltering: Atom<boolean> = atom(get => get(this.filterText) !== null);
  /** The name that the user was last led to, which shows even if it is hidden. */
  readonly marked: Atom<string | undefined> = this.markedName;
  readonly selectedIds: Atom<ReadonlySet<string> | null> = this.chosenIds;

  /** Someone who types a name wants it found, so a filter looks at hidden entries too. */
  readonly rows: Atom<Entry[]> = atom((get) => {
    const filter = get(this.filter);
    return filter.trim() === '' ? get(this.unhidden) : matchNames(get(this.sorted), filter);
  });

  readonly hiddenCount: Atom<number> = atom((get) => {
    return get(this.entries).length - get(this.unhidden).length;
  });

  readonly selection: Atom<Entry[]> = atom((get) => {
    const ids = get(this.chosenIds);
    return ids ? get(this.sorted).filter(entry => ids.has(entry.id)) : [];
  });

  readonly allSelected: Atom<boolean> = atom((get) => {
    const ids = get(this.chosenIds) ?? new Set();
    return ids.size > 0 && get(this.rows).every(row => ids.has(row.id) || nameProblem(row.name));
  });

  constructor(private readonly core: Core, private readonly listing: Atom<Listing>) {}

  setFilter(text: string): void {
    this.core.store.set(this.filterText, text);
  }

  endFilter(): void {
    this.core.store.set(this.filterText, null);
  }

  mark(name: string | undefined): void {
    this.core.store.set(this.markedName, name);
  }

  /** Enters selection mode with these entries chosen, but for any that cannot be addressed. */
  select(entries: readonly Entry[]): void {
    const ids = entries.filter(entry => !nameProblem(entry.name)).map(entry => entry.id);
    this.core.store.set(this.chosenIds, new Set(ids));
  }

  toggle(entry: Entry): void {
    requireAddressable([entry]);
    const ids = new Set(this.core.store.get(this.chosenIds));
    if (!ids.delete(entry.id)) {
      ids.add(entry.id);
    }
    this.core.store.set(this.chosenIds, ids);
  }

  endSelection(): void {
    this.core.store.set(this.chosenIds, null);
  }

  reset(): void {
    this.endSelection();
    this.endFilter();
    this.mark(undefined);
  }
}

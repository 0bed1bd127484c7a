import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import type { WithSftp } from './host-access';
import type { WalkedEntry, WalkResult } from './walk-tree';
import { sortByName } from '@shellhaul/model/name-order';
import { atom } from 'jotai/vanilla';
import { explainFailure } from '../remote/explain-failure';
import { matchNames } from './arrange';
import { walkTree } from './walk-tree';

const MAX_MATCHES = 1000;
const MAX_ENTRIES_SEARCHED = 500_000;
const ENTRIES_PER_REPORT = 500;

/** The kernel's own trees are huge and hold nobody's files. A search can still start in one. */
const KERNEL_FOLDERS = ['/proc', '/sys'];

interface Findings {
  root: string;
  query: string;
  /** The nearest first. */
  matches: WalkedEntry[];
  entriesSeen: number;
}

type SearchStatus
  = | { status: 'searching' | 'stopped' | 'too-many-matches' | 'too-many-entries' }
    /** `skipped` counts the folders that could not be read, and the names that are not UTF-8. */
    | { status: 'done'; skipped: number }
    | { status: 'failed'; error: unknown };

export type Search = Findings & SearchStatus;

/** A search by name below one folder. A host has one at a time. */
export class NameSearch {
  private readonly current = atom<Search | null>(null);
  private walking = new AbortController();

  readonly state: Atom<Search | null> = this.current;

  constructor(private readonly store: Store, private readonly withSftp: WithSftp) {}

  /** It never rejects: a failure becomes the state. */
  async start(root: string, query: string): Promise<void> {
    this.walking.abort();
    const walking = new AbortController();
    this.walking = walking;
    const { signal } = walking;
    const findings: Findings = { root, query, matches: [], entriesSeen: 0 };
    let nextReport = 0;

    const publish = (status: SearchStatus): void => {
      if (!signal.aborted) {
        this.store.set(this.current, { ...findings, ...status });
        nextReport = findings.entriesSeen + ENTRIES_PER_REPORT;
      }
    };

    const onEntries = (entries: WalkedEntry[]): void => {
      const found = sortByName(matchNames(entries, query), entry => entry.name);
      const isTooMany = findings.matches.length + found.length > MAX_MATCHES;
      findings.entriesSeen += entries.length;
      if (found.length > 0) {
        findings.matches = findings.matches.concat(found).slice(0, MAX_MATCHES);
      }
      if (isTooMany) {
        publish({ status: 'too-many-matches' });
        walking.abort();
      } else if (found.length > 0 || findings.entriesSeen >= nextReport) {
        publish({ status: 'searching' });
      }
    };

    publish({ status: 'searching' });
    try {
      const { skipped, truncated } = await this.walk(root, onEntries, signal);
      publish(truncated
        ? { status: 'too-many-entries' }
        : { status: 'done', skipped: skipped.length });
    } catch (error) {
      publish({ status: 'failed', error });
    }
  }

  /** Keeps what was found so far. */
  stop(): void {
    this.walking.abort();
    const search = this.store.get(this.current);
    if (search?.status === 'searching') {
      this.store.set(this.current, { ...search, status: 'stopped' });
    }
  }

  /** Keeps the results for someone who looked at one of them, and comes back for another. */
  clearUnlessIn(folder: string | undefined): void {
    if (this.store.get(this.current)?.root !== folder) {
      this.walking.abort();
      this.store.set(this.current, null);
    }
  }

  private walk(
    root: string,
    onEntries: (entries: WalkedEntry[]) => void,
    signal: AbortSignal,
  ): Promise<WalkResult> {
    return this.withSftp(async (sftp) => {
      try {
        return await walkTree(sftp, root, {
          onEntries,
          signal,
          maxEntries: MAX_ENTRIES_SEARCHED,
          shouldEnter: folder => !KERNEL_FOLDERS.includes(folder.path),
        });
      } catch (error) {
        throw await explainFailure(sftp, error, { action: 'read', path: root });
      }
    }, signal);
  }
}

import type { DirectoryEntry, Sftp } from '@shellhaul/ssh/sftp';
import type { Entry, LinkEnd } from './entry';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import pLimit from 'p-limit';
import { explainFailure } from '../remote/explain-failure';
import { pathOf, toEntry } from './entry';
import { isCircular, lookUpLink } from './links';
import { listFolder } from './list-folder';
import { nameProblem } from './remote-name';

/** A smaller folder waits for its links, so that no row moves once it is under a thumb. */
const MIN_ENTRIES_SHOWN_EARLY = 100;
const LINKS_IN_FLIGHT = 128;
/** Any more are looked up when they are tapped. */
const MAX_LINKS_LOOKED_UP = 5000;

export interface ReadOptions {
  /** Called with all that is known so far, whenever that is worth showing. */
  onProgress: (entries: Entry[]) => void;
  signal: AbortSignal;
}

/** Lists a folder as rows, and finds out where its links lead. */
export async function readEntries(
  sftp: Sftp,
  folder: string,
  options: ReadOptions,
): Promise<Entry[]> {
  const listed = await listEntries(sftp, folder, options);
  const links = listed
    .filter(entry => entry.kind === 'link' && !nameProblem(entry.name))
    .slice(0, MAX_LINKS_LOOKED_UP);
  if (links.length === 0) {
    return listed;
  }
  if (listed.length >= MIN_ENTRIES_SHOWN_EARLY) {
    options.onProgress(listed);
  }

  const linked = await setLinks(listed, links, options.signal, (entry) => {
    return lookUpLink(sftp, pathOf(entry));
  });
  const broken = linked.filter(entry => entry.link?.state === 'dangling');
  if (broken.length === 0) {
    return linked;
  }
  options.onProgress(linked);

  return setLinks(linked, broken, options.signal, async (entry) => {
    const { target } = entry.link!;
    const circular = await isCircular(sftp, pathOf(entry), target);
    return { state: circular ? 'circular' : 'dangling', target };
  });
}

async function listEntries(
  sftp: Sftp,
  folder: string,
  { onProgress, signal }: ReadOptions,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  let nextReport = MIN_ENTRIES_SHOWN_EARLY;

  function onEntries(batch: DirectoryEntry[]): void {
    for (const listed of batch) {
      entries.push(toEntry(folder, listed, entries.length));
    }
    // Each report gets sorted. Spaced like this, they all cost about as much as the last sort.
    if (entries.length >= nextReport) {
      nextReport = entries.length * 4;
      onProgress([...entries]);
    }
  }

  try {
    await listFolder(sftp, folder, { onEntries, signal });
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'read', path: folder });
  }
  return entries;
}

async function setLinks(
  entries: Entry[],
  links: Entry[],
  signal: AbortSignal,
  findEnd: (link: Entry) => Promise<LinkEnd>,
): Promise<Entry[]> {
  const ends = new Map<Entry, LinkEnd>();
  await pLimit(LINKS_IN_FLIGHT).map(links, async (link) => {
    stopIfAborted(signal);
    ends.set(link, await findEnd(link));
  });
  return entries.map(entry => ends.has(entry) ? { ...entry, link: ends.get(entry) } : entry);
}

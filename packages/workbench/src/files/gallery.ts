import type { Sftp } from '@shellhaul/ssh/sftp';
import type { Atom } from 'jotai/vanilla';
import type { Store } from '../core';
import type { Entry } from './entry';
import type { WithSftp } from './host-access';
import { fromByteArray } from 'base64-js';
import { atom } from 'jotai/vanilla';
import { explainFailure } from '../remote/explain-failure';
import { readWholeFile } from '../remote/read-file';
import { opensAs, pathOf } from './entry';
import { pictureMimeType } from './file-type';

const MAX_PICTURE_BYTES = 15_000_000;

type PictureStatus
  = | { status: 'loading' }
    /** A data URI, so that a preview leaves nothing in the phone's storage. */
    | { status: 'ready'; uri: string }
    | { status: 'failed'; error: unknown };

export type ShownPicture = { entry: Entry; position: number; count: number } & PictureStatus;

/** Previews the pictures of one folder, one at a time. */
export class Gallery {
  private readonly current = atom<ShownPicture | null>(null);
  private pictures: Entry[] = [];
  private reading = new AbortController();

  readonly shown: Atom<ShownPicture | null> = this.current;

  constructor(private readonly store: Store, private readonly withSftp: WithSftp) {}

  /** Shows `entry`. The other pictures among `rows` are its neighbours. */
  open(entry: Entry, rows: readonly Entry[]): Promise<void> {
    const pictures = rows.filter(row => row.id === entry.id || isPicture(row));
    const position = pictures.findIndex(row => row.id === entry.id);
    this.pictures = position === -1 ? [entry] : pictures;
    return this.show(Math.max(position, 0));
  }

  /** It never rejects: a failure becomes the state. */
  async show(position: number): Promise<void> {
    const entry = this.pictures[position];
    if (!entry) {
      return;
    }
    this.reading.abort();
    this.reading = new AbortController();
    const { signal } = this.reading;
    const publish = (status: PictureStatus): void => {
      if (!signal.aborted) {
        this.store.set(this.current, { entry, position, count: this.pictures.length, ...status });
      }
    };

    publish({ status: 'loading' });
    try {
      const uri = await this.withSftp(sftp => readPicture(sftp, entry, signal), signal);
      publish({ status: 'ready', uri });
    } catch (error) {
      publish({ status: 'failed', error });
    }
  }

  close(): void {
    this.reading.abort();
    this.pictures = [];
    this.store.set(this.current, null);
  }
}

function isPicture(entry: Entry): boolean {
  return opensAs(entry) === 'file' && pictureMimeType(entry.name) !== undefined;
}

async function readPicture(sftp: Sftp, entry: Entry, signal: AbortSignal): Promise<string> {
  const path = pathOf(entry);
  try {
    const { bytes } = await readWholeFile(sftp, path, MAX_PICTURE_BYTES, { signal });
    return `data:${pictureMimeType(entry.name)};base64,${fromByteArray(bytes)}`;
  } catch (error) {
    throw await explainFailure(sftp, error, { action: 'read', path });
  }
}

import type { DiskSpace } from '@shellhaul/ssh/sftp';
import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { Entry } from './entry';
import type { Connect, WithSftp } from './host-access';
import type { Opening } from './opening';
import type { HostPlaces } from './places';
import type { WalkedEntry } from './walk-tree';
import { atom } from 'jotai/vanilla';
import { explainFailure } from '../remote/explain-failure';
import { opensAs, pathOf } from './entry';
import { FileActions } from './file-actions';
import { FolderListing } from './folder-listing';
import { FolderView } from './folder-view';
import { Gallery } from './gallery';
import { sftpThrough } from './host-access';
import { lookUpLink } from './links';
import { NameSearch } from './name-search';
import { chooseOpening } from './opening';
import { unlessRefused } from './refusal';
import { nameProblem, requireUtf8 } from './remote-name';
import { nameOf, parentOf } from './remote-path';
import { findHome, locate } from './typed-path';

const MAX_ENTRIES_READ_UNASKED = 20_000;

/** Where the user is in one host's files. It outlives the screen, and connects only when used. */
export class Browser {
  private readonly homeFolder = atom<string | undefined>(undefined);
  /** The folders that Back returns to, the latest last. */
  private readonly history = atom<string[]>([]);
  private readonly withSftp: WithSftp;

  readonly home: Atom<string | undefined> = this.homeFolder;
  readonly canGoBack: Atom<boolean> = atom(get => get(this.history).length > 0);
  readonly listing: FolderListing;
  readonly view: FolderView;
  readonly actions: FileActions;
  readonly search: NameSearch;
  readonly gallery: Gallery;

  constructor(
    private readonly core: Core,
    connect: Connect,
    readonly places: HostPlaces,
  ) {
    this.withSftp = sftpThrough(connect);
    this.listing = this.createListing();
    this.view = new FolderView(core, this.listing.state);
    this.actions = new FileActions(core.store, connect, made => this.showChange(made));
    this.search = new NameSearch(core.store, this.withSftp);
    this.gallery = new Gallery(core.store, this.withSftp);
  }

  get folder(): string | undefined {
    return this.listing.get().folder;
  }

  /** Reads the folder again. The first call opens the host's last folder, or else its home. */
  async refresh(): Promise<void> {
    const { folder } = this;
    await (folder === undefined
      ? this.listing.showFound(() => this.findStart())
      : this.listing.show(folder));
    await this.noteVisit();
  }

  /** For when the user comes back to the folder. A huge one is read again only on request. */
  async catchUp(): Promise<void> {
    const { status, folder, entries } = this.listing.get();
    const isBeingRead = status === 'loading' && folder !== undefined;
    const isHuge = status === 'ready' && entries.length > MAX_ENTRIES_READ_UNASKED;
    if (!isBeingRead && !isHuge) {
      await this.refresh();
    }
  }

  open(folder: string): Promise<void> {
    return this.enter(folder);
  }

  /** Opens the folder that holds `path`, and marks it there. */
  reveal(path: string): Promise<void> {
    return this.enter(parentOf(path), nameOf(path));
  }

  /** Opens a folder that a search or a count found, or reveals anything else. */
  leadTo({ kind, path }: WalkedEntry): Promise<void> {
    return kind === 'folder' ? this.open(path) : this.reveal(path);
  }

  async up(): Promise<void> {
    if (this.folder !== undefined) {
      await this.open(parentOf(this.folder));
    }
  }

  async back(): Promise<void> {
    const history = this.core.store.get(this.history);
    const previous = history.at(-1);
    if (previous !== undefined) {
      this.core.store.set(this.history, history.slice(0, -1));
      await this.show(previous);
    }
  }

  /** Opens a typed folder, or reveals a typed file. Where there is neither, it rejects. */
  async goTo(typed: string): Promise<void> {
    const { path, isFolder } = await this.withSftp(async (sftp) => {
      const home = this.core.store.get(this.home) ?? await findHome(sftp);
      return locate(sftp, typed, { home, folder: this.folder });
    });
    // The path is known to be good, so whoever asked need not wait for a long listing.
    this.core.lifetime.background(isFolder ? this.open(path) : this.reveal(path));
  }

  /** What a tap on `entry` should lead to. Where there is nothing to open, it rejects with why. */
  async openingFor(entry: Entry): Promise<Opening> {
    if (entry.kind !== 'link' || entry.link) {
      return chooseOpening(entry);
    }
    const link = await this.withSftp(sftp => lookUpLink(sftp, pathOf(entry)));
    return chooseOpening({ ...entry, link });
  }

  /** Reveals what a link leads to in the end. */
  async revealTarget(link: Entry): Promise<void> {
    const path = pathOf(link);
    const target = await this.withSftp(sftp => sftp.realpath(path).catch(async (error: unknown) => {
      throw await explainFailure(sftp, error, { action: 'read', path });
    }));
    await this.reveal(requireUtf8(target));
  }

  /** `undefined` where the host does not tell. */
  diskSpaceAt(entry: Entry): Promise<DiskSpace | undefined> {
    // A folder may be a mount point, with a disk of its own.
    const isFolder = opensAs(entry) === 'folder' && !nameProblem(entry.name);
    const folder = isFolder ? pathOf(entry) : entry.folder;
    return this.withSftp(sftp => unlessRefused(sftp.statvfs(folder)));
  }

  /** A listing of its own, for looking at other folders while the browser stays where it is. */
  createListing(): FolderListing {
    return new FolderListing(this.core.store, this.withSftp);
  }

  /** Tells the browser that something changed on the host. `made` is a path to mark. */
  showChange(made?: string): void {
    this.listing.forgetOthers();
    if (made !== undefined && parentOf(made) === this.folder) {
      this.view.reset();
      this.view.mark(nameOf(made));
    }
    this.core.lifetime.background(this.refresh());
  }

  stop(): void {
    this.listing.stop();
    this.search.stop();
    this.gallery.close();
    this.core.store.get(this.actions.activity)?.stop();
  }

  private enter(folder: string, marked?: string): Promise<void> {
    const left = this.folder;
    if (left !== undefined && left !== folder) {
      this.core.store.set(this.history, history => [...history, left]);
    }
    return this.show(folder, marked);
  }

  private async show(folder: string, marked?: string): Promise<void> {
    const listed = this.listing.show(folder);
    this.view.reset();
    this.view.mark(marked);
    await listed;
    await this.noteVisit();
  }

  private async noteVisit(): Promise<void> {
    const { status, folder } = this.listing.get();
    if (status === 'ready' && folder !== undefined) {
      await this.places.noteVisit(folder);
    }
  }

  private findStart(): Promise<string> {
    const last = this.places.lastFolder();
    return this.withSftp(async (sftp) => {
      const [home, atLast] = await Promise.all([
        findHome(sftp),
        last === undefined ? undefined : unlessRefused(sftp.stat(last)),
      ]);
      this.core.store.set(this.homeFolder, home);
      return last !== undefined && atLast?.kind === 'folder' ? last : home;
    });
  }
}

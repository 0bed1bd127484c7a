import type { Atom } from 'jotai/vanilla';
import type { Connections } from '../connections/connections';
import type { Destination } from '../connections/destination';
import type { Core } from '../core';
import type { AskConflict } from './conflicts';
import type { DeviceFiles, DevicePath, Picked } from './device-files';
import type { Ends } from './plan';
import type { NewEntry, Transfer, TransferEntry } from './transfer';
import { atom } from 'jotai/vanilla';
import { v4 as randomId } from 'uuid';
import { findRoute } from '../connections/route';
import { parentOf } from '../files/remote-path';
import { keepBoth } from './conflicts';
import { DOWNLOADS, inside, WORK } from './device-files';
import { Downloads } from './downloads';
import { toFailure } from './failures';
import { Ledgers } from './ledgers';
import { Leftovers } from './leftovers';
import { planDownload, planUpload } from './plan';
import { Queue } from './queue';
import { planRetry } from './retry';
import { canContinue, isFinished, isLive, NO_TOTALS } from './transfer';
import { verifyEntries } from './verify';

const MAX_FINISHED_KEPT = 100;

export interface UploadRequest {
  hostId: string;
  folder: string;
  ask: AskConflict;
}

export interface DownloadRequest {
  hostId: string;
  paths: string[];
  /** `picked-folder` opens the system's picker. If that gives no access, Downloads is used. */
  to: 'downloads' | 'picked-folder';
  ask: AskConflict;
}

type Heading = Pick<
  Transfer,
  'id' | 'hostId' | 'route' | 'direction' | 'pickedFolder' | 'maxBytes' | 'wasRefused'
>;

/**
 * The stored queue of uploads and downloads. A method that starts one resolves to its id as soon
 * as it is stored, or to `null` if the user gave up in a picker or over a taken name.
 */
export class Transfers {
  readonly downloads: Downloads;
  /** Newest first. */
  readonly all: Atom<Transfer[]>;
  readonly liveCount: Atom<number>;
  /** The host that files are being picked and copied for. Large ones take a while. */
  readonly pickingFor = atom<string | null>(null);

  private readonly deviceFiles: DeviceFiles;

  private constructor(
    private readonly core: Core,
    private readonly connections: Connections,
    private readonly ledgers: Ledgers,
    private readonly queue: Queue,
  ) {
    this.deviceFiles = core.services.deviceFiles;
    this.downloads = new Downloads(this.deviceFiles);
    this.all = ledgers.all;
    this.liveCount = atom(get => get(ledgers.all).filter(isLive).length);
  }

  static async open(core: Core, connections: Connections): Promise<Transfers> {
    const ledgers = await Ledgers.open(core);
    const leftovers = await Leftovers.open(core, connections);
    await leftovers.clearAfterLaunch(ledgers);
    const queue = new Queue(core, connections, leftovers);
    core.lifetime.onClose(() => {
      queue.close();
      return ledgers.close();
    });
    return new Transfers(core, connections, ledgers, queue);
  }

  one(id: string): Atom<Transfer | undefined> {
    return this.ledgers.one(id);
  }

  async entries(id: string): Promise<TransferEntry[]> {
    const ledger = this.ledgers.get(id);
    await ledger?.load();
    return [...ledger?.entries ?? []];
  }

  uploadFiles(request: UploadRequest): Promise<string | null> {
    return this.upload(request, workFolder => this.deviceFiles.pickFiles(workFolder));
  }

  uploadFolder(request: UploadRequest): Promise<string | null> {
    return this.upload(request, async () => {
      const picked = await this.deviceFiles.pickFolder();
      return picked ? [picked] : [];
    });
  }

  async download({ hostId, paths, to, ask }: DownloadRequest): Promise<string | null> {
    const heading = this.newHeading(hostId, 'down');
    const picked = to === 'picked-folder' ? await this.deviceFiles.pickFolder() : null;
    const entries = await planDownload(this.ends(heading, ask), paths, picked?.path ?? DOWNLOADS);
    if (!entries?.length) {
      return null;
    }
    const wasRefused = to === 'picked-folder' && !picked;
    return this.start({ ...heading, pickedFolder: picked?.name, wasRefused }, entries);
  }

  /** Downloads one file into Downloads, under a free name. More than `maxBytes` never moves. */
  async retrieve(request: { hostId: string; path: string; maxBytes: number }): Promise<string> {
    const { hostId, path, maxBytes } = request;
    const heading = this.newHeading(hostId, 'down');
    const entries = await planDownload(this.ends(heading, keepBoth), [path], DOWNLOADS);
    return this.start({ ...heading, maxBytes }, entries!);
  }

  async pause(id: string): Promise<void> {
    const ledger = this.ledgers.require(id);
    if (isLive(ledger.transfer)) {
      await this.queue.stop(ledger, { state: 'paused' });
    }
  }

  /** Continues a paused or failed transfer. With `position`, other failures stay as they are. */
  async retry(id: string, ask: AskConflict, position?: number): Promise<void> {
    const ledger = await this.ledgers.load(id);
    const changes = await planRetry(this.ends(ledger.transfer, ask), ledger, position);
    if (changes && canContinue(ledger.transfer)) {
      changes.forEach((change, at) => ledger.updateEntry(at, change));
      await this.queue.add(ledger);
    }
  }

  /**
   * Aims a transfer at its host's new route, by the user's choice. That may be another machine, so
   * neither an Overwrite on the host nor a part of a downloaded file is carried over.
   */
  async redirect(id: string, route: string): Promise<void> {
    const ledger = await this.ledgers.load(id);
    const reset = ledger.transfer.direction === 'up' ? { overwrite: false } : { doneBytes: 0 };
    for (const { position } of ledger.entries.filter(entry => entry.state !== 'done')) {
      ledger.updateEntry(position, reset);
    }
    await ledger.update({ route });
  }

  /** Files that have arrived stay. Those that are incomplete are removed. */
  async cancel(id: string): Promise<void> {
    const ledger = await this.ledgers.load(id);
    if (!isFinished(ledger.transfer)) {
      await this.queue.stop(ledger, { state: 'cancelled' });
    }
  }

  async verify(id: string): Promise<void> {
    const ledger = await this.ledgers.load(id);
    ledger.setActivity('verifying');
    try {
      const connection = await this.connections.connectToFinish(ledger.transfer);
      await verifyEntries(connection, this.deviceFiles, ledger);
    } finally {
      // A Retry may have begun meanwhile.
      if (!isLive(ledger.transfer)) {
        ledger.setActivity(undefined);
      }
    }
  }

  /** Takes a finished transfer off the list. Its files stay. */
  async clear(id: string): Promise<void> {
    const ledger = this.ledgers.get(id);
    if (ledger && isFinished(ledger.transfer)) {
      await this.ledgers.delete(ledger);
    }
  }

  async clearFinished(keepNewest = 0): Promise<void> {
    const finished = this.ledgers.finished().slice(keepNewest);
    await Promise.all(finished.map(ledger => this.ledgers.delete(ledger)));
  }

  /** Resolves when the transfer is no longer pending or active. */
  async whenStopped(id: string): Promise<Transfer> {
    const ledger = this.ledgers.require(id);
    await this.queue.whenIdle(ledger);
    return ledger.transfer;
  }

  /** Calls `listener` when a transfer is done, failed or cancelled. Returns what stops that. */
  onEnded(listener: (transfer: Transfer) => void): () => void {
    return this.queue.onIdle(({ transfer }) => {
      if (transfer.state !== 'paused') {
        listener(transfer);
      }
    });
  }

  /** Calls `listener`, when an upload stops, for each folder that it may have changed. */
  onUploaded(listener: (hostId: string, folder: string) => void): () => void {
    return this.queue.onIdle(({ transfer, entries }) => {
      if (transfer.direction === 'up') {
        const folders = new Set(entries.map(entry => parentOf(entry.remotePath)));
        folders.forEach(folder => listener(transfer.hostId, folder));
      }
    });
  }

  private async upload(
    { hostId, folder, ask }: UploadRequest,
    pick: (workFolder: DevicePath) => Promise<Picked[]>,
  ): Promise<string | null> {
    const heading = this.newHeading(hostId, 'up');
    const workFolder = inside(WORK, heading.id);
    this.core.store.set(this.pickingFor, hostId);
    try {
      const picked = await pick(workFolder);
      if (picked.length === 0) {
        return null;
      }
      const entries = await planUpload(this.ends(heading, ask), picked, folder);
      return entries?.length ? await this.start(heading, entries) : null;
    } catch (error) {
      throw await toFailure(this.deviceFiles, error);
    } finally {
      this.core.store.set(this.pickingFor, null);
      if (!this.ledgers.get(heading.id)) {
        await this.deviceFiles.remove(workFolder);
      }
    }
  }

  /** Comes before any picker or question, so that the answers are bound to this machine. */
  private newHeading(hostId: string, direction: Transfer['direction']): Heading {
    this.core.gate.requireCore();
    return { id: randomId(), hostId, route: findRoute(this.core.library, hostId).id, direction };
  }

  private async start(heading: Heading, entries: NewEntry[]): Promise<string> {
    const ledger = this.ledgers.add({
      ...heading,
      firstName: entries[0]!.label,
      remoteFolder: parentOf(entries[0]!.remotePath),
      itemCount: entries.length,
      createdAt: Date.now(),
      state: 'pending',
      totals: NO_TOTALS,
    });
    await ledger.load();
    ledger.add(entries);
    await this.queue.add(ledger);
    await this.clearFinished(MAX_FINISHED_KEPT);
    return heading.id;
  }

  private ends(host: Destination, ask: AskConflict): Ends {
    return { connections: this.connections, deviceFiles: this.deviceFiles, host, ask };
  }
}

import type { Atom } from 'jotai/vanilla';
import type { Connections } from '../connections/connections';
import type { Core } from '../core';
import type { AskConflict } from './conflicts';
import type { Picked } from './device-files';
import type { Ends } from './plan';
import type { NewEntry, StoredTransfer, Transfer, TransferEntry } from './transfer';
import { Failure } from '@shellhaul/model/failure';
import { atom } from 'jotai/vanilla';
import { v4 as randomId } from 'uuid';
import { parentOf } from '../files/remote-path';
import { Board } from './board';
import { keepBoth } from './conflicts';
import { DOWNLOADS, inside, WORK } from './device-files';
import { Downloads } from './downloads';
import { toFailure } from './failures';
import { Ledger } from './ledger';
import { Leftovers } from './leftovers';
import { planDownload, planUpload } from './plan';
import { Queue } from './queue';
import { planRetry } from './retry';
import { canContinue, isFinished, isLive, sumUp } from './transfer';
import { readTransfers } from './transfer-table';
import { verifyEntries } from './verify';

const MAX_FINISHED_KEPT = 100;
const INTERRUPTED = 'Shellhaul was closed before this finished. Retry continues where it stopped.';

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

type Heading = Pick<Transfer, 'hostId' | 'direction' | 'pickedFolder' | 'maxBytes' | 'wasRefused'>;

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

  private readonly board: Board;
  private readonly queue: Queue;
  private readonly ledgers = new Map<string, Ledger>();
  private readonly idleListeners = new Set<(ledger: Ledger) => void>();

  private constructor(
    private readonly core: Core,
    private readonly connections: Connections,
    private readonly leftovers: Leftovers,
  ) {
    this.downloads = new Downloads(core.services.deviceFiles);
    this.board = new Board(core.store);
    this.queue = new Queue(core, connections, ledger => this.wrapUp(ledger));
    this.all = this.board.all;
    this.liveCount = this.board.liveCount;
  }

  static async open(core: Core, connections: Connections): Promise<Transfers> {
    const transfers = new Transfers(core, connections, await Leftovers.open(core, connections));
    await transfers.restore();
    core.lifetime.onClose(() => transfers.close());
    return transfers;
  }

  one(id: string): Atom<Transfer | undefined> {
    return this.board.one(id);
  }

  async entries(id: string): Promise<TransferEntry[]> {
    const ledger = this.ledgers.get(id);
    await ledger?.load();
    return [...ledger?.entries ?? []];
  }

  async uploadFiles(request: UploadRequest): Promise<string | null> {
    const { store, services: { deviceFiles } } = this.core;
    const id = randomId();
    store.set(this.pickingFor, request.hostId);
    try {
      return await this.upload(request, await deviceFiles.pickFiles(inside(WORK, id)), id);
    } catch (error) {
      throw await toFailure(deviceFiles, error);
    } finally {
      store.set(this.pickingFor, null);
      if (!this.ledgers.has(id)) {
        await deviceFiles.remove(inside(WORK, id));
      }
    }
  }

  async uploadFolder(request: UploadRequest): Promise<string | null> {
    const picked = await this.core.services.deviceFiles.pickFolder();
    return picked && this.upload(request, [picked], randomId());
  }

  async download({ hostId, paths, to, ask }: DownloadRequest): Promise<string | null> {
    const { deviceFiles } = this.core.services;
    const picked = to === 'picked-folder' ? await deviceFiles.pickFolder() : null;
    const entries = await planDownload(this.ends(hostId, ask), paths, picked?.path ?? DOWNLOADS);
    if (!entries?.length) {
      return null;
    }
    return this.start(randomId(), entries, {
      hostId,
      direction: 'down',
      pickedFolder: picked?.name,
      wasRefused: to === 'picked-folder' && !picked,
    });
  }

  /** Downloads one file into Downloads, under a free name. More than `maxBytes` never moves. */
  async retrieve(request: { hostId: string; path: string; maxBytes: number }): Promise<string> {
    const { hostId, path, maxBytes } = request;
    const entries = await planDownload(this.ends(hostId, keepBoth), [path], DOWNLOADS);
    return this.start(randomId(), entries!, { hostId, direction: 'down', maxBytes });
  }

  async pause(id: string): Promise<void> {
    const ledger = this.find(id);
    if (isLive(ledger.transfer)) {
      await this.queue.stop(ledger, { state: 'paused' });
    }
  }

  /** Continues a paused or failed transfer. With `position`, other failures stay as they are. */
  async retry(id: string, ask: AskConflict, position?: number): Promise<void> {
    const ledger = await this.load(id);
    const changes = await planRetry(this.ends(ledger.transfer.hostId, ask), ledger, position);
    if (changes && canContinue(ledger.transfer)) {
      changes.forEach((change, at) => ledger.updateEntry(at, change));
      await this.queue.add(ledger);
    }
  }

  /** Files that have arrived stay. Those that are incomplete are removed. */
  async cancel(id: string): Promise<void> {
    const ledger = await this.load(id);
    if (!isFinished(ledger.transfer)) {
      await this.queue.stop(ledger, { state: 'cancelled' });
    }
  }

  async verify(id: string): Promise<void> {
    const ledger = await this.load(id);
    ledger.setActivity('verifying');
    try {
      await verifyEntries(await this.connections.connect(ledger.transfer.hostId), ledger);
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
      this.ledgers.delete(id);
      this.board.remove(id);
      await ledger.delete();
    }
  }

  async clearFinished(keepNewest = 0): Promise<void> {
    const finished = this.core.store.get(this.all).filter(isFinished);
    await Promise.all(finished.slice(keepNewest).map(({ id }) => this.clear(id)));
  }

  /** Resolves when the transfer is no longer pending or active. */
  async whenStopped(id: string): Promise<Transfer> {
    const ledger = this.find(id);
    if (this.queue.isBusyWith(ledger)) {
      await new Promise<void>((resolve) => {
        const stop = this.onIdle((idle) => {
          if (idle === ledger) {
            stop();
            resolve();
          }
        });
      });
    }
    return ledger.transfer;
  }

  /** Calls `listener` when a transfer is done, failed or cancelled. Returns what stops that. */
  onEnded(listener: (transfer: Transfer) => void): () => void {
    return this.onIdle(({ transfer }) => {
      if (transfer.state !== 'paused') {
        listener(transfer);
      }
    });
  }

  /** Calls `listener`, when an upload stops, for each folder that it may have changed. */
  onUploaded(listener: (hostId: string, folder: string) => void): () => void {
    return this.onIdle(({ transfer, entries }) => {
      if (transfer.direction === 'up') {
        const folders = new Set(entries.map(entry => parentOf(entry.remotePath)));
        folders.forEach(folder => listener(transfer.hostId, folder));
      }
    });
  }

  private onIdle(listener: (ledger: Ledger) => void): () => void {
    this.idleListeners.add(listener);
    return () => void this.idleListeners.delete(listener);
  }

  private async upload(request: UploadRequest, from: Picked[], id: string): Promise<string | null> {
    const { hostId, folder, ask } = request;
    const entries = from.length > 0 ? await planUpload(this.ends(hostId, ask), from, folder) : null;
    if (!entries?.length) {
      return null;
    }
    return this.start(id, entries, { hostId, direction: 'up' });
  }

  private async start(id: string, entries: NewEntry[], heading: Heading): Promise<string> {
    this.core.gate.requireCore();
    const ledger = this.track({
      ...heading,
      id,
      firstName: entries[0]!.label,
      remoteFolder: parentOf(entries[0]!.remotePath),
      itemCount: entries.length,
      createdAt: Date.now(),
      state: 'pending',
      totals: sumUp([]),
    });
    await ledger.load();
    ledger.add(entries);
    await this.queue.add(ledger);
    await this.clearFinished(MAX_FINISHED_KEPT);
    return id;
  }

  private async wrapUp(ledger: Ledger): Promise<void> {
    try {
      if (isFinished(ledger.transfer)) {
        await this.leftovers.clear(ledger);
      }
    } finally {
      this.idleListeners.forEach(listener => listener(ledger));
    }
  }

  private async restore(): Promise<void> {
    for (const stored of await readTransfers(this.core.database)) {
      const transfer: StoredTransfer = isLive(stored)
        ? { ...stored, state: 'failed', failure: INTERRUPTED }
        : stored;
      const ledger = this.track(transfer);
      this.board.show(transfer);
      // The app was closed while a cancelled upload still waited on a silent link.
      if (isFinished(transfer) && transfer.hasLeftovers) {
        await this.leftovers.clear(ledger);
      }
    }
    this.core.lifetime.background(this.leftovers.clearWorkExcept((id) => {
      const transfer = this.ledgers.get(id)?.transfer;
      return transfer ? !isFinished(transfer) : this.core.store.get(this.pickingFor) !== null;
    }));
  }

  private async close(): Promise<void> {
    this.idleListeners.clear();
    this.queue.close();
    await Promise.all([...this.ledgers.values()].map(ledger => ledger.close()));
  }

  private track(transfer: StoredTransfer): Ledger {
    const ledger = new Ledger(this.core, transfer, shown => this.board.show(shown));
    this.ledgers.set(transfer.id, ledger);
    return ledger;
  }

  private find(id: string): Ledger {
    const ledger = this.ledgers.get(id);
    if (!ledger) {
      throw new Failure('not-found', 'This transfer is no longer in the list.');
    }
    return ledger;
  }

  private async load(id: string): Promise<Ledger> {
    const ledger = this.find(id);
    await ledger.load();
    return ledger;
  }

  private ends(hostId: string, ask: AskConflict): Ends {
    const { deviceFiles } = this.core.services;
    return { connections: this.connections, deviceFiles, hostId, ask };
  }
}

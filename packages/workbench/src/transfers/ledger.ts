import type { Core } from '../core';
import type { Activity, NewEntry, StoredTransfer, Transfer, TransferEntry } from './transfer';
import pLimit from 'p-limit';
import { isInDownloads } from './device-files';
import { SpeedMeter } from './speed-meter';
import { countInto, NO_TOTALS } from './transfer';
import { deleteTransfer, readEntries, writeTransfer } from './transfer-table';

const SHOW_EVERY_MS = 250;
const SAVE_EVERY_MS = 1000;

const BLANK = { kind: 'unlisted', state: 'pending', size: 0, modifiedMs: 0, doneBytes: 0 } as const;

/**
 * The record of one transfer and its entries. Progress changes thousands of times a second, so it
 * reaches the screen and the database in batches.
 */
export class Ledger {
  private readonly list: TransferEntry[] = [];
  private readonly totals = { ...NO_TOTALS };
  private temporaryFiles = 0;
  private loading: Promise<void> | undefined;
  private readonly unsaved = new Set<number>();
  private readonly inTurn = pLimit(1);
  private nextSave: Promise<void> | undefined;
  private doing: Activity['kind'] | undefined;
  private meter = new SpeedMeter();
  private shownAt = 0;
  private savedAt = 0;
  private isClosed = false;

  constructor(
    private readonly core: Pick<Core, 'database' | 'lifetime'>,
    private stored: StoredTransfer,
    private readonly onShow: (transfer: Transfer) => void,
  ) {}

  get transfer(): StoredTransfer {
    return this.stored;
  }

  /** Empty until `load`, so that a launch does not read every file of every transfer. */
  get entries(): readonly TransferEntry[] {
    return this.list;
  }

  load(): Promise<void> {
    this.loading ??= readEntries(this.core.database, this.stored.id).then((entries) => {
      entries.forEach(entry => this.put(entry));
    });
    return this.loading;
  }

  add(entries: NewEntry[]): void {
    for (const entry of entries) {
      this.unsaved.add(this.list.length);
      this.put({ ...BLANK, ...entry, position: this.list.length });
    }
  }

  updateEntry(position: number, changes: Partial<TransferEntry>): void {
    this.put({ ...this.list[position]!, ...changes });
    this.unsaved.add(position);
    this.tick();
  }

  /** The change shows at once. The promise tells whether it was stored. */
  update(changes: Partial<StoredTransfer>): Promise<void> {
    this.stored = { ...this.stored, ...changes };
    if (changes.state) {
      this.doing = undefined;
    }
    this.show();
    return this.save();
  }

  setActivity(kind: Activity['kind'] | undefined): void {
    // An attempt that was paused or cancelled may take a moment to notice.
    this.doing = this.stored.state === 'active' || kind === 'verifying' ? kind : undefined;
    this.meter = new SpeedMeter();
    this.show();
  }

  /** Shows and saves, if either is due. Progress drives it, as Android may stop all timers. */
  tick(): void {
    const now = performance.now();
    if (this.doing && now - this.shownAt >= SHOW_EVERY_MS) {
      this.show();
    }
    if (this.doing && now - this.savedAt >= SAVE_EVERY_MS && this.unsaved.size > 0) {
      this.core.lifetime.background(this.save());
    }
  }

  /** Callers that come while a save is waiting its turn share it. */
  save(): Promise<void> {
    this.savedAt = performance.now();
    this.nextSave ??= this.inTurn(() => {
      this.nextSave = undefined;
      return this.isClosed ? undefined : this.write();
    });
    return this.nextSave;
  }

  /** Whatever work is still winding down is no longer shown or stored. */
  async close(): Promise<void> {
    if (this.unsaved.size > 0) {
      await this.update({});
    }
    await this.inTurn(() => {
      this.isClosed = true;
    });
  }

  delete(): Promise<void> {
    this.isClosed = true;
    return this.inTurn(() => deleteTransfer(this.core.database, this.stored.id));
  }

  private put(entry: TransferEntry): void {
    const before = this.list[entry.position];
    if (before) {
      this.count(before, -1);
    }
    this.count(entry, 1);
    this.list[entry.position] = entry;
  }

  private count(entry: TransferEntry, sign: 1 | -1): void {
    countInto(this.totals, entry, sign);
    this.temporaryFiles += entry.temporaryPath === undefined ? 0 : sign;
  }

  private async write(): Promise<void> {
    const positions = [...this.unsaved];
    this.unsaved.clear();
    try {
      await writeTransfer(this.core.database, this.stored, positions.map(at => this.list[at]!));
    } catch (error) {
      positions.forEach(position => this.unsaved.add(position));
      throw error;
    }
  }

  private show(): void {
    if (this.isClosed) {
      return;
    }
    this.shownAt = performance.now();
    if (this.list.length > 0) {
      this.stored = {
        ...this.stored,
        totals: { ...this.totals },
        keptFile: keptFileOf(this.list),
        hasLeftovers: this.temporaryFiles > 0,
      };
    }
    this.onShow({ ...this.stored, activity: this.activity() });
  }

  private activity(): Activity | undefined {
    if (this.doing !== 'moving') {
      return this.doing && { kind: this.doing };
    }
    const bytesPerSecond = this.meter.measure(this.stored.totals.doneBytes, this.shownAt);
    return { kind: 'moving', bytesPerSecond };
  }
}

function keptFileOf(entries: TransferEntry[]): StoredTransfer['keptFile'] {
  const only = entries.length === 1 ? entries[0] : undefined;
  const isKept = only?.kind === 'file' && only.state === 'done' && isInDownloads(only.devicePath);
  return isKept ? only.devicePath : undefined;
}

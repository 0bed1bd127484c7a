import type { Sftp } from '@shellhaul/ssh/sftp';
import type { LimitFunction } from 'p-limit';
import type { HostConnection } from '../connections/host-connection';
import type { Pacer } from '../remote/pacer';
import type { DeviceFiles } from './device-files';
import type { Ledger } from './ledger';
import type { TransferEntry } from './transfer';

/** What one attempt at a transfer works with. */
export interface Attempt {
  ledger: Ledger;
  connection: HostConnection;
  sftp: Sftp;
  deviceFiles: DeviceFiles;
  pacer: Pacer;
  signal: AbortSignal;
  /** Shared by all transfers, so that two downloads cannot both find one name free. */
  placeInTurn: LimitFunction;
  /** The positions of the entries that an earlier attempt listed, which may be anything by now. */
  listedEarlier: ReadonlySet<number>;
  /** By the entry's position. */
  finishes: Map<number, Finish>;
}

/** The rest of a step, which needs a command and so waits until the SFTP channel is given back. */
export type Finish = () => Promise<void>;

/** Does one thing for one entry. Whoever calls it records how it ended. */
export type Step = (attempt: Attempt, entry: TransferEntry) => Promise<Finish | void>;

/** All that differs between uploading and downloading. */
export interface Steps {
  list: Step;
  makeFolder: Step;
  moveFile: Step;
}

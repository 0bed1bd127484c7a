import { z } from 'zod';
import { devicePathSchema } from './device-files';

export const MAX_ENTRIES = 50_000;

/** One file or folder of a transfer. */
export const entrySchema = z.object({
  position: z.int(),
  /** `unlisted` has not been looked at yet. Listing makes it a file, or a folder with entries. */
  kind: z.enum(['unlisted', 'file', 'folder']),
  /** Its path from what the user chose, such as `logs/app.log`. */
  label: z.string(),
  remotePath: z.string(),
  devicePath: devicePathSchema,
  /** Whether the user chose Overwrite for it, or for a folder above it. */
  overwrite: z.boolean(),
  state: z.enum(['pending', 'done', 'failed', 'skipped']),
  /** The source's size and time when it started. */
  size: z.number(),
  modifiedMs: z.number(),
  /** The offset up to which every byte has arrived. */
  doneBytes: z.number(),
  /** The temporary file that an upload may have left on the host. */
  temporaryPath: z.string().optional(),
  /** Why it failed or was skipped. */
  problem: z.object({ kind: z.string(), message: z.string() }).optional(),
  /** What else the user should know, such as why it started again. */
  note: z.string().optional(),
  /** Of bytes on the phone that may be out of reach by the time of Verify. */
  sha256: z.string().optional(),
  verdict: z.enum(['same', 'different', 'unchecked']).optional(),
});
export type TransferEntry = z.infer<typeof entrySchema>;

export type NewEntry = Partial<TransferEntry>
  & Pick<TransferEntry, 'label' | 'remotePath' | 'devicePath' | 'overwrite'>;

const totalsSchema = z.object({
  files: z.int(),
  doneFiles: z.int(),
  bytes: z.number(),
  doneBytes: z.number(),
  failed: z.int(),
  skipped: z.int(),
});
export type Totals = z.infer<typeof totalsSchema>;

export const NO_TOTALS = { files: 0, doneFiles: 0, bytes: 0, doneBytes: 0, failed: 0, skipped: 0 };

/** What one tap asked for: any number of files and folders, going one way. */
export const transferSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  /** The account and machine that it was meant for. Only the user points it at another. */
  route: z.string(),
  direction: z.enum(['up', 'down']),
  /** The name of the first thing that the user chose, and how many they chose. */
  firstName: z.string(),
  itemCount: z.int(),
  /** The folder on the host that it comes from or goes to. */
  remoteFolder: z.string(),
  /** The name of the folder that a download goes to. Without one, it goes to Downloads. */
  pickedFolder: z.string().optional(),
  /** Set for a run's artifact, which must be one file of at most this size. */
  maxBytes: z.number().optional(),
  createdAt: z.int(),
  state: z.enum(['pending', 'active', 'paused', 'done', 'failed', 'cancelled']),
  failure: z.string().optional(),
  totals: totalsSchema,
  /** Where its only file is, once that is whole in Downloads. */
  keptFile: devicePathSchema.optional(),
  /** Whether an entry has a temporary file on the host that nothing else will clear away. */
  hasLeftovers: z.boolean().optional(),
  /** Whether anything went to Downloads because the phone gave no access to a folder. */
  wasRefused: z.boolean().optional(),
  verdicts: z.object({ same: z.int(), different: z.int(), unchecked: z.int() }).optional(),
});

export type Activity
  /** `waiting` is for a channel, on a server that allows few. */
  = | { kind: 'connecting' | 'waiting' | 'listing' | 'verifying' }
    /** The speed is unknown for the first moment. */
    | { kind: 'moving'; bytesPerSecond?: number };

export type StoredTransfer = z.infer<typeof transferSchema>;
export type Transfer = StoredTransfer & { activity?: Activity };

export function isLive({ state }: Transfer): boolean {
  return state === 'pending' || state === 'active';
}

export function canContinue({ state }: Transfer): boolean {
  return state === 'paused' || state === 'failed';
}

export function isFinished({ state }: Transfer): boolean {
  return state === 'done' || state === 'cancelled';
}

type Stamp = Pick<TransferEntry, 'size' | 'modifiedMs'>;

export function isUnchanged(before: Stamp, now: Stamp): boolean {
  return before.size === now.size && before.modifiedMs === now.modifiedMs;
}

/** Adds an entry to `totals`, or with -1 takes it out again. */
export function countInto(totals: Totals, entry: TransferEntry, sign: 1 | -1): void {
  const { kind, state, size, doneBytes } = entry;
  if (state === 'failed' || state === 'skipped') {
    totals[state] += sign;
  }
  if (kind === 'file' && state !== 'skipped') {
    totals.files += sign;
    totals.doneFiles += state === 'done' ? sign : 0;
    totals.bytes += sign * size;
    totals.doneBytes += sign * doneBytes;
  }
}

import type { Sftp, SftpHandle } from '@shellhaul/ssh/sftp';
import { stopIfAborted } from '@shellhaul/model/cancellation';
import { Pacer } from './pacer';

const MIN_READ_BYTES = 4096;
/** The window is refilled once this much of it is free, so that requests share socket writes. */
const REFILL_SHARE = 1 / 8;
const MAX_REFILL_BYTES = 128 * 1024;

/** From `start` up to, but not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface Flow {
  pacer?: Pacer;
  /** Stops the work, which fails as `cancelled`. */
  signal?: AbortSignal;
}

type Send = <Answer>(bytes: number, request: () => Promise<Answer>) => Promise<Answer>;

interface Pipeline<Result> {
  maxPieceBytes: () => number;
  move: (piece: ByteRange, send: Send) => Promise<Result>;
  /** Called in the file's order, whichever order the server answers in. */
  onMoved: (piece: ByteRange, result: Result) => 'continue' | 'stop';
}

/**
 * Reads a range with many requests in flight, and hands its bytes over in order. Resolves to the
 * offset reached, which is before the range's end only if the file ends there.
 */
export async function readRange(
  sftp: Sftp,
  handle: SftpHandle,
  range: ByteRange,
  onBytes: (bytes: Uint8Array, offset: number) => void,
  flow: Flow = {},
): Promise<number> {
  let maxReadBytes = sftp.limits.maxReadBytes;
  let reached = range.start;

  async function readPiece({ start, end }: ByteRange, send: Send): Promise<Uint8Array[]> {
    const bytes = await send(end - start, () => sftp.read(handle, start, end - start));
    if (bytes.length === 0) {
      return [];
    }
    if (start + bytes.length >= end) {
      return [bytes];
    }
    const rest = await readPiece({ start: start + bytes.length, end }, send);
    if (rest.length > 0) {
      // The answer was short although the file went on, so this server gives no more at once.
      maxReadBytes = Math.min(maxReadBytes, Math.max(bytes.length, MIN_READ_BYTES));
    }
    return [bytes, ...rest];
  }

  await runPipeline(range, flow, {
    maxPieceBytes: () => maxReadBytes,
    move: readPiece,
    onMoved: (piece, chunks) => {
      for (const chunk of chunks) {
        onBytes(chunk, reached);
        reached += chunk.length;
      }
      return reached < piece.end ? 'stop' : 'continue';
    },
  });
  return reached;
}

/**
 * Like `readRange`, but one request at a time, for a file whose size is not known. Files in /proc
 * report none, and are made up as they are read.
 */
export async function readInTurn(
  sftp: Sftp,
  handle: SftpHandle,
  { start, end }: ByteRange,
  onBytes: (bytes: Uint8Array, offset: number) => void,
  { signal }: Flow = {},
): Promise<number> {
  let reached = start;
  while (reached < end) {
    stopIfAborted(signal);
    const length = Math.min(end - reached, sftp.limits.maxReadBytes);
    const bytes = await sftp.read(handle, reached, length);
    if (bytes.length === 0) {
      break;
    }
    onBytes(bytes, reached);
    reached += bytes.length;
  }
  return reached;
}

/**
 * Writes a range with many requests in flight. Writes may finish out of order, so the file's size
 * is no resume point: `onWritten` gives the offset up to which all of them are acknowledged.
 */
export async function writeRange(
  sftp: Sftp,
  handle: SftpHandle,
  range: ByteRange,
  read: (offset: number, length: number) => Uint8Array,
  flow: Flow & { onWritten?: (offset: number) => void } = {},
): Promise<void> {
  await runPipeline(range, flow, {
    maxPieceBytes: () => sftp.limits.maxWriteBytes,
    move: ({ start, end }, send) =>
      send(end - start, () => sftp.write(handle, start, read(start, end - start))),
    onMoved: ({ end }) => {
      flow.onWritten?.(end);
      return 'continue';
    },
  });
}

async function runPipeline<Result>(
  range: ByteRange,
  { pacer = new Pacer(), signal }: Flow,
  { maxPieceBytes, move, onMoved }: Pipeline<Result>,
): Promise<void> {
  const moving: { piece: ByteRange; outcome: Promise<[PromiseSettledResult<Result>]> }[] = [];
  const ended = new AbortController();
  let next = range.start;

  const send: Send = (bytes, request) => pacer.send(bytes, () => {
    stopIfAborted(signal);
    stopIfAborted(ended.signal);
    return request();
  });

  function fillWindow(from: number): void {
    const { windowBytes } = pacer;
    const freeBytes = windowBytes - (next - from);
    if (freeBytes < Math.min(windowBytes * REFILL_SHARE, MAX_REFILL_BYTES)) {
      return;
    }
    while (next < range.end && next - from < windowBytes) {
      const length = Math.min(range.end - next, pacer.requestBytes, maxPieceBytes());
      const piece = { start: next, end: next + length };
      moving.push({ piece, outcome: Promise.allSettled([move(piece, send)]) });
      next = piece.end;
    }
  }

  try {
    fillWindow(range.start);
    for (let oldest = moving.shift(); oldest; oldest = moving.shift()) {
      const [outcome] = await oldest.outcome;
      if (outcome.status === 'rejected') {
        throw outcome.reason;
      }
      if (onMoved(oldest.piece, outcome.value) === 'stop') {
        return;
      }
      fillWindow(oldest.piece.end);
    }
  } finally {
    // OpenSSH gives a closed handle to the next file, so no request may outlive this call.
    if (moving.length > 0) {
      ended.abort();
      await Promise.all(moving.map(each => each.outcome));
    }
  }
}

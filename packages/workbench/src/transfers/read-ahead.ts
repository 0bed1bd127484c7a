import type { DeviceReader } from './device-files';

const BLOCK_BYTES = 256_000;

/** Serves small reads from large ones, since on a phone each read opens and closes the file. */
export function readAhead(reader: DeviceReader, size: number): DeviceReader['read'] {
  let start = 0;
  let block: Uint8Array = new Uint8Array();
  return (offset, length) => {
    if (offset < start || offset + length > start + block.length) {
      block = reader.read(offset, Math.max(length, Math.min(size - offset, BLOCK_BYTES)));
      start = offset;
    }
    return block.subarray(offset - start, offset - start + length);
  };
}

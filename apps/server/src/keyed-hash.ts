import type { Buffer } from 'node:buffer';
import { createHmac } from 'node:crypto';

/** A hash that only the holder of `secret` can make. Start `text` with what it is for. */
export function keyedHash(secret: string, text: string): Buffer {
  return createHmac('sha256', secret).update(text).digest();
}

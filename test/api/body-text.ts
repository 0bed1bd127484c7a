import type { Buffer } from 'node:buffer';
import { gunzipSync } from 'node:zlib';

/** A request's body as the server reads it, given its `Content-Encoding`. */
export function bodyText(body: string | Buffer | ArrayBuffer, encoding: unknown): string {
  return String(encoding === 'gzip' ? gunzipSync(body) : body);
}

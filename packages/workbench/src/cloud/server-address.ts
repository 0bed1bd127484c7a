import { z } from 'zod';

const ADDRESS_MESSAGE = 'Enter the server’s address, such as https://sync.example.org';

/** A server's address as people type it. A token travels to it, so it must be HTTPS. */
export const serverAddressField = z.string()
  .trim()
  .overwrite(text => text.includes('://') ? text : `https://${text}`)
  .regex(/^https:/i, { error: 'The address must start with https://', abort: true })
  .regex(/^[^\s@?#\\]+$/, { error: ADDRESS_MESSAGE, abort: true })
  .pipe(z.url({ error: ADDRESS_MESSAGE, normalize: true }))
  .transform(withoutTrailingSlash);

export function withoutTrailingSlash(url: string): string {
  return url.replace(/\/+$/, '');
}

/** "sync.example.org". */
export function serverName(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

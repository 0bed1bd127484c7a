import { z } from 'zod';

const ADDRESS_MESSAGE = 'Enter the server’s address, such as https://sync.example.org';

export const serverAddressField = httpsAddressField(ADDRESS_MESSAGE);

/** An address as people type it. A token or a key travels to it, so it must be HTTPS. */
export function httpsAddressField(error: string): z.ZodType<string, string> {
  return z.string()
    .trim()
    .overwrite(text => text.includes('://') ? text : `https://${text}`)
    .regex(/^https:/i, { error: 'The address must start with https://', abort: true })
    .regex(/^[^\s@?#\\]+$/, { error, abort: true })
    .pipe(z.url({ error, normalize: true }))
    .transform(withoutTrailingSlash);
}

export function withoutTrailingSlash(url: string): string {
  return url.replace(/\/+$/, '');
}

/** "sync.example.org". */
export function serverName(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

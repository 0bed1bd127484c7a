import type { Request } from 'express';
import type { Settings } from '../settings';
import { refusal } from '@shellhaul/model/api/errors';

/** Refuses what a page of any other origin sent. SameSite alone lets sibling subdomains through. */
export function requireSameOrigin(request: Request, { PUBLIC_URL }: Settings): void {
  const ownOrigin = new URL(PUBLIC_URL).origin;
  // Browsers leave Sec-Fetch-Site out on plain HTTP, but give Origin with all that is not a read.
  const site = request.get('Sec-Fetch-Site');
  const isOwn = site === undefined
    ? (request.get('Origin') ?? ownOrigin) === ownOrigin
    : site === 'same-origin';
  if (!isOwn) {
    throw refusal('forbidden', `Only the web editor at ${ownOrigin} may ask for this.`);
  }
}

import type { Request, Response } from 'express';
import type { Settings } from '../settings';
import { DAY_MS } from '@shellhaul/model/access';
import { requireSameOrigin } from '../http/same-origin';

/** A browser stays paired for this long after its last visit. */
export const BROWSER_LIFETIME_DAYS = 90;

function isHttps({ PUBLIC_URL }: Settings): boolean {
  return new URL(PUBLIC_URL).protocol === 'https:';
}

/** With the prefix, which needs HTTPS, no sibling subdomain can plant a cookie of its own. */
function cookieName(settings: Settings): string {
  return isHttps(settings) ? '__Host-shellhaul' : 'shellhaul';
}

/** A browser sends its cookie whoever asks it to, so the cookie counts only from our own page. */
export function readBrowserToken(request: Request, settings: Settings): string | undefined {
  const token: unknown = request.cookies?.[cookieName(settings)];
  if (typeof token !== 'string') {
    return undefined;
  }
  requireSameOrigin(request, settings);
  return token;
}

export function setBrowserToken(response: Response, settings: Settings, token: string): void {
  response.cookie(cookieName(settings), token, {
    httpOnly: true,
    sameSite: 'strict',
    secure: isHttps(settings),
    maxAge: BROWSER_LIFETIME_DAYS * DAY_MS,
  });
}

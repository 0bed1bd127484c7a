import type { Account as Profile } from '@shellhaul/model/api/account';
import type { SecureStore } from '../storage/secure-store';
import { Failure } from '@shellhaul/model/failure';
import { z } from 'zod';
import { jsonColumn } from '../storage/json-column';
import { FIXED_SECRETS } from '../storage/secure-store';

export interface Session {
  serverUrl: string;
  profile: Profile;
}

const storedSchema = jsonColumn(z.object({
  serverUrl: z.string(),
  userId: z.string(),
  token: z.string(),
}));

/** The token and who issued it are one secret, so that no crash can pair it with another server. */
export function storeToken(secrets: SecureStore, session: Session, token: string): Promise<void> {
  const stored = { serverUrl: session.serverUrl, userId: session.profile.userId, token };
  return secrets.set(FIXED_SECRETS.sessionToken, JSON.stringify(stored), 'after-first-unlock');
}

/** Fails as `signed-out` if this session has no token here, as on a restored phone. */
export async function readToken(secrets: SecureStore, session: Session): Promise<string> {
  const stored = storedSchema.nullable().parse(await secrets.get(FIXED_SECRETS.sessionToken));
  if (stored?.serverUrl !== session.serverUrl || stored.userId !== session.profile.userId) {
    throw new Failure('signed-out', 'This phone is no longer signed in. Sign in again.');
  }
  return stored.token;
}

export function deleteToken(secrets: SecureStore): Promise<void> {
  return secrets.delete(FIXED_SECRETS.sessionToken);
}

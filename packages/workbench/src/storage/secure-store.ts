/**
 * The device's keychain or keystore. Names hold only ASCII letters, digits, `.`, `-` and `_`.
 * Items cannot be listed, so whoever stores one keeps its name.
 */
export interface SecureStore {
  /** A rejection means "not now", as on a locked phone. Only `null` means that it is gone. */
  get: (name: string) => Promise<string | null>;
  set: (name: string, value: string, availability: Availability) => Promise<void>;
  delete: (name: string) => Promise<void>;
}

/** Only what background sync reads is available while the phone is locked. */
export type Availability = 'when-unlocked' | 'after-first-unlock';

/** The secrets whose names are the same on every installation. */
export const FIXED_SECRETS = {
  sessionToken: 'session-token',
  deviceIdentity: 'device-identity',
  aiKey: 'ai-key',
  sealingKey: 'sealing-key',
} as const;

import type { SecureStore } from './secure-store';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { fromByteArray, toByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { FIXED_SECRETS } from './secure-store';

const KEY_BYTES = 32;
const NONCE_BYTES = 12;

/**
 * Encrypts what may hold a secret but is too large for the secure store: commands, their output
 * and drafts. iOS copies the database into iCloud backups; the key stays on this device.
 */
export class Sealer {
  private readonly inTurn = pLimit(1);
  private key: CryptoKey | undefined;

  constructor(private readonly secureStore: SecureStore) {}

  async seal(bytes: Uint8Array): Promise<Uint8Array> {
    const key = await this.loadKey();
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const cipher = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new Uint8Array(bytes));
    const sealed = new Uint8Array(NONCE_BYTES + cipher.byteLength);
    sealed.set(iv);
    sealed.set(new Uint8Array(cipher), NONCE_BYTES);
    return sealed;
  }

  /** Fails as `sealed-elsewhere` on a phone that was restored from another one's backup. */
  async unseal(sealed: Uint8Array): Promise<Uint8Array> {
    const key = await this.loadKey();
    const iv = sealed.slice(0, NONCE_BYTES);
    const cipher = sealed.slice(NONCE_BYTES);
    try {
      return new Uint8Array(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, cipher));
    } catch (cause) {
      const message = 'This was saved on another phone, and can only be read there.';
      throw new Failure('sealed-elsewhere', message, { cause });
    }
  }

  /** As `seal`, from text to base64. */
  async sealText(text: string): Promise<string> {
    return fromByteArray(await this.seal(new TextEncoder().encode(text)));
  }

  async unsealText(sealed: string): Promise<string> {
    return new TextDecoder().decode(await this.unseal(toByteArray(sealed)));
  }

  // Loaded at first use, since background sync opens the workbench while the phone is locked.
  private loadKey(): Promise<CryptoKey> {
    return this.inTurn(async () => {
      this.key ??= await this.readOrCreateKey();
      return this.key;
    });
  }

  private async readOrCreateKey(): Promise<CryptoKey> {
    let stored = await this.secureStore.get(FIXED_SECRETS.sealingKey);
    if (stored === null) {
      stored = fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTES)));
      await this.secureStore.set(FIXED_SECRETS.sealingKey, stored, 'when-unlocked');
    }
    const raw = new Uint8Array(toByteArray(stored));
    return crypto.subtle.importKey('raw', raw, 'AES-GCM', false, ['encrypt', 'decrypt']);
  }
}

export async function unlessSealedElsewhere<Value>(reading: Promise<Value>): Promise<Value | null> {
  try {
    return await reading;
  } catch (error) {
    if (isFailure(error, 'sealed-elsewhere')) {
      return null;
    }
    throw error;
  }
}

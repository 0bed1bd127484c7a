import type { UnlockedKey } from '@shellhaul/ssh/client';
import type { Atom } from 'jotai/vanilla';
import type { Destination } from '../connections/destination';
import type { Core } from '../core';
import type { KeyRecord } from './key-table';
import { Failure } from '@shellhaul/model/failure';
import { MAX_LABEL_CHARACTERS, requiredLineField } from '@shellhaul/model/fields';
import { sortByName } from '@shellhaul/model/name-order';
import { parseOrFail } from '@shellhaul/model/parse';
import { isSshFailure } from '@shellhaul/ssh/failure';
import { generateEd25519Key } from '@shellhaul/ssh/generate-key';
import { atom } from 'jotai/vanilla';
import pLimit from 'p-limit';
import { v4 as randomId } from 'uuid';
import { deleteKey, insertInstall, insertKey, readKeys, renameKey } from './key-table';

const keyLabelField = requiredLineField('Label');

export interface KeyToImport {
  privateKey: string;
  passphrase?: string;
  /** Without one, the key's own comment is its label. */
  label?: string;
}

type NewKey = Omit<KeyRecord, 'secretRef'>;

/** The keys on this phone. Private keys are in the secure store, and passphrases are nowhere. */
export class Keys {
  private readonly records = atom<KeyRecord[]>([]);
  /** The SSH client's handles, by key id. A key stays unlocked until the app ends. */
  private readonly handles = new Map<string, string>();
  private readonly inTurn = pLimit(1);

  readonly all: Atom<KeyRecord[]> = this.records;

  private constructor(private readonly core: Core) {}

  static async open(core: Core): Promise<Keys> {
    const keys = new Keys(core);
    await keys.reload();
    core.lifetime.onClose(() => keys.lockAll());
    return keys;
  }

  get(id: string): KeyRecord | undefined {
    return this.core.store.get(this.all).find(key => key.id === id);
  }

  isUnlocked(id: string): boolean {
    return this.handles.has(id);
  }

  async generate(label: string): Promise<KeyRecord> {
    return this.import({ privateKey: generateEd25519Key(parseLabel(label)), label });
  }

  /** Importing a key whose private half is missing, as on a restored phone, gives it back. */
  async import({ privateKey, passphrase, label }: KeyToImport): Promise<KeyRecord> {
    const { key, hasPassphrase } = await this.read(privateKey, passphrase);
    try {
      const record = await this.keep(privateKey, describeKey(key, hasPassphrase, label));
      this.handles.set(record.id, key.handle);
      await this.reload();
      return record;
    } catch (error) {
      await this.core.services.ssh.forgetKey(key.handle);
      throw error;
    }
  }

  /** Resolves to the SSH client's handle. Fails as `passphrase-needed` when one must be asked. */
  unlock(id: string, passphrase?: string): Promise<string> {
    // Two at once would leave a second copy in memory, which deleting the key would miss.
    return this.inTurn(() => this.handles.get(id) ?? this.unlockStored(id, passphrase));
  }

  async rename(id: string, label: string): Promise<void> {
    await renameKey(this.core.database, id, parseLabel(label));
    await this.reload();
  }

  async noteInstalled(id: string, on: Destination): Promise<void> {
    await insertInstall(this.core.database, id, on);
    await this.reload();
  }

  async delete(id: string): Promise<void> {
    // The secret goes first: only a wipe finds a secret without its row.
    await this.core.services.secureStore.delete(this.require(id).secretRef);
    await deleteKey(this.core.database, id);
    const handle = this.handles.get(id);
    if (handle !== undefined) {
      this.handles.delete(id);
      await this.core.services.ssh.forgetKey(handle);
    }
    await this.reload();
  }

  private async keep(privateKey: string, key: NewKey): Promise<KeyRecord> {
    const { database, secretNames, services, store } = this.core;
    const known = store.get(this.all).find(each => each.fingerprint === key.fingerprint);
    if (known) {
      if (await services.secureStore.get(known.secretRef) !== null) {
        throw new Failure('duplicate-key', `This key is already here, as “${known.label}”.`);
      }
      await this.storeSecret(known.secretRef, privateKey);
      return known;
    }

    const record = { ...key, secretRef: await secretNames.next() };
    await insertKey(database, record);
    try {
      await this.storeSecret(record.secretRef, privateKey);
    } catch (error) {
      await deleteKey(database, record.id);
      throw error;
    }
    return record;
  }

  private async unlockStored(id: string, passphrase: string | undefined): Promise<string> {
    const { secureStore, ssh } = this.core.services;
    const { label, secretRef } = this.require(id);
    const privateKey = await secureStore.get(secretRef);
    if (privateKey === null) {
      const message = `The private half of “${label}” is not on this phone. Import it again.`;
      throw new Failure('key-missing', message);
    }
    const { handle } = await ssh.unlockKey(privateKey, passphrase);
    this.handles.set(id, handle);
    return handle;
  }

  // The SSH client outlives a workbench that is closed for a wipe.
  private async lockAll(): Promise<void> {
    for (const handle of this.handles.values()) {
      await this.core.services.ssh.forgetKey(handle);
    }
  }

  private require(id: string): KeyRecord {
    const key = this.get(id);
    if (!key) {
      throw new Failure('key-missing', 'That key is not on this phone.');
    }
    return key;
  }

  private async read(
    privateKey: string,
    passphrase: string | undefined,
  ): Promise<{ key: UnlockedKey; hasPassphrase: boolean }> {
    const { ssh } = this.core.services;
    try {
      return { key: await ssh.unlockKey(privateKey), hasPassphrase: false };
    } catch (error) {
      if (!passphrase || !isSshFailure(error, 'passphrase-needed')) {
        throw error;
      }
      return { key: await ssh.unlockKey(privateKey, passphrase), hasPassphrase: true };
    }
  }

  // Some iOS releases have refused items as large as an RSA key, so each is read back.
  private async storeSecret(name: string, privateKey: string): Promise<void> {
    const { secureStore } = this.core.services;
    await secureStore.set(name, privateKey, 'when-unlocked');
    if (await secureStore.get(name) !== privateKey) {
      await secureStore.delete(name);
      const message = 'This phone’s secure store did not keep the key. Try an ed25519 key.';
      throw new Failure('key-not-stored', message);
    }
  }

  private async reload(): Promise<void> {
    const keys = await readKeys(this.core.database);
    this.core.store.set(this.records, sortByName(keys, key => key.label));
  }
}

function describeKey(key: UnlockedKey, hasPassphrase: boolean, label?: string): NewKey {
  const type = keyType(key.algorithm);
  const comment = keyLabelField.safeParse(key.comment.slice(0, MAX_LABEL_CHARACTERS)).data;
  return {
    id: randomId(),
    label: parseLabel(label?.trim() || comment || `Imported ${type} key`),
    type,
    fingerprint: key.fingerprint,
    publicKey: key.publicKey,
    hasPassphrase,
    createdAt: Date.now(),
    installs: [],
  };
}

function keyType(algorithm: string): KeyRecord['type'] {
  if (algorithm === 'ssh-ed25519') {
    return 'ed25519';
  }
  return algorithm === 'ssh-rsa' ? 'rsa' : 'ecdsa';
}

function parseLabel(label: string): string {
  return parseOrFail(keyLabelField, label);
}

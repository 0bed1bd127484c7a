import type { PublishedKeyData } from '@shellhaul/model/published-key';
import type { Core } from '../core';
import type { KeyRecord } from '../keys/key-table';
import type { Keys } from '../keys/keys';
import type { Account } from './account';
import { PERSONAL_WORKSPACE } from '../library/library';

/**
 * The public halves that the user chose to share. Each record has its key's id, follows the key's
 * label and installs, and goes when the key is deleted.
 */
export class PublishedKeys {
  constructor(private readonly core: Core, private readonly account: Account, keys: Keys) {
    const { store, lifetime } = core;
    let before = store.get(keys.all);
    lifetime.onClose(store.sub(keys.all, () => {
      const now = store.get(keys.all);
      lifetime.background(this.follow(before, now));
      before = now;
    }));
  }

  async publish(key: KeyRecord, workspaceId: string = PERSONAL_WORKSPACE): Promise<void> {
    const data = publicPart(key, this.account.session().profile.userId);
    await this.core.library.save('publishedKey', data, { id: key.id, workspaceId });
  }

  unpublish({ id }: KeyRecord, workspaceId: string = PERSONAL_WORKSPACE): Promise<void> {
    return this.core.library.delete({ type: 'publishedKey', id, workspaceId });
  }

  private async follow(before: KeyRecord[], now: KeyRecord[]): Promise<void> {
    const { library, store } = this.core;
    const edits = store.get(library.all('publishedKey'))
      .filter(record => before.some(key => key.id === record.id))
      .map((record) => {
        const key = now.find(each => each.id === record.id);
        return { ...record, data: key ? publicPart(key, record.data.userId) : null };
      });
    if (edits.length > 0) {
      await library.write(edits);
    }
  }
}

function publicPart(key: KeyRecord, userId: string): PublishedKeyData {
  const { label, fingerprint, publicKey, installedHostIds } = key;
  return { userId, label, fingerprint, publicKey, provisionedHostIds: installedHostIds };
}

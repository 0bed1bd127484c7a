import type { Provision, PublishedKeyData } from '@shellhaul/model/published-key';
import type { Core } from '../core';
import type { KeyRecord } from '../keys/key-table';
import type { Keys } from '../keys/keys';
import type { Account } from './account';
import { isSameLogin } from '@shellhaul/model/published-key';
import { hopsOf } from '../connections/route';
import { PERSONAL_WORKSPACE } from '../library/library';

type Publisher = Pick<PublishedKeyData, 'userId' | 'publishedBy' | 'provisionedOn'>;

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
    const { userId, email } = this.account.session().profile;
    const publishedBy = workspaceId === PERSONAL_WORKSPACE ? undefined : email;
    const data = this.publicPart(key, { userId, publishedBy });
    await this.core.library.save('publishedKey', data, { id: key.id, workspaceId });
  }

  unpublish({ id }: KeyRecord, workspaceId: string = PERSONAL_WORKSPACE): Promise<void> {
    return this.core.library.delete({ type: 'publishedKey', id, workspaceId });
  }

  /** Where a key lets the user in: the addresses that it was installed at, and those `reported`. */
  provisionsOf(key: KeyRecord, reported: Provision[] = []): Provision[] {
    const provisions = [...reported];
    for (const { hostId, route } of key.installs) {
      const login = route === undefined ? undefined : hopsOf(route).at(-1);
      if (login && !provisions.some(each => each.hostId === hostId && isSameLogin(each, login))) {
        provisions.push({ hostId, ...login });
      }
    }
    return provisions;
  }

  private publicPart(key: KeyRecord, earlier: Publisher): PublishedKeyData {
    const { label, fingerprint, publicKey, installs } = key;
    const { userId, publishedBy } = earlier;
    const provisionedHostIds = [...new Set(installs.map(install => install.hostId))];
    const provisionedOn = this.provisionsOf(key, earlier.provisionedOn);
    const data = { userId, label, fingerprint, publicKey, provisionedHostIds, provisionedOn };
    return publishedBy === undefined ? data : { ...data, publishedBy };
  }

  private async follow(before: KeyRecord[], now: KeyRecord[]): Promise<void> {
    const { library, store } = this.core;
    const edits = store.get(library.all('publishedKey'))
      .filter(record => before.some(key => key.id === record.id))
      .map((record) => {
        const key = now.find(each => each.id === record.id);
        return { ...record, data: key ? this.publicPart(key, record.data) : null };
      });
    if (edits.length > 0) {
      await library.write(edits);
    }
  }
}

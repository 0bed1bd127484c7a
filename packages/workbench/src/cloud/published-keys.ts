import type { Provision, PublishedKeyData } from '@shellhaul/model/published-key';
import type { Core } from '../core';
import type { KeyRecord } from '../keys/key-table';
import type { Keys } from '../keys/keys';
import type { Account } from './account';
import { addressOf } from '@shellhaul/model/host-list';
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

  /**
   * Where a key lets the user in. What was `reported` stands when a host is edited or deleted here,
   * since the key is still on that machine.
   */
  provisionsOf(key: KeyRecord, reported: Provision[] = []): Provision[] {
    const unreported = key.installedHostIds
      .filter(hostId => !reported.some(each => each.hostId === hostId));
    return [...reported, ...unreported.flatMap(hostId => this.loginOf(hostId) ?? [])];
  }

  /** Tells the key's teams the host's present address. They may know the host by an earlier one. */
  async reportInstall(key: KeyRecord, hostId: string): Promise<void> {
    const { library, store } = this.core;
    const login = this.loginOf(hostId);
    const records = store.get(library.all('publishedKey')).filter(({ id }) => id === key.id);
    for (const record of records) {
      const reported = record.data.provisionedOn;
      if (login && reported && !reported.map(addressOf).includes(addressOf(login))) {
        const data = { ...record.data, provisionedOn: [...reported, login] };
        await library.write([{ ...record, data }]);
      }
    }
  }

  private loginOf(hostId: string): Provision | undefined {
    const host = this.core.library.get('host', hostId)?.data;
    return host && { hostId, hostname: host.hostname, port: host.port, username: host.username };
  }

  private publicPart(key: KeyRecord, earlier: Publisher): PublishedKeyData {
    const { label, fingerprint, publicKey, installedHostIds } = key;
    const { userId, publishedBy, provisionedOn } = earlier;
    const data = { userId, label, fingerprint, publicKey, provisionedHostIds: installedHostIds };
    return publishedBy === undefined
      ? data
      : { ...data, publishedBy, provisionedOn: this.provisionsOf(key, provisionedOn) };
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

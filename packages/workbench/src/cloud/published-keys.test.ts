import { nameInstalls } from '@shellhaul/model/published-key';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MemoryServer } from '../../../../test/api/memory-server';
import { hostData } from '../../../../test/samples';
import { addHosts, editHost } from '../../../../test/sync/hosts';
import { syncInTurn, twoPhones } from '../../../../test/sync/phones';
import { destinationOf } from '../connections/destination';

let server;
beforeAll(async () => server = await new MemoryServer().listen());
afterAll(() => server.stop());

async function phoneWithPublishedKey() {
  const [phone, other] = await twoPhones(server);
  const key = await phone.keys.generate('Work');
  await phone.keys.generate('Not published');
  await phone.publishedKeys.publish(key);

  async function seenElsewhere() {
    await syncInTurn(phone, other);
    return other.store.get(other.library.all('publishedKey')).map(record => record.data);
  }
  return { phone, other, key, seenElsewhere };
}

describe('a published key', () => {
  it('is the only one whose public half syncs', async () => {
    const { key, seenElsewhere } = await phoneWithPublishedKey();

    expect(await seenElsewhere()).toMatchObject([{ label: 'Work', publicKey: key.publicKey }]);
  });

  it('gains the hosts that it is installed on later', async () => {
    const { phone, key, seenElsewhere } = await phoneWithPublishedKey();
    const [hostId] = await addHosts(phone, 1);

    await phone.keys.noteInstalled(key.id, destinationOf(phone.library, hostId));

    expect(await seenElsewhere()).toMatchObject([{ provisionedHostIds: [hostId] }]);
  });

  it.each([
    ['its label', { label: 'renamed' }, 'renamed'],
    ['its earlier address', { hostname: 'new.test' }, 'deploy@old.test:1'],
  ])('names an edited host by %s', async (_what, change, name) => {
    const { phone, other, key, seenElsewhere } = await phoneWithPublishedKey();
    const hostId = await phone.library.save('host', hostData({ hostname: 'Old.test' }));
    await phone.keys.noteInstalled(key.id, destinationOf(phone.library, hostId));

    await editHost(phone, hostId, change);

    const [published] = await seenElsewhere();
    expect(nameInstalls(published, id => other.library.get('host', id)?.data)).toEqual([name]);
  });

  it('goes when it is unpublished', async () => {
    const { phone, key, seenElsewhere } = await phoneWithPublishedKey();
    await seenElsewhere();

    await phone.publishedKeys.unpublish(key);

    expect(await seenElsewhere()).toEqual([]);
  });

  it('goes when its key is deleted', async () => {
    const { phone, key, seenElsewhere } = await phoneWithPublishedKey();
    await seenElsewhere();

    await phone.keys.delete(key.id);

    expect(await seenElsewhere()).toEqual([]);
  });

  it('stays when another phone changes its own keys', async () => {
    const { other, seenElsewhere } = await phoneWithPublishedKey();
    await seenElsewhere();

    await other.keys.generate('Tablet');

    expect(await seenElsewhere()).toHaveLength(1);
  });
});

import { variableId } from '@shellhaul/model/variable';
import { createStore } from 'jotai/vanilla';
import { beforeEach, describe, expect, it } from 'vitest';
import { hostData } from '../../../test/samples';
import { describeHostDeletion, hostDeletions, tagAdditions, tagRemovals } from './host-edits';
import { memoryStore } from './memory-store';
import { Replica } from './replica';

let replica;
beforeEach(() => {
  replica = new Replica(memoryStore, createStore());
});

async function addHost(fields) {
  return replica.get('host', await replica.save('host', hostData(fields)));
}

describe('deleting hosts', () => {
  it('says which hosts jump through one', async () => {
    const bastion = await addHost({ label: 'bastion' });
    await addHost({ label: 'db', jumpHostId: bastion.id });

    expect(describeHostDeletion(replica, [bastion])).toContain('It is the jump host of db');
  });

  it('does not warn of a host that goes too', async () => {
    const bastion = await addHost({ label: 'bastion' });
    const db = await addHost({ label: 'db', jumpHostId: bastion.id });

    expect(describeHostDeletion(replica, [bastion, db])).not.toContain('jump host');
  });

  it('takes their own variables with them, and no others', async () => {
    const host = await addHost();
    for (const scope of [{ scope: 'host', hostId: host.id }, { scope: 'global' }]) {
      const variable = { name: 'N', value: '1', ...scope };
      await replica.save('variable', variable, { id: variableId(variable) });
    }

    await replica.write(hostDeletions(replica, [host]));

    const variables = replica.atoms.get(replica.all('variable'));
    expect(variables).toMatchObject([{ data: { scope: 'global' } }]);
  });
});

describe('tagging hosts', () => {
  it('removes a tag whatever its letter case', async () => {
    const host = await addHost({ tags: ['Web', 'eu'] });

    expect(tagRemovals(replica, [host], ['web'])).toMatchObject([{ data: { tags: ['eu'] } }]);
  });

  it('does not add a tag that a host has in another letter case', async () => {
    const host = await addHost({ tags: ['Web'] });

    expect(tagAdditions(replica, [host], ['web', 'eu']))
      .toMatchObject([{ data: { tags: ['Web', 'eu'] } }]);
  });

  it('keeps what another device changed after the host was chosen', async () => {
    const chosen = await addHost();
    await replica.save('host', hostData({ label: 'renamed' }), chosen);

    expect(tagAdditions(replica, [chosen], ['eu'])).toMatchObject([{ data: { label: 'renamed' } }]);
  });
});

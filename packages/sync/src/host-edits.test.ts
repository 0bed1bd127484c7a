import { variableId } from '@shellhaul/model/variable';
import { createStore } from 'jotai/vanilla';
import { beforeEach, describe, expect, it } from 'vitest';
import { hostData } from '../../../test/samples';
import { describeHostDeletion, hostDeletions } from './host-edits';
import { memoryStore } from './memory-store';
import { Replica } from './replica';

describe('deleting hosts', () => {
  let replica;
  beforeEach(() => {
    replica = new Replica(memoryStore, createStore());
  });

  async function addHost(fields) {
    return replica.get('host', await replica.save('host', hostData(fields)));
  }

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

import { retryRefused } from '@shellhaul/sync/refused-edits';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { hostData } from '../../samples';
import { addHosts, deleteHost, hostLabels } from '../../sync/hosts';
import { syncInTurn, twoPhones } from '../../sync/phones';
import { newSubscriber, stamp } from '../client';
import { startRealServer } from '../real-server';

/** A host takes about 300 bytes, and its tombstone about 180. */
const QUOTA_MB = '0.001';
const HOSTS_THAT_FILL_IT = 4;

let server;
beforeAll(async () => {
  server = await startRealServer({ environment: { WORKSPACE_QUOTA_MB: QUOTA_MB } });
});
afterAll(() => server.stop());

async function fullAccount() {
  const phone = await newSubscriber(server);
  const hosts = Array.from({ length: HOSTS_THAT_FILL_IT }, () => phone.host());
  await phone.push(hosts);
  return { phone, hosts };
}

describe('an account at its quota', () => {
  it('is refused a new record and an edit, and keeps what it has', async () => {
    const { phone, hosts } = await fullAccount();

    const { rejected } = await phone.push([phone.host(), { ...hosts[0], updatedAt: stamp(9) }]);

    expect(rejected).toMatchObject([{ code: 'over-quota' }, { code: 'over-quota' }]);
    expect(await phone.pull()).toMatchObject({ records: hosts });
  });

  it('may send again what the server already holds', async () => {
    const { phone, hosts } = await fullAccount();

    expect(await phone.push(hosts)).toMatchObject({ rejected: [] });
  });

  it('takes no room from another account', async () => {
    await fullAccount();
    const other = await newSubscriber(server);

    expect(await other.push([other.host()])).toMatchObject({ rejected: [] });
  });

  it('syncs a refused host once others are deleted', async () => {
    const [first, second] = await twoPhones(server);
    const ids = await addHosts(first, HOSTS_THAT_FILL_IT);
    await first.sync.now();
    await first.library.save('host', hostData({ label: 'one too many' }));
    await first.sync.now();
    const [{ record }] = first.store.get(first.library.refused);

    await Promise.all(ids.map(id => deleteHost(first, id)));
    await first.sync.now();
    await retryRefused(first.library, [record]);
    await syncInTurn(first, second);

    expect(hostLabels(second)).toEqual(['one too many']);
  });
});

it('counts a record once, however often it is edited', async () => {
  const phone = await newSubscriber(server);
  const host = phone.host();
  for (let second = 1; second <= 2 * HOSTS_THAT_FILL_IT; second++) {
    await phone.push([{ ...host, updatedAt: stamp(second) }]);
  }

  expect(await phone.push([phone.host()])).toMatchObject({ rejected: [] });
});

it('keeps the marks of a workspace’s latest 10,000 pushes', async () => {
  const phone = await newSubscriber(server);
  const workspaceId = phone.account.personalWorkspaceId;
  const { cursor } = await phone.pull();
  await phone.push([phone.host()]);
  await server.database.query(`
    INSERT INTO earlier_marks (workspace_id, mark, replaced_at)
    SELECT $1, gen_random_uuid(), now() - interval '1 day' FROM generate_series(1, 10000)
  `, [workspaceId]);

  await server.purge();

  const marks = 'SELECT FROM earlier_marks WHERE workspace_id = $1';
  expect(await server.database.query(marks, [workspaceId])).toHaveLength(10_000);
  expect(await phone.pull(cursor)).toMatchObject({ workspaces: [{ reset: false }] });
});

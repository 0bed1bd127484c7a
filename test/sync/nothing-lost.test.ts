import { DAY_MS } from '@shellhaul/model/access';
import { createBackup } from '@shellhaul/model/backup';
import { variableId } from '@shellhaul/model/variable';
import { previewRestore } from '@shellhaul/workbench/cloud/restore-preview';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startRealServer } from '../api/real-server';
import { LAPSED, SUBSCRIBED } from '../api/test-server';
import { hostData } from '../samples';
import { addHosts, deleteHost, editHost, hostLabels, losingValues } from './hosts';
import { emailOf, killAndRelaunch, newPhone, restart, syncingPhone, syncInTurn, twoPhones } from './phones';
import { signIn, subscribe } from './sign-in';

const YEAR_MS = 365 * DAY_MS;

let server;
beforeAll(async () => server = await startRealServer());
afterAll(() => server.stop());

/** The second phone's clock is a second ahead, so that its edits are the later ones. */
async function twoPhonesWithOneHost() {
  const [earlier, later] = await twoPhones(server);
  const [id] = await addHosts(earlier, 1);
  await syncInTurn(earlier, later);
  later.device.clockErrorMs = 1000;
  return { earlier, later, id };
}

describe('joining an account', () => {
  it('gives an empty new phone all 20 hosts, and takes none from the first', async () => {
    const [first, second] = await twoPhones(server);
    await addHosts(first, 20);

    await syncInTurn(first, second, first);

    expect(hostLabels(first)).toHaveLength(20);
    expect(hostLabels(second)).toEqual(hostLabels(first));
  });

  it('merges what the phone had before it signed in', async () => {
    const first = await syncingPhone(server);
    await first.library.save('host', hostData({ label: 'first' }));
    const second = await newPhone(server);
    await second.library.save('host', hostData({ label: 'second' }));

    await signIn(second, server, emailOf(first));
    await second.sync.turnOn();
    await syncInTurn(first, second, first);

    expect([first, second].map(hostLabels)).toEqual([['first', 'second'], ['first', 'second']]);
  });

  it('does not delete a variable that the phone had deleted before it joined', async () => {
    const variable = { name: 'N', value: '50', scope: 'global' };
    const id = variableId(variable);
    const first = await syncingPhone(server);
    await first.library.save('variable', variable, { id });
    const second = await newPhone(server);
    await second.library.save('variable', variable, { id });
    await second.library.delete(second.library.get('variable', id));

    await signIn(second, server, emailOf(first));
    await second.sync.turnOn();
    await syncInTurn(first, second, first);

    expect(first.library.get('variable', id)?.data).toEqual(variable);
  });
});

describe('two offline phones that edit one record', () => {
  it('keep the later edit, and announce the other, if the later one syncs last', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    await editHost(earlier, id, { label: 'earlier' });
    await editHost(later, id, { label: 'later' });

    await syncInTurn(earlier, later, earlier);

    expect([earlier, later].map(hostLabels)).toEqual([['later'], ['later']]);
    expect(losingValues(later)).toMatchObject([{ label: 'earlier' }]);
  });

  it('keep the later edit, and announce the other, if the later one syncs first', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    await editHost(earlier, id, { label: 'earlier' });
    await editHost(later, id, { label: 'later' });

    await syncInTurn(later, earlier, later);

    expect([earlier, later].map(hostLabels)).toEqual([['later'], ['later']]);
    expect(losingValues(await restart(earlier))).toMatchObject([{ label: 'earlier' }]);
  });

  it('both end with the losing value once the user picks it', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    await editHost(earlier, id, { label: 'earlier' });
    await editHost(later, id, { label: 'later' });
    await syncInTurn(earlier, later);

    await later.library.settle(later.store.get(later.library.conflicts), 'losing');
    await syncInTurn(later, earlier);

    expect([earlier, later].map(hostLabels)).toEqual([['earlier'], ['earlier']]);
    expect(losingValues(await restart(later))).toEqual([]);
  });

  it('announce an edit that a later delete overrode', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    await editHost(earlier, id, { label: 'edited' });
    await deleteHost(later, id);

    await syncInTurn(later, earlier);

    expect(hostLabels(earlier)).toEqual([]);
    expect(losingValues(earlier)).toMatchObject([{ label: 'edited' }]);
  });

  it('keep a record that was edited after the other deleted it', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    await deleteHost(earlier, id);
    await editHost(later, id, { label: 'edited' });

    await syncInTurn(earlier, later, earlier);

    expect([earlier, later].map(hostLabels)).toEqual([['edited'], ['edited']]);
    expect(losingValues(later)).toEqual([null]);
  });
});

describe('a wrong clock', () => {
  it('does not let an edit stamped a year ahead beat a later one', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    earlier.device.clockErrorMs = YEAR_MS;
    await editHost(earlier, id, { label: 'from the future' });
    await editHost(later, id, { label: 'later' });

    await syncInTurn(earlier, later, earlier);

    expect([earlier, later].map(hostLabels)).toEqual([['later'], ['later']]);
    expect(losingValues(later)).toMatchObject([{ label: 'from the future' }]);
  });

  it('does not stop an edit made a year behind from replacing what it was made on', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    later.device.clockErrorMs = -YEAR_MS;

    await editHost(later, id, { label: 'from the past' });
    await syncInTurn(later, earlier);

    expect(hostLabels(earlier)).toEqual(['from the past']);
  });

  it('is corrected by the server’s after one sync', async () => {
    const { later, id } = await twoPhonesWithOneHost();
    later.device.clockErrorMs = -YEAR_MS;
    await later.sync.now();

    const newId = await later.library.save('host', hostData());

    const stampOf = each => Date.parse(later.library.get('host', each).updatedAt);
    expect(stampOf(newId)).toBeGreaterThan(stampOf(id));
  });
});

describe('a push whose answer is lost', () => {
  it('is sent again, and changes nothing twice', async () => {
    const [first, second] = await twoPhones(server);
    await addHosts(first, 2);
    first.wire.loseNextAnswer('POST /sync');
    await expect(first.sync.now()).rejects.toMatchObject({ kind: 'unreachable' });

    await syncInTurn(first, second);

    expect(hostLabels(second)).toEqual(['host-1', 'host-2']);
    expect(first.store.get(first.library.waiting)).toEqual([]);
  });

  it('is no conflict with the same phone’s next edit', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    await editHost(earlier, id, { label: 'unanswered' });
    earlier.wire.loseNextAnswer('POST /sync');
    await expect(earlier.sync.now()).rejects.toThrow();

    await editHost(earlier, id, { label: 'next' });
    await syncInTurn(earlier, later);

    expect(hostLabels(later)).toEqual(['next']);
    expect(losingValues(earlier)).toEqual([]);
  });

  it('still announces what it overwrote', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    await editHost(earlier, id, { label: 'overwritten' });
    await editHost(later, id, { label: 'later' });
    later.wire.loseNextAnswer('POST /sync');
    await expect(syncInTurn(earlier, later)).rejects.toThrow();

    await later.sync.now();

    expect(losingValues(later)).toMatchObject([{ label: 'overwritten' }]);
  });
});

describe('a sync that is interrupted', () => {
  it('sends an edit that was made while a push was under way', async () => {
    const [first, second] = await twoPhones(server);
    const [id] = await addHosts(first, 1);
    first.wire.beforeNextAnswer('POST /sync', () => editHost(first, id, { label: 'meanwhile' }));

    await syncInTurn(first, second);

    expect(hostLabels(second)).toEqual(['meanwhile']);
    expect(losingValues(first)).toEqual([]);
  });

  it('finishes an upload after the app is killed in the middle of it', async () => {
    const [first, second] = await twoPhones(server);
    await addHosts(first, 600);
    let relaunched;
    first.wire.beforeNextAnswer('POST /sync', async () => {
      relaunched = await killAndRelaunch(first);
      await first.sync.engine.stop();
    });
    await expect(first.sync.now()).rejects.toThrow();

    await syncInTurn(relaunched, second);

    expect(hostLabels(second)).toHaveLength(600);
    expect(losingValues(relaunched)).toEqual([]);
  });

  it('finishes a download after the app is killed between two pages', async () => {
    const [first, second] = await twoPhones(server);
    await addHosts(first, 2100);
    let relaunched;
    second.wire.beforeNextAnswer('GET /sync', () => {
      second.wire.beforeNextAnswer('GET /sync', async () => {
        relaunched = await killAndRelaunch(second);
      });
    });
    await syncInTurn(first, second);
    expect(hostLabels(relaunched).length).toBeLessThan(2100);

    await relaunched.sync.now();

    expect(hostLabels(relaunched)).toHaveLength(2100);
  });
});

describe('one invalid record in 500', () => {
  it('is held back and named, and the rest arrive', async () => {
    const [first, second] = await twoPhones(server);
    const ids = await addHosts(first, 500);
    // No screen can make such a record, so the test plays a bug that changes it in memory.
    first.library.get('host', ids[250]).data.password = 'planted-secret';

    await syncInTurn(first, second);

    expect(hostLabels(second)).toHaveLength(499);
    expect(first.wire.transcript()).not.toContain('planted-secret');
    expect(first.store.get(first.library.refused)).toMatchObject([
      { record: { id: ids[250] }, reason: 'The field "password" is not allowed' },
    ]);
  });

  it('is set aside when it comes from a newer version, and the rest arrive', async () => {
    const [first, second] = await twoPhones(server);
    const ids = await addHosts(first, 500);
    await first.sync.now();
    await server.database.query(
      `UPDATE records SET body = jsonb_set(body::jsonb, '{data,colour}', '"red"') WHERE id = $1`,
      [ids[250]],
    );

    await second.sync.now();

    const restarted = await restart(second);
    expect(hostLabels(restarted)).toHaveLength(499);
    expect(restarted.store.get(restarted.library.unreadable)).toMatchObject([{ id: ids[250] }]);
  });
});

describe('a restore', () => {
  it('brings back hosts that another phone deleted, and they stay on both', async () => {
    const [first, second] = await twoPhones(server);
    const ids = await addHosts(first, 3);
    const backup = await first.backups.create();
    await syncInTurn(first, second);
    await Promise.all(ids.map(id => deleteHost(second, id)));
    await second.sync.now();

    await first.restore.openBackup(backup.id);
    await first.restore.apply(first.store.get(first.restore.preview));
    await syncInTurn(first, second, first, second);

    expect(hostLabels(first)).toEqual(['host-1', 'host-2', 'host-3']);
    expect(hostLabels(second)).toEqual(['host-1', 'host-2', 'host-3']);
  });

  it('is undone around a host that it removed and another phone has edited since', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    const emptyBackup = createBackup([], new Date().toISOString());
    const preview = previewRestore(earlier.library, emptyBackup);
    await earlier.restore.apply(preview, { removeOthers: true });
    await editHost(later, id, { label: 'since' });
    await syncInTurn(earlier, later, earlier);

    await earlier.restore.undo();

    expect(hostLabels(earlier)).toEqual(['since']);
  });

  it('made before a new phone first syncs cannot be undone at the account’s cost', async () => {
    const first = await syncingPhone(server);
    await addHosts(first, 1);
    const backup = await first.backups.create();
    const second = await newPhone(server);
    await signIn(second, server, emailOf(first));
    await second.restore.openBackup(backup.id);
    await second.restore.apply(second.store.get(second.restore.preview));
    await second.sync.turnOn();

    await second.restore.undo();
    await syncInTurn(first, second, first);

    expect(hostLabels(first)).toEqual(['host-1']);
  });
});

describe('a subscription that lapses', () => {
  it('stops sync, says why and keeps the library', async () => {
    const phone = await syncingPhone(server);
    await addHosts(phone, 1);
    await server.grant(emailOf(phone), LAPSED);

    await expect(phone.sync.now()).rejects.toMatchObject({ kind: 'subscription-required' });

    expect(phone.store.get(phone.sync.status).title).toBe('Sync needs a subscription');
    expect(hostLabels(phone)).toEqual(['host-1']);
  });

  it('sends what was edited meanwhile once it is renewed and the app is opened', async () => {
    const { earlier, later, id } = await twoPhonesWithOneHost();
    await server.grant(emailOf(earlier), LAPSED);
    await editHost(earlier, id, { label: 'while lapsed' });
    await expect(earlier.sync.now()).rejects.toThrow();

    await server.grant(emailOf(earlier), SUBSCRIBED);
    earlier.device.foreground.set(true);
    later.device.foreground.set(true);

    await expect.poll(() => hostLabels(later)).toEqual(['while lapsed']);
  });
});

describe('signing in to a different account', () => {
  async function phoneThatChangedAccount() {
    const [phone, formerSibling] = await twoPhones(server);
    await phone.library.save('host', hostData({ label: 'former' }));
    await phone.sync.now();
    const newSibling = await syncingPhone(server, await subscribe(server));
    await newSibling.library.save('host', hostData({ label: 'new' }));
    await newSibling.sync.now();

    await formerSibling.account.api().revokeDevice(phone.account.session().profile.deviceId);
    await signIn(phone, server, emailOf(newSibling));
    return { phone, formerSibling, newSibling };
  }

  it('uploads nothing before the user has chosen', async () => {
    const { phone, newSibling } = await phoneThatChangedAccount();

    await expect(phone.sync.now()).rejects.toMatchObject({ kind: 'other-account' });
    await expect(phone.backups.create()).rejects.toMatchObject({ kind: 'other-account' });

    await newSibling.sync.now();
    expect([phone, newSibling].map(hostLabels)).toEqual([['former'], ['new']]);
  });

  it('merges the library into it when the user says so', async () => {
    const { phone, newSibling } = await phoneThatChangedAccount();

    await phone.ownership.handOver('merge');
    await syncInTurn(phone, newSibling);

    expect([phone, newSibling].map(hostLabels)).toEqual([['former', 'new'], ['former', 'new']]);
  });

  it('otherwise moves it to Recently deleted, and neither account loses a record', async () => {
    const { phone, formerSibling, newSibling } = await phoneThatChangedAccount();

    await phone.ownership.handOver('start-empty');
    await syncInTurn(phone, newSibling, formerSibling);

    const labels = [phone, newSibling, formerSibling].map(hostLabels);
    expect(labels).toEqual([['new'], ['new'], ['former']]);
    expect(await phone.library.recentlyDeleted()).toMatchObject([{ data: { label: 'former' } }]);
  });
});

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { commandData } from '../../samples';
import { newSubscriber, stamp } from '../client';
import { BOTH_SERVERS } from './both-servers';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

function relabelled(host, label, seconds) {
  return { ...host, updatedAt: stamp(seconds), data: { ...host.data, label } };
}

function deleted({ data: _data, ...host }, seconds) {
  return { ...host, updatedAt: stamp(seconds), deletedAt: stamp(seconds) };
}

function madeOn(base, record) {
  return { ...record, baseUpdatedAt: base.updatedAt };
}

describe.each(BOTH_SERVERS)('pushing to %s', (_name, start) => {
  let server;
  let clockErrorMs = 0;
  let phone;
  let host;
  beforeAll(async () => {
    server = await start({ now: () => new Date(Date.now() + clockErrorMs) });
  });
  beforeEach(async () => {
    phone = await newSubscriber(server);
    host = phone.host();
    await phone.push([host]);
  });
  afterAll(() => server.stop());

  async function stored() {
    const { records } = await phone.pull();
    return records;
  }

  it('replaces a record with an edit that was made on it', async () => {
    const edit = relabelled(host, 'edited', 1);

    const answer = await phone.push([madeOn(host, edit)]);

    expect(answer).toMatchObject({ rejected: [], conflicts: [] });
    expect(await stored()).toEqual([edit]);
  });

  it('keeps a tombstone in the place of a deleted record', async () => {
    await phone.push([madeOn(host, deleted(host, 1))]);

    expect(await stored()).toEqual([deleted(host, 1)]);
  });

  it('keeps any text exactly', async () => {
    const body = `printf '\\u0000 %s' "é😀\u2028\u0001"\r\n\t'); DROP TABLE records; -- $1 \\`;
    const command = { ...phone.host(), type: 'savedCommand', data: commandData({ body }) };

    await phone.push([command]);

    expect(await stored()).toContainEqual(command);
  });

  it('changes nothing when a push arrives twice', async () => {
    const { cursor } = await phone.pull();

    const answer = await phone.push([host]);

    expect(answer).toMatchObject({ rejected: [], conflicts: [] });
    expect(await phone.pull(cursor)).toMatchObject({ records: [], cursor });
  });

  it('keeps the later of two edits of one record in one push', async () => {
    const later = relabelled(host, 'later', 2);

    await phone.push([relabelled(host, 'earlier', 1), later]);

    expect(await stored()).toEqual([later]);
  });

  it.each([
    ['the later edit arrives last', [1, 2]],
    ['the later edit arrives first', [2, 1]],
  ])('names both sides of a conflict when %s', async (_order, [first, second]) => {
    await phone.push([madeOn(host, relabelled(host, `edit ${first}`, first))]);

    const answer = await phone.push([madeOn(host, relabelled(host, `edit ${second}`, second))]);

    const winner = relabelled(host, 'edit 2', 2);
    expect(answer.conflicts).toEqual([{ winner, loser: relabelled(host, 'edit 1', 1) }]);
    expect(await stored()).toEqual([winner]);
  });

  it('names the edit that a later delete replaced', async () => {
    const edit = relabelled(host, 'edited', 1);
    await phone.push([madeOn(host, edit)]);

    const answer = await phone.push([madeOn(host, deleted(host, 2))]);

    expect(answer.conflicts).toEqual([{ winner: deleted(host, 2), loser: edit }]);
  });

  it.each([['a', 'b'], ['b', 'a']])('breaks a tie alike for %s then %s', async (...labels) => {
    for (const label of labels) {
      await phone.push([madeOn(host, relabelled(host, label, 1))]);
    }

    expect(await stored()).toEqual([relabelled(host, 'b', 1)]);
  });

  it('names a conflict again when its answer was lost', async () => {
    const loser = relabelled(host, 'theirs', 1);
    const winner = relabelled(host, 'mine', 2);
    await phone.push([madeOn(host, loser)]);
    await phone.push([madeOn(host, winner)]);

    const answer = await phone.push([madeOn(host, winner)]);

    expect(answer.conflicts).toEqual([{ winner, loser }]);
  });

  it('still names it when the record was edited again before the retry', async () => {
    const loser = relabelled(host, 'theirs', 1);
    const winner = relabelled(host, 'mine again', 3);
    await phone.push([madeOn(host, loser)]);
    await phone.push([madeOn(host, relabelled(host, 'mine', 2))]);

    const answer = await phone.push([madeOn(host, winner)]);

    expect(answer.conflicts).toContainEqual({ winner, loser });
  });

  it('sees no conflict in a record that is only offered again', async () => {
    const synced = relabelled(host, 'synced before the rollback', 5);

    const answer = await phone.push([madeOn(synced, synced)]);

    expect(answer.conflicts).toEqual([]);
    expect(await stored()).toEqual([synced]);
  });

  it('rejects a stamp from the future, and tells the time', async () => {
    const edit = { ...host, updatedAt: new Date(Date.now() + YEAR_MS).toISOString() };

    const answer = await phone.push([madeOn(host, edit)]);

    expect(answer.rejected).toMatchObject([{ id: host.id, code: 'future-stamp' }]);
    expect(Date.parse(answer.serverTime)).toBeLessThanOrEqual(Date.now());
    expect(await stored()).toEqual([host]);
  });

  it('lets a record be edited that was stamped while its own clock was ahead', async () => {
    const aheadMs = Date.now() + YEAR_MS;
    const early = { ...host, updatedAt: new Date(aheadMs).toISOString() };
    const edit = { ...host, updatedAt: new Date(aheadMs + 1).toISOString() };
    clockErrorMs = YEAR_MS;
    await phone.push([madeOn(host, early)]);
    clockErrorMs = 0;

    await phone.push([madeOn(early, edit)]);

    expect(await stored()).toEqual([edit]);
  });

  it('rejects one invalid record in 500 alone', async () => {
    const records = Array.from({ length: 500 }, (_, index) => phone.host({ port: index }));

    const answer = await phone.push(records);

    const reason = 'Port must be 1–65535 (port)';
    expect(answer.rejected).toMatchObject([{ id: records[0].id, code: 'invalid', reason }]);
    expect(await stored()).toEqual([host, ...records.slice(1)]);
  });

  it.each(['key', 'password', 'passphrase', 'secretRef'])('stores no %s', async (field) => {
    const secret = { [field]: 'planted-secret' };

    const answer = await phone.push([phone.host(secret), { ...phone.host(), ...secret }]);

    const reason = `The field "${field}" is not allowed`;
    expect(answer.rejected).toMatchObject([{ reason }, { reason }]);
    expect(await stored()).toEqual([host]);
  });

  it('rejects a record whose id belongs to one of another type', async () => {
    const command = { ...host, type: 'savedCommand', updatedAt: stamp(1), data: commandData() };

    const answer = await phone.push([command]);

    expect(answer.rejected).toMatchObject([{ id: host.id, code: 'invalid' }]);
    expect(await stored()).toEqual([host]);
  });

  it('refuses more than 500 records', async () => {
    const records = Array.from({ length: 501 }, () => phone.host());

    const { status, body } = await phone.send('POST /sync', { records });

    expect(status).toBe(400);
    expect(body.error.message).toContain('at most 500');
  });
});

import { randomUUID } from 'node:crypto';
import { createBackup } from '@shellhaul/model/backup';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newEmail, newSubscriber, send, stamp } from '../client';
import { ApiBrowser, pairedBrowser } from '../pairing';
import { requestCode, verifyBody } from '../sign-in';
import { BOTH_SERVERS } from './both-servers';

const WRONG_CODE = { status: 400, body: { error: { code: 'wrong-code' } } };

describe.each(BOTH_SERVERS)('a retry on %s', (_name, start) => {
  let server;
  let headers;
  let nowMs = Date.now();
  beforeAll(async () => {
    server = await start({ now: () => new Date(nowMs) });
  });
  beforeEach(() => {
    headers = { 'Idempotency-Key': randomUUID() };
  });
  afterAll(() => server.stop());

  const sendAs = ({ token }, line, body?) => send(server.url, line, { token, body, headers });

  describe('of a sign-in', () => {
    let body;
    let first;
    beforeEach(async () => {
      const email = newEmail();
      body = verifyBody(email, await requestCode(server, email));
      first = await retry();
    });

    function retry(changes = {}) {
      return send(server.url, 'POST /auth/verify', { body, headers, ...changes });
    }

    it('gets the same session', async () => {
      expect(await retry()).toMatchObject({ status: 200, body: first.body });
    });

    it.each([
      ['no key', {}],
      ['another key', { 'Idempotency-Key': randomUUID() }],
    ])('is refused with %s', async (_which, others) => {
      expect(await retry({ headers: others })).toMatchObject(WRONG_CODE);
    });

    it('is refused from another phone that knows the code and the key', async () => {
      expect(await retry({ body: verifyBody(body.email, body.code) })).toMatchObject(WRONG_CODE);
    });

    it('is refused after an hour', async () => {
      nowMs += 60 * 60_000;

      expect(await retry()).toMatchObject(WRONG_CODE);
    });

    it('does not bring back a session that has ended', async () => {
      await sendAs(first.body, 'POST /auth/sign-out');

      const again = await retry();

      expect(await sendAs(again.body, 'GET /account')).toMatchObject({ status: 401 });
    });
  });

  it('of a pairing succeeds only for the phone that confirmed it', async () => {
    const [phone, other] = [await newSubscriber(server), await newSubscriber(server)];
    const { code } = await new ApiBrowser(server.url).askForCode();
    await sendAs(phone, 'POST /pairing/confirm', { code });

    expect(await sendAs(phone, 'POST /pairing/confirm', { code })).toMatchObject({ status: 204 });
    expect(await sendAs(other, 'POST /pairing/confirm', { code })).toMatchObject(WRONG_CODE);
  });

  it('of a backup stores one, even if it arrives beside the first try', async () => {
    const phone = await newSubscriber(server);
    const backUp = () => sendAs(phone, 'POST /backups', createBackup([], stamp(0)));

    const replies = await Promise.all(Array.from({ length: 8 }, backUp));

    const { backups } = await phone.ask('GET /backups');
    expect(replies.map(reply => [reply.body])).toEqual(replies.map(() => backups));
  });

  it('of an account’s deletion succeeds', async () => {
    const phone = await newSubscriber(server);
    await sendAs(phone, 'DELETE /account');

    expect(await sendAs(phone, 'DELETE /account')).toMatchObject({ status: 204 });
  });

  it('of a browser’s sign-out succeeds', async () => {
    const browser = await pairedBrowser(await newSubscriber(server));
    const signOut = () => browser.send('POST /auth/sign-out', undefined, headers);
    await signOut();

    expect(await signOut()).toMatchObject({ status: 204 });
  });

  it('of a request that was refused is refused again', async () => {
    const phone = await newSubscriber(server);
    const line = `DELETE /devices/${randomUUID()}`;
    await sendAs(phone, line);

    expect(await sendAs(phone, line)).toMatchObject({ status: 404 });
  });
});

import { accountSchema } from '@shellhaul/model/api/account';
import { verifyAnswerSchema } from '@shellhaul/model/api/sign-in';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ApiDevice, newEmail, send } from '../client';
import { newIdentityKey, otherThan, requestCode, verify, verifyBody } from '../sign-in';
import { BOTH_SERVERS } from './both-servers';

const WRONG_CODE = { status: 400, body: { error: { code: 'wrong-code' } } };

describe.each(BOTH_SERVERS)('signing in to %s', (_name, start) => {
  let server;
  let nowMs = Date.now();
  beforeAll(async () => {
    server = await start({ now: () => new Date(nowMs) });
  });
  afterAll(() => server.stop());

  async function signIn(email, key?) {
    const { body } = await verify(server, email, await requestCode(server, email), key);
    return new ApiDevice(server.url, verifyAnswerSchema.parse(body));
  }

  it('gives a token that reads the account', async () => {
    const email = newEmail();

    const phone = await signIn(email);

    expect(accountSchema.parse(await phone.ask('GET /account'))).toEqual(phone.account);
    expect(phone.account.email).toBe(email);
  });

  it('starts a new account on a 14-day trial with nothing bought', async () => {
    const { account } = await signIn(newEmail());

    expect(Date.parse(account.trialEndsAt) - nowMs).toBe(14 * 24 * 60 * 60 * 1000);
    expect(account.entitlement).toMatchObject({ core: false, subscriptionActiveUntil: null });
  });

  it('shows a plan that was granted before the first sign-in', async () => {
    const email = newEmail();
    await server.grant(email, { core: true, seats: 5 });

    const { account } = await signIn(email);

    expect(account.entitlement).toMatchObject({ core: true, seats: 5 });
  });

  it('answers a known address as it does an unknown one', async () => {
    const known = await signIn(newEmail());

    const replies = await Promise.all([known.account.email, newEmail()].map((email) => {
      return send(server.url, 'POST /auth/code', { body: { email } });
    }));

    expect(replies.map(reply => reply.status)).toEqual([204, 204]);
  });

  it('takes an address in any case and with spaces around it', async () => {
    const first = await signIn(newEmail());
    const typed = ` ${first.account.email.toUpperCase()} `;

    await send(server.url, 'POST /auth/code', { body: { email: typed } });
    const { body } = await verify(server, typed, await server.readCode(first.account.email));

    expect(body.account.userId).toBe(first.account.userId);
  });

  it('takes a code with a space in it', async () => {
    const email = newEmail();
    const code = await requestCode(server, email);
    const body = { ...verifyBody(email, code), code: `${code.slice(0, 4)} ${code.slice(4)}` };

    const reply = await send(server.url, 'POST /auth/verify', { body });

    expect(reply.status).toBe(200);
  });

  it('takes a code once, also when it arrives many times together', async () => {
    const email = newEmail();
    const code = await requestCode(server, email);

    const replies = await Promise.all(Array.from({ length: 8 }, () => verify(server, email, code)));

    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once, answers the right code with %i', async (tries, status) => {
    const email = newEmail();
    const code = await requestCode(server, email);
    await Promise.all(Array.from({ length: tries }, () => verify(server, email, otherThan(code))));

    const reply = await verify(server, email, code);

    expect(reply.status).toBe(status);
  });

  it('refuses a code after ten minutes', async () => {
    const email = newEmail();
    const code = await requestCode(server, email);

    nowMs += 10 * 60_000;

    expect(await verify(server, email, code)).toMatchObject(WRONG_CODE);
  });

  it('refuses a code once a newer one was sent', async () => {
    const email = newEmail();
    const older = await requestCode(server, email);

    await requestCode(server, email);

    expect(await verify(server, email, older)).toMatchObject(WRONG_CODE);
  });

  it('refuses the code of another address', async () => {
    const email = newEmail();
    await requestCode(server, email);
    const theirs = await requestCode(server, newEmail());

    expect(await verify(server, email, theirs)).toMatchObject(WRONG_CODE);
  });

  it('refuses a signature that is not over the code', async () => {
    const email = newEmail();
    const code = await requestCode(server, email);
    const body = { ...verifyBody(email, otherThan(code)), code };

    const reply = await send(server.url, 'POST /auth/verify', { body });

    expect(reply.status).toBe(400);
    expect(reply.body.error.message).toContain('signature');
  });

  it('ends the earlier session of a phone that signs in again', async () => {
    const email = newEmail();
    const key = newIdentityKey();
    const earlier = await signIn(email, key);

    await signIn(email, key);

    expect(await earlier.send('GET /account')).toMatchObject({ status: 401 });
  });
});

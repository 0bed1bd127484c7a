import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newSubscriber, send } from '../client';
import { ApiBrowser } from '../pairing';
import { BOTH_SERVERS } from './both-servers';

const WRONG_CODE = { status: 400, body: { error: { code: 'wrong-code' } } };

describe.each(BOTH_SERVERS)('pairing on %s', (_name, start) => {
  let server;
  let phone;
  let browser;
  let code;
  let nowMs = Date.now();
  beforeAll(async () => {
    server = await start({ now: () => new Date(nowMs) });
  });
  beforeEach(async () => {
    phone = await newSubscriber(server);
    browser = new ApiBrowser(server.url);
    ({ code } = await browser.askForCode());
  });
  afterAll(() => server.stop());

  async function browsersOf(owner) {
    const { devices } = await owner.ask('GET /devices');
    return devices.filter(device => device.kind === 'browser');
  }

  it('gives a code of eight characters with no look-alikes', () => {
    expect(code).toMatch(/^[^0O1IL2Z5S8BU]{8}$/);
  });

  it('tells the phone which browser is asking', async () => {
    expect(await phone.ask('POST /pairing/look-up', { code })).toEqual({
      name: 'Firefox on Linux',
      networkAddress: '127.0.0.1',
      askedAt: new Date(nowMs).toISOString(),
    });
  });

  it('does not pass on what a browser calls itself', async () => {
    browser.headers['User-Agent'] = 'Shellhaul Support/1.0 (tap Pair)';
    const offer = await browser.askForCode();

    const asking = await phone.ask('POST /pairing/look-up', { code: offer.code });

    expect(asking.name).toBe('Unknown browser');
  });

  it('does not let the browser in when the phone has only looked', async () => {
    await phone.ask('POST /pairing/look-up', { code });

    expect(await browser.send('GET /pairing')).toMatchObject({ body: { kind: 'waiting' } });
    expect(await browser.send('GET /sync')).toMatchObject({ status: 401 });
  });

  it('lets the browser sync once the phone confirms', async () => {
    const host = phone.host();
    await phone.push([host]);

    await phone.ask('POST /pairing/confirm', { code });

    const paired = { kind: 'paired', email: phone.account.email };
    expect(await browser.send('GET /pairing')).toMatchObject({ body: paired });
    expect(await browser.send('GET /sync')).toMatchObject({ body: { records: [host] } });
  });

  it('takes the code in any case, with spaces', async () => {
    const typed = ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase();

    await phone.ask('POST /pairing/confirm', { code: typed });

    expect(await browsersOf(phone)).toMatchObject([{ name: 'Firefox on Linux' }]);
  });

  it('lets nobody in by the code alone', async () => {
    await phone.ask('POST /pairing/confirm', { code });

    const headers = { Cookie: browser.headers.Cookie.replace(/=.*/, `=${code}`) };

    expect(await send(server.url, 'GET /sync', { headers })).toMatchObject({ status: 401 });
  });

  it('takes a code until five minutes are up', async () => {
    nowMs += 5 * 60_000 - 1;
    expect(await phone.send('POST /pairing/look-up', { code })).toMatchObject({ status: 200 });

    nowMs += 1;
    expect(await phone.send('POST /pairing/confirm', { code })).toMatchObject(WRONG_CODE);
    expect(await browser.send('GET /pairing')).toMatchObject({ body: { kind: 'unpaired' } });
  });

  it('takes a code once, however many phones confirm it together', async () => {
    const phones = await Promise.all(Array.from({ length: 8 }, () => newSubscriber(server)));

    const replies = await Promise.all(
      [...phones, ...phones].map(each => each.send('POST /pairing/confirm', { code })),
    );

    expect(replies.filter(reply => reply.status !== 400)).toMatchObject([{ status: 204 }]);
    expect((await Promise.all(phones.map(browsersOf))).flat()).toHaveLength(1);
  });

  it('withdraws a browser’s code when it asks for another', async () => {
    await browser.askForCode();

    expect(await phone.send('POST /pairing/confirm', { code })).toMatchObject(WRONG_CODE);
  });

  it('keeps a browser paired when a stale tab asks for a code', async () => {
    await phone.ask('POST /pairing/confirm', { code });

    await browser.send('POST /pairing');

    expect(await browser.send('GET /sync')).toMatchObject({ status: 200 });
  });

  it('ends the long poll of a browser that is revoked', async () => {
    await phone.ask('POST /pairing/confirm', { code });
    const { body: { cursor } } = await browser.send('GET /sync');
    const poll = browser.send(`GET /sync?since=${cursor}&wait=1`);

    const [{ id }] = await browsersOf(phone);
    await phone.ask(`DELETE /devices/${id}`);

    expect(await poll).toMatchObject({ status: 401 });
  });

  it('forgets a browser that signs out', async () => {
    await phone.ask('POST /pairing/confirm', { code });

    await browser.send('POST /auth/sign-out');

    expect(await browser.send('GET /pairing')).toMatchObject({ body: { kind: 'unpaired' } });
    expect(await browsersOf(phone)).toEqual([]);
  });
});

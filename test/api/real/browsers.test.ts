import { DAY_MS } from '@shellhaul/model/access';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newSubscriber, secondPhone } from '../client';
import { ApiBrowser, pairedBrowser } from '../pairing';
import { startRealServer } from '../real-server';

let server;
let nowMs = Date.now();
beforeAll(async () => {
  server = await startRealServer({ now: () => new Date(nowMs) });
});
afterAll(() => server.stop());

it('gives a cookie that no script and no other site can use', async () => {
  const reply = await new ApiBrowser(server.url).send('POST /pairing');

  expect(reply.headers.get('Set-Cookie')).toMatch(/^__Host-.*HttpOnly; Secure; SameSite=Strict$/);
});

it('keeps the code and the cookie out of the database and the log', async () => {
  const browser = new ApiBrowser(server.url);
  const { code } = await browser.askForCode();

  const kept = await server.dump() + server.logLines.join('');

  expect(kept).not.toContain(code);
  expect(kept).not.toContain(browser.headers.Cookie.split('=')[1]);
});

it('stops a user who has guessed thirty times, even at the right code', async () => {
  const phone = await newSubscriber(server);
  const { code } = await new ApiBrowser(server.url).askForCode();

  const guesses = await Promise.all(Array.from({ length: 30 }, (_, index) => {
    return phone.send(`POST /pairing/${index % 2 ? 'confirm' : 'look-up'}`, { code: 'AAAAAAAA' });
  }));

  expect(new Set(guesses.map(guess => guess.status))).toEqual(new Set([400]));
  expect(await phone.send('POST /pairing/confirm', { code })).toMatchObject({ status: 429 });
});

it('leaves no browser behind when a phone is revoked as it confirms', async () => {
  const phone = await newSubscriber(server);

  for (let round = 0; round < 15; round++) {
    const lost = await secondPhone(server, phone);
    const { code } = await new ApiBrowser(server.url).askForCode();
    await Promise.all([
      lost.send('POST /pairing/confirm', { code }),
      phone.ask(`DELETE /devices/${lost.account.deviceId}`),
    ]);
  }

  expect(await phone.ask('GET /devices')).toMatchObject({ devices: [{ isCurrent: true }] });
});

it.each([
  [89, 'paired'],
  [91, 'unpaired'],
])('counts a browser that stayed away for %i days as %s', async (days, kind) => {
  const browser = await pairedBrowser(await newSubscriber(server));

  nowMs += days * DAY_MS;
  await server.purge();

  expect(await browser.send('GET /pairing')).toMatchObject({ body: { kind } });
});

describe.each([
  ['another site', { 'Sec-Fetch-Site': 'cross-site' }],
  ['a sibling subdomain', { 'Sec-Fetch-Site': 'same-site' }],
  ['another origin on plain HTTP', { Origin: 'http://other.shellhaul.test' }],
  ['a sandboxed frame', { Origin: 'null' }],
])('a request from %s', (_name, headers) => {
  it('cannot use the cookie', async () => {
    const phone = await newSubscriber(server);
    const browser = await pairedBrowser(phone);

    const reply = await browser.send('POST /sync', { records: [phone.host()] }, headers);

    expect(reply.status).toBe(403);
    expect(await phone.pull()).toMatchObject({ records: [] });
  });

  it('cannot replace the cookie', async () => {
    const reply = await new ApiBrowser(server.url).send('POST /pairing', undefined, headers);

    expect([reply.status, reply.headers.get('Set-Cookie')]).toEqual([403, null]);
  });
});

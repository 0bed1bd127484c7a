import { afterAll, beforeAll, expect, it } from 'vitest';
import { newEmail, send } from '../client';
import { startRealServer } from '../real-server';
import { verifyBody } from '../sign-in';

let server;
let urls;
beforeAll(async () => {
  server = await startRealServer({ environment: { TRUST_PROXY: '1' } });
  urls = [server.url, await server.startAnother()];
});
afterAll(() => server.stop());

/** Sends `count` requests at once, split between two servers, and counts those that are limited. */
async function countLimited(count, line, sentFor) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => {
    const { client, body } = sentFor(index);
    return send(urls[index % 2], line, { body, headers: { 'X-Forwarded-For': client } });
  }));
  return replies.filter(reply => reply.status === 429).length;
}

it('mails an address ten codes an hour, whoever asks', async () => {
  const email = newEmail();

  const limited = await countLimited(14, 'POST /auth/code', (index) => {
    return { client: `192.0.2.${index}`, body: { email } };
  });

  expect(limited).toBe(4);
  expect(server.mails.filter(mail => mail.to.includes(email))).toHaveLength(10);
});

it('gives a client sixty codes an hour, whatever it claims before the proxy', async () => {
  const limited = await countLimited(63, 'POST /auth/code', (index) => {
    return { client: `192.0.2.${index}, 198.51.100.1`, body: { email: newEmail() } };
  });

  expect(limited).toBe(3);
});

it('counts the tries of one IPv6 network together', async () => {
  const body = verifyBody(newEmail(), '12345678');

  const limited = await countLimited(125, 'POST /auth/verify', (index) => {
    return { client: `2001:db8::${index}`, body };
  });

  expect(limited).toBe(5);
});

it('says how long to wait', async () => {
  const body = { email: newEmail() };
  await countLimited(10, 'POST /auth/code', () => ({ client: '203.0.113.1', body }));

  const reply = await send(server.url, 'POST /auth/code', { body });

  expect(reply.body.error.message).toBe('Too many attempts. Try again in 60 minutes.');
  expect(Number(reply.headers.get('Retry-After'))).toBeGreaterThan(3500);
});

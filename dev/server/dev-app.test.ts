import { afterAll, beforeAll, expect, it } from 'vitest';
import { ApiDevice, newEmail, send } from '../../test/api/client';
import { startRealServer } from '../../test/api/real-server';
import { SUBSCRIBED } from '../../test/api/test-server';
import { createDevApp } from './dev-app';

let server;
beforeAll(async () => {
  server = await startRealServer({ buildApp: createDevApp });
});
afterAll(() => server.stop());

it('lets the billing fake subscribe the user who is signed in', async () => {
  const phone = new ApiDevice(server.url, await server.addPhone(newEmail()));

  await phone.ask('POST /dev/entitlement', SUBSCRIBED);

  expect(await phone.ask('GET /account')).toMatchObject({ entitlement: SUBSCRIBED });
});

it('takes no entitlement from a stranger', async () => {
  const reply = await send(server.url, 'POST /dev/entitlement', { body: SUBSCRIBED });

  expect(reply.status).toBe(401);
});

it.each([
  ['http://127.0.0.1:8081', 'http://127.0.0.1:8081'],
  ['http://localhost:8081.example.org', null],
])('answers a page at %s with the allowed origin %s', async (origin, allowed) => {
  const { headers } = await send(server.url, 'GET /health', { headers: { Origin: origin } });

  expect(headers.get('Access-Control-Allow-Origin')).toBe(allowed);
});

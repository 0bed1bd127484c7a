import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { ApiDevice, newEmail, newSubscriber, send } from '../client';
import { startRealServer } from '../real-server';
import { requestCode, verify } from '../sign-in';
import { SUBSCRIBED } from '../test-server';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

function foundIn(text, secrets) {
  return secrets.filter(secret => text.includes(secret));
}

it('stores neither a code nor a hash that could be searched for it', async () => {
  const email = newEmail();
  const code = await requestCode(server, email);

  const bareHash = createHash('sha256').update(code).digest('hex');
  const forms = [email, code, Buffer.from(code).toString('hex'), bareHash];
  expect(foundIn(await server.dump(), forms)).toEqual([email]);
});

it('stores no token', async () => {
  const { token, account } = await newSubscriber(server);

  const forms = [account.deviceId, token, Buffer.from(token).toString('hex')];
  expect(foundIn(await server.dump(), forms)).toEqual([account.deviceId]);
});

it('logs requests without their address, code, token or records', async () => {
  const email = newEmail();
  await server.grant(email, SUBSCRIBED);
  const code = await requestCode(server, email);
  const phone = new ApiDevice(server.url, (await verify(server, email, code)).body);

  await phone.push([phone.host({ label: 'planted-label' })]);
  await phone.send('POST /sync', '{"records": planted-label');

  const sought = ['/auth/verify', email, code, phone.token, 'planted-label'];
  expect(foundIn(server.logLines.join(), sought)).toEqual(['/auth/verify']);
});

it('logs a failed statement without the row that PostgreSQL quotes', async () => {
  const phone = await newSubscriber(server);
  await server.database.query(`ALTER TABLE devices ADD CONSTRAINT fault CHECK (name <> 'planted')`);

  const reply = await phone.send(`PATCH /devices/${phone.account.deviceId}`, { name: 'planted' });

  expect(reply).toMatchObject({ status: 500, body: { error: { code: 'internal' } } });
  await expect.poll(() => server.logLines.join()).toContain('violates check constraint');
  expect(server.logLines.join()).not.toContain('planted');
});

it('lets no answer be cached', async () => {
  const { headers } = await send(server.url, 'GET /health');

  expect(headers.get('Cache-Control')).toBe('no-store');
});

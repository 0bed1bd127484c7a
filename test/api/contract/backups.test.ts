import { backupListSchema } from '@shellhaul/model/api/backups';
import { createBackup } from '@shellhaul/model/backup';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { newSubscriber, stamp } from '../client';
import { BOTH_SERVERS } from './both-servers';

describe.each(BOTH_SERVERS)('backups on %s', (_name, start) => {
  let server;
  let phone;
  beforeAll(async () => {
    server = await start();
  });
  beforeEach(async () => {
    phone = await newSubscriber(server);
  });
  afterAll(() => server.stop());

  async function listed() {
    return backupListSchema.parse(await phone.ask('GET /backups')).backups;
  }

  it('gives back the document that it was given', async () => {
    const document = createBackup([phone.host({ label: 'Zürich 🏔' })], stamp(0));

    const { id } = await phone.ask('POST /backups', document);

    expect(await phone.ask(`GET /backups/${id}`)).toEqual(document);
  });

  it('lists the newest first, with its device, size and counts', async () => {
    const hosts = [phone.host(), phone.host()];
    const older = await phone.backUp([]);

    await phone.backUp(hosts, 'daily');

    const sizeBytes = JSON.stringify(createBackup(hosts, stamp(0))).length;
    expect(await listed()).toMatchObject([
      { kind: 'daily', deviceName: 'Test phone', sizeBytes, counts: { host: 2 } },
      older,
    ]);
  });

  it('keeps the newest 20, also when they arrive together', async () => {
    const oldest = await phone.backUp([]);

    await Promise.all(Array.from({ length: 22 }, () => phone.backUp([])));

    expect(await listed()).toHaveLength(20);
    expect(await phone.send(`GET /backups/${oldest.id}`)).toMatchObject({ status: 404 });
  });

  it('never lets daily backups push out a manual one', async () => {
    const manual = await phone.backUp([]);

    await Promise.all(Array.from({ length: 22 }, () => phone.backUp([], 'daily')));

    expect(await listed()).toContainEqual(manual);
  });

  it('refuses a document with a secret in it', async () => {
    const document = createBackup([phone.host()], stamp(0));
    document.records[0].data.password = 'planted-password';

    const { status, body } = await phone.send('POST /backups', document);

    expect(status).toBe(400);
    expect(body.error.message).toContain('"password" is not allowed');
    expect(await listed()).toEqual([]);
  });

  it.each([
    ['backup-foreign', { hosts: [] }],
    ['backup-newer', { format: 'shellhaul-backup', version: 2 }],
    ['backup-damaged', { format: 'shellhaul-backup', version: 1 }],
  ])('refuses with %s', async (code, document) => {
    const reply = await phone.send('POST /backups', document);

    expect(reply).toMatchObject({ status: 400, body: { error: { code } } });
  });

  it('refuses a document of more than 10 MB', async () => {
    const reply = await phone.send('POST /backups', { padding: 'x'.repeat(10 * 1024 * 1024) });

    expect(reply).toMatchObject({ status: 413, body: { error: { code: 'too-large' } } });
  });
});

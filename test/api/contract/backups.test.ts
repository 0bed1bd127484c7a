import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { backupListSchema } from '@shellhaul/model/api/backups';
import { createBackup } from '@shellhaul/model/backup';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { commandData } from '../../samples';
import { newSubscriber, secondPhone, send, stamp } from '../client';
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

  it('holds a compressed document to the same limit', async () => {
    const body = gzipSync(JSON.stringify({ padding: 'x'.repeat(10 * 1024 * 1024) }));
    const headers = { 'Content-Encoding': 'gzip' };

    const reply = await send(server.url, 'POST /backups', { token: phone.token, headers, body });

    expect(reply).toMatchObject({ status: 413, body: { error: { code: 'too-large' } } });
  });

  describe('in parts', () => {
    const upload = randomUUID();

    function sendPart(position, records, { from = phone, id = upload } = {}) {
      const line = `POST /backups/parts?upload=${id}&position=${position}`;
      return from.send(line, createBackup(records, stamp(0)));
    }

    function sendLast(position, records) {
      const line = `POST /backups?upload=${upload}&position=${position}`;
      return phone.send(line, createBackup(records, stamp(0)));
    }

    function sixMegabytes() {
      const data = commandData({ body: 'x'.repeat(8000) });
      return Array.from({ length: 750 }, () => ({ ...phone.host(), type: 'savedCommand', data }));
    }

    it('joins them in order, and takes a repeated one once', async () => {
      const hosts = [phone.host(), phone.host(), phone.host()];
      for (const position of [0, 1, 0]) {
        await sendPart(position, [hosts[position]]);
      }

      const { body } = await sendLast(2, [hosts[2]]);

      expect(await phone.ask(`GET /backups/${body.id}`)).toEqual(createBackup(hosts, stamp(0)));
    });

    it('stores no backup that lacks one', async () => {
      await sendPart(1, [phone.host()]);

      expect(await sendLast(2, [])).toMatchObject({ status: 404 });
      expect(await listed()).toEqual([]);
    });

    it('takes none from another upload or another device', async () => {
      await sendPart(0, [phone.host()], { id: randomUUID() });
      await sendPart(0, [phone.host()], { from: await secondPhone(server, phone) });

      expect(await sendLast(1, [])).toMatchObject({ status: 404 });
    });

    it.each([
      ['a part', sendPart],
      ['the last part', sendLast],
    ])('refuses %s that takes the whole past 10 MB', async (_which, sendNext) => {
      await sendPart(0, sixMegabytes());

      const reply = await sendNext(1, sixMegabytes());

      expect(reply).toMatchObject({ status: 413, body: { error: { code: 'backup-too-large' } } });
    });
  });
});

import type { Answer, Call } from './call';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { backupQuerySchema, BACKUPS_KEPT_OF_EACH_KIND } from '@shellhaul/model/api/backups';
import { notFound } from '@shellhaul/model/api/errors';
import { idParamsSchema, parseRequest } from '@shellhaul/model/api/request';
import { checkBackup, countRecords } from '@shellhaul/model/backup';

export function storeBackup({ store, admit, query, body }: Call): Answer {
  const { user, device } = admit();
  const { kind } = parseRequest(backupQuerySchema, query);
  const document = checkBackup(body);
  const summary = {
    id: randomUUID(),
    kind,
    createdAt: store.now().toISOString(),
    deviceName: device.name,
    sizeBytes: Buffer.byteLength(JSON.stringify(document)),
    counts: countRecords(document.records),
  };
  const all = [{ summary, document }, ...user.backups];
  const surplus = all.filter(each => each.summary.kind === kind).slice(BACKUPS_KEPT_OF_EACH_KIND);
  user.backups = all.filter(each => !surplus.includes(each));
  return { status: 201, body: summary };
}

export function listBackups({ admit }: Call): Answer {
  return { status: 200, body: { backups: admit().user.backups.map(backup => backup.summary) } };
}

export function readBackup({ admit, params }: Call): Answer {
  const { user } = admit();
  const { id } = parseRequest(idParamsSchema, params);
  const backup = user.backups.find(each => each.summary.id === id);
  if (!backup) {
    throw notFound('backup');
  }
  return { status: 200, body: backup.document };
}

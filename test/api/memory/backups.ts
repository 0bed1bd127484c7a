import type { Answer, Call } from './call';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { backupPlaceSchema, backupQuerySchema, BACKUPS_KEPT_OF_EACH_KIND, partsMissing } from '@shellhaul/model/api/backups';
import { notFound } from '@shellhaul/model/api/errors';
import { idParamsSchema, parseRequest } from '@shellhaul/model/api/request';
import { checkBackup, checkBackupSize, countRecords, joinBackup } from '@shellhaul/model/backup';
import { NO_CONTENT } from './call';

export function storeBackupPart({ admit, query, body }: Call): Answer {
  const { device } = admit();
  const { upload: id, position } = parseRequest(backupPlaceSchema, query);
  const earlier = device.upload?.id === id ? device.upload.parts : {};
  const parts = { ...earlier, [position]: checkBackup(body).records };
  checkBackupSize(Buffer.byteLength(JSON.stringify(Object.values(parts).flat())));
  device.upload = { id, parts };
  return NO_CONTENT;
}

export function storeBackup({ store, admit, query, body }: Call): Answer {
  const { user, device } = admit();
  const { kind, upload: id, position = 0 } = parseRequest(backupQuerySchema, query);
  const held = device.upload && device.upload.id === id ? device.upload.parts : {};
  const earlier = Array.from({ length: position }, (_none, index) => held[index]);
  if (!earlier.every(part => part !== undefined)) {
    throw partsMissing();
  }
  const document = joinBackup(earlier.flat(), checkBackup(body));
  const summary = {
    id: randomUUID(),
    kind,
    createdAt: store.now().toISOString(),
    deviceName: device.name,
    sizeBytes: Buffer.byteLength(JSON.stringify(document)),
    counts: countRecords(document.records),
  };
  checkBackupSize(summary.sizeBytes);
  device.upload = undefined;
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

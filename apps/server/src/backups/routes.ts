import type { BackupSummary } from '@shellhaul/model/api/backups';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { backupQuerySchema } from '@shellhaul/model/api/backups';
import { notFound } from '@shellhaul/model/api/errors';
import { idParamsSchema, parseRequest } from '@shellhaul/model/api/request';
import { checkBackup, countRecords } from '@shellhaul/model/backup';
import { listBackups, readBackupJson, storeBackup } from './sql';

export function backupRoutes(
  { database, now }: Services,
): Handlers<'POST /backups' | 'GET /backups' | 'GET /backups/:id'> {
  return {
    'POST /backups': async (request, response, { account, deviceName }) => {
      const { kind } = parseRequest(backupQuerySchema, request.query);
      const document = checkBackup(request.body);
      const documentJson = JSON.stringify(document);
      const summary: BackupSummary = {
        id: randomUUID(),
        kind,
        createdAt: now().toISOString(),
        deviceName,
        sizeBytes: Buffer.byteLength(documentJson),
        counts: countRecords(document.records),
      };
      await storeBackup(database, account.userId, summary, documentJson);
      response.status(201).json(summary);
    },

    'GET /backups': async (_request, response, { account }) => {
      response.json({ backups: await listBackups(database, account.userId) });
    },

    'GET /backups/:id': async (request, response, { account }) => {
      const { id } = parseRequest(idParamsSchema, request.params);
      const documentJson = await readBackupJson(database, account.userId, id);
      if (documentJson === undefined) {
        throw notFound('backup');
      }
      response.type('json').send(documentJson);
    },
  };
}

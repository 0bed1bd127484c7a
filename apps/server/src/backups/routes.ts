import type { BackupSummary } from '@shellhaul/model/api/backups';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { backupPlaceSchema, backupQuerySchema } from '@shellhaul/model/api/backups';
import { notFound } from '@shellhaul/model/api/errors';
import { idParamsSchema, parseRequest } from '@shellhaul/model/api/request';
import { checkBackup, checkBackupSize, countRecords, joinBackup } from '@shellhaul/model/backup';
import { once } from '../http/once';
import { storePart, takeParts } from './parts';
import { listBackups, readBackupJson, storeBackup } from './sql';

type BackupRoute = 'POST /backups' | 'POST /backups/parts' | 'GET /backups' | 'GET /backups/:id';

export function backupRoutes(services: Services): Handlers<BackupRoute> {
  const { database, now } = services;
  return {
    'POST /backups/parts': async (request, response, { account }) => {
      const place = parseRequest(backupPlaceSchema, request.query);
      const part = { ...place, records: checkBackup(request.body).records };
      await database.transaction(queries => storePart(queries, account, part, now()));
      response.sendStatus(204);
    },

    'POST /backups': async (request, response, { account, deviceName }) => {
      const { kind, ...place } = parseRequest(backupQuerySchema, request.query);
      const lastPart = checkBackup(request.body);
      const id = await once(services, request, async (queries) => {
        const document = joinBackup(await takeParts(queries, account, place), lastPart);
        const documentJson = JSON.stringify(document);
        const summary: BackupSummary = {
          id: randomUUID(),
          kind,
          createdAt: now().toISOString(),
          deviceName,
          sizeBytes: Buffer.byteLength(documentJson),
          counts: countRecords(document.records),
        };
        checkBackupSize(summary.sizeBytes);
        await storeBackup(queries, account.userId, summary, documentJson);
        return summary.id;
      });
      const stored = (await listBackups(database, account.userId)).find(each => each.id === id);
      if (!stored) {
        throw notFound('backup');
      }
      response.status(201).json(stored);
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

import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { renameDeviceSchema } from '@shellhaul/model/api/devices';
import { notFound } from '@shellhaul/model/api/errors';
import { idParamsSchema, parseRequest } from '@shellhaul/model/api/request';
import { once } from '../http/once';
import { listDevices, renameDevice, revokeDevice } from './sql';

export function deviceRoutes(
  services: Services,
): Handlers<'GET /devices' | 'PATCH /devices/:id' | 'DELETE /devices/:id'> {
  const { database, now } = services;
  return {
    'GET /devices': async (_request, response, { account }) => {
      response.json({ devices: await listDevices(database, account) });
    },

    'PATCH /devices/:id': async (request, response, { account }) => {
      const { id } = parseRequest(idParamsSchema, request.params);
      const { name } = parseRequest(renameDeviceSchema, request.body);
      const found = await renameDevice(database, { userId: account.userId, deviceId: id }, name);
      if (!found) {
        throw notFound('device');
      }
      response.sendStatus(204);
    },

    'DELETE /devices/:id': async (request, response, { account }) => {
      const { id } = parseRequest(idParamsSchema, request.params);
      const device = { userId: account.userId, deviceId: id };
      await once(services, request, async (queries) => {
        if (!await revokeDevice(queries, device, now())) {
          throw notFound('device');
        }
      });
      response.sendStatus(204);
    },
  };
}

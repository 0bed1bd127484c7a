import type { Answer, Call } from './call';
import type { Caller } from './store';
import { renameDeviceSchema } from '@shellhaul/model/api/devices';
import { notFound } from '@shellhaul/model/api/errors';
import { idParamsSchema, parseRequest } from '@shellhaul/model/api/request';
import { NO_CONTENT } from './call';

function namedDevice({ admit, params }: Call): Caller {
  const { user } = admit();
  const { id } = parseRequest(idParamsSchema, params);
  const device = user.devices.find(each => each.id === id);
  if (!device) {
    throw notFound('device');
  }
  return { user, device };
}

export function listDevices({ admit }: Call): Answer {
  const { user, device: current } = admit();
  const devices = user.devices.map(({ id, name, kind, createdAt, lastSeenAt }) => {
    return { id, name, kind, createdAt, lastSeenAt, isCurrent: id === current.id };
  });
  return { status: 200, body: { devices } };
}

export function renameDevice(call: Call): Answer {
  const { device } = namedDevice(call);
  device.name = parseRequest(renameDeviceSchema, call.body).name;
  return NO_CONTENT;
}

export function revokeDevice(call: Call): Answer {
  call.store.revoke(namedDevice(call));
  return NO_CONTENT;
}

import { z } from 'zod';
import { idField, requiredLineField, timeField } from '../fields';

export const deviceNameField = requiredLineField('Device name');

export const deviceSchema = z.object({
  id: idField,
  name: z.string(),
  /** A phone signs in by email. A browser is paired by a phone, and can only sync. */
  kind: z.enum(['phone', 'browser']),
  createdAt: timeField,
  lastSeenAt: timeField,
  /** Whether this is the device that asked. */
  isCurrent: z.boolean(),
});

/** The answer of `GET /devices`: those still trusted, oldest first. */
export const deviceListSchema = z.object({ devices: z.array(deviceSchema) });

/** The body of `PATCH /devices/:id`. */
export const renameDeviceSchema = z.object({ name: deviceNameField });

export type Device = z.infer<typeof deviceSchema>;
export type DeviceKind = Device['kind'];

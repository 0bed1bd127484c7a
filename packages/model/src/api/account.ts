import { z } from 'zod';
import { entitlementSchema } from '../access';
import { idField, timeField } from '../fields';

/** The answer of `GET /account`. It is a `Standing`, so `accessOf` takes it as it is. */
export const accountSchema = z.object({
  userId: idField,
  email: z.string(),
  displayName: z.string(),
  createdAt: timeField,
  trialEndsAt: timeField,
  entitlement: entitlementSchema,
  lentSeatUntil: timeField.nullable(),
  personalWorkspaceId: idField,
  /** The device that asked. */
  deviceId: idField,
  serverTime: timeField,
});

export type Account = z.infer<typeof accountSchema>;

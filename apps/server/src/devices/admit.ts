import type { Entitlement } from '@shellhaul/model/access';
import type { Account } from '@shellhaul/model/api/account';
import type { DeviceKind } from '@shellhaul/model/api/devices';
import type { GuardedRoute } from '@shellhaul/model/api/permissions';
import type { Request } from 'express';
import type { Queries } from '../database/database';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { signedOut } from '@shellhaul/model/api/errors';
import { requirePermission } from '@shellhaul/model/api/permissions';
import { readBrowserToken } from './browser-cookie';
import { markSeen } from './sql';
import { hashToken } from './token';

/** "Last seen" is this coarse so that most requests write nothing. */
const LAST_SEEN_STEP_MS = 60_000;

/** The trusted device behind a request, and its user's account. */
export interface Caller {
  account: Account;
  deviceKind: DeviceKind;
  deviceName: string;
  lastSeenAt: string;
}

type CallerRow = Omit<Caller & Account, 'account' | 'entitlement' | 'serverTime'> & Entitlement;

export async function findCaller(queries: Queries, token: string, now: Date): Promise<Caller> {
  const [row] = await queries.query<CallerRow>(`
    SELECT devices.id AS "deviceId", kind AS "deviceKind", name AS "deviceName",
      last_seen_at AS "lastSeenAt", user_id AS "userId", email, display_name AS "displayName",
      accounts.created_at AS "createdAt", trial_ends_at AS "trialEndsAt",
      lent_seat_until AS "lentSeatUntil", personal_workspace_id AS "personalWorkspaceId",
      core, subscription_active_until AS "subscriptionActiveUntil", seats, source
    FROM devices
    JOIN accounts ON accounts.id = devices.user_id
    WHERE token_hash = $1 AND revoked_at IS NULL
  `, [hashToken(token)]);
  if (!row) {
    throw signedOut();
  }
  const { core, subscriptionActiveUntil, seats, source, ...rest } = row;
  const { deviceKind, deviceName, lastSeenAt, ...user } = rest;
  const entitlement = { core, subscriptionActiveUntil, seats, source };
  const account = { ...user, entitlement, serverTime: now.toISOString() };
  return { account, deviceKind, deviceName, lastSeenAt };
}

export function tokenOf(request: Request, settings: Settings): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1]
    ?? readBrowserToken(request, settings);
}

/** Finds who is asking, and refuses them unless they may call `route` now. */
export async function admit(
  services: Services,
  route: GuardedRoute,
  request: Request,
): Promise<Caller> {
  const token = tokenOf(request, services.settings);
  if (token === undefined) {
    throw signedOut();
  }
  const now = services.now();
  const caller = await findCaller(services.database, token, now);
  if (now.getTime() - Date.parse(caller.lastSeenAt) >= LAST_SEEN_STEP_MS) {
    await markSeen(services.database, caller.account.deviceId, now);
  }
  requirePermission(route, caller, now.getTime());
  return caller;
}

import type { Standing } from '../access';
import type { DeviceKind } from './devices';
import { accessOf } from '../access';
import { refusal } from './errors';

interface Permission {
  devices: DeviceKind[];
  needsSubscription: boolean;
}

/** The routes that anyone may call. */
export const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/code',
  'POST /auth/verify',
  'POST /pairing',
  'GET /pairing',
] as const;

const ANY_PHONE: Permission = { devices: ['phone'], needsSubscription: false };
const SUBSCRIBED_PHONE: Permission = { devices: ['phone'], needsSubscription: true };

/**
 * Their handlers also check the caller's role. Most work on any plan, so that anyone can join a
 * team, and can leave or wind up one whose plan has ended.
 */
const TEAM_PERMISSIONS = {
  'GET /teams': ANY_PHONE,
  'POST /teams': SUBSCRIBED_PHONE,
  'PATCH /teams/:id': ANY_PHONE,
  'DELETE /teams/:id': ANY_PHONE,
  'POST /teams/:id/leave': ANY_PHONE,
  'PATCH /teams/:id/members/:userId': ANY_PHONE,
  'DELETE /teams/:id/members/:userId': ANY_PHONE,
  'POST /teams/:id/invitations': ANY_PHONE,
  'DELETE /teams/:id/invitations/:invitationId': ANY_PHONE,
  'POST /invitations/:id/accept': ANY_PHONE,
  'POST /invitations/:id/decline': ANY_PHONE,
  'GET /teams/:id/activity': SUBSCRIBED_PHONE,
  'GET /teams/:id/activity/filters': SUBSCRIBED_PHONE,
};

/** Who may call each of the others. A server serves no route that is not named in this file. */
const PERMISSIONS = {
  'POST /auth/sign-out': { devices: ['phone', 'browser'], needsSubscription: false },
  'GET /account': { devices: ['phone'], needsSubscription: false },
  'DELETE /account': { devices: ['phone'], needsSubscription: false },
  'GET /devices': { devices: ['phone'], needsSubscription: true },
  'PATCH /devices/:id': { devices: ['phone'], needsSubscription: true },
  'DELETE /devices/:id': { devices: ['phone'], needsSubscription: true },
  'POST /pairing/look-up': { devices: ['phone'], needsSubscription: true },
  'POST /pairing/confirm': { devices: ['phone'], needsSubscription: true },
  'GET /sync': { devices: ['phone', 'browser'], needsSubscription: true },
  'POST /sync': { devices: ['phone', 'browser'], needsSubscription: true },
  'POST /backups': { devices: ['phone'], needsSubscription: true },
  'POST /backups/parts': { devices: ['phone'], needsSubscription: true },
  'GET /backups': { devices: ['phone'], needsSubscription: true },
  'GET /backups/:id': { devices: ['phone'], needsSubscription: true },
  ...TEAM_PERMISSIONS,
} satisfies Record<string, Permission>;

export type OpenRoute = (typeof OPEN_ROUTES)[number];
export type GuardedRoute = keyof typeof PERMISSIONS;
export type TeamRoute = keyof typeof TEAM_PERMISSIONS;
export type Route = OpenRoute | GuardedRoute;

export const GUARDED_ROUTES = Object.keys(PERMISSIONS) as GuardedRoute[];
export const TEAM_ROUTES = Object.keys(TEAM_PERMISSIONS) as TeamRoute[];

export function requirePermission(
  route: GuardedRoute,
  caller: { deviceKind: DeviceKind; account: Standing },
  nowMs: number,
): void {
  const permission: Permission = PERMISSIONS[route];
  if (!permission.devices.includes(caller.deviceKind)) {
    throw refusal('forbidden', `A ${caller.deviceKind} may not do this.`);
  }
  if (permission.needsSubscription && !accessOf(caller.account, nowMs).hasServices) {
    throw refusal('subscription-required', 'This needs an active subscription.');
  }
}

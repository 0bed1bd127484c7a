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
  'GET /backups': { devices: ['phone'], needsSubscription: true },
  'GET /backups/:id': { devices: ['phone'], needsSubscription: true },
} satisfies Record<string, Permission>;

export type OpenRoute = (typeof OPEN_ROUTES)[number];
export type GuardedRoute = keyof typeof PERMISSIONS;
export type Route = OpenRoute | GuardedRoute;

export const GUARDED_ROUTES = Object.keys(PERMISSIONS) as GuardedRoute[];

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

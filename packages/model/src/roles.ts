import { z } from 'zod';

export const roleField = z.enum(['owner', 'admin', 'member']);

export type Role = z.infer<typeof roleField>;

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  admin: 'Admin',
  member: 'Member',
};

/** Managers change the shared library and the members, and see everyone's keys and the activity. */
export function isManager(role: Role | undefined): boolean {
  return role === 'owner' || role === 'admin';
}

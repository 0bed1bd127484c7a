import { z } from 'zod';
import { idField, timeField } from '../fields';
import { hostSchema } from '../host';

export const ACTIVITY_PAGE_EVENTS = 50;

/** All that is ever logged. Keystrokes, runs and connections never reach the server. */
export const ACTION_NAMES = {
  'team.created': 'Team created',
  'team.renamed': 'Team renamed',
  'member.invited': 'Invitation sent',
  'member.uninvited': 'Invitation withdrawn',
  'member.declined': 'Invitation declined',
  'member.joined': 'Member joined',
  'member.left': 'Member left',
  'member.removed': 'Member removed',
  'member.made-owner': 'Made owner',
  'member.made-admin': 'Made admin',
  'member.made-member': 'Made member',
  'command.added': 'Command added',
  'command.changed': 'Command changed',
  'command.deleted': 'Command deleted',
  'template.added': 'Template added',
  'template.changed': 'Template changed',
  'template.deleted': 'Template deleted',
  'key.added': 'Key published',
  'key.changed': 'Key changed',
  'key.deleted': 'Key unpublished',
  'key.provisioned': 'Key provisioned',
};

export type AuditAction = keyof typeof ACTION_NAMES;

export const AUDIT_ACTIONS = Object.keys(ACTION_NAMES) as AuditAction[];

const auditEventSchema = z.object({
  id: z.int(),
  /** The three are null once the actor has deleted their account. */
  actorId: idField.nullable(),
  actorEmail: z.string().nullable(),
  deviceId: idField.nullable(),
  /** Open, since a newer server may have more. */
  action: z.string(),
  /** A name, a title, an email or a key's label and fingerprint, as it was then. */
  target: z.string(),
  host: z.string().nullable(),
  at: timeField,
});

/** The query of `GET /teams/:id/activity`. */
export const activityQuerySchema = z.object({
  actorId: idField.optional(),
  host: hostSchema.shape.hostname.optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
  /** The `next` of the page before. */
  before: z.string().regex(/^\d{1,15}$/, 'Must be the “next” of a page').optional(),
});

/** Newest first. `next` is null on the last page. */
export const activityPageSchema = z.object({
  events: z.array(auditEventSchema),
  next: z.string().nullable(),
});

/** The answer of `GET /teams/:id/activity/filters`: the people and hosts that have events. */
export const activityChoicesSchema = z.object({
  actors: z.array(z.object({ id: idField, email: z.string() })),
  hosts: z.array(z.string()),
});

export type AuditEvent = z.infer<typeof auditEventSchema>;
export type ActivityQuery = z.infer<typeof activityQuerySchema>;
export type ActivityFilter = Omit<ActivityQuery, 'before'>;
export type ActivityPage = z.infer<typeof activityPageSchema>;
export type ActivityChoices = z.infer<typeof activityChoicesSchema>;

export function actionName(action: string): string {
  return ACTION_NAMES[action as AuditAction] ?? action;
}

import { z } from 'zod';
import { idField, requiredLineField, timeField } from '../fields';
import { roleField } from '../roles';
import { countOf } from '../wording';
import { emailField } from './sign-in';

/** How long an invitation can be accepted, and holds its seat. */
export const INVITATION_DAYS = 14;

export const teamNameField = requiredLineField('Name');

const memberSchema = z.object({
  userId: idField,
  email: z.string(),
  role: roleField,
  joinedAt: timeField,
});

const sentInvitationSchema = z.object({ id: idField, email: z.string(), expiresAt: timeField });

const receivedInvitationSchema = z.object({
  id: idField,
  teamId: idField,
  teamName: z.string(),
  ownerEmail: z.string(),
  expiresAt: timeField,
});

/** A team is a Pro workspace. */
const teamSchema = z.object({
  id: idField,
  name: z.string(),
  /** That of the user who asked. */
  role: roleField,
  /** Those of the owner's plan, and 0 while it is not active. */
  seats: z.int(),
  /** Each member and each open invitation holds one. */
  seatsUsed: z.int(),
  members: z.array(memberSchema),
  /** Empty for a plain member. */
  invitations: z.array(sentInvitationSchema),
});

/** The answer of `GET /teams`: the user's teams, and the invitations to their address. */
export const teamListSchema = z.object({
  teams: z.array(teamSchema),
  invitations: z.array(receivedInvitationSchema),
});

/** The body of `POST /teams` and `PATCH /teams/:id`. */
export const nameTeamSchema = z.object({ name: teamNameField });
export const createdTeamSchema = z.object({ id: idField });

/** The body of `POST /teams/:id/invitations`. */
export const inviteRequestSchema = z.object({ email: emailField });
/** An invitation stands even if its email could not be sent. */
export const inviteAnswerSchema = z.object({ id: idField, wasMailed: z.boolean() });

/** The body of `PATCH /teams/:id/members/:userId`. */
export const changeRoleSchema = z.object({ role: roleField });

export const memberParamsSchema = z.object({ userId: idField });
export const invitationParamsSchema = z.object({ invitationId: idField });

export type Member = z.infer<typeof memberSchema>;
export type SentInvitation = z.infer<typeof sentInvitationSchema>;
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;
export type Team = z.infer<typeof teamSchema>;
export type TeamList = z.infer<typeof teamListSchema>;
export type InviteAnswer = z.infer<typeof inviteAnswerSchema>;
export type Seats = Pick<Team, 'seats' | 'seatsUsed'>;

/** Why nobody more can be seated, if that is so. */
export function seatProblem({ seats, seatsUsed }: Seats): string | undefined {
  if (seats === 0) {
    return 'The owner’s plan has no seats for this team, so nobody can join it.';
  }
  if (seatsUsed >= seats) {
    return `No seat is free: ${seatsUsed} of ${countOf(seats, 'seat')} used. An admin can remove `
      + 'a member or withdraw an invitation, or the owner can get more seats.';
  }
  return undefined;
}

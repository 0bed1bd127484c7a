import type { TeamRoute } from '@shellhaul/model/api/permissions';
import type { Team } from '@shellhaul/model/api/teams';
import type { Role } from '@shellhaul/model/roles';
import type { Request } from 'express';
import type { Actor, TeamChange } from '../activity/sql';
import type { Queries } from '../database/database';
import type { Handlers } from '../http/handlers';
import type { Kept } from '../http/once';
import type { Services } from '../services';
import { idParamsSchema, parseRequest } from '@shellhaul/model/api/request';
import { changeRoleSchema, invitationParamsSchema, inviteRequestSchema, memberParamsSchema, nameTeamSchema } from '@shellhaul/model/api/teams';
import { isManager } from '@shellhaul/model/roles';
import { lockLiveUser } from '../accounts/sql';
import { activityRoutes } from '../activity/routes';
import { once } from '../http/once';
import { hourlyLimit } from '../http/rate-limit';
import { mailInvitation } from './invitation-mail';
import { accept, decline, invite, listReceived, listSent, takeInvitation, withdraw } from './invitations';
import { changeRole, listMembers, removeMember, startRetention } from './members';
import { requireRole } from './roles';
import { createTeam, deleteTeam, listTeams, lockTeam, renameTeam } from './teams';

const HOURLY_INVITATIONS_FOR_A_USER = 100;

export function teamRoutes(services: Services): Handlers<TeamRoute> {
  const { database, now } = services;
  const countInvitation = hourlyLimit(services, 'invitations', HOURLY_INVITATIONS_FOR_A_USER);

  /** The role is read under the team's lock, so one that was just taken away no longer counts. */
  function changeTeam<Result extends Kept>(
    request: Request,
    actor: Actor,
    least: Role,
    work: (change: TeamChange) => Promise<Result>,
  ): Promise<Result> {
    const { id: teamId } = parseRequest(idParamsSchema, request.params);
    return once(services, request, async (queries) => {
      await lockTeam(queries, teamId);
      await requireRole(queries, teamId, actor.userId, least);
      return work({ queries, teamId, actor, now: now() });
    });
  }

  /** For entering a team, which must not cross with the deletion of the account. */
  function asUser<Result extends Kept>(
    request: Request,
    actor: Actor,
    work: (queries: Queries) => Promise<Result>,
  ): Promise<Result> {
    return once(services, request, async (queries) => {
      await lockLiveUser(queries, actor.userId);
      return work(queries);
    });
  }

  function answerInvitation(request: Request, actor: Actor, answer: typeof accept): Promise<void> {
    const { id } = parseRequest(idParamsSchema, request.params);
    return asUser(request, actor, async (queries) => {
      await answer(await takeInvitation(queries, actor, id, now()));
    });
  }

  return {
    ...activityRoutes(services),

    'GET /teams': async (_request, response, { account }) => {
      const teams: Team[] = [];
      for (const team of await listTeams(database, account.userId, now())) {
        const members = await listMembers(database, team.id);
        const invitations = isManager(team.role) ? await listSent(database, team.id, now()) : [];
        teams.push({ ...team, members, invitations });
      }
      response.json({ teams, invitations: await listReceived(database, account.email, now()) });
    },

    'POST /teams': async (request, response, { account }) => {
      const { name } = parseRequest(nameTeamSchema, request.body);
      const id = await asUser(request, account, (queries) => {
        return createTeam(queries, account, name, now());
      });
      response.status(201).json({ id });
    },

    'PATCH /teams/:id': async (request, response, { account }) => {
      const { name } = parseRequest(nameTeamSchema, request.body);
      await changeTeam(request, account, 'admin', change => renameTeam(change, name));
      response.sendStatus(204);
    },

    'DELETE /teams/:id': async (request, response, { account }) => {
      await changeTeam(request, account, 'owner', async (change) => {
        await startRetention(change, await listMembers(change.queries, change.teamId));
        await deleteTeam(change);
      });
      response.sendStatus(204);
    },

    'POST /teams/:id/leave': async (request, response, { account }) => {
      await changeTeam(request, account, 'member', change => removeMember(change, account.userId));
      response.sendStatus(204);
    },

    'PATCH /teams/:id/members/:userId': async (request, response, { account }) => {
      const { userId } = parseRequest(memberParamsSchema, request.params);
      const { role } = parseRequest(changeRoleSchema, request.body);
      const least = role === 'owner' ? 'owner' : 'admin';
      await changeTeam(request, account, least, change => changeRole(change, userId, role));
      response.sendStatus(204);
    },

    'DELETE /teams/:id/members/:userId': async (request, response, { account }) => {
      const { userId } = parseRequest(memberParamsSchema, request.params);
      await changeTeam(request, account, 'admin', change => removeMember(change, userId));
      response.sendStatus(204);
    },

    'POST /teams/:id/invitations': async (request, response, { account }) => {
      const { email: to } = parseRequest(inviteRequestSchema, request.body);
      await countInvitation(account.userId, response);
      const id = await changeTeam(request, account, 'admin', change => invite(change, to));
      const wasMailed = await mailInvitation(services, id, account.email);
      response.status(201).json({ id, wasMailed });
    },

    'DELETE /teams/:id/invitations/:invitationId': async (request, response, { account }) => {
      const { invitationId } = parseRequest(invitationParamsSchema, request.params);
      await changeTeam(request, account, 'admin', change => withdraw(change, invitationId));
      response.sendStatus(204);
    },

    'POST /invitations/:id/accept': async (request, response, { account }) => {
      await answerInvitation(request, account, accept);
      response.sendStatus(204);
    },

    'POST /invitations/:id/decline': async (request, response, { account }) => {
      await answerInvitation(request, account, decline);
      response.sendStatus(204);
    },
  };
}

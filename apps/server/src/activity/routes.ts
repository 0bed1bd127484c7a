import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { activityQuerySchema } from '@shellhaul/model/api/activity';
import { idParamsSchema, parseRequest } from '@shellhaul/model/api/request';
import { requireRole } from '../teams/roles';
import { readActivity, readChoices } from './sql';

export function activityRoutes(
  { database }: Services,
): Handlers<'GET /teams/:id/activity' | 'GET /teams/:id/activity/filters'> {
  return {
    'GET /teams/:id/activity': async (request, response, { account }) => {
      const { id } = parseRequest(idParamsSchema, request.params);
      const query = parseRequest(activityQuerySchema, request.query);
      await requireRole(database, id, account.userId, 'admin');
      response.json(await readActivity(database, id, query));
    },

    'GET /teams/:id/activity/filters': async (request, response, { account }) => {
      const { id } = parseRequest(idParamsSchema, request.params);
      await requireRole(database, id, account.userId, 'admin');
      response.json(await readChoices(database, id));
    },
  };
}

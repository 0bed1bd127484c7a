import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { once } from '../http/once';
import { deleteAccount } from './delete-account';

export function accountRoutes(services: Services): Handlers<'GET /account' | 'DELETE /account'> {
  return {
    'GET /account': async (_request, response, { account }) => {
      response.json(account);
    },

    'DELETE /account': async (request, response, { account }) => {
      await once(services, request, queries => deleteAccount(queries, account, services.now()));
      response.sendStatus(204);
    },
  };
}

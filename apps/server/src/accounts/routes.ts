import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { deleteAccount } from './sql';

export function accountRoutes(
  { database }: Services,
): Handlers<'GET /account' | 'DELETE /account'> {
  return {
    'GET /account': async (_request, response, { account }) => {
      response.json(account);
    },

    'DELETE /account': async (_request, response, { account }) => {
      await deleteAccount(database, account.userId);
      response.sendStatus(204);
    },
  };
}

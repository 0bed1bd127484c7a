import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';

export function accountRoutes(
  { database, now }: Services,
): Handlers<'GET /account' | 'DELETE /account'> {
  return {
    'GET /account': async (_request, response, { account }) => {
      response.json(account);
    },

    'DELETE /account': async (_request, response, { account }) => {
      await deleteAccount(database, account, now());
      response.sendStatus(204);
    },
  };
}

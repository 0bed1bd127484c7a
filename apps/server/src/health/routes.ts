import type { Handlers } from '../http/handlers';
import type { Services } from '../services';

export function healthRoutes({ database }: Services): Handlers<'GET /health'> {
  return {
    'GET /health': async (_request, response) => {
      await database.query('SELECT 1');
      response.json({ status: 'ok' });
    },
  };
}

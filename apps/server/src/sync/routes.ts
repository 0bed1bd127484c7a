import type { Response } from 'express';
import type { Handlers } from '../http/handlers';
import type { Services } from '../services';
import type { Page } from './pull';
import { parseRequest } from '@shellhaul/model/api/request';
import { pullQuerySchema, pushRequestSchema } from '@shellhaul/model/api/sync';
import { admit } from '../devices/admit';
import { longPoll } from './long-poll';
import { pageAsJson, readPage } from './pull';
import { applyPush } from './push';

function closeSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}

export function syncRoutes(services: Services): Handlers<'GET /sync' | 'POST /sync'> {
  const { database, changes, now } = services;
  return {
    'GET /sync': async (request, response, { account: { userId } }) => {
      const { since, wait } = parseRequest(pullQuerySchema, request.query);
      const waitForPage = (): Promise<Page> => longPoll({
        changes,
        userId,
        signal: closeSignal(response),
        async read() {
          // What changed may be that this device was revoked.
          await admit(services, 'GET /sync', request);
          return readPage(database, userId, since);
        },
        isNews: page => page.cursor !== since,
      });
      const page = wait ? await waitForPage() : await readPage(database, userId, since);
      response.type('json').send(pageAsJson(page, now()));
    },

    'POST /sync': async (request, response, { account }) => {
      const push = parseRequest(pushRequestSchema, request.body);
      const outcome = await applyPush(services, account, push, now());
      response.json({ ...outcome, serverTime: now() });
    },
  };
}

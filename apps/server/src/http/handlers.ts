import type { OpenRoute, Route } from '@shellhaul/model/api/permissions';
import type { Express, Request, Response } from 'express';
import type { Caller } from '../devices/admit';
import type { Services } from '../services';
import { GUARDED_ROUTES, OPEN_ROUTES } from '@shellhaul/model/api/permissions';
import { admit } from '../devices/admit';
import { wasCarriedOut } from './once';
import { bodyReader } from './read-body';

/** These can end their sender's session, so a retry is answered without being admitted. */
const PARTING_ROUTES: Route[] = ['POST /auth/sign-out', 'DELETE /account', 'DELETE /devices/:id'];

type OpenHandler = (request: Request, response: Response) => Promise<void>;
type GuardedHandler = (request: Request, response: Response, caller: Caller) => Promise<void>;

export type Handlers<Routes extends Route> = {
  [Each in Routes]: Each extends OpenRoute ? OpenHandler : GuardedHandler
};

function mount(app: Express, route: Route, handler: OpenHandler): void {
  const [method, path] = route.split(' ') as [string, string];
  app[method.toLowerCase() as 'get' | 'post' | 'patch' | 'delete'](path, handler);
}

/** Serves each route behind its permission. A body is read only once its sender is admitted. */
export function mountHandlers(app: Express, services: Services, handlers: Handlers<Route>): void {
  for (const route of OPEN_ROUTES) {
    const readBody = bodyReader(route);
    mount(app, route, async (request, response) => {
      await readBody?.(request, response);
      await handlers[route](request, response);
    });
  }
  for (const route of GUARDED_ROUTES) {
    const readBody = bodyReader(route);
    mount(app, route, async (request, response) => {
      if (PARTING_ROUTES.includes(route) && await wasCarriedOut(services, request)) {
        response.sendStatus(204);
        return;
      }
      let caller = await admit(services, route, request);
      if (readBody) {
        await readBody(request, response);
        // A body can take minutes to arrive, and the device may have been revoked meanwhile.
        caller = await admit(services, route, request);
      }
      await handlers[route](request, response, caller);
    });
  }
}

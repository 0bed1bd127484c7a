import type { Express } from 'express';
import type { Services } from './services';
import { notFound } from '@shellhaul/model/api/errors';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';
import { accountRoutes } from './accounts/routes';
import { backupRoutes } from './backups/routes';
import { deviceRoutes } from './devices/routes';
import { healthRoutes } from './health/routes';
import { answerError } from './http/answer-error';
import { mountHandlers } from './http/handlers';
import { logRequests } from './http/log-requests';
import { pairingRoutes } from './pairing/routes';
import { signInRoutes } from './sign-in/routes';
import { syncRoutes } from './sync/routes';
import { teamRoutes } from './teams/routes';
import { securityHeaders } from './web-editor/security-headers';
import { serveWebEditor } from './web-editor/serve';

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.settings.TRUST_PROXY);
  app.set('etag', false);

  app.use(logRequests(services.logger), securityHeaders(), compression(), cookieParser());
  app.use((_request, response, next) => {
    // Android would otherwise keep answers in its disk cache.
    response.set('Cache-Control', 'no-store');
    next();
  });

  mountHandlers(app, services, {
    ...healthRoutes(services),
    ...signInRoutes(services),
    ...accountRoutes(services),
    ...deviceRoutes(services),
    ...pairingRoutes(services),
    ...syncRoutes(services),
    ...backupRoutes(services),
    ...teamRoutes(services),
  });

  app.use(serveWebEditor);
  app.use((_request, _response, next) => next(notFound('route')));
  app.use(answerError);
  return app;
}

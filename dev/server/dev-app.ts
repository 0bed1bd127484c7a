import type { Services } from '@shellhaul/server/services';
import type { Express } from 'express';
import { entitlementSchema } from '@shellhaul/model/access';
import { parseRequest } from '@shellhaul/model/api/request';
import { grant } from '@shellhaul/server/accounts/sql';
import { createApp } from '@shellhaul/server/app';
import { admit } from '@shellhaul/server/devices/admit';
import { answerError } from '@shellhaul/server/http/answer-error';
import cors from 'cors';
import express from 'express';

const LOOPBACK_ORIGIN = /^http:\/\/(?:localhost|127\.0\.0\.1):\d+$/;
const purchaseSchema = entitlementSchema.omit({ source: true }).partial();

/** The production app, behind what only development needs. */
export function createDevApp(services: Services): Express {
  const app = express();

  // The preview is a page on another port. A phone is not a browser, and needs none of this.
  app.use(cors({ origin: LOOPBACK_ORIGIN }));

  // The billing fake calls this, in the place of a store telling the server of a purchase.
  app.post('/dev/entitlement', express.json(), async (request, response) => {
    const { account } = await admit(services, 'GET /account', request);
    const changes = { ...parseRequest(purchaseSchema, request.body), source: 'billing-fake' };
    response.json(await grant(services.database, account.email, changes, services.now()));
  });

  app.use(createApp(services));
  app.use(answerError);
  return app;
}

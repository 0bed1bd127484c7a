import type { RequestHandler } from 'express';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { refusal } from '@shellhaul/model/api/errors';
import express from 'express';

const BUILD = join(import.meta.dirname, '../../../web/dist');
/** These have a hash of their content in their names, so they never change. */
const ASSETS = join(BUILD, 'assets');

const serveFiles = express.static(BUILD, {
  index: false,
  redirect: false,
  setHeaders(response, path) {
    if (path.startsWith(ASSETS)) {
      response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
    }
  },
});

/** Any address that a browser opens gets the page, whose router takes it from there. */
const servePage: RequestHandler = (request, response, next) => {
  const wantsPage = request.path === '/' || request.accepts('json', 'html') === 'html';
  if (!wantsPage || !['GET', 'HEAD'].includes(request.method)) {
    next();
  } else if (existsSync(join(BUILD, 'index.html'))) {
    response.sendFile('index.html', { root: BUILD });
  } else {
    next(refusal('unavailable', 'The web editor is not built. Run npm run build on the server.'));
  }
};

export const serveWebEditor: RequestHandler[] = [serveFiles, servePage];

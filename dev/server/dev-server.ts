import type { RunningServer } from '@shellhaul/server/server';
import type { CaughtMail } from './mail-catcher';
import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@shellhaul/model/access';
import { isFailure } from '@shellhaul/model/failure';
import { grant } from '@shellhaul/server/accounts/sql';
import { createLogger } from '@shellhaul/server/logger';
import { startServer } from '@shellhaul/server/server';
import { readSettings, settingsSchema } from '@shellhaul/server/settings';
import express from 'express';
import { createDevApp } from './dev-app';
import { startMailCatcher } from './mail-catcher';
import { createDatabaseIfMissing, DEV_DATABASE_URL } from './postgres';

const TEST_ACCOUNT_EMAIL = 'dev@shellhaul.test';
const TEST_SUBSCRIPTION_DAYS = 365;

type BuildApp = typeof createDevApp;

export interface DevServer {
  url: string;
  /** One line for the developer: where it is and how to sign in, or why it is not running. */
  summary: string;
  stop: () => Promise<void>;
}

function printMail({ to, subject, text, code }: CaughtMail): void {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}\n${text}`);
}

/** The app tells users to open the server's address, but here Vite serves the web editor. */
function redirectingTo(webEditorUrl: string): BuildApp {
  return services => express()
    .get('/', (_request, response) => response.redirect(webEditorUrl))
    .use(createDevApp(services));
}

async function startSeeded(url: URL, smtpUrl: string, buildApp: BuildApp): Promise<RunningServer> {
  const settings = readSettings(settingsSchema, {
    DATABASE_URL: DEV_DATABASE_URL,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Shellhaul <codes@shellhaul.test>',
    PUBLIC_URL: url.origin,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    HOST: url.hostname,
    PORT: url.port,
  });
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const logger = createLogger().child({}, { level: 'error' });
  const server = await startServer({ settings, logger, buildApp });

  await grant(server.services.database, TEST_ACCOUNT_EMAIL, {
    core: true,
    subscriptionActiveUntil: new Date(Date.now() + TEST_SUBSCRIPTION_DAYS * DAY_MS).toISOString(),
    seats: 5,
    source: 'dev',
  }, new Date());
  return server;
}

/** Starts the server and its mail catcher. Without PostgreSQL it still resolves, and says why. */
export async function startDevServer(
  host: string,
  port: number,
  webEditorUrl?: string,
): Promise<DevServer> {
  const buildApp = webEditorUrl ? redirectingTo(webEditorUrl) : createDevApp;
  const url = `http://${host}:${port}`;
  const mailCatcher = await startMailCatcher(printMail);
  try {
    const server = await startSeeded(new URL(url), mailCatcher.smtpUrl, buildApp);
    return {
      url,
      summary: `${url}  (sign in as ${TEST_ACCOUNT_EMAIL}; the code is printed here)`,
      async stop() {
        await server.stop();
        await mailCatcher.stop();
      },
    };
  } catch (error) {
    await mailCatcher.stop();
    if (!isFailure(error)) {
      throw error;
    }
    const summary = `not running, so the app is local-only. ${error.message}`;
    return { url, summary, stop: async () => {} };
  }
}

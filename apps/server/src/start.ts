/* eslint-disable perfectionist/sort-imports -- Zod compiles only the schemas made after this. */
import 'zod/compile';
import process from 'node:process';
import { createLogger } from './logger';
import { runProgram, untilAskedToStop } from './run-program';
import { startServer } from './server';
import { readSettings, settingsSchema } from './settings';

await runProgram(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const logger = createLogger();
  const server = await startServer({ settings, logger });
  const askedToStop = untilAskedToStop();
  logger.info(`Listening on ${server.url}`);

  await askedToStop;
  logger.info('Finishing the requests under way');
  await server.stop();
});

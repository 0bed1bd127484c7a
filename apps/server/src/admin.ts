import process from 'node:process';
import { describeEntitlement, readGrantCommand } from './accounts/grant-command';
import { grant } from './accounts/sql';
import { Database } from './database/database';
import { migrate } from './database/migrate';
import { createLogger } from './logger';
import { runProgram } from './run-program';
import { readSettings, settingsSchema } from './settings';

await runProgram(async () => {
  const { email, changes } = readGrantCommand(process.argv.slice(2));
  const { DATABASE_URL } = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const logger = createLogger(process.stderr);
  await migrate(DATABASE_URL, logger);

  const database = new Database(DATABASE_URL, logger);
  try {
    const entitlement = await grant(database, email, changes, new Date());
    process.stdout.write(`${email} now has ${describeEntitlement(entitlement)}.\n`);
  } finally {
    await database.close();
  }
});

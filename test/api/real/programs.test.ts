import { execFile } from 'node:child_process';
import process from 'node:process';
import { isFailure } from '@shellhaul/model/failure';
import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { newSubscriber } from '../client';
import { startRealServer } from '../real-server';
import { startInThisProcess } from '../server-instance';
import { TestDatabase } from '../test-database';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

function npmRun(args, environment) {
  const env = { ...process.env, ...server.environment, ...environment };
  return new Promise((resolve) => {
    execFile('npm', ['run', '--silent', ...args], { env }, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });
}

/** What `npm start` prints as its sentence, at less cost than a process. */
function failureOfStart(environment) {
  const starting = startInThisProcess({ ...server.environment, ...environment }, () => {}, {});
  return starting.catch(error => isFailure(error) && error.message);
}

describe('npm start', () => {
  it('says in one sentence that its port is taken', async () => {
    const { port } = new URL(server.url);

    expect(await failureOfStart({ PORT: port }))
      .toBe(`Port ${port} on 127.0.0.1 is taken: stop what is using it, or choose another.`);
  });

  it('says in one sentence, without the password, that PostgreSQL does not answer', async () => {
    const place = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
    const cause = `connect ECONNREFUSED ${place}`;

    const result = await npmRun(['start'], { DATABASE_URL: `postgres://me:secret@${place}/app` });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `Cannot use PostgreSQL at ${place} (${cause}): check DATABASE_URL.\n`,
    });
  });

  it('says in one sentence that it cannot migrate', async () => {
    const database = await TestDatabase.create();
    onTestFinished(() => database.drop());
    const readOnly = new URL(database.url);
    readOnly.searchParams.set('options', '--default_transaction_read_only=on');

    expect(await failureOfStart({ DATABASE_URL: readOnly.href, PORT: '0' }))
      .toMatch(/^Cannot bring the database up to date: .*read-only.*$/);
  });
});

describe('npm run admin', () => {
  it('sets what it is told to, and leaves the rest of the entitlement', async () => {
    const phone = await newSubscriber(server);
    const { email } = phone.account;
    await server.grant(email, { core: true });

    await npmRun(['admin', '--', 'grant', email, '--until', '2040-06-30', '--seats', '5'], {});

    expect(await phone.ask('GET /account')).toMatchObject({
      entitlement: { core: true, subscriptionActiveUntil: '2040-06-30T23:59:59.999Z', seats: 5 },
    });
  });
});

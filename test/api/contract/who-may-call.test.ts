import { GUARDED_ROUTES, TEAM_ROUTES } from '@shellhaul/model/api/permissions';
import { createBackup } from '@shellhaul/model/backup';
import { createApp } from '@shellhaul/server/app';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { newSubscriber, secondPhone, send, stamp } from '../client';
import { ApiBrowser, pairedBrowser } from '../pairing';
import { startRealServer } from '../real-server';
import { requestCode, verifyBody } from '../sign-in';
import { LAPSED } from '../test-server';
import { BOTH_SERVERS } from './both-servers';

/** What each kind of caller shows, given the phone of the user whose things are named. */
const CALLERS = {
  async owner(_server, owner) {
    return { token: owner.token };
  },
  async stranger() {
    return {};
  },
  async guesser() {
    return { token: 'not-a-token' };
  },
  async other(server) {
    const other = await newSubscriber(server);
    return { token: other.token };
  },
  async revoked(server, owner) {
    const revoked = await secondPhone(server, owner);
    await owner.ask(`DELETE /devices/${revoked.account.deviceId}`);
    return { token: revoked.token };
  },
  async expired(server, owner) {
    await server.grant(owner.account.email, { ...LAPSED, core: true });
    return { token: owner.token };
  },
  async browser(_server, owner) {
    const { headers } = await pairedBrowser(owner);
    return { headers };
  },
};

/* eslint-disable style/no-multi-spaces, style/key-spacing */
const STATUSES = {
  //                        owner stranger guesser other revoked expired browser
  'GET /health':           [200,  200,     200,    200,  200,    200,    200],
  'POST /auth/code':       [204,  204,     204,    204,  204,    204,    204],
  'POST /auth/verify':     [200,  200,     200,    200,  200,    200,    200],
  'POST /auth/sign-out':   [204,  401,     401,    204,  401,    204,    204],
  'GET /account':          [200,  401,     401,    200,  401,    200,    403],
  'DELETE /account':       [204,  401,     401,    204,  401,    204,    403],
  'GET /devices':          [200,  401,     401,    200,  401,    403,    403],
  'PATCH /devices/:id':    [204,  401,     401,    404,  401,    403,    403],
  'DELETE /devices/:id':   [204,  401,     401,    404,  401,    403,    403],
  'POST /pairing':         [201,  201,     201,    201,  201,    201,    403],
  'GET /pairing':          [200,  200,     200,    200,  200,    200,    200],
  'POST /pairing/look-up': [200,  401,     401,    200,  401,    403,    403],
  'POST /pairing/confirm': [204,  401,     401,    204,  401,    403,    403],
  'GET /sync':             [200,  401,     401,    200,  401,    403,    200],
  'POST /sync':            [200,  401,     401,    200,  401,    403,    200],
  'POST /backups':         [201,  401,     401,    201,  401,    403,    403],
  'POST /backups/parts':   [204,  401,     401,    204,  401,    403,    403],
  'GET /backups':          [200,  401,     401,    200,  401,    403,    403],
  'GET /backups/:id':      [200,  401,     401,    404,  401,    403,    403],
};
/* eslint-enable style/no-multi-spaces, style/key-spacing */

it('has a row for every route that the server serves', async () => {
  let app;
  const server = await startRealServer({ buildApp: services => app = createApp(services) });
  onTestFinished(() => server.stop());

  const routesOf = router => router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`);
    }
    return handle.stack ? routesOf(handle) : [];
  });

  // The rows of the team routes, by role, are in test/teams/who-may-call.test.ts.
  expect(routesOf(app.router).sort()).toEqual([...Object.keys(STATUSES), ...TEAM_ROUTES].sort());
});

describe.each(BOTH_SERVERS)('on %s', (_name, start) => {
  let server;
  let owner;
  let host;
  let backup;
  beforeAll(async () => {
    server = await start();
  });
  beforeEach(async () => {
    owner = await newSubscriber(server);
    host = owner.host({ label: 'private-label' });
    backup = await owner.backUp([host]);
  });
  afterAll(() => server.stop());

  /** Sends a well-formed request that names the owner's things wherever the route names any. */
  async function call(route, proof) {
    const { email, deviceId } = owner.account;
    const bodies = {
      'POST /auth/code': () => ({ email }),
      'POST /auth/verify': async () => verifyBody(email, await requestCode(server, email)),
      'PATCH /devices/:id': () => ({ name: 'Renamed' }),
      'POST /pairing/look-up': () => new ApiBrowser(server.url).askForCode(),
      'POST /pairing/confirm': () => new ApiBrowser(server.url).askForCode(),
      'POST /sync': () => ({ records: [{ ...owner.host(), id: host.id, updatedAt: stamp(1) }] }),
      'POST /backups': () => createBackup([], stamp(0)),
      'POST /backups/parts': () => createBackup([], stamp(0)),
    };
    const line = route.replace(':id', route.includes('/backups/') ? backup.id : deviceId);
    const query = route === 'POST /backups/parts' ? `?upload=${backup.id}&position=0` : '';
    return send(server.url, line + query, { ...proof, body: await bodies[route]?.() });
  }

  describe.each(Object.entries(STATUSES))('%s', (route, statuses) => {
    const cases = Object.keys(CALLERS).map((caller, column) => [caller, statuses[column]]);

    it.each(cases)('answers %s with %i', async (caller, status) => {
      const reply = await call(route, await CALLERS[caller](server, owner));

      expect(reply.status).toBe(status);
    });
  });

  const guarded = GUARDED_ROUTES.filter(route => route in STATUSES);

  it.each(guarded)('%s lets another user neither see nor change anything', async (route) => {
    await owner.push([host]);
    const { email, deviceId } = owner.account;

    const reply = await call(route, await CALLERS.other(server));

    const seen = JSON.stringify(reply.body ?? '');
    const secrets = [host.data.label, email, deviceId, backup.id];
    expect(secrets.filter(secret => seen.includes(secret))).toEqual([]);
    expect(await owner.pull()).toMatchObject({ records: [host] });
    expect(await owner.ask('GET /backups')).toEqual({ backups: [backup] });
    expect(await owner.ask('GET /devices')).toMatchObject({ devices: [{ name: 'Test phone' }] });
  });
});

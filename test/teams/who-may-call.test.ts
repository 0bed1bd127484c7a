import { TEAM_ROUTES } from '@shellhaul/model/api/permissions';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newEmail, newSubscriber, secondPhone, send } from '../api/client';
import { pairedBrowser } from '../api/pairing';
import { startRealServer } from '../api/real-server';
import { addMember, invite, memberPath, newTeam, newUser } from '../api/teams';
import { LAPSED, SUBSCRIBED } from '../api/test-server';

let server;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

/** Each kind of caller, given a team and the person whom it has invited. */
const CALLERS = {
  owner: ({ team }) => team.owner,
  admin: ({ team }) => addMember(server, team, 'admin'),
  member: ({ team }) => addMember(server, team, 'member'),
  invited: ({ invited }) => invited,
  async removed({ team }) {
    const admin = await addMember(server, team, 'admin');
    await team.owner.ask(`DELETE ${memberPath(team, admin)}`);
    await server.grant(admin.account.email, SUBSCRIBED);
    return admin;
  },
  async other() {
    const other = await newSubscriber(server);
    await server.grant(other.account.email, { seats: 5 });
    return other;
  },
  async expired({ team }) {
    await server.grant(team.owner.account.email, LAPSED);
    return team.owner;
  },
  browser: ({ team }) => pairedBrowser(team.owner),
  async revoked({ team }) {
    const phone = await secondPhone(server, team.owner);
    await phone.ask('POST /auth/sign-out');
    return phone;
  },
  stranger: () => ({ send: (line, body) => send(server.url, line, { body }) }),
};

/* eslint-disable style/no-multi-spaces */
const STATUSES = {
  // owner admin member invited removed other expired browser revoked stranger
  'GET /teams':
    [200,  200,  200,   200,    200,    200,  200,    403,    401,    401],
  'POST /teams':
    [409,  409,  409,   403,    409,    201,  403,    403,    401,    401],
  'PATCH /teams/:id':
    [204,  204,  403,   404,    404,    404,  204,    403,    401,    401],
  'DELETE /teams/:id':
    [204,  403,  403,   404,    404,    404,  204,    403,    401,    401],
  'POST /teams/:id/leave':
    [403,  204,  204,   404,    404,    404,  403,    403,    401,    401],
  'PATCH /teams/:id/members/:userId':
    [204,  204,  403,   404,    404,    404,  204,    403,    401,    401],
  'DELETE /teams/:id/members/:userId':
    [204,  204,  403,   404,    404,    404,  204,    403,    401,    401],
  'POST /teams/:id/invitations':
    [201,  201,  403,   404,    404,    404,  409,    403,    401,    401],
  'DELETE /teams/:id/invitations/:invitationId':
    [204,  204,  403,   404,    404,    404,  204,    403,    401,    401],
  'POST /invitations/:id/accept':
    [404,  404,  404,   204,    404,    404,  404,    403,    401,    401],
  'POST /invitations/:id/decline':
    [404,  404,  404,   204,    404,    404,  404,    403,    401,    401],
  'GET /teams/:id/activity':
    [200,  200,  403,   403,    404,    404,  403,    403,    401,    401],
  'GET /teams/:id/activity/filters':
    [200,  200,  403,   403,    404,    404,  403,    403,    401,    401],
};
/* eslint-enable style/no-multi-spaces */

const BODIES = {
  'POST /teams': { name: 'Another' },
  'PATCH /teams/:id': { name: 'Renamed' },
  'PATCH /teams/:id/members/:userId': { role: 'admin' },
  'POST /teams/:id/invitations': { email: newEmail() },
};

async function newScene(kind) {
  const team = await newTeam(server, { seats: 10 });
  const bystander = await addMember(server, team);
  const invited = await newUser(server);
  const invitationId = await invite(team, invited.account.email);
  return { team, bystander, invitationId, caller: await CALLERS[kind]({ team, invited }) };
}

function call(route, { team, bystander, invitationId, caller }) {
  const line = route
    .replace('/teams/:id', `/teams/${team.id}`)
    .replace(':userId', bystander.account.userId)
    .replace(/:invitationId|:id/, invitationId);
  return caller.send(line, BODIES[route]);
}

function countEvents() {
  return server.backDoor.query('SELECT count(*) FROM audit_events');
}

it('has a row for every team route', () => {
  expect(Object.keys(STATUSES)).toEqual(TEAM_ROUTES);
});

describe.each(Object.keys(CALLERS))('%s', (kind) => {
  const column = Object.keys(CALLERS).indexOf(kind);
  const cases = Object.entries(STATUSES).map(([route, statuses]) => [route, statuses[column]]);
  // Reads and refusals change nothing, so one scene serves them all.
  let untouched;
  beforeAll(async () => {
    untouched = await newScene(kind);
  });

  it.each(cases.filter(([, status]) => status < 400))('may call %s', async (route, status) => {
    const scene = route.startsWith('GET') ? untouched : await newScene(kind);

    expect(await call(route, scene)).toMatchObject({ status });
  });

  it.each(cases.filter(([, status]) => status >= 400))('is refused %s', async (route, status) => {
    const eventsBefore = await countEvents();

    expect(await call(route, untouched)).toMatchObject({ status });
    expect(await countEvents()).toEqual(eventsBefore);
  });
});

import type { ActivityPage, ActivityQuery } from '@shellhaul/model/api/activity';
import type { Team } from '@shellhaul/model/api/teams';
import type { PublishedKey, SavedCommand } from '@shellhaul/model/records';
import type { Role } from '@shellhaul/model/roles';
import type { SavedCommandData } from '@shellhaul/model/saved-command';
import type { RealServer } from './real-server';
import { randomUUID } from 'node:crypto';
import { activityPageSchema } from '@shellhaul/model/api/activity';
import { createdTeamSchema, teamListSchema } from '@shellhaul/model/api/teams';
import { commandData } from '../samples';
import { ApiDevice, newEmail, newSubscriber, stamp } from './client';

export interface TestTeam {
  id: string;
  owner: ApiDevice;
  server: RealServer;
}

/** A new subscriber's team, called Ops. Only the real server has teams. */
export async function newTeam(server: RealServer, { seats = 5 } = {}): Promise<TestTeam> {
  const owner = await newSubscriber(server);
  await server.grant(owner.account.email, { seats });
  const { id } = createdTeamSchema.parse(await owner.ask('POST /teams', { name: 'Ops' }));
  return { id, owner, server };
}

/** The phone of an account that has no plan. */
export async function newUser(server: RealServer, email = newEmail()): Promise<ApiDevice> {
  return new ApiDevice(server.url, await server.addPhone(email));
}

/** Resolves to the invitation's id. */
export function invite({ id, owner, server }: TestTeam, email = newEmail()): Promise<string> {
  return server.issueInvitation(id, owner.account, email);
}

export async function seat(team: TestTeam, phone: ApiDevice): Promise<void> {
  await phone.ask(`POST /invitations/${await invite(team, phone.account.email)}/accept`);
}

export function memberPath({ id }: TestTeam, { account }: ApiDevice): string {
  return `/teams/${id}/members/${account.userId}`;
}

export async function addMember(
  server: RealServer,
  team: TestTeam,
  role: Role = 'member',
): Promise<ApiDevice> {
  const phone = await newUser(server);
  await seat(team, phone);
  if (role !== 'member') {
    await team.owner.ask(`PATCH ${memberPath(team, phone)}`, { role });
  }
  return phone;
}

/** The user's first team, as they see it. */
export async function teamSeenBy(phone: ApiDevice): Promise<Team | undefined> {
  return teamListSchema.parse(await phone.ask('GET /teams')).teams[0];
}

export async function activityOf(team: TestTeam, query: ActivityQuery = {}): Promise<ActivityPage> {
  const line = `GET /teams/${team.id}/activity?${new URLSearchParams(query)}`;
  return activityPageSchema.parse(await team.owner.ask(line));
}

function newEnvelope(team: TestTeam): { id: string; workspaceId: string; updatedAt: string } {
  return { id: randomUUID(), workspaceId: team.id, updatedAt: stamp(0) };
}

/** A new command of the team's, not yet pushed. */
export function sharedCommand(team: TestTeam, fields?: Partial<SavedCommandData>): SavedCommand {
  const data = commandData({ ...fields, shared: true });
  return { type: 'savedCommand', ...newEnvelope(team), data };
}

/** A new key of a member's, not yet pushed. */
export function keyOf({ account }: ApiDevice, team: TestTeam, hosts: string[] = []): PublishedKey {
  const logins = hosts.map(hostname => ({ hostId: randomUUID(), hostname }));
  const data = {
    userId: account.userId,
    publishedBy: account.email,
    label: 'Phone',
    fingerprint: 'SHA256:abc',
    publicKey: 'ssh-ed25519 AAAAC3',
    provisionedHostIds: logins.map(login => login.hostId),
    provisionedOn: logins.map(login => ({ ...login, port: 22, username: 'deploy' })),
  };
  return { type: 'publishedKey', ...newEnvelope(team), data };
}

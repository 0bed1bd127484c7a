import type { ActivityChoices, ActivityPage, ActivityQuery } from '@shellhaul/model/api/activity';
import type { Workspace } from '@shellhaul/model/api/sync';
import type { InviteAnswer, TeamList } from '@shellhaul/model/api/teams';
import type { Role } from '@shellhaul/model/roles';
import type { ApiRequest } from '@shellhaul/sync/http';
import type { Atom } from 'jotai/vanilla';
import type { Account } from '../cloud/account';
import type { Sync } from '../cloud/sync';
import type { Core } from '../core';
import { activityChoicesSchema, activityPageSchema } from '@shellhaul/model/api/activity';
import { emailField } from '@shellhaul/model/api/sign-in';
import { createdTeamSchema, inviteAnswerSchema, teamListSchema, teamNameField } from '@shellhaul/model/api/teams';
import { parseOrFail } from '@shellhaul/model/parse';
import { leaveWorkspace } from '@shellhaul/sync/pull';
import { RetryKeys } from '@shellhaul/sync/retry-keys';
import { atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import pLimit from 'p-limit';
import { z } from 'zod';

/** The user's Pro workspaces. Their records arrive by sync; all else is asked of the server. */
export class Teams {
  private readonly loaded = atom<{ deviceId: string; list: TeamList } | undefined>(undefined);
  private readonly inTurn = pLimit(1);
  private retryKeys = new RetryKeys();

  /** What the server last said to this sign-in. Each change here loads it again. */
  readonly list: Atom<TeamList | undefined> = atom((get) => {
    const state = get(this.account.state);
    const loaded = get(this.loaded);
    const isCurrent = state.kind === 'signed-in' && state.profile.deviceId === loaded?.deviceId;
    return isCurrent ? loaded.list : undefined;
  });

  /** Whether the user's plan has seats that serve no team yet. */
  readonly mayCreate: Atom<boolean> = atom((get) => {
    const state = get(this.account.state);
    const list = get(this.list);
    if (state.kind !== 'signed-in' || !list || list.teams.some(team => team.role === 'owner')) {
      return false;
    }
    const { entitlement: { seats, subscriptionActiveUntil }, serverTime } = state.profile;
    return seats > 0 && subscriptionActiveUntil !== null && subscriptionActiveUntil > serverTime;
  });

  /** The teams whose records are on this phone, which it knows offline too. */
  readonly synced: Atom<Workspace[]>;

  constructor(
    private readonly core: Core,
    private readonly account: Account,
    private readonly sync: Sync,
  ) {
    this.synced = selectAtom(
      core.library.checkpoint,
      ({ workspaces }) => workspaces.filter(workspace => workspace.kind === 'pro'),
      (left, right) => JSON.stringify(left) === JSON.stringify(right),
    );
    core.lifetime.onClose(core.store.sub(account.state, () => this.checkMembership()));
    core.lifetime.onClose(core.store.sub(this.synced, () => this.followSync()));
  }

  load(): Promise<void> {
    return this.inTurn(async () => {
      const { deviceId, lentSeatUntil } = this.account.session().profile;
      const known = this.core.store.get(this.synced);
      const list = await this.call({ method: 'GET', path: '/teams', answer: teamListSchema });
      this.core.store.set(this.loaded, { deviceId, list });
      // The list shows what became of a change, so from now on the same change is a new one.
      this.retryKeys = new RetryKeys();
      await this.forget(known.filter(({ id }) => !list.teams.some(team => team.id === id)));
      if (list.teams.length === 0 && lentSeatUntil !== null) {
        await this.account.refresh();
      }
    });
  }

  /** For when nobody waits for the list. The Teams screen reports a failure when it opens. */
  loadQuietly(): void {
    void Promise.allSettled([this.load()]);
  }

  /** Also reads the account again, since a seat is part of the user's plan. */
  async refresh(): Promise<void> {
    await Promise.all([this.load(), this.account.refresh()]);
  }

  /** Resolves to the team's id. */
  async create(typedName: string): Promise<string> {
    const body = { name: parseOrFail(teamNameField, typedName) };
    const request = { method: 'POST', path: '/teams', body, answer: createdTeamSchema } as const;
    // Its key outlasts a load of the list, since nothing would refuse a second team.
    const team = await this.reloadAfter(this.account.api().change(request));
    return team.id;
  }

  async rename(teamId: string, typedName: string): Promise<void> {
    await this.tell('PATCH', `/teams/${teamId}`, { name: parseOrFail(teamNameField, typedName) });
  }

  delete(teamId: string): Promise<void> {
    return this.tell('DELETE', `/teams/${teamId}`);
  }

  leave(teamId: string): Promise<void> {
    return this.tell('POST', `/teams/${teamId}/leave`);
  }

  async invite(teamId: string, typedEmail: string): Promise<InviteAnswer> {
    const body = { email: parseOrFail(emailField, typedEmail) };
    const path = `/teams/${teamId}/invitations`;
    return this.change({ method: 'POST', path, body, answer: inviteAnswerSchema });
  }

  withdraw(teamId: string, invitationId: string): Promise<void> {
    return this.tell('DELETE', `/teams/${teamId}/invitations/${invitationId}`);
  }

  answer(invitationId: string, answer: 'accept' | 'decline'): Promise<void> {
    return this.tell('POST', `/invitations/${invitationId}/${answer}`);
  }

  changeRole(teamId: string, userId: string, role: Role): Promise<void> {
    return this.tell('PATCH', `/teams/${teamId}/members/${userId}`, { role });
  }

  remove(teamId: string, userId: string): Promise<void> {
    return this.tell('DELETE', `/teams/${teamId}/members/${userId}`);
  }

  activity(teamId: string, query: ActivityQuery): Promise<ActivityPage> {
    const path = `/teams/${teamId}/activity`;
    return this.call({ method: 'GET', path, query, answer: activityPageSchema });
  }

  activityChoices(teamId: string): Promise<ActivityChoices> {
    const path = `/teams/${teamId}/activity/filters`;
    return this.call({ method: 'GET', path, answer: activityChoicesSchema });
  }

  private async call<Answer>(request: ApiRequest<Answer>): Promise<Answer> {
    return this.account.api().call(request);
  }

  private tell(method: ApiRequest<void>['method'], path: string, body?: object): Promise<void> {
    return this.change({ method, path, body, answer: z.void() });
  }

  private change<Answer>(request: ApiRequest<Answer>): Promise<Answer> {
    const sending = this.retryKeys.send(request, retryKey => this.call({ ...request, retryKey }));
    return this.reloadAfter(sending);
  }

  /** The change's own outcome is what the user hears of, whether or not the list then loads. */
  private async reloadAfter<Answer>(change: Promise<Answer>): Promise<Answer> {
    const answer = await change.catch((error: unknown) => {
      // A refusal often means that the list is out of date.
      this.loadQuietly();
      throw error;
    });
    await Promise.allSettled([this.refresh()]);
    return answer;
  }

  private followSync(): void {
    if (this.core.store.get(this.list)) {
      this.loadQuietly();
    }
  }

  /** A member who loses their only seat can no longer sync, so no pull tells of the removal. */
  private checkMembership(): void {
    const { store } = this.core;
    if (!store.get(this.sync.isAllowed) && store.get(this.synced).length > 0) {
      // The account is read whenever the app comes back, and with it this is tried again.
      this.loadQuietly();
    }
  }

  private async forget(teams: Workspace[]): Promise<void> {
    if (teams.length === 0 || this.core.store.get(this.sync.isAllowed)) {
      return;
    }
    await this.core.library.update((draft) => {
      for (const { id } of teams) {
        leaveWorkspace(draft, id);
        const workspaces = draft.checkpoint.workspaces.filter(workspace => workspace.id !== id);
        draft.advance({ cursor: '', workspaces });
      }
    });
  }
}

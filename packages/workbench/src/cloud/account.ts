import type { Atom } from 'jotai/vanilla';
import type { Core } from '../core';
import type { LocalValue } from '../storage/local-value';
import type { Session } from './session-token';
import { accessOf } from '@shellhaul/model/access';
import { accountSchema } from '@shellhaul/model/api/account';
import { deviceNameField } from '@shellhaul/model/api/devices';
import { parseRequest } from '@shellhaul/model/api/request';
import { codeField, emailField } from '@shellhaul/model/api/sign-in';
import { Failure, isFailure } from '@shellhaul/model/failure';
import { MAX_LABEL_CHARACTERS } from '@shellhaul/model/fields';
import { ApiClient } from '@shellhaul/sync/api-client';
import { RetryKeys } from '@shellhaul/sync/retry-keys';
import { atom } from 'jotai/vanilla';
import { z } from 'zod';
import { openLocalValue } from '../storage/local-value';
import { proveIdentity } from './device-identity';
import { serverAddressField, withoutTrailingSlash } from './server-address';
import { deleteToken, readToken, storeToken } from './session-token';

const sessionSchema = z.object({ serverUrl: z.string(), profile: accountSchema });

const stateSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('signed-out') }),
  sessionSchema.extend({ kind: z.literal('signed-in') }),
  // The server ended the session, as when another device revoked this one.
  sessionSchema.extend({ kind: z.literal('ended') }),
]);

export type AccountState = z.infer<typeof stateSchema>;

/** What tells one account from another. Ids do not: they change if a server loses its database. */
export interface AccountAddress {
  serverUrl: string;
  email: string;
}

/** Who this phone is signed in as. Nothing here touches the library. */
export class Account {
  private readonly retryKeys = new RetryKeys();

  readonly state: Atom<AccountState>;

  /** Judged at the server's time, since the phone's clock may be wrong. */
  readonly hasServices: Atom<boolean> = atom((get) => {
    const state = get(this.state);
    return state.kind === 'signed-in'
      && accessOf(state.profile, Date.parse(state.profile.serverTime)).hasServices;
  });

  private constructor(
    private readonly core: Core,
    private readonly stored: LocalValue<AccountState>,
  ) {
    this.state = stored.atom;
  }

  static async open(core: Core): Promise<Account> {
    const stored = await openLocalValue(core, 'account', stateSchema, { kind: 'signed-out' });
    return new Account(core, stored);
  }

  /** Mails a sign-in code, from the server that the user typed or else from this build's own. */
  async requestCode(email: string, typedServer?: string): Promise<AccountAddress> {
    const address = {
      serverUrl: this.chooseServer(typedServer),
      email: parseRequest(emailField, email),
    };
    await new ApiClient({ serverUrl: address.serverUrl }).requestCode(address.email);
    return address;
  }

  async signIn({ serverUrl, email }: AccountAddress, typedCode: string): Promise<void> {
    const { secureStore, deviceName } = this.core.services;
    const code = parseRequest(codeField, typedCode);
    const name = deviceNameField.catch('Phone').parse(deviceName.slice(0, MAX_LABEL_CHARACTERS));
    const device = { name, ...await proveIdentity(secureStore, code) };
    const api = new ApiClient({ serverUrl }, undefined, this.retryKeys);
    const answer = await api.verifyCode({ email, code, device });

    const session = { serverUrl, profile: answer.account };
    await storeToken(secureStore, session, answer.token);
    await this.stored.set({ kind: 'signed-in', ...session });
  }

  /** The routes of this account's server. A refusal on any of them updates the account's state. */
  api(): ApiClient {
    const session = this.session();
    return this.client(session, async (error) => {
      await this.noteIfEnded(session, error);
      if (isFailure(error, 'subscription-required')) {
        await this.noteNoSeat(session);
        // The caller reports the refusal itself, whether or not the plan can be read now.
        await Promise.allSettled([this.refresh()]);
      }
    });
  }

  isSignedIn(): boolean {
    return this.stored.get().kind === 'signed-in';
  }

  session(): Session {
    const state = this.stored.get();
    if (state.kind !== 'signed-in') {
      throw new Failure('signed-out', 'Sign in first, in Settings.');
    }
    return { serverUrl: state.serverUrl, profile: state.profile };
  }

  /** Reads the account again, to learn of a plan that began or ended. */
  async refresh(signal?: AbortSignal): Promise<void> {
    const session = this.session();
    const client = this.client(session, error => this.noteIfEnded(session, error));
    const profile = await client.readAccount(signal);
    if (this.isCurrent(session)) {
      await this.stored.set({ kind: 'signed-in', ...session, profile });
    }
  }

  /** Works offline too. Resolves to whether the server confirmed it. */
  async signOut(): Promise<boolean> {
    const told = this.isSignedIn() ? [this.api().signOut()] : [];
    const outcomes = await Promise.allSettled(told);
    await this.forget();
    return outcomes.every(({ status }) => status === 'fulfilled');
  }

  /** Deletes the account, with its synced records and backups. What is on this phone stays. */
  async delete(): Promise<void> {
    const state = this.stored.get();
    // If an earlier try's answer was lost, it is that try which ended the session.
    const api = state.kind === 'ended' ? this.client(state) : this.api();
    await api.deleteAccount();
    await this.forget();
  }

  private client(session: Session, onFailure?: (error: unknown) => Promise<void>): ApiClient {
    const endpoint = {
      serverUrl: session.serverUrl,
      readToken: () => readToken(this.core.services.secureStore, session),
    };
    return new ApiClient(endpoint, onFailure, this.retryKeys);
  }

  private chooseServer(typed: string | undefined): string {
    const { defaultServerUrl } = this.core.services;
    if (typed === undefined && defaultServerUrl) {
      return withoutTrailingSlash(defaultServerUrl);
    }
    return parseRequest(serverAddressField, typed ?? '');
  }

  private async forget(): Promise<void> {
    await deleteToken(this.core.services.secureStore);
    await this.stored.set({ kind: 'signed-out' });
  }

  private isCurrent({ profile }: Session): boolean {
    const state = this.stored.get();
    return state.kind === 'signed-in' && state.profile.deviceId === profile.deviceId;
  }

  private async noteNoSeat(session: Session): Promise<void> {
    if (this.isCurrent(session) && this.session().profile.lentSeatUntil !== null) {
      const profile = { ...this.session().profile, lentSeatUntil: null };
      await this.stored.set({ kind: 'signed-in', ...session, profile });
    }
  }

  private async noteIfEnded(session: Session, error: unknown): Promise<void> {
    if (isFailure(error, 'signed-out') && this.isCurrent(session)) {
      await this.stored.set({ kind: 'ended', ...session });
    }
  }
}

import type { ConnectOptions, PublicKey, SshConnection } from '@shellhaul/ssh/client';
import type { LimitFunction } from 'p-limit';
import type { Core } from '../core';
import type { KeyRecord } from '../keys/key-table';
import type { Keys } from '../keys/keys';
import type { KeyChoices } from './key-choices';
import type { KnownHosts } from './known-hosts';
import type { ConnectionLimits } from './limits';
import type { Passwords } from './passwords';
import type { Answer, Offered, PromptKind, Prompts, Question } from './prompts';
import type { RejectedKeys } from './rejected-keys';
import type { Route } from './route';
import { Failure } from '@shellhaul/model/failure';
import { isSshFailure, SshFailure } from '@shellhaul/ssh/failure';

export interface LoginParts {
  core: Core;
  keys: Keys;
  knownHosts: KnownHosts;
  passwords: Passwords;
  keyChoices: KeyChoices;
  rejectedKeys: RejectedKeys;
  prompts: Prompts;
  /** Logins take turns at a host key or a passphrase, because one answer may serve them all. */
  inTurn: LimitFunction;
  limits: ConnectionLimits;
}

/** One login to one hop: its host key, then its credentials, asking the user where it must. */
export class Login {
  /** Offered in place of the host's own key or password. */
  keyOverride: KeyRecord | undefined;

  private readonly ending = new AbortController();
  private lastOffered: Offered = 'nothing';
  private typed: Answer<'password'> | undefined;
  private savedPasswordFailed = false;
  private chosenKey: KeyRecord | undefined;
  private offeredKey: KeyRecord | undefined;

  constructor(
    private readonly parts: LoginParts,
    private readonly route: Route,
    private readonly mayPrompt: () => boolean,
  ) {}

  async run(
    dial: (options: ConnectOptions) => Promise<SshConnection>,
    onClose: ConnectOptions['onClose'],
  ): Promise<SshConnection> {
    const { hostname, port, username, authMethod } = this.route.host.data;
    const known = this.parts.knownHosts.find(this.route.machine);
    this.parts.rejectedKeys.forget(this.route.host.id);
    try {
      return await dial({
        hostname,
        port,
        username,
        timeoutMs: this.parts.limits.loginMs,
        silenceLimitMs: this.parts.limits.silenceMs,
        knownHostKeyAlgorithms: known ? [known.algorithm] : [],
        signal: this.ending.signal,
        verifyHostKey: key => this.verifyHostKey(key),
        getKey: authMethod === 'key' || this.keyOverride ? () => this.getKey() : undefined,
        onKeyRejected: () => this.noteKeyRejected(),
        getPassword: attempt => this.getPassword(attempt),
        answerChallenge: challenge => this.ask({ kind: 'challenge', challenge }),
        onClose,
      });
    } finally {
      this.ending.abort();
    }
  }

  cancel(): void {
    this.ending.abort();
  }

  /** Stores what the user chose. It is for a login that succeeded, so no wrong answer is kept. */
  async keepAnswers(): Promise<void> {
    const { keyChoices, passwords } = this.parts;
    if (this.chosenKey) {
      await keyChoices.choose(this.chosenKey.id, [this.route.host.id]);
    }
    if (this.typed?.remember) {
      await passwords.rememberFor(this.route, this.typed.password);
    } else if (this.savedPasswordFailed) {
      await passwords.forget(this.route.host.id);
    } else {
      await passwords.forgetUnlessFor(this.route);
    }
  }

  private async verifyHostKey(key: PublicKey): Promise<boolean> {
    if (!this.isTrusted(key)) {
      await this.parts.inTurn(() => this.askToTrust(key));
    }
    return true;
  }

  private isTrusted(key: PublicKey): boolean {
    return this.parts.knownHosts.find(this.route.machine)?.publicKey === key.publicKey;
  }

  private async askToTrust(key: PublicKey): Promise<void> {
    if (this.isTrusted(key)) {
      return;
    }
    const known = this.parts.knownHosts.find(this.route.machine);
    if (known) {
      await this.ask({ kind: 'changed-host-key', key, known });
    } else {
      await this.ask({ kind: 'host-key', key });
    }
    await this.parts.knownHosts.trust(this.route.machine, key);
  }

  private async getKey(): Promise<string> {
    const { core, inTurn, keyChoices, keys } = this.parts;
    const key = this.keyOverride
      ?? core.store.get(keyChoices.keyFor)(this.route.host)
      ?? await this.askWhichKey();
    this.offeredKey = key;
    this.lastOffered = 'key';
    try {
      return await keys.unlock(key.id);
    } catch (error) {
      if (!isSshFailure(error, 'passphrase-needed')) {
        throw error;
      }
    }
    await inTurn(() => this.askPassphrase(key));
    return keys.unlock(key.id);
  }

  private async askPassphrase(key: KeyRecord): Promise<void> {
    const { keys } = this.parts;
    if (!keys.isUnlocked(key.id)) {
      await this.ask({ kind: 'passphrase', key }, passphrase => keys.unlock(key.id, passphrase));
    }
  }

  private noteKeyRejected(): void {
    this.lastOffered = 'rejected-key';
    this.chosenKey = undefined;
    this.parts.rejectedKeys.note(this.route.host.id, this.offeredKey!.id);
  }

  private async askWhichKey(): Promise<KeyRecord> {
    const keys = this.parts.core.store.get(this.parts.keys.all);
    if (keys.length === 0) {
      throw new Failure('no-key', 'This phone has no key yet. Add one under Library, in Keys.');
    }
    this.chosenKey = await this.ask({ kind: 'key', keys });
    return this.chosenKey;
  }

  private async getPassword(attempt: number): Promise<string> {
    const saved = attempt === 1 ? await this.parts.passwords.read(this.route) : null;
    if (saved !== null) {
      this.lastOffered = 'saved-password';
      return saved;
    }
    this.savedPasswordFailed ||= this.lastOffered === 'saved-password';
    const remember = this.typed?.remember ?? this.savedPasswordFailed;
    this.typed = await this.ask({ kind: 'password', after: this.lastOffered, remember });
    this.lastOffered = 'typed-password';
    return this.typed.password;
  }

  private async ask<Kind extends PromptKind>(
    question: Question<Kind>,
    check?: (answer: Answer<Kind>) => Promise<unknown>,
  ): Promise<Answer<Kind>> {
    if (!this.mayPrompt()) {
      throw new Failure('needs-user', 'Logging in needs an answer from you. Connect to go on.');
    }
    const options = { host: this.route.host, signal: this.ending.signal, check };
    const answer = await this.parts.prompts.ask<Kind>(question, options);
    if (answer === null) {
      throw declined(question.kind);
    }
    return answer;
  }
}

function declined(kind: PromptKind): SshFailure {
  switch (kind) {
    case 'host-key':
      return new SshFailure('host-key-rejected', 'You rejected the host key, so nothing was sent.');
    case 'changed-host-key':
      return new SshFailure(
        'host-key-rejected',
        'The host key has changed, so the connection was blocked and nothing was sent.',
      );
    default:
      return new SshFailure('cancelled', 'The login was cancelled.');
  }
}

import type { ParsedKey } from 'ssh2';
import type { Challenge, ConnectOptions } from '../client';
import { SshFailure } from '../failure';

/** As many as OpenSSH's own client allows. */
const MAX_ATTEMPTS = 3;

/** "Password:", "Password for me@host:" and the like, but not a new or one-time password. */
const PASSWORD_PROMPT = /^\s*(?:\S+ )?password(?: for \S+)?:?\s*$/i;
const OTHER_SECRET_PROMPT = /^\s*(?:new|retype|repeat|confirm|current|old|one-time|t?otp) /i;

const METHOD_NAMES: Record<string, string> = {
  'publickey': 'a key',
  'password': 'a password',
  'keyboard-interactive': 'answers to its prompts',
};

export type LoginStep
  = | { type: 'none' }
    | { type: 'publickey'; key: ParsedKey }
    | { type: 'password'; password: string }
    | { type: 'keyboard-interactive' };

type Credential = 'key' | 'password' | 'answer';

export function loginCancelled(): SshFailure {
  return new SshFailure('cancelled', 'The login was cancelled.');
}

/** Chooses what to offer the server next during one login, and asks the caller for it. */
export class Credentials {
  private readonly rejections = { key: 0, password: 0, answer: 0 };
  private readonly accepted = new Set<Credential>();
  private awaitingVerdict: Credential[] = [];
  private hasPromptsToOffer = true;

  constructor(
    private readonly options: ConnectOptions,
    private readonly keys: ReadonlyMap<string, ParsedKey>,
  ) {}

  /** Offers a key at once: asking which methods the server takes would cost a round trip. */
  async firstStep(): Promise<LoginStep> {
    return this.options.getKey ? this.keyStep() : { type: 'none' };
  }

  /** `wasAccepted` means that the last step passed, and the server wants another as well. */
  async nextStep(methods: string[], wasAccepted: boolean): Promise<LoginStep> {
    this.recordVerdict(methods, wasAccepted);
    const { getKey, getPassword, answerChallenge } = this.options;
    const isKeyUnused = this.rejections.key === 0 && !this.accepted.has('key');
    if (getKey && isKeyUnused && methods.includes('publickey')) {
      return this.keyStep();
    }
    if (Math.max(this.rejections.password, this.rejections.answer) >= MAX_ATTEMPTS) {
      throw this.rejection();
    }
    const canSendPassword = getPassword && methods.includes('password');
    const canAnswer = answerChallenge ?? (getPassword && !canSendPassword);
    // Prompts go first, because a server that wants a password and a code refuses a bare password.
    if (canAnswer && this.hasPromptsToOffer && methods.includes('keyboard-interactive')) {
      // Some servers list this method and then ask nothing.
      this.hasPromptsToOffer = false;
      return { type: 'keyboard-interactive' };
    }
    if (canSendPassword && !this.accepted.has('password')) {
      return { type: 'password', password: await this.askPassword() };
    }
    throw this.rejection(methods);
  }

  async answer(challenge: Challenge): Promise<string[]> {
    this.hasPromptsToOffer = true;
    const { getPassword, answerChallenge } = this.options;
    const wasAsked = this.awaitingVerdict.includes('password') || this.accepted.has('password');
    if (getPassword && !wasAsked && asksForPassword(challenge)) {
      return [await this.askPassword()];
    }
    if (!answerChallenge) {
      throw this.rejection(['keyboard-interactive']);
    }
    return this.offer('answer', await answerChallenge(challenge));
  }

  /** For a server that answers the last step by hanging up. */
  finalRejection(): SshFailure {
    this.awaitingVerdict.forEach(credential => this.countRejection(credential));
    return this.rejection();
  }

  /** Says what the server turned down, and which other `methods` it would take. */
  private rejection(methods: string[] = []): SshFailure {
    const { hostname, username } = this.options;
    const rejected = (['key', 'password', 'answer'] as const)
      .filter(credential => this.rejections[credential] > 0)
      .join(' and ');
    const wanted = methods
      .filter(method => method !== 'publickey' || this.rejections.key === 0)
      .flatMap(method => METHOD_NAMES[method] ?? [])
      .join(' or ');
    const advice = wanted ? `It asks for ${wanted}. ` : '';
    return new SshFailure(
      'login-rejected',
      `${hostname} rejected the ${rejected || 'login'} for ${username}. `
      + `${advice}Check the username and how this host logs in.`,
    );
  }

  private recordVerdict(methods: string[], wasAccepted: boolean): void {
    for (const credential of new Set(this.awaitingVerdict)) {
      // A server may want the key only after a password, and has then not judged it yet.
      const wasTooEarly = credential === 'key' && !methods.includes('publickey');
      if (wasAccepted) {
        this.accepted.add(credential);
      } else if (!wasTooEarly) {
        this.countRejection(credential);
      }
    }
    this.awaitingVerdict = [];
  }

  private countRejection(credential: Credential): void {
    this.rejections[credential] += 1;
    if (credential === 'key') {
      this.options.onKeyRejected?.();
    }
  }

  private async keyStep(): Promise<LoginStep> {
    const key = this.keys.get(this.offer('key', await this.options.getKey?.()));
    if (!key) {
      throw new SshFailure('passphrase-needed', 'The key is no longer unlocked. Connect again.');
    }
    return { type: 'publickey', key };
  }

  private async askPassword(): Promise<string> {
    return this.offer('password', await this.options.getPassword?.(this.rejections.password + 1));
  }

  private offer<Value>(credential: Credential, value: Value | null | undefined): Value {
    if (value === null || value === undefined) {
      throw loginCancelled();
    }
    this.awaitingVerdict.push(credential);
    return value;
  }
}

function asksForPassword({ prompts }: Challenge): boolean {
  return prompts.length === 1 && prompts.every(({ text, echo }) => (
    !echo && PASSWORD_PROMPT.test(text) && !OTHER_SECRET_PROMPT.test(text)
  ));
}

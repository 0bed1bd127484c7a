import type { Buffer } from 'buffer';
import type { Duplex } from 'node:stream';
import type { AnyAuthMethod, KeyboardInteractiveAuthMethod, ParsedKey } from 'ssh2';
import type { ConnectOptions } from '../client';
import type { LoginStep } from './credentials';
import type { Ssh2Error } from './lifespan';
import type { PatchedClient } from './patched';
import type { OpenSocket } from './socket';
import ssh2 from 'ssh2';
import { algorithmsToOffer } from './algorithms';
import { Credentials, loginCancelled } from './credentials';
import { Link } from './link';
import { explainBrokenLogin, hostKeyRejected, isOtherProtocol, passwordExpired } from './login-failures';
import { describePublicKey } from './public-key';
import { socketFailure } from './socket';

/** Room for the lines that a server may send before its version. */
const MAX_GREETING_BYTES = 16 * 1024;

export function logIn(
  openSocket: OpenSocket,
  options: ConnectOptions,
  keys: ReadonlyMap<string, ParsedKey>,
): Promise<Link> {
  return new Promise((resolve, reject) => {
    new Login(options, new Credentials(options, keys), resolve, reject).start(openSocket);
  });
}

/** One attempt, from opening the socket until the server accepts the user. */
class Login {
  private readonly client = new ssh2.Client() as PatchedClient;
  private readonly opening = new AbortController();
  private socket?: Duplex;
  private timer?: ReturnType<typeof setTimeout>;
  private trustedHostKey?: string;
  private greeting = '';
  private isOver = false;

  constructor(
    private readonly options: ConnectOptions,
    private readonly credentials: Credentials,
    private readonly resolve: (link: Link) => void,
    private readonly reject: (failure: unknown) => void,
  ) {}

  start(openSocket: OpenSocket): void {
    const { hostname, port, signal } = this.options;
    if (signal?.aborted) {
      this.cancel();
      return;
    }
    signal?.addEventListener('abort', this.cancel);
    this.startTimer();
    openSocket({ hostname, port }, this.opening.signal)
      .then(socket => this.shakeHands(socket))
      .catch(error => this.fail(error));
  }

  private shakeHands(socket: Duplex): void {
    if (this.isOver) {
      socket.destroy();
      return;
    }
    const { client, options } = this;
    this.socket = socket;
    client.on('error', error => this.breakOff(error));
    client.on('end', () => this.breakOff());
    client.on('close', () => this.breakOff());
    client.on('change password', () => this.fail(passwordExpired(options)));
    client.once('ready', () => this.succeed(socket));
    client.connect({
      sock: socket,
      username: options.username,
      readyTimeout: 0,
      algorithms: algorithmsToOffer(options.knownHostKeyAlgorithms),
      hostVerifier: (key: Buffer, verify: (isTrusted: boolean) => void) =>
        this.verifyHostKey(key, verify),
      authHandler: (methods: string[] | null, wasAccepted, send) => {
        const step = methods === null
          ? this.credentials.firstStep()
          : this.credentials.nextStep(methods, wasAccepted);
        this.waitForCaller(step, chosen => send(this.toAuthMethod(chosen)));
      },
    });
    // Only now, when ssh2 has paused the socket, can a listener join without starting the flow.
    socket.on('data', this.noteGreeting);
  }

  private readonly noteGreeting = (bytes: Buffer): void => {
    this.greeting += bytes.toString('latin1', 0, MAX_GREETING_BYTES - this.greeting.length);
  };

  /** ssh2 asks again at every rekey. It waits for `verify` only when nothing is returned. */
  private verifyHostKey(key: Buffer, verify: (isTrusted: boolean) => void): boolean | undefined {
    const encodedKey = key.toString('base64');
    if (this.trustedHostKey !== undefined) {
      return encodedKey === this.trustedHostKey;
    }
    const verdict = describePublicKey(key).then(hostKey => this.options.verifyHostKey(hostKey));
    this.waitForCaller(verdict, (isTrusted) => {
      if (!isTrusted) {
        throw hostKeyRejected(this.options);
      }
      this.trustedHostKey = encodedKey;
      verify(true);
    });
    return undefined;
  }

  private toAuthMethod(step: LoginStep): AnyAuthMethod {
    const { username } = this.options;
    return step.type === 'keyboard-interactive'
      ? { ...step, username, prompt: this.answerPrompts }
      : { ...step, username };
  }

  private readonly answerPrompts: KeyboardInteractiveAuthMethod['prompt']
    = (name, instructions, _language, asked, send) => {
      const prompts = asked.map(({ prompt, echo = false }) => ({ text: prompt, echo }));
      this.waitForCaller(this.credentials.answer({ name, instructions, prompts }), send);
    };

  /** A person may be answering, so the server's time starts afresh afterwards. */
  private waitForCaller<Value>(answer: Promise<Value>, proceed: (value: Value) => void): void {
    clearTimeout(this.timer);
    answer
      .then((value) => {
        if (!this.isOver) {
          this.startTimer();
          proceed(value);
        }
      })
      .catch(error => this.fail(error));
  }

  private startTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      if (isOtherProtocol(this.greeting)) {
        this.breakOff();
      } else {
        this.fail(socketFailure('timeout', this.options));
      }
    }, this.options.timeoutMs);
  }

  private readonly cancel = (): void => this.fail(loginCancelled());

  private breakOff(cause?: Ssh2Error): void {
    // OpenSSH hangs up with these words at its MaxAuthTries.
    const failure = cause?.message.includes('Too many authentication failures')
      ? this.credentials.finalRejection()
      : explainBrokenLogin(this.options, this.greeting, cause);
    this.fail(failure);
  }

  private succeed(socket: Duplex): void {
    if (!this.isOver) {
      this.finish();
      this.resolve(new Link(this.client, socket, this.options));
    }
  }

  private fail(failure: unknown): void {
    if (!this.isOver) {
      this.finish();
      this.opening.abort();
      this.socket?.destroy();
      this.reject(failure);
    }
  }

  private finish(): void {
    this.isOver = true;
    clearTimeout(this.timer);
    this.socket?.off('data', this.noteGreeting);
    this.options.signal?.removeEventListener('abort', this.cancel);
  }
}

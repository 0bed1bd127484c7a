import type { CloseReason, ConnectOptions, PublicKey } from '@shellhaul/ssh/client';
import type { Lifespan } from '@shellhaul/ssh/ssh2/lifespan';
import type { FakeProcess, FakeProgram } from './fake-process';
import { SshFailure } from '@shellhaul/ssh/failure';
import { FakeDisk } from './fake-disk';
import { fakePrivateKey, fakePublicKey, unlockFakeKey } from './fake-keys';
import { echoInput, reply } from './fake-process';

const MAX_PASSWORD_ATTEMPTS = 3;

export interface FakeHostOptions {
  hostname?: string;
  port?: number;
  username?: string;
  /** With a password, the host has no `privateKey`. */
  password?: string;
  /** A one-time code to ask for after the key or password. */
  code?: string;
}

export class FakeHost {
  readonly hostname: string;
  readonly port: number;
  readonly username: string;
  readonly password?: string;
  readonly privateKey?: string;
  readonly disk: FakeDisk;
  /** As in `authorized_keys`, with no comments. */
  readonly authorizedKeys: string[] = [];
  /** Every command and script that was run, and every shell that was opened. */
  readonly commands: string[] = [];
  readonly shells: FakeProcess[] = [];
  readonly connections = new Set<Lifespan<CloseReason>>();
  hostKey: PublicKey;
  isReachable = true;

  private readonly code?: string;
  private readonly programs: { pattern: string | RegExp; program: FakeProgram }[] = [];
  private shellProgram: FakeProgram = (shell) => {
    shell.print('$ ');
    return echoInput(shell);
  };

  constructor(options: FakeHostOptions) {
    this.hostname = options.hostname ?? 'web.example.org';
    this.port = options.port ?? 22;
    this.username = options.username ?? 'deploy';
    this.password = options.password;
    this.code = options.code;
    this.disk = new FakeDisk(`/home/${this.username}`);
    this.hostKey = fakePublicKey(`${this.hostname}:${this.port}`);
    if (this.password === undefined) {
      this.privateKey = fakePrivateKey(`${this.username}@${this.hostname}`);
      this.authorizedKeys.push(unlockFakeKey(this.privateKey).publicKey);
    }
  }

  /** Scripts the commands that contain or match `pattern`. The latest script wins. */
  onCommand(pattern: string | RegExp, program: FakeProgram): void {
    this.programs.unshift({ pattern, program });
  }

  /** Replaces the shell, which otherwise prints a prompt and echoes. */
  onShell(program: FakeProgram): void {
    this.shellProgram = program;
  }

  changeHostKey(): void {
    this.hostKey = fakePublicKey(this.hostKey.fingerprint);
  }

  drop(reason: CloseReason = 'dropped'): void {
    [...this.connections].forEach(connection => connection.end(reason));
  }

  // The rest is what the fake client calls.

  async admit(options: ConnectOptions, keys: ReadonlyMap<string, PublicKey>): Promise<void> {
    if (!await options.verifyHostKey(this.hostKey)) {
      throw new SshFailure('host-key-rejected', 'The host key was not trusted.');
    }
    const isProven = await this.takesKey(options, keys) || await this.takesPassword(options);
    if (!isProven || options.username !== this.username || !await this.takesCode(options)) {
      throw new SshFailure('login-rejected', `${this.hostname} rejected the login.`);
    }
  }

  async runShell(shell: FakeProcess): Promise<void> {
    this.shells.push(shell);
    await this.shellProgram(shell, '');
  }

  async runCommand(process: FakeProcess, line: string): Promise<void> {
    const command = line.endsWith('sh -s') ? await readScript(process) : line;
    this.commands.push(command);
    const scripted = this.programs.find(({ pattern }) => (
      typeof pattern === 'string' ? command.includes(pattern) : pattern.test(command)
    ));
    const program = scripted?.program ?? reply({ stderr: 'sh: command not found\n', code: 127 });
    await program(process, command);
  }

  private async takesKey(
    { getKey, onKeyRejected }: ConnectOptions,
    keys: ReadonlyMap<string, PublicKey>,
  ): Promise<boolean> {
    const key = getKey && keys.get(unlessDeclined(await getKey()));
    const isAuthorized = key !== undefined && this.authorizedKeys.includes(key.publicKey);
    if (key && !isAuthorized) {
      onKeyRejected?.();
    }
    return isAuthorized;
  }

  private async takesPassword({ getPassword }: ConnectOptions): Promise<boolean> {
    if (!getPassword || this.password === undefined) {
      return false;
    }
    for (let attempt = 1; attempt <= MAX_PASSWORD_ATTEMPTS; attempt += 1) {
      if (unlessDeclined(await getPassword(attempt)) === this.password) {
        return true;
      }
    }
    return false;
  }

  private async takesCode({ answerChallenge }: ConnectOptions): Promise<boolean> {
    if (this.code === undefined) {
      return true;
    }
    const prompts = [{ text: 'Verification code: ', echo: false }];
    const answers = await answerChallenge?.({ name: '', instructions: '', prompts });
    return unlessDeclined(answers)?.[0] === this.code;
  }
}

export function cancelled(): SshFailure {
  return new SshFailure('cancelled', 'The login was cancelled.');
}

function unlessDeclined<Answer>(answer: Answer | null): Answer {
  if (answer === null) {
    throw cancelled();
  }
  return answer;
}

/** Prints the marker that the workbench puts at the top of every script, as sh would. */
async function readScript(process: FakeProcess): Promise<string> {
  const script = await process.read();
  const token = /^printf 'begin-%s\\n' (\S+)$/m.exec(script)?.[1];
  if (token) {
    process.print(`begin-${token}\n`);
    process.print(`begin-${token}\n`, 'stderr');
  }
  return script;
}

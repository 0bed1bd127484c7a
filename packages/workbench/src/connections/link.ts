import type { Host } from '@shellhaul/model/records';
import type { CloseReason, ConnectOptions, SshConnection } from '@shellhaul/ssh/client';
import type { ConnectionState } from './connection-states';
import type { HostConnection } from './host-connection';
import type { LoginParts } from './login';
import type { Route } from './route';
import { describeError, Failure, isFailure } from '@shellhaul/model/failure';
import { SshFailure } from '@shellhaul/ssh/failure';
import { DISCONNECTED } from './connection-states';
import { Login } from './login';
import { shareConnection } from './shared-connection';

interface LinkListener {
  onConnected: () => void;
  onCrowded: (crowded: boolean) => void;
  /** Called once. `failure` is there if the link never came up. */
  onEnd: (state: ConnectionState, failure?: Failure) => void;
}

/** One connection to one host, from the start of its login to its end. It is never reopened. */
export class Link {
  readonly login: Login;
  readonly opening: Promise<HostConnection>;
  /** Whether a person waits for this host, and so may be asked questions. */
  attended = false;
  /** False while it only serves as a jump host, and so ends with the last link through it. */
  usedItself = false;
  /** Settles when the link is known to be alive, or has ended. */
  probing: Promise<unknown> | undefined;

  private readonly linksBehind = new Set<Link>();
  private ssh: SshConnection | undefined;
  private ended = false;

  constructor(
    private readonly parts: LoginParts,
    readonly route: Route,
    private readonly jump: Link | undefined,
    private readonly listener: LinkListener,
  ) {
    jump?.linksBehind.add(this);
    this.login = new Login(parts, route, () => this.mayPrompt());
    this.opening = this.open();
  }

  /** The hosts that are connected through this one, at any depth. */
  hostsBehind(): Host[] {
    return [...this.linksBehind].flatMap(link => [link.route.host, ...link.hostsBehind()]);
  }

  /** Asks the server for a sign of life. Without one, the link ends as lost. */
  probe(): void {
    if (this.ssh && !this.probing) {
      this.probing = Promise.allSettled([this.ssh.probe(this.parts.limits.probeMs)]).then(() => {
        this.probing = undefined;
      });
    }
  }

  end(state: ConnectionState, failure?: Failure): void {
    if (this.ended) {
      return;
    }
    this.ended = true;
    this.listener.onEnd(state, failure);
    for (const link of [...this.linksBehind].filter(each => each.ssh)) {
      link.end({ kind: 'lost', message: `The connection to the jump host ${this.label} ended.` });
    }
    this.login.cancel();
    this.ssh?.close();
    this.jump?.release(this);
  }

  private get label(): string {
    return this.route.host.data.label;
  }

  private mayPrompt(): boolean {
    return this.attended || [...this.linksBehind].some(link => link.mayPrompt());
  }

  private release(link: Link): void {
    this.linksBehind.delete(link);
    if (this.linksBehind.size === 0 && !this.usedItself) {
      this.end(DISCONNECTED);
    }
  }

  private async open(): Promise<HostConnection> {
    const ssh = await this.logIn().catch((error: unknown) => {
      const failure = this.explain(error);
      const failed = { kind: 'failed', message: failure.message, reason: failure.kind } as const;
      this.end(failure.kind === 'cancelled' ? DISCONNECTED : failed, failure);
      throw failure;
    });
    this.listener.onConnected();
    return shareConnection(ssh, {
      hostLabel: this.label,
      route: this.route.id,
      limits: this.parts.limits,
      onCrowded: (crowded) => {
        if (!this.ended) {
          this.listener.onCrowded(crowded);
        }
      },
    });
  }

  private async logIn(): Promise<SshConnection> {
    const { lifetime, services } = this.parts.core;
    await this.jump?.opening;
    const dial = (options: ConnectOptions): Promise<SshConnection> =>
      this.jump ? this.jump.ssh!.jump(options) : services.ssh.connect(options);

    const ssh = await this.login.run(dial, reason => this.end(stateAfter(reason, this.label)));
    const keeping = this.login.keepAnswers();
    lifetime.background(keeping);
    await Promise.allSettled([keeping]);
    if (this.ended) {
      ssh.close();
      throw new SshFailure('connection-lost', 'The connection ended right after the login.');
    }
    this.ssh = ssh;
    return ssh;
  }

  /** Names the hop that failed. */
  private explain(error: unknown): Failure {
    const kind = isFailure(error) ? error.kind : 'unexpected';
    const jumpFailed = this.jump !== undefined && this.jump.ssh === undefined;
    const lead = jumpFailed ? `${this.label}, through` : `${this.label}:`;
    return new Failure(kind, `${lead} ${describeError(error)}`, { cause: error });
  }
}

function stateAfter(reason: CloseReason, label: string): ConnectionState {
  switch (reason) {
    case 'closed-by-us':
      return DISCONNECTED;
    case 'dropped':
      return { kind: 'lost', message: `The connection to ${label} was lost.` };
    case 'went-silent':
      return { kind: 'lost', message: `${label} stopped answering.` };
  }
}

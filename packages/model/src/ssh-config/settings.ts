import type { Block, Config, Setting, Slot } from './config';
import type { Facts, Verdict } from './match';
import { judge } from './match';
import { fitsPatterns } from './patterns';

/** What `ssh` is asked to connect to. A user or port given here beats the config's. */
export interface Destination {
  name: string;
  user?: string;
  port?: string;
}

type Settings = Partial<Record<Slot, Setting>>;

/** What a config says about one destination, gathered in the order in which `ssh` reads it. */
export class HostSettings {
  readonly certain: Settings = {};
  /** What would have won, if a Match that cannot be decided were to apply. */
  readonly doubtful: Settings = {};
  /** Fixed once the first pass is over. */
  private finalHostname: string | undefined;

  constructor(private readonly config: Config, private readonly destination: Destination) {
    this.readPass(destination.name);
    const hostname = this.hostname;
    this.finalHostname = hostname.includes(':') ? hostname : hostname.toLowerCase();
    // `ssh` then reads the file again, with the hostname in the place of the name.
    if (this.canonicalizes || config.general.some(asksForFinalPass)) {
      this.readPass(this.finalHostname);
    }
  }

  get hostname(): string {
    const { name } = this.destination;
    return this.finalHostname ?? expandTokens(this.certain.hostname?.value ?? '%h', { h: name });
  }

  get user(): string | undefined {
    return this.destination.user ?? this.certain.user?.value;
  }

  get port(): string | undefined {
    return this.destination.port ?? this.certain.port?.value;
  }

  get canonicalizes(): boolean {
    return /^(?:yes|true|always)$/i.test(this.certain.canonicalize?.value ?? '');
  }

  private readPass(name: string): void {
    const { named, general } = this.config;
    const blocks = [...general, ...named.get(name) ?? []]
      .sort((left, right) => (left.line?.number ?? 0) - (right.line?.number ?? 0));
    for (const block of blocks) {
      const verdict = this.applies(block, name);
      if (verdict !== 'no') {
        this.take(block, verdict === 'yes' ? this.certain : this.doubtful);
      }
    }
  }

  private applies({ condition }: Block, name: string): Verdict {
    if (condition.kind === 'match') {
      return judge(condition.criteria, this.facts());
    }
    return fitsPatterns(name, condition.patterns) ? 'yes' : 'no';
  }

  private take(block: Block, into: Settings): void {
    for (const setting of block.settings) {
      if (!isSettled(this.certain[setting.slot], setting)) {
        into[setting.slot] = moreTelling(into[setting.slot], setting);
      }
    }
  }

  private facts(): Facts {
    return {
      originalHost: this.destination.name,
      hostname: this.doubtful.hostname ? undefined : this.hostname,
      user: this.doubtful.user ? this.destination.user : this.user,
      isFinalPass: this.finalHostname !== undefined,
    };
  }
}

/** Fills in `%h` and its kind. A token that is not known stays, and so makes no valid hostname. */
export function expandTokens(text: string, values: Record<string, string>): string {
  return text.replace(/%(.)/g, (token, letter: string) => {
    return letter === '%' ? '%' : values[letter] ?? token;
  });
}

/** Whether a ProxyJump or ProxyCommand names a proxy, and does not turn it off. */
export function isProxy(setting: Setting | undefined): setting is Setting {
  return setting !== undefined && setting.value.toLowerCase() !== 'none';
}

/** The first value wins, but in current OpenSSH `ProxyJump none` does not stop a ProxyCommand. */
function isSettled(earlier: Setting | undefined, later: Setting): boolean {
  const hasJumpsOff = earlier?.line.keyword === 'proxyjump' && !isProxy(earlier);
  return earlier !== undefined && !(hasJumpsOff && later.line.keyword === 'proxycommand');
}

/** A `none` that does not settle the matter must not hide a proxy that follows it. */
function moreTelling(earlier: Setting | undefined, later: Setting): Setting {
  return earlier === undefined || earlier.value.toLowerCase() === 'none' ? later : earlier;
}

function asksForFinalPass({ condition }: Block): boolean {
  return condition.kind === 'match' && condition.criteria.some(({ name }) => name === 'final');
}

import type { HostData } from '../host';
import type { Config, Slot } from './config';
import type { Destination } from './settings';
import { Failure, isFailure } from '../failure';
import { MAX_LABEL_CHARACTERS } from '../fields';
import { hostSchema } from '../host';
import { portFromText } from '../host-form';
import { parseDestination } from '../ssh-target';
import { expandTokens, HostSettings, isProxy } from './settings';

const MAX_JUMP_HOSTS = 10;
const DOUBT_NAMES: [Slot, string][] = [
  ['hostname', 'hostname'],
  ['port', 'port'],
  ['user', 'username'],
  ['proxy', 'jump host'],
];

/** A machine that `ssh` would log in to, and how it would get there. */
export interface Stop {
  data: HostData;
  /** What the user should check, in sentences. */
  cautions: string[];
  via?: Stop;
}

/** Works out the way to each host of one config. */
export class RouteFinder {
  /** Whether a host had no User, where `ssh` would take the computer's own. */
  hasUsedDefaultUsername = false;

  /** Many hosts share a few jump hosts. */
  private readonly waysThrough = new Map<string, Stop>();

  constructor(private readonly config: Config, private readonly defaultUsername: string) {}

  /** Fails as `not-importable` if the phone could not go the way that `ssh` does. */
  find(name: string): Stop {
    return this.follow({ name }, [], 0);
  }

  /** `givenJumps` are as on the command line, where they beat the destination's own proxy. */
  private follow(destination: Destination, givenJumps: Destination[], depth: number): Stop {
    const { stop, jumps } = this.describe(destination, givenJumps, depth > 0);
    const nearest = jumps.at(-1);
    if (!nearest) {
      return stop;
    }
    if (depth === MAX_JUMP_HOSTS || isItself(nearest, stop.data)) {
      throw notImportable(`Its jump hosts lead in a circle, or are more than ${MAX_JUMP_HOSTS}.`);
    }
    const key = JSON.stringify([jumps, depth]);
    const via = this.waysThrough.get(key) ?? this.follow(nearest, jumps.slice(0, -1), depth + 1);
    this.waysThrough.set(key, via);
    return { ...stop, via };
  }

  private describe(
    destination: Destination,
    givenJumps: Destination[],
    isJumpHost: boolean,
  ): { stop: Stop; jumps: Destination[] } {
    const settings = new HostSettings(this.config, destination);
    try {
      requireKnownAddress(settings);
      const jumpList = givenJumps.length > 0 ? undefined : jumpListOf(settings);
      const data = this.hostDataOf(destination.name, settings);
      const jumps = jumpList ? readJumps(jumpList, destination.name, data) : givenJumps;
      return { stop: { data, cautions: cautionsOf(settings) }, jumps };
    } catch (error) {
      throw isJumpHost && isFailure(error, 'not-importable')
        ? notImportable(`Its jump host ${destination.name} cannot be imported. ${error.message}`)
        : error;
    }
  }

  private hostDataOf(name: string, settings: HostSettings): HostData {
    this.hasUsedDefaultUsername ||= settings.user === undefined;
    const username = settings.user ?? this.defaultUsername.trim();
    if (username === '') {
      throw notImportable('It has no User. Give a username for such hosts.');
    }
    const result = hostSchema.safeParse({
      label: name.slice(0, MAX_LABEL_CHARACTERS),
      hostname: settings.hostname,
      port: portFromText(settings.port ?? ''),
      username,
      authMethod: prefersPassword(settings) ? 'password' : 'key',
      tags: [],
    });
    if (!result.success) {
      throw notImportable(`${result.error.issues[0]!.message}.`);
    }
    return result.data;
  }
}

function notImportable(reason: string): Failure<'not-importable'> {
  return new Failure('not-importable', reason);
}

function requireKnownAddress(settings: HostSettings): void {
  const { certain, doubtful, hostname, user = '' } = settings;
  const include = certain.include ?? doubtful.include;
  if (include) {
    throw notImportable(`The Include on line ${include.line.number} may give it a proxy.`);
  }
  const isShort = hostname.split('.').length - 1 <= Number(certain.canonicalDots?.value ?? 1);
  if (settings.canonicalizes && certain.canonicalDomains && isShort && !hostname.includes(':')) {
    throw notImportable('ssh looks its full name up in CanonicalDomains. Write that name out.');
  }
  if (/\$\{|%u\b/.test(user)) {
    throw notImportable('Its User is filled in by the computer that runs ssh. Write it out.');
  }
}

/** The value of its ProxyJump. It fails if there is, or may be, a proxy that it cannot name. */
function jumpListOf({ certain, doubtful }: HostSettings): string | undefined {
  if (isProxy(certain.proxy)) {
    const { line, value } = certain.proxy;
    if (line.keyword === 'proxycommand') {
      throw notImportable(`A phone cannot run its ProxyCommand, on line ${line.number}.`);
    }
    return value;
  }
  if (isProxy(doubtful.proxy)) {
    const { writtenKeyword, number } = doubtful.proxy.line;
    throw notImportable(`It may need the ${writtenKeyword} on line ${number}, under a Match.`);
  }
  return undefined;
}

function readJumps(list: string, name: string, host: HostData): Destination[] {
  const tokens = { h: host.hostname, n: name, p: String(host.port), r: host.username };
  return expandTokens(list, tokens).split(',').map((jump) => {
    const { hostname, username, port } = parseDestination(jump.trim());
    return { name: hostname, user: username, port };
  });
}

/** What `ssh` refuses as a "jumphost loop". */
function isItself({ name, user, port = '' }: Destination, host: HostData): boolean {
  return name === host.hostname
    && portFromText(port) === host.port
    && (user ?? host.username) === host.username;
}

function prefersPassword({ certain }: HostSettings): boolean {
  return /^(?:no|false)$/i.test(certain.keyLogin?.value ?? '')
    || /^(?:password|keyboard-interactive)/.test(certain.methods?.value ?? '');
}

function cautionsOf({ doubtful }: HostSettings): string[] {
  return DOUBT_NAMES.flatMap(([slot, name]) => {
    const setting = doubtful[slot];
    return setting ? `Line ${setting.line.number}, under a Match, may change its ${name}.` : [];
  });
}
